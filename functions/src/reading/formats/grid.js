import { splitBefore } from '../arrays.js';
import { isValueCell, MERGE_MARK } from '../table/cells.js';
import { convertTableToLines, findStatedLoadUnit } from '../table/index.js';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';

export const MAX_CELL_COUNT = 150_000;
const MAX_ROW_COUNT = 10_000;
const MAX_COLUMN_COUNT = 500;
const MAX_CHARACTER_COUNT = 1_000_000;

const measureWidth = (grid) => grid.reduce((widest, cells) => Math.max(widest, cells.length), 0);

export function assertGridSize(rowCount, columnCount) {
  const isOversized = rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT;
  if (isOversized || rowCount * columnCount > MAX_CELL_COUNT) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
}

function isMergedValue({ text, row, column, lastRow, lastColumn }) {
  return (lastRow > row || lastColumn > column) && isValueCell(text);
}

/**
 * Builds a grid from `cells`, each `{ text, row, column, lastRow, lastColumn }`. A merged value,
 * such as the sets of a superset or a prescription for every week, holds for all that it spans.
 */
export function buildGrid(cells, minColumnCount = 0) {
  const rowCount = cells.reduce((count, cell) => Math.max(count, cell.lastRow + 1), 0);
  const columnCount = cells.reduce(
    (count, cell) => Math.max(count, cell.lastColumn + 1),
    minColumnCount,
  );
  assertGridSize(rowCount, columnCount);
  const grid = Array.from({ length: rowCount }, () => Array(columnCount).fill(''));
  for (const { text, row, column } of cells) grid[row][column] = text;
  for (const { text, row, column, lastRow, lastColumn } of cells.filter(isMergedValue)) {
    for (let i = row + 1; i <= lastRow && !grid[i][column]; i += 1) grid[i][column] = text;
    for (let i = column + 1; i <= lastColumn && !grid[row][i]; i += 1) grid[row][i] = MERGE_MARK;
  }
  return grid;
}

/** Groups each of `blocks` with later tables of the same width, which may share its header. */
export function groupContinuedTables(blocks, getGrid = (block) => block) {
  const widths = blocks.map((block) => measureWidth(getGrid(block)));
  return splitBefore(blocks, (_, index, group) => {
    const width = widths[index] > 1 ? widths[index] : widths[index + 1];
    return width === 1 || width !== widths[index - group.length];
  });
}

/** Converts the `grids` of one file, of unchecked size, to an array of lines each. */
export function convertGrids(grids, defaultLoadUnit = '') {
  let totalCellCount = 0;
  for (const grid of grids) {
    assertGridSize(grid.length, measureWidth(grid));
    totalCellCount += grid.length * measureWidth(grid);
  }
  const rows = grids.flat();
  const characterCount = rows.reduce((sum, cells) => sum + cells.join('').length, 0);
  if (totalCellCount > MAX_CELL_COUNT || characterCount > MAX_CHARACTER_COUNT) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
  const fileLoadUnit = findStatedLoadUnit(rows) || defaultLoadUnit;
  return grids.map((grid) => convertTableToLines(grid, findStatedLoadUnit(grid) || fileLoadUnit));
}

/** Keeps the address of a hyperlink, such as a demonstration video, beside its text. */
export function appendLink(text, url = '') {
  return /^https?:/.test(url) && !text.includes(url) ? `${text} (${url})` : text;
}
