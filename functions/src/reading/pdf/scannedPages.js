import { MAX_PHOTO_SIDE_PX } from '@chalkpost/domain/limits';
import { RefusalError } from '@chalkpost/domain/refusal';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { hasPrescription } from '../outline/labels.js';
import { createUnreadableError } from '../unreadable.js';
import { joinTexts } from './boxes.js';
import { withDocument } from './document.js';

const MAX_SCANNED_PAGE_COUNT = 12;
// An A4 page scanned at 600 dpi has 35 million pixels.
const MAX_IMAGE_PIXELS = 40e6;
// Scanner apps stamp a line of real text on each page.
const MAX_STAMP_LENGTH = 60;

// All that is left of a page whose image was too large to decode.
const STATE_OPERATORS = [OPS.save, OPS.restore, OPS.transform];

function lacksText({ boxes }) {
  const text = joinTexts(boxes);
  return text.length <= MAX_STAMP_LENGTH && !hasPrescription(text);
}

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

async function renderScannedPages(document, pages) {
  const scans = [];
  for (const { number, boxes } of pages) {
    const { fnArray: operators } = await (await document.getPage(number)).getOperatorList();
    const isScan =
      boxes.length === 0 ? operators.length > 0 : operators.includes(OPS.paintImageXObject);
    const isBlank = operators.every((operator) => STATE_OPERATORS.includes(operator));
    if (isScan) scans.push({ number, isBlank });
    if (scans.length > MAX_SCANNED_PAGE_COUNT) {
      throw createUnreadableError(
        `It has more than ${MAX_SCANNED_PAGE_COUNT} scanned pages. Import it in shorter parts.`,
      );
    }
  }
  const images = new Map();
  for (const { number, isBlank } of scans) {
    images.set(number, isBlank ? null : await renderPage(document, number));
  }
  return images;
}

async function readPageImage(imageBytes) {
  const { readLines } = await import('../formats/image.js');
  try {
    return await readLines(imageBytes);
  } catch (error) {
    if (error instanceof RefusalError) return [];
    throw error;
  }
}

/** Returns the lines of each scanned page by page number. A page with no writing has none. */
export async function readScannedPages(bytes, pages) {
  const candidates = pages.filter(lacksText);
  const linesByPage = new Map();
  if (candidates.length === 0) return linesByPage;
  const images = await withDocument({ bytes, maxImageSize: MAX_IMAGE_PIXELS }, (document) =>
    renderScannedPages(document, candidates),
  );
  for (const [number, imageBytes] of images) {
    linesByPage.set(number, imageBytes ? await readPageImage(imageBytes) : []);
  }
  return linesByPage;
}
