import { isScheduleLabel } from '../outline/labels.js';
import { getHeaderRole, isHeaderRow } from './columns.js';
import { findColumnIndexes, getFilledCells } from './rows.js';

const SPANNING_HEADER = /^(?:sets?|reps|target|planned|prescribed|actual|completed|done|log)$/i;

function spansColumns(cell) {
  return SPANNING_HEADER.test(cell) || getHeaderRole(cell) === 'setValue';
}

/** Tells whether `text` may head a repeated group of columns, as "Week 1" and "Set 1" do. */
export function isGroupLabel(text) {
  return isScheduleLabel(text) || getHeaderRole(text) === 'setValue';
}

/** Moves group labels back over their columns, where the source lost the width of merged cells. */
export function realignGroupLabels(row, headerRow) {
  const labelIndexes = findColumnIndexes(row, (cell) => isGroupLabel(cell) || spansColumns(cell));
  if (labelIndexes.length < 2 || !isHeaderRow(headerRow?.cells ?? [])) return row;
  const starts = getFilledCells(headerRow)
    .map((title) => findColumnIndexes(headerRow, (cell) => cell === title))
    .find((indexes) => indexes.length === labelIndexes.length);
  if (!starts || starts[1] - starts[0] <= labelIndexes[1] - labelIndexes[0]) return row;
  const cells = row.cells.map((cell, index) => (labelIndexes.includes(index) ? '' : cell));
  if (starts.some((start) => cells[start])) return row;
  starts.forEach((start, index) => cells.splice(start, 1, row.cells[labelIndexes[index]]));
  return { ...row, cells };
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
