import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { decodeOrRefuse } from '../unreadable.js';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Opens a PDF for `readDocument`. Images of more than `maxImageSize` pixels are never decoded. */
export async function withDocument({ bytes, maxImageSize }, readDocument) {
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    maxImageSize,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    return await decodeOrRefuse(async () => readDocument(await loadingTask.promise));
  } finally {
    await loadingTask.destroy();
  }
}
