import WordExtractor from 'word-extractor';
import { listRange, splitBefore } from '../arrays.js';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { hasPrescription } from '../outline/labels.js';
import { decodeOrRefuse } from '../unreadable.js';
import { assertGridSize, convertGrids } from './grid.js';

const MIN_WIDE_TABLE_WIDTH = 5;
const MAX_TABLE_WIDTH = 32;
const SHORT_ROW_PENALTY = 0.5;

// In the extracted text a tab ends every cell, and a newline ends both paragraphs and rows.

const splitCells = (lines) => lines.join('\n').replace(/\t$/, '').split('\t');

/** Splits `cells` at empty ones into rows of up to `width`, with as few short rows as can be. */
function splitAtWidth(cells, width) {
  const splits = [{ score: 0 }];
  for (let start = 0; start < cells.length; start += 1) {
    for (
      let end = start + 1;
      splits[start] && end <= Math.min(start + width, cells.length);
      end += 1
    ) {
      if (cells[end]) continue;
      const row = cells.slice(start, end);
      const score =
        splits[start].score + (row.length < width ? -SHORT_ROW_PENALTY : Number(row.some(Boolean)));
      const next = Math.min(end + 1, cells.length);
      if (!(splits[next]?.score >= score)) splits[next] = { score, row, previous: splits[start] };
    }
  }
  const rows = [];
  for (let split = splits[cells.length]; split?.row; split = split.previous) rows.push(split.row);
  return { rows: rows.reverse(), score: splits[cells.length]?.score ?? -Infinity };
}

/** The extractor leaves the row ends of a wide table as empty cells. */
function splitAtEmptyCells(cells, previousWidth) {
  assertGridSize(cells.length / 2, 1);
  const widths = listRange(MIN_WIDE_TABLE_WIDTH, MAX_TABLE_WIDTH).filter(
    (width) => width <= cells.length,
  );
  // Equal first rows are the headers of tables side by side.
  const splits = [Math.max(previousWidth, MIN_WIDE_TABLE_WIDTH), ...widths]
    .map((width) => splitAtWidth(cells, width))
    .filter(({ rows, score }) => score > 0 && `${rows[0]}` !== `${rows[1]}`);
  return splits.sort((a, b) => b.score - a.score)[0]?.rows ?? [cells];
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
    const rows = continuesTable ? [cells] : splitAtEmptyCells(cells, tableWidth);
    if (cells.length > 1) tableWidth = Math.max(...rows.map((row) => row.length));
    return [...splitParagraphs(rowStart), ...rows];
  });
}

export async function readLines(bytes) {
  const document = await decodeOrRefuse(() => new WordExtractor().extract(bytes));
  const parts = [document.getBody(), document.getTextboxes({ includeHeadersAndFooters: false })];
  return groupLinesByWeek(convertGrids(parts.map(splitIntoRows)).flat());
}
