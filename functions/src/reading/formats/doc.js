import WordExtractor from 'word-extractor';
import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { decodeOrRefuse } from '../unreadable.js';
import { convertGrid } from './grid.js';

/**
 * In the extracted text, a tab ends every cell and a newline ends both paragraphs and rows.
 * A row with fewer cells than the one above it therefore began on an earlier line.
 */
function splitIntoRows(text) {
  const rows = [];
  let openLines = [];
  let tableWidth = 0;
  const splitCells = (lines) => lines.join('\n').split('\t');
  for (const line of text.split('\n')) {
    openLines.push(line);
    if (!line.endsWith('\t')) continue;
    const rowLines = openLines.splice(-1);
    const firstCellIndex = openLines.findIndex((openLine) => openLine.includes('\t'));
    if (splitCells(rowLines).length < tableWidth && firstCellIndex >= 0) {
      rowLines.unshift(...openLines.splice(firstCellIndex));
    }
    openLines.forEach((paragraph) => rows.push(splitCells([paragraph])));
    rows.push(splitCells(rowLines));
    tableWidth = rows.at(-1).length;
    openLines = [];
  }
  return [...rows, ...openLines.map((paragraph) => splitCells([paragraph]))];
}

export async function readLines(bytes) {
  const document = await decodeOrRefuse(() => new WordExtractor().extract(bytes));
  const parts = [document.getBody(), document.getTextboxes({ includeHeadersAndFooters: false })];
  return groupLinesByWeek(parts.map(splitIntoRows).flatMap(convertGrid));
}
