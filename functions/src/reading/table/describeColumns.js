import { hasPrescription, isDayLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { classifyHeader } from './columns.js';
import { getFilledCells } from './rows.js';

const ORDER_VALUE = /^(?:[a-z]\d?|\d{1,2}[a-z]?)[.)]?$/i;
const UNIT_VALUE = /^(?:kgs?|lbs?|secs?|mins?|reps)$/i;
// Where no header names a role outright, one that mentions it ("Dumbbell weight") takes it.
const ROLE_KEYWORDS = {
  exercise: /exercise|movement/i,
  rpe: /\brpe\b/i,
  rir: /\brir\b/i,
  rest: /\brest\b/i,
  load: /\b(?:weights?|load|kgs?|lbs?)\b/i,
  reps: /\brep(?:etition)?s?\b|^(?:target|goal)$/i,
  sets: /\bsets\b/i,
  duration: /\b(?:duration|hold|seconds)\b/i,
};
const NOT_PRESCRIBED =
  /actual|done|complete|achieve|logged|prev|last w|warm|total|volume|body|max|rm\b|alt|sub/i;

function holdsMostly(column, matchesValue) {
  return column.values.filter(matchesValue).length > column.values.length / 2;
}

const matchesMostly = (column, pattern) => holdsMostly(column, (value) => pattern.test(value));
const countDistinctValues = (column) => new Set(column.values).size;

function inferRoleFromValues(column) {
  const { role, label, values } = column;
  if (role === 'sets' && /^(?:set|round)$/i.test(label) && values.includes('2')) {
    const countsUp = (value, index) =>
      !(Number(value) > 1) || Number(value) === Number(values[index - 1]) + 1;
    if (values.every(countsUp)) return 'setNumber';
  }
  if (role === 'sets' && matchesMostly(column, /^[a-z]\d?$/i)) return 'order';
  if (role !== 'other') return role;
  if (holdsMostly(column, isWeekLabel)) return 'week';
  if (holdsMostly(column, isDayLabel)) return 'day';
  if (matchesMostly(column, /^[a-z]\d$/i)) return 'order';
  if (matchesMostly(column, UNIT_VALUE)) return 'unit';
  const isUnlabelledFirst = column.index === 0 && (!label || isScheduleLabel(label));
  return isUnlabelledFirst && matchesMostly(column, ORDER_VALUE) ? 'order' : role;
}

function assignMissingRoles(columns) {
  const hasRole = (...roles) => columns.some((column) => roles.includes(column.role));
  const isScheme = (value) => /^\d/.test(value) && hasPrescription(value);
  for (const column of columns) {
    if (!['other', 'notes'].includes(column.role)) continue;
    if (!hasRole('scheme', 'reps', 'setValue') && holdsMostly(column, isScheme)) {
      column.role = 'scheme';
    } else if (column.role === 'other' && !NOT_PRESCRIBED.test(column.label)) {
      const role = Object.keys(ROLE_KEYWORDS).find((key) => ROLE_KEYWORDS[key].test(column.label));
      if (role && !hasRole(role)) column.role = role;
    }
  }
}

function findExerciseColumn(columns) {
  const candidates = columns.filter(
    (column) =>
      ['other', 'title', 'group'].includes(column.role) && matchesMostly(column, /\p{L}{2}/u),
  );
  return (
    columns.find((column) => column.role === 'exercise' && !matchesMostly(column, ORDER_VALUE)) ??
    columns.findLast((column) => column.role === 'name') ??
    candidates.toSorted((a, b) => countDistinctValues(b) - countDistinctValues(a))[0]
  );
}

function resolveNamingRole(column, exerciseColumn) {
  if (column === exerciseColumn) return 'exercise';
  if (column.role === 'exercise') return matchesMostly(column, ORDER_VALUE) ? 'order' : 'other';
  if (column.role === 'name') return /^name$/i.test(column.label) ? 'other' : 'title';
  const namesDays =
    column.role === 'other' &&
    column.index < exerciseColumn?.index &&
    (!column.label || isWeekLabel(column.label)) &&
    countDistinctValues(column) <= exerciseColumn.values.length / 2;
  return namesDays ? 'title' : column.role;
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
    (!ROLE_KEYWORDS.exercise.test(label) && (role === 'exercise' || values.length === 0));
  return columns
    .filter((column) => column.isUnknown && column.label && column.index <= exerciseIndex)
    .filter(isHeading)
    .map((column) => column.label);
}
