import { splitBefore } from '../arrays.js';
import { isScheduleLabel } from '../outline/labels.js';
import { isHeaderRow } from '../table/columns.js';
import { listTexts, measureOverlap } from './boxes.js';

const WARNING = 'A page break may have cut this row in two. Check its name and numbers.';

const getRowKey = (texts) => texts.join('').replace(/\s/g, '');

/** A part of `row` on another page has its columns and its type, but not its first count. */
function isPartOf(part, row) {
  const count = row.slice(1).find(({ text }) => /^\d/.test(text));
  const continuesCell = (cell) => {
    const [other, ...spanned] = row.filter((candidate) => measureOverlap(cell, candidate) > 0);
    const isSameType = other?.font === cell.font && other.size === cell.size;
    return isSameType && spanned.length === 0 && !(other === count && /^\d/.test(cell.text));
  };
  return Boolean(count) && !isScheduleLabel(part[0].text) && part.every(continuesCell);
}

/** Returns a key for each of the positioned `rows` that seems to run over a page break. */
export function findSplitRows(rows) {
  const isHeader = (row = []) => isHeaderRow(listTexts(row));
  // A row just above a header on the same page is the title of a table.
  const isTitle = (row, next) => isHeader(next) && next[0].pageIndex === row[0].pageIndex;
  const bodyRows = rows.filter((row, index) => !isHeader(row) && !isTitle(row, rows[index + 1]));
  const pages = splitBefore(bodyRows, ([cell], _, [[first]]) => cell.pageIndex !== first.pageIndex);
  const splitRows = pages.slice(1).flatMap(([firstRow], index) => {
    const pair = [pages[index].at(-1), firstRow];
    return pair.filter((row, position) => isPartOf(pair[1 - position], row));
  });
  return new Set(splitRows.map((row) => getRowKey(listTexts(row))));
}

/** Flags the `lines` of `grid` that come from a row in `splitRowKeys`. */
export function flagSplitRows(lines, grid, splitRowKeys) {
  const isSplit = (rowIndex) => splitRowKeys.has(getRowKey(grid[rowIndex]));
  return lines.map((line) =>
    line.rowIndexes.some(isSplit) ? { ...line, warning: WARNING } : line,
  );
}
