import { MAX_IMPORT_CHARACTERS, MAX_IMPORT_LINES } from '@chalkpost/domain/limits';
import { assertFileSize } from '@chalkpost/domain/review/unreadable';
import { detectFormat } from './detectFormat.js';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from './unreadable.js';

// Each module exports `readLines(bytes)`, which resolves to `[{ text, warning }]`. Loading them on
// demand keeps their libraries out of every other function's cold start.
const READER_LOADERS = {
  text: () => import('./formats/text.js'),
  csv: () => import('./formats/csv.js'),
  workbook: () => import('./formats/workbook.js'),
  docx: () => import('./formats/docx.js'),
  doc: () => import('./formats/doc.js'),
  image: () => import('./formats/image.js'),
  pdf: () => import('./pdf/index.js'),
};

/**
 * Reads a file into text for the Import box. `uncertainLines` is `[{ number, reason }]`, with
 * 1-based line numbers in `text`; a line from a picture also has the photo reader's strip.
 * Rejects with an `unreadable-file` refusal that names the cause.
 */
export async function extractFileText({ bytes, fileName }) {
  if (bytes.length === 0) throw createUnreadableError('The file is empty.');
  assertFileSize(bytes.length);
  const buffer = Buffer.from(bytes);
  const { readLines } = await READER_LOADERS[await detectFormat(buffer, fileName)]();
  const lines = await readLines(buffer);

  const text = lines.map((line) => line.text).join('\n');
  if (text.trim() === '') throw createUnreadableError('There is no text in it.');
  if (lines.length > MAX_IMPORT_LINES || text.length > MAX_IMPORT_CHARACTERS) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
  const uncertainLines = lines.flatMap(({ warning, evidence }, index) =>
    warning ? [{ number: index + 1, reason: warning, ...evidence }] : [],
  );
  return { text, uncertainLines };
}
