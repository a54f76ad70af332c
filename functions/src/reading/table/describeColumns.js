import { hasPrescription, isDayLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { classifyHeader, findMentionedRole, isReferenceHeader } from './columns.js';
import { findExerciseColumn } from './exerciseColumn.js';
import { getFilledCells, isPlaceholder } from './rows.js';

const ORDER_VALUE = /^(?:[a-z]\d?|\d{1,2}[a-z]?)[.)]?$/i;
const UNIT_VALUE = /^(?:kgs?|lbs?|secs?|mins?|reps)$/i;
// Several columns may take these roles. One of them is read, and the others become notes.
const REPEATABLE_ROLES = ['exercise', 'rpe', 'rir', 'rest'];
const WEIGHT_VALUE = /^(?:[\d.,]+ ?(?:kgs?|lbs?)|bw|body ?weight)$/i;

function holdsMostly(column, matchesValue) {
  return column.values.filter(matchesValue).length > column.values.length / 2;
}

const matchesMostly = (column, pattern) => holdsMostly(column, (value) => pattern.test(value));
const countDistinctValues = (column) => new Set(column.values).size;

/** Tells whether `values` number the rows: "1", "2", "3", then "1" again. */
function countsUp(values) {
  const followsPrevious = (value, index) =>
    !(Number(value) > 1) || Number(value) === Number(values[index - 1]) + 1;
  return values.includes('2') && values.every(followsPrevious);
}

function holdsSetNumbers(column) {
  const { role, label, values } = column;
  if (role !== 'exercise' && matchesMostly(column, /^set \d+$/i)) return true;
  if (role !== 'sets') return false;
  // Under "Sets", a single run of 1, 2, 3 may be the set counts of three exercises.
  const hasSeveralRuns = values.filter((value) => value === '3').length > 1;
  const isNumbered = (/^(?:set|round)$/i.test(label) || hasSeveralRuns) && countsUp(values);
  return isNumbered || matchesMostly(column, /^\d(?:st|nd|rd|th)$/i);
}

function inferRoleFromValues(column) {
  const { role, label } = column;
  if (holdsSetNumbers(column)) return 'setNumber';
  if (role === 'sets' && matchesMostly(column, /^[a-z]\d?$/i)) return 'order';
  if (role === 'order' && matchesMostly(column, /^\P{N}{4}/u)) return 'other';
  if (role === 'exercise' && matchesMostly(column, ORDER_VALUE)) return 'order';
  if (role !== 'other') return role;
  if (holdsMostly(column, isWeekLabel)) return 'week';
  if (holdsMostly(column, isDayLabel)) return 'day';
  if (matchesMostly(column, /^[a-z]\d$/i)) return 'order';
  if (matchesMostly(column, UNIT_VALUE)) return 'unit';
  const isUnlabelledFirst = column.index === 0 && (!label || isScheduleLabel(label));
  return isUnlabelledFirst && matchesMostly(column, ORDER_VALUE) ? 'order' : role;
}

function holdsLoads(column) {
  return (
    column.values.length > 1 &&
    !isReferenceHeader(column.label) &&
    matchesMostly(column, WEIGHT_VALUE)
  );
}

function assignMissingRoles(columns) {
  const hasRole = (...roles) =>
    columns.some(({ role, values }) => roles.includes(role) && values.length > 0);
  const isScheme = (value) => /^\d/.test(value) && hasPrescription(value);
  for (const column of columns) {
    if (!['other', 'notes'].includes(column.role)) continue;
    if (!hasRole('scheme', 'reps', 'setValue') && holdsMostly(column, isScheme)) {
      column.role = 'scheme';
    } else if (column.role === 'other') {
      const role = findMentionedRole(column.label) ?? (holdsLoads(column) && 'load');

      if (role && (!hasRole(role) || REPEATABLE_ROLES.includes(role))) column.role = role;
    }
  }
}

function resolveNamingRole(column, exerciseColumn) {
  if (column === exerciseColumn) return 'exercise';
  if (column.role === 'exercise') return 'other';
  if (column.role === 'name') return /^name$/i.test(column.label) ? 'other' : 'title';
  const precedesNames = column.role === 'other' && column.index < exerciseColumn?.index;
  if (precedesNames && countsUp(column.values)) return 'order';
  const namesDays =
    precedesNames &&
    (!column.label || isWeekLabel(column.label)) &&
    countDistinctValues(column) <= exerciseColumn.values.length / 2;
  return namesDays ? 'title' : column.role;
}

/** Gives each column of a table its role, from its header and, failing that, from its values. */
export function describeColumns(headerRow, bodyRows) {
  const dataRows = bodyRows.filter((row) => getFilledCells(row).length > 1);
  const columns = headerRow.cells.map((cell, index) => {
    const label = cell.replaceAll('\n', ' ');
    const values = dataRows.map((row) => row.cells[index]).filter((value) => !isPlaceholder(value));
    const column = { ...classifyHeader(label), index, label, values };
    return { ...column, role: inferRoleFromValues(column), isUnknown: column.role === 'other' };
  });
  assignMissingRoles(columns);
  const exerciseColumn = findExerciseColumn(columns);
  for (const column of columns) column.role = resolveNamingRole(column, exerciseColumn);
  const dayColumn =
    columns.find(({ role }) => role === 'day' || role === 'date') ??
    columns.find(({ role, label }) => role === 'title' && label && !/^focus/i.test(label));
  if (dayColumn?.role === 'title') dayColumn.role = 'day';
  return columns;
}

/** Returns the headings that share the header row, as "Monday" does in "Monday | Sets | Reps". */
export function listInlineHeadings(columns) {
  const exerciseIndex = columns.findIndex((column) => column.role === 'exercise');
  const isHeading = ({ label, role, values }) =>
    isScheduleLabel(label) ||
    (findMentionedRole(label) !== 'exercise' && (role === 'exercise' || values.length === 0));
  return columns
    .filter((column) => column.isUnknown && column.label && column.index <= exerciseIndex)
    .filter(isHeading)
    .map((column) => column.label);
}
