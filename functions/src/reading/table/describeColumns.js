import { listDistinct } from '../arrays.js';
import { isDayLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import {
  findNotationRole,
  holdsQuantity,
  isConnector,
  isPlaceholder,
  UNIT_VALUE,
} from './cells.js';
import {
  classifyHeader,
  findMentionedRole,
  getHeaderRole,
  isReferenceHeader,
  isValueRole,
} from './columns.js';
import { findExerciseColumn } from './exerciseColumn.js';
import { assignRolesByValues, hasRole, holdsMostly } from './inferRoles.js';
import { getFilledCells } from './rows.js';

const ORDER_VALUE = /^(?:[a-z]\d?|\d{1,2}[a-z]?)[.)]?$/i;
// Several columns may take these roles. One of them is read, and the others become notes.
const REPEATABLE_ROLES = ['exercise', 'rpe', 'rir', 'rest'];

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

/** Finds the columns that number or place the rows, whatever their headers say. */
function inferStructuralRole(column) {
  const { role, label } = column;
  if (holdsSetNumbers(column)) return 'setNumber';
  if (role === 'sets' && matchesMostly(column, /^(?:[a-z]\d?|\d[a-h])$/i)) return 'order';
  if (role === 'order' && matchesMostly(column, /^\P{N}{4}/u)) return 'other';
  if (/^(?:exercise|item|station|machine)$/i.test(label) && matchesMostly(column, ORDER_VALUE))
    return 'order';
  if (role === 'name' && column.notation === 'scheme') return 'scheme';
  if (role === 'load' && column.values.every((value) => value.endsWith('%'))) return 'percent';
  if (role !== 'other') return role;
  if (holdsMostly(column, isWeekLabel)) return 'week';
  if (holdsMostly(column, isDayLabel) || matchesMostly(column, /^\w+(?: \w+)? day$/i)) return 'day';
  if (matchesMostly(column, /^(?:[a-z]\d|\d[a-h])[.)]?$/i)) return 'order';
  if (matchesMostly(column, UNIT_VALUE)) return 'unit';
  const isUnlabelled = !label || isScheduleLabel(label);
  return isUnlabelled && matchesMostly(column, /^(?:[a-j]|\d+[.)])$/i) ? 'order' : role;
}

function resolveNamingRole(column, exerciseColumn) {
  if (column === exerciseColumn) return 'exercise';
  if (column.role === 'exercise') return 'other';
  if (column.role === 'name') return /^name$/i.test(column.label) ? 'other' : 'title';
  const isCueColumn = column.index > exerciseColumn?.index && /^focus/i.test(column.label);
  if (isCueColumn) return 'other';
  const precedesNames = column.role === 'other' && column.index < exerciseColumn?.index;
  const isOrdinal = countsUp(column.values) || (!column.label && column.values.join() === '1');
  if (precedesNames && isOrdinal) return 'order';
  const namesDays =
    precedesNames &&
    (!column.label || isWeekLabel(column.label)) &&
    countDistinctValues(column) <= exerciseColumn.values.length / 2;
  return namesDays ? 'title' : column.role;
}

/** "Weight | Reps | Weight | Reps" with no set count is a pair of columns for each set. */
function numberRepeatedSets(columns) {
  const [repsColumns, loadColumns] = ['reps', 'load'].map((role) =>
    columns.filter((column) => column.role === role && !column.setKey),
  );
  const isPaired = repsColumns.length > 2 && repsColumns.length === loadColumns.length;
  if (!isPaired || hasRole(columns, 'sets', 'setNumber', 'scheme')) return;
  for (const repeats of [repsColumns, loadColumns]) {
    repeats.forEach((column, index) => Object.assign(column, { setKey: `${index + 1}` }));
  }
}

/** Beside sets, reps and a load, the columns "Set 1", "Set 2" hold what the client did. */
function markLoggedSets(columns) {
  const planColumns = columns.filter((column) => !column.setKey);
  if (!hasRole(planColumns, 'scheme', 'reps') || !hasRole(planColumns, 'scheme', 'sets')) return;
  if (!hasRole(planColumns, 'load')) return;
  for (const column of columns.filter(({ setKey }) => Number(setKey))) {
    Object.assign(column, { role: 'other', isReference: true });
  }
}

/** A header that only mentions a role takes it, unless another header names it outright. */
function assignMentionedRoles(columns) {
  for (const column of columns.filter(({ role }) => role === 'other')) {
    const role = findMentionedRole(column.label);
    const peers = columns.filter(({ setKey }) => setKey === column.setKey);
    const isFree = !hasRole(peers, role) || REPEATABLE_ROLES.includes(role);
    const holdsNumbers = column.values.some(holdsQuantity) && column.notation !== 'scheme';
    if (role && isFree && (holdsNumbers || role === 'exercise')) column.role = role;
  }
}

/** A column's `notation` is the role that most of its values imply, as "60kg" implies `load`. */
function createColumns(headerRow, bodyRows) {
  const dataRows = bodyRows.filter((row) => getFilledCells(row).length > 1);
  const isValue = (cell) => !isPlaceholder(cell) && !isConnector(cell);
  return headerRow.cells.map((cell, index) => {
    const label = cell.replaceAll('\n', ' ');
    const values = dataRows.map((row) => row.cells[index]).filter(isValue);
    const roles = values.map(findNotationRole);
    const notation = listDistinct(roles).find((role) =>
      holdsMostly({ values: roles }, (other) => other === role),
    );
    const [isFull, isReference] = [values.length >= dataRows.length / 2, isReferenceHeader(label)];
    return { ...classifyHeader(label), index, label, values, notation, isFull, isReference };
  });
}

/** Gives each column of a table its role, from its header and, failing that, from its values. */
export function describeColumns(headerRow, bodyRows) {
  const columns = createColumns(headerRow, bodyRows);
  for (const column of columns) column.role = inferStructuralRole(column);
  assignMentionedRoles(columns);
  const exerciseColumn = findExerciseColumn(columns);
  for (const column of columns) column.role = resolveNamingRole(column, exerciseColumn);
  assignRolesByValues(columns);
  numberRepeatedSets(columns);
  markLoggedSets(columns);
  const dayColumn =
    columns.find(({ role }) => role === 'day' || role === 'date') ??
    columns.find(({ role, label }) => role === 'title' && label && !/^focus/i.test(label));
  if (dayColumn?.role === 'title') dayColumn.role = 'day';
  return columns;
}

/** Returns the headings that share the header row, as "Monday" does in "Monday | Sets | Reps". */
export function listInlineHeadings(columns) {
  const lastColumn =
    columns.find(({ role }) => role === 'exercise') ??
    columns.find(({ role }) => isValueRole(role));
  const isHeading = ({ label, role, values }) =>
    isScheduleLabel(label) ||
    (findMentionedRole(label) !== 'exercise' && (role === 'exercise' || values.length === 0));
  return columns
    .filter(
      ({ label, index }) => label && index <= lastColumn?.index && getHeaderRole(label) === 'other',
    )
    .filter(isHeading)
    .map((column) => column.label);
}
