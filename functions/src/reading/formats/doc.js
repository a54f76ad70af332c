import WordExtractor from 'word-extractor';
import { listRange, splitBefore } from '../arrays.js';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { hasPrescription } from '../outline/labels.js';
import { isHeaderRow } from '../table/columns.js';
import { decodeOrRefuse } from '../unreadable.js';
import { convertGrids } from './grid.js';

const MAX_TABLE_WIDTH = 65;

// In the extracted text a tab ends every cell, and a newline ends both paragraphs and rows.

const splitCells = (lines) => lines.join('\n').replace(/\t$/, '').split('\t');

const isTitleRow = (cells) =>
  cells.filter(Boolean).length > 1 && !cells.some((cell) => /^\d/.test(cell));

/** The extractor leaves the row ends of a wide table as empty cells. Returns null for one row. */
function splitAtEmptyCells(cells, previousWidth) {
  // The last row may lack its end mark, or be a heading in one merged cell.
  const fitsWidth = (width) =>
    (cells.length + 1) % width <= 2 &&
    cells.every((cell, index) => (index + 1) % width > 0 || cell === '') &&
    (width === previousWidth || isTitleRow(cells.slice(0, width))) &&
    cells.slice(width, 2 * width).join() !== cells.slice(0, width).join() &&
    cells.slice(width).some(Boolean) &&
    (cells.length > width + 1 || isHeaderRow(cells));
  const width = listRange(3, MAX_TABLE_WIDTH).find(fitsWidth);
  return width ? splitBefore(cells, (_, index) => index % width === 0) : null;
}

function splitIntoRows(text) {
  const lines = text.split('\n');
  let tableWidth = 0;
  return splitBefore(lines, (_, index) => lines[index - 1].endsWith('\t')).flatMap((chunk) => {
    const splitParagraphs = (end) => chunk.slice(0, end).map((line) => line.trim().split(/\t+/));
    if (!chunk.at(-1).endsWith('\t')) return splitParagraphs(chunk.length);
    // Exercises listed before the first tab are the earlier paragraphs of the first cell.
    const firstTabIndex = chunk.findIndex((line) => line.includes('\t'));
    const continuesTable = splitCells(chunk).length === tableWidth;
    const opensWithList = continuesTable && chunk.slice(0, firstTabIndex).every(hasPrescription);
    const rowStart = opensWithList ? 0 : firstTabIndex;
    const cells = splitCells(chunk.slice(rowStart));
    const rows = (!continuesTable && splitAtEmptyCells(cells, tableWidth)) || [cells];
    tableWidth = rows[0].length;
    return [...splitParagraphs(rowStart), ...rows];
  });
}

export async function readLines(bytes) {
  const document = await decodeOrRefuse(() => new WordExtractor().extract(bytes));
  const parts = [document.getBody(), document.getTextboxes({ includeHeadersAndFooters: false })];
  return groupLinesByWeek(convertGrids(parts.map(splitIntoRows)).flat());
}
