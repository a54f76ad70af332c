import { getHeaderRole, isHeaderRow } from './columns.js';
import { getFilledCells } from './rows.js';

const SPANNING_HEADER = /^(?:sets?|reps|target|planned|prescribed|actual|completed|done|log)$/i;

function spansColumns(cell) {
  return SPANNING_HEADER.test(cell) || getHeaderRole(cell) === 'setValue';
}

function isStackedHeader(upper, lower) {
  const lowerCells = getFilledCells(lower);
  const isSetNumbering =
    lowerCells.length > 1 && lowerCells.every((cell, i) => cell === `${i + 1}`);
  if (isSetNumbering) return upper.cells.some((cell) => /^sets?$/i.test(cell));
  const isUnitRow = lowerCells.every((cell) => /^\(?(?:kgs?|lbs?|secs?|s|mins?|%)\)?$/i.test(cell));
  if (!isUnitRow && !isHeaderRow(lower.cells)) return false;
  const hasValues = upper.cells.some((cell) => /^\d+(?!st|nd|rd|th)/.test(cell));
  const completesLower = (cell, index) =>
    spansColumns(cell) || (getHeaderRole(cell) === 'exercise' && !lower.cells[index]);
  return !hasValues && upper.cells.some(completesLower);
}

function combineHeaderRows(upper, lower) {
  let spanningHeader = '';
  const cells = lower.cells.map((lowerCell, index) => {
    const upperCell = upper.cells[index];
    if (upperCell) spanningHeader = spansColumns(upperCell) ? upperCell : '';
    if (!lowerCell || lowerCell === upperCell) return upperCell;
    if (/^\d+$/.test(lowerCell)) return `Set ${lowerCell}`;
    const isSpanned = !['notes', 'exercise'].includes(getHeaderRole(lowerCell));
    return isSpanned ? `${upperCell || spanningHeader} ${lowerCell}`.trim() : lowerCell;
  });
  const headings = upper.cells.map((cell, index) => (cells[index].includes(cell) ? '' : cell));
  const hasHeading = headings.some((cell) => cell && !spansColumns(cell));
  return [...(hasHeading ? [{ ...upper, cells: headings }] : []), { ...lower, cells }];
}

/** Joins two-row headers, such as "Set 1" above "Reps | kg", into one row. */
export function mergeStackedHeaders(rows) {
  const merged = [];
  for (const row of rows) {
    const isLowerHalf = merged.length > 0 && isStackedHeader(merged.at(-1), row);
    merged.push(...(isLowerHalf ? combineHeaderRows(merged.pop(), row) : [row]));
  }
  return merged;
}
