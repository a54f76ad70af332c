import { isScheduleLabel, isDayLabel, isWeekLabel, hasPrescription } from '../outline/labels.js';
import { classifyHeader, getHeaderRole, isHeaderRow } from './columns.js';
import { getFilledCells } from './rows.js';

const SPANNING_HEADER = /^(?:sets?|reps|target|planned|prescribed|actual|completed|done|log)$/i;
const ORDER_VALUE = /^(?:[a-z]\d?|\d{1,2}[a-z]?)[.)]?$/i;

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

function holdsMostly(column, matchesValue) {
  return column.values.filter(matchesValue).length > column.values.length / 2;
}

function inferRoleFromValues(column) {
  const { role, label, values } = column;
  if (role === 'sets' && /^(?:set|round)$/i.test(label)) {
    const countsUp = (value, index) =>
      !(Number(value) > 1) || Number(value) === Number(values[index - 1]) + 1;
    return values.includes('2') && values.every(countsUp) ? 'setNumber' : role;
  }
  if (role === 'sets' && holdsMostly(column, (value) => /^[a-z]\d?$/i.test(value))) return 'order';
  if (role !== 'other') return role;
  if (holdsMostly(column, isWeekLabel)) return 'week';
  if (holdsMostly(column, isDayLabel)) return 'day';
  if (holdsMostly(column, (value) => /^[a-z]\d$/i.test(value))) return 'order';
  const isUnlabelledFirst = column.index === 0 && (!label || isScheduleLabel(label));
  return isUnlabelledFirst && holdsMostly(column, (value) => ORDER_VALUE.test(value))
    ? 'order'
    : role;
}

function findExerciseColumn(columns) {
  const holdsNames = (column) => holdsMostly(column, (value) => /\p{L}{2}/u.test(value));
  const isCandidate = (column) => ['other', 'title', 'group'].includes(column.role);
  const candidates = columns.filter((column) => isCandidate(column) && holdsNames(column));
  const countDistinct = (column) => new Set(column.values).size;
  return (
    columns.find((column) => column.role === 'exercise') ??
    columns.findLast((column) => column.role === 'name') ??
    candidates.toSorted((a, b) => countDistinct(b) - countDistinct(a))[0]
  );
}

/** Gives each column of a table its role, from its header and, failing that, from its values. */
export function describeColumns(headerRow, bodyRows) {
  const dataRows = bodyRows.filter((row) => getFilledCells(row).length > 1);
  const columns = headerRow.cells.map((cell, index) => {
    const label = cell.replaceAll('\n', ' ');
    const values = dataRows.map((row) => row.cells[index]).filter(Boolean);
    const column = { ...classifyHeader(label), index, label, values };
    return { ...column, role: inferRoleFromValues(column), isUnknown: column.role === 'other' };
  });
  const exerciseColumn = findExerciseColumn(columns);
  const hasRole = (...roles) => columns.some((column) => roles.includes(column.role));
  const needsScheme = !hasRole('scheme', 'reps', 'setValue');
  const isScheme = (value) => /^\d/.test(value) && hasPrescription(value);

  const resolveRole = (column) => {
    if (column === exerciseColumn) return 'exercise';
    if (column.role === 'exercise') return 'other';
    if (column.role === 'name') return /^name$/i.test(column.label) ? 'other' : 'title';
    const isFreeText = ['other', 'notes'].includes(column.role);
    if (isFreeText && needsScheme && holdsMostly(column, isScheme)) return 'scheme';
    if (needsScheme && /^(?:target|goal)$/i.test(column.label)) return 'reps';
    const isSparse = column.values.length > 0 && column.values.length <= dataRows.length / 2;
    const isSideLabel = isFreeText && !column.label && column.index < exerciseColumn?.index;
    return isSideLabel && isSparse ? 'title' : column.role;
  };
  return columns.map((column) => ({ ...column, role: resolveRole(column) }));
}

/** Returns the headings that share the header row, as "Monday" does in "Monday | Sets | Reps". */
export function listInlineHeadings(columns) {
  const exerciseIndex = columns.findIndex((column) => column.role === 'exercise');
  return columns
    .filter((column) => column.isUnknown && column.label && column.index <= exerciseIndex)
    .filter((column) => column.role !== 'other' || column.values.length === 0)
    .map((column) => column.label);
}
