import { isScheduleLabel } from '../outline/labels.js';
import { getHeaderRole, isExerciseHeader, isHeaderRow, isValueRole } from './columns.js';
import { findColumnIndexes, findNumberedHeader, getFilledCells } from './rows.js';

const PRESCRIBED_HEADER =
  /^(?:target|goal|today|this week|volume|intensity|plan(?:ned)?|prescri(?:bed|ption)|work(?:ing)? sets?)$/i;
const HEADER_SUFFIX = /^\(?(?:kgs?|lbs?|secs?|s|mins?|max|%)\)?$/i;
const SPANNING_HEADER =
  /^(?:sets?|reps|previous|last (?:week|time)|actual|completed|done|log|results?|(?:warm[ -]?up|top|back[ -]?off)(?: sets?)?)$/i;

export function spansColumns(cell) {
  return (
    PRESCRIBED_HEADER.test(cell) || SPANNING_HEADER.test(cell) || getHeaderRole(cell) === 'setValue'
  );
}

/** Tells whether `text` may head a repeated group of columns, as "Week 1" and "Set 1" do. */
export function isGroupLabel(text) {
  return isScheduleLabel(text) || getHeaderRole(text) === 'setValue';
}

/** Moves group labels back over their columns, where the source lost the width of merged cells. */
export function realignGroupLabels(row, headerRow) {
  const labelIndexes = findColumnIndexes(row, (cell) => isGroupLabel(cell) || spansColumns(cell));
  if (labelIndexes.length < 2 || !isHeaderRow(headerRow?.cells ?? [])) return row;
  // Groups such as "Previous" and "Today" may differ in their columns, so a gap is taken as real.
  const isAdjacent = labelIndexes[1] === labelIndexes[0] + 1;
  if (!isAdjacent && !isGroupLabel(row.cells[labelIndexes[0]])) return row;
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
  if (isValueRole(getHeaderRole(findNumberedHeader(upper, lower)))) return true;
  const isSuffixRow = lower.cells.every(
    (cell, index) => !cell || cell === upper.cells[index] || HEADER_SUFFIX.test(cell),
  );
  if (!isSuffixRow && !isHeaderRow(lower.cells)) return false;
  const hasValues = upper.cells.some((cell) => /^\d+(?!st|nd|rd|th)/.test(cell));
  // Over the names, "Warm-up" is the heading of a section and spans no columns.
  const firstValueIndex = lower.cells.findIndex((cell) => isValueRole(getHeaderRole(cell)));
  const completesLower = (cell, index) =>
    isExerciseHeader(cell)
      ? ['', cell].includes(lower.cells[index])
      : spansColumns(cell) && (isSuffixRow || index >= firstValueIndex);
  return !hasValues && upper.cells.some(completesLower);
}

function combineHeaderRows(upper, lower) {
  let spanningHeader = '';
  const cells = lower.cells.map((lowerCell, index) => {
    const upperCell = upper.cells[index];
    if (upperCell) spanningHeader = spansColumns(upperCell) || lowerCell === '1' ? upperCell : '';
    if (!lowerCell || lowerCell === upperCell) return upperCell;
    if (/^\d+$/.test(lowerCell))
      return `Set ${lowerCell} ${spanningHeader.replace(/^sets?$/i, '')}`.trim();
    const isSpanned =
      !(PRESCRIBED_HEADER.test(spanningHeader) && isHeaderRow(lower.cells)) &&
      !['notes', 'exercise'].includes(getHeaderRole(lowerCell));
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
