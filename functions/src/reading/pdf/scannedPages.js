import { RefusalError } from '@chalkpost/domain/refusal';
import { MAX_PHOTO_SIDE_PX } from '@chalkpost/domain/limits';
import { decodeOrRefuse } from '../unreadable.js';

async function renderPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: MAX_PHOTO_SIDE_PX / Math.max(width, height) });
  const { canvas } = document.canvasFactory.create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas.encode('png');
}

/** Reads a page through the photo reader. Returns no lines for a blank page or a mere picture. */
export async function readScannedPage(document, pageNumber) {
  const imageBytes = await decodeOrRefuse(() => renderPage(document, pageNumber));
  const { readLines } = await import('../formats/image.js');
  try {
    return await readLines(imageBytes);
  } catch (error) {
    if (error instanceof RefusalError) return [];
    throw error;
  }
}
