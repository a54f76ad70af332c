import { convertTableToLines } from '../table/index.js';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';

export const MAX_CELL_COUNT = 300_000;
export const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 500;

export function assertGridSize(rowCount, columnCount) {
  const isOversized = rowCount > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT;
  if (isOversized || rowCount * columnCount > MAX_CELL_COUNT) {
    throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
}

/** `convertTableToLines` for a grid of unchecked size. */
export function convertGrid(grid) {
  assertGridSize(
    grid.length,
    grid.reduce((widest, cells) => Math.max(widest, cells.length), 0),
  );
  return convertTableToLines(grid);
}

/** Keeps the address of a hyperlink, such as a demonstration video, beside its text. */
export function appendLink(text, url = '') {
  return /^https?:/.test(url) && !text.includes(url) ? `${text} (${url})` : text;
}
