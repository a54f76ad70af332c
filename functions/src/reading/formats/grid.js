import { convertTableToLines, findStatedLoadUnit } from '../table/index.js';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';

export const MAX_CELL_COUNT = 150_000;
const MAX_ROW_COUNT = 10_000;
const MAX_COLUMN_COUNT = 500;
const MAX_CHARACTER_COUNT = 1_000_000;

export function assertGridSize(rowCount, columnCount) {
  const isOversized = rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT;
  if (isOversized || rowCount * columnCount > MAX_CELL_COUNT) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
}

/** Converts the `grids` of one file, of unchecked size, to an array of lines each. */
export function convertGrids(grids) {
  let totalCellCount = 0;
  for (const grid of grids) {
    const columnCount = grid.reduce((widest, cells) => Math.max(widest, cells.length), 0);
    assertGridSize(grid.length, columnCount);
    totalCellCount += grid.length * columnCount;
  }
  const rows = grids.flat();
  const characterCount = rows.reduce((sum, cells) => sum + cells.join('').length, 0);
  if (totalCellCount > MAX_CELL_COUNT || characterCount > MAX_CHARACTER_COUNT) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
  const fileLoadUnit = findStatedLoadUnit(rows);
  return grids.map((grid) => convertTableToLines(grid, findStatedLoadUnit(grid) || fileLoadUnit));
}

/** Keeps the address of a hyperlink, such as a demonstration video, beside its text. */
export function appendLink(text, url = '') {
  return /^https?:/.test(url) && !text.includes(url) ? `${text} (${url})` : text;
}
