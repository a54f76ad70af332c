import { SSF, utils } from '@e965/xlsx';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';
import { appendLink, assertGridSize } from './grid.js';

// Formatting whole columns makes honest files claim a million rows, so only far more is refused.
const MAX_CLAIMED_CELL_COUNT = 2e9;

function getCellText(cell) {
  if (cell.v === undefined || cell.t === 'z') return cell.f ? `=${cell.f}` : '';
  if (cell.t === 'b') return cell.v ? '✓' : '';
  if (cell.t !== 'n') return String(cell.w ?? cell.v).trim();
  const isCalendarDate = cell.z && SSF.is_date(cell.z) && cell.v > 366;
  if (isCalendarDate) return SSF.format(/y/i.test(cell.z) ? 'ddd d mmm yyyy' : 'ddd d mmm', cell.v);
  const hasOwnFormat = cell.z && cell.z !== 'General' && cell.w;
  return hasOwnFormat ? cell.w.trim() : String(Number(cell.v.toFixed(3)));
}

function assertClaimedSize(sheet) {
  const { e: end } = utils.decode_range(sheet['!ref'] ?? 'A1');
  if (end.r * end.c > MAX_CLAIMED_CELL_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
}

/** Maps each distinct number in `indexes` to its rank. */
function rankIndexes(indexes) {
  const sortedIndexes = [...new Set(indexes)].sort((a, b) => a - b);
  return new Map(sortedIndexes.map((index, rank) => [index, rank]));
}

/** Returns the text that `sheet` displays, less its empty rows and columns. */
export function readSheetGrid(sheet) {
  assertClaimedSize(sheet);
  const cells = Object.keys(sheet).flatMap((address) => {
    const text = address.startsWith('!') ? '' : getCellText(sheet[address]);
    return text
      ? [{ ...utils.decode_cell(address), text: appendLink(text, sheet[address].l?.Target) }]
      : [];
  });
  const rowRanks = rankIndexes(cells.map((cell) => cell.r));
  const columnRanks = rankIndexes(cells.map((cell) => cell.c));
  assertGridSize(rowRanks.size, columnRanks.size);

  const grid = Array.from(rowRanks, () => Array(columnRanks.size).fill(''));
  for (const { r, c, text } of cells) grid[rowRanks.get(r)][columnRanks.get(c)] = text;

  // A number merged down a column, such as the sets of a superset, holds for each of its rows.
  const rowIndexes = [...rowRanks.keys()];
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const [firstRow, column] = [rowRanks.get(start.r), columnRanks.get(start.c)];
    if (start.c !== end.c || !/^\d/.test(grid[firstRow]?.[column])) continue;
    for (let row = firstRow + 1; rowIndexes[row] <= end.r && !grid[row][column]; row += 1) {
      grid[row][column] = grid[firstRow][column];
    }
  }
  return grid;
}
