import { MAX_IMPORT_CHARACTERS } from '@chalkpost/domain/limits';
import { splitBefore } from '../arrays.js';
import { convertGrids, groupContinuedTables } from '../formats/grid.js';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { hasPrescription, isScheduleLabel } from '../outline/labels.js';
import { findStatedLoadUnit } from '../table/index.js';
import { createUnreadableError, DAMAGED_CAUSE, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';
import { joinTexts } from './boxes.js';
import { joinCaptions } from './cards.js';
import { groupIntoRows } from './cells.js';
import { withDocument } from './document.js';
import { measureContentBytes } from './inflation.js';
import { removeRunningText } from './margins.js';
import { flagOverprintedLines } from './overprint.js';
import { MAX_ITEMS_PER_PAGE, readPageBoxes } from './pageBoxes.js';
import { findSplitRows, flagSplitRows } from './pageBreaks.js';
import { splitIntoRegions } from './pageColumns.js';
import { snapBoxesToRules } from './ruledCells.js';
import { readScannedPages } from './scannedPages.js';
import { buildTables } from './tableGrid.js';

const MAX_PAGE_COUNT = 300;
// Repeated headers are dropped later, so the pages may hold more than an import does.
const MAX_CHARACTER_COUNT = 2 * MAX_IMPORT_CHARACTERS;
// Listing the drawing operators of more content takes seconds, so only its text is read.
const MAX_DRAWING_BYTES = 2 * 2 ** 20;
const TRAILER_SEARCH_BYTES = 4096;

async function readPages(document, readsDrawing) {
  if (document.numPages > MAX_PAGE_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  const pages = [];
  let characterCount = 0;
  for (let number = 1; number <= document.numPages; number += 1) {
    const page = await document.getPage(number);
    const content = await readPageBoxes(page, readsDrawing);
    characterCount += joinTexts(content.boxes).length;
    if (characterCount > MAX_CHARACTER_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
    pages.push({ number, ...content });
  }
  return pages;
}

/** Converts consecutive pages as one long page, since a table may run over a page break. */
function convertTextPages(pages, loadUnit) {
  const rows = pages.flatMap(({ boxes, rules, height }, pageIndex) => {
    const shiftedBoxes = snapBoxesToRules(joinCaptions(boxes), rules).map((box) => ({
      ...box,
      pageIndex,
      y: box.y + pageIndex * height,
      order: box.order + pageIndex * MAX_ITEMS_PER_PAGE,
    }));
    return splitIntoRegions(shiftedBoxes).flatMap(groupIntoRows);
  });
  const tables = groupContinuedTables(buildTables(rows), (table) => table.grid);
  const grids = tables.map((parts) => parts.flatMap((part) => part.grid));
  const listBoxes = (index) => tables[index].flatMap((part) => part.boxes);
  const splitRowKeys = findSplitRows(rows);
  return convertGrids(grids, loadUnit).flatMap((lines, i) =>
    flagOverprintedLines(flagSplitRows(lines, grids[i], splitRowKeys), listBoxes(i)),
  );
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

function convertPages(pages, scannedLinesByPage, loadUnit) {
  const isScanned = (page) => scannedLinesByPage.has(page.number);
  const runs = splitBefore(pages, (page, index) => isScanned(page) || isScanned(pages[index - 1]));
  const parts = runs.map((run) => {
    const scannedLines = scannedLinesByPage.get(run[0].number) ?? [];
    return scannedLines.length > 0 ? scannedLines : convertTextPages(run, loadUnit);
  });
  if (parts.flat().length === 0) return [];
  return parts.flatMap((lines, index) => {
    const [page] = runs[index];
    if (lines.length > 0 || !isScanned(page)) return lines;
    const warning = 'Check that this page holds no workout.';
    return { text: `Note: no text was found on page ${page.number}`, warning };
  });
}

/** A day that runs over a page break may repeat its heading there. */
function dropContinuedHeadings(lines) {
  let currentHeading = null;
  return lines.filter(({ text }) => {
    if (!isScheduleLabel(text) || hasPrescription(text)) return true;
    const heading = text.replace(/\W+cont(?:inued|'?d)?\W*$/i, '');
    const isRepeat = heading === currentHeading;
    currentHeading = heading;
    return !isRepeat;
  });
}

export async function readLines(bytes) {
  // PDF.js recovers what it can from a truncated file, which would lose pages unnoticed.
  if (!bytes.includes('%%EOF', -TRAILER_SEARCH_BYTES)) throw createUnreadableError(DAMAGED_CAUSE);
  const readsDrawing = measureContentBytes(bytes) <= MAX_DRAWING_BYTES;
  const readDocument = (document) => readPages(document, readsDrawing);
  const sourcePages = await withDocument({ bytes, maxImageSize: 0 }, readDocument);
  const { pages, runningTexts } = removeRunningText(sourcePages);
  const loadUnit = findStatedLoadUnit([runningTexts]);
  const lines = convertPages(pages, await readScannedPages(bytes, pages), loadUnit);
  return insertRunningTexts(dropContinuedHeadings(groupLinesByWeek(lines)), runningTexts);
}
