import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { splitBefore } from '../arrays.js';
import { convertGrid } from '../formats/grid.js';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { hasPrescription, isScheduleLabel } from '../outline/labels.js';
import {
  createUnreadableError,
  DAMAGED_CAUSE,
  decodeOrRefuse,
  TOO_MUCH_CONTENT_CAUSE,
} from '../unreadable.js';
import { joinTexts } from './boxes.js';
import { groupIntoRows } from './cells.js';
import { removeRunningText } from './margins.js';
import { readPageBoxes } from './pageBoxes.js';
import { splitIntoRegions } from './pageColumns.js';
import { readScannedPage } from './scannedPages.js';
import { buildGrids } from './tableGrid.js';

const MAX_PAGE_COUNT = 300;
const MAX_SCANNED_PAGE_COUNT = 12;
const MAX_BOXES_PER_PAGE = 5000;
// Scanner apps stamp a line of real text on each page.
const MAX_STAMP_LENGTH = 60;
const TRAILER_SEARCH_BYTES = 4096;
const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function isScannedPage(page, boxes) {
  const text = joinTexts(boxes);
  if (text.length > MAX_STAMP_LENGTH || hasPrescription(text)) return false;
  const { fnArray: operators } = await page.getOperatorList();
  return text === '' ? operators.length > 0 : operators.includes(OPS.paintImageXObject);
}

async function readPages(document) {
  if (document.numPages > MAX_PAGE_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  const pages = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const page = await document.getPage(number);
    const { boxes, height } = await readPageBoxes(page);
    if (boxes.length > MAX_BOXES_PER_PAGE) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
    pages.push({ number, boxes, height, isScanned: await isScannedPage(page, boxes) });
  }
  if (pages.filter((page) => page.isScanned).length > MAX_SCANNED_PAGE_COUNT) {
    throw createUnreadableError(
      `It has more than ${MAX_SCANNED_PAGE_COUNT} scanned pages. Import it in shorter parts.`,
    );
  }
  return pages;
}

/** Converts consecutive pages as one long page, since a table may run over a page break. */
function convertTextPages(pages) {
  const rows = pages.flatMap(({ boxes, height }, pageIndex) => {
    const shiftedBoxes = boxes.map((box) => ({ ...box, y: box.y + pageIndex * height }));
    return splitIntoRegions(shiftedBoxes).flatMap(groupIntoRows);
  });
  return buildGrids(rows).flatMap(convertGrid);
}

/** Keeps each header and footer once, as a note under the title. */
function insertRunningTexts(lines, runningTexts) {
  const notes = runningTexts
    .filter((text) => !lines.some((line) => line.text === text))
    .map((text) => ({ text: `Note: ${text}` }));
  const firstText = lines[0]?.text ?? '';
  return lines.toSpliced(
    isScheduleLabel(firstText) || hasPrescription(firstText) ? 0 : 1,
    0,
    ...notes,
  );
}

async function readDocument(document) {
  const { pages, runningTexts } = removeRunningText(
    await decodeOrRefuse(() => readPages(document)),
  );
  const parts = [];
  for (const run of splitBefore(pages, (page, i) => page.isScanned || pages[i - 1].isScanned)) {
    const scannedLines = run[0].isScanned ? await readScannedPage(document, run[0].number) : [];
    parts.push(scannedLines.length > 0 ? scannedLines : convertTextPages(run));
  }
  return insertRunningTexts(groupLinesByWeek(parts.flat()), runningTexts);
}

export async function readLines(bytes) {
  // PDF.js recovers what it can from a truncated file, which would lose pages unnoticed.
  if (!bytes.includes('%%EOF', -TRAILER_SEARCH_BYTES)) throw createUnreadableError(DAMAGED_CAUSE);
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  });
  try {
    return await readDocument(await decodeOrRefuse(() => loadingTask.promise));
  } finally {
    await loadingTask.destroy();
  }
}
