import { SSF, utils } from '@e965/xlsx';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';
import { appendLink, assertGridSize, buildGrid } from './grid.js';

// Formatting whole columns makes honest files claim a million rows, so only far more is refused.
const MAX_CLAIMED_CELL_COUNT = 2e9;

function getCellText(cell) {
  if (cell.v === undefined || cell.t === 'z') return cell.f ? `=${cell.f}` : '';
  if (cell.t === 'b') return cell.v ? '✓' : '';
  if (cell.t !== 'n') return String(cell.w ?? cell.v).trim();
  const isCalendarDate = cell.z && SSF.is_date(cell.z) && cell.v > 366;
  if (isCalendarDate) return SSF.format(/y/i.test(cell.z) ? 'ddd d mmm yyyy' : 'ddd d mmm', cell.v);
  const value = String(Number(cell.v.toFixed(3)));
  if (!cell.w || !cell.z || cell.z === 'General') return value;
  if (SSF.is_date(cell.z) || cell.z.includes('%')) return cell.w.trim();
  // A format such as `0 "kg"` gives the unit, but would show a typed 22.5 as 23.
  const isTyped = Number.isInteger(cell.v * 4) || cell.z.startsWith('General');
  const unit = /kg|lb/i.exec(cell.z.replaceAll('\\', ''))?.[0];
  if (!isTyped) return cell.w.trim();
  return unit ? `${value}${unit}` : cell.w.trim().replace(/\d[\d.,]*/, value.replace('-', ''));
}

function assertClaimedSize(sheet) {
  const { e: end } = utils.decode_range(sheet['!ref'] ?? 'A1');
  if (end.r * end.c > MAX_CLAIMED_CELL_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
}

/** Returns a function from an index to the rank of the nearest of `indexes` at or before it. */
function createRanker(indexes) {
  const sortedIndexes = [...indexes].sort((a, b) => a - b);
  const ranks = new Map(sortedIndexes.map((index, rank) => [index, rank]));
  return (index) => ranks.get(index) ?? sortedIndexes.findLastIndex((other) => other < index);
}

/** Returns the text that `sheet` displays, less its empty rows. Empty columns shrink to one. */
export function readSheetGrid(sheet) {
  assertClaimedSize(sheet);
  const mergeEnds = new Map((sheet['!merges'] ?? []).map(({ s, e }) => [utils.encode_cell(s), e]));
  const cells = Object.keys(sheet).flatMap((address) => {
    const text = address.startsWith('!') ? '' : getCellText(sheet[address]);
    if (!text) return [];
    const start = utils.decode_cell(address);
    return {
      text: appendLink(text, sheet[address].l?.Target),
      start,
      end: mergeEnds.get(address) ?? start,
    };
  });
  const rows = new Set(cells.map(({ start }) => start.r));
  const columns = new Set(cells.flatMap(({ start }) => [start.c, start.c + 1]));
  assertGridSize(rows.size, columns.size - 1);
  const [rankRow, rankColumn] = [rows, columns].map(createRanker);
  return buildGrid(
    cells.map(({ text, start, end }) => ({
      text,
      row: rankRow(start.r),
      column: rankColumn(start.c),
      lastRow: rankRow(end.r),
      lastColumn: rankColumn(end.c),
    })),
  );
}
