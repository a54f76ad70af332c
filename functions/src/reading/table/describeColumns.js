import { listDistinct } from '../arrays.js';
import { isDayLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import {
  findNotationRole,
  holdsQuantity,
  isConnector,
  isPlaceholder,
  mentionsExercise,
  UNIT_VALUE,
} from './cells.js';
import {
  classifyHeader,
  findMentionedRole,
  findResultField,
  getHeaderRole,
  isReferenceHeader,
  isValueRole,
} from './columns.js';
import { findExerciseColumn, holdsOtherExercises, isPartnerColumn } from './exerciseColumn.js';
import { assignRolesByValues, hasRole, holdsMostly } from './inferRoles.js';
import { getFilledCells } from './rows.js';

const ORDER_VALUE = /^(?:[a-z]\d?|\d{1,2}[a-z]?)[.)]?$/i;
// Several columns may take these roles. One of them is read, and the others become notes.
const REPEATABLE_ROLES = ['exercise', 'rpe', 'rir', 'rest'];

const matchesMostly = (column, pattern) => holdsMostly(column, (value) => pattern.test(value));
const countDistinctValues = (column) => new Set(column.values).size;

/** Tells whether `values` number the rows ("1", "2", "3", "1") or, if `mayRepeat`, runs of them. */
function countsUp(values, mayRepeat = true) {
  const numbers = values.map((value) => parseFloat(value)).filter((number) => number > 0);
  const followsPrevious = (number, index) =>
    [1, numbers[index - 1] + 1, mayRepeat && numbers[index - 1]].includes(number);
  return numbers.includes(2) && numbers.every(followsPrevious);
}

function holdsSetNumbers(column) {
  const { role, label, values } = column;
  if (role !== 'exercise' && matchesMostly(column, /^set \d+$/i)) return true;
  if (role !== 'sets') return false;
  if (matchesMostly(column, /^\d(?:st|nd|rd|th)$/i)) return true;
  if (/^(?:set|round)$/i.test(label))
    return countsUp(values, values[1] === '1') || /^1[-–]\d$/.test(values[0]);
  // Under "Sets", a single run of 1, 2, 3 may be the set counts of three exercises.
  return values.filter((value) => value === '3').length > 1 && countsUp(values, false);
}

/** Finds the columns that number or place the rows, whatever their headers say. */
function inferStructuralRole(column) {
  const { role, label } = column;
  if (holdsSetNumbers(column)) return 'setNumber';
  if (role === 'sets' && matchesMostly(column, /^(?:[a-z]\d?|\d[a-h])$/i)) return 'order';
  if (role === 'order' && matchesMostly(column, /^\P{N}{4}/u)) return 'other';
  if (/^(?:exercise|item|station|machine)$/i.test(label) && matchesMostly(column, ORDER_VALUE))
    return 'order';
  if (role === 'load' && holdsMostly(column, mentionsExercise)) return 'other';
  if (role === 'duration' && matchesMostly(column, /\b20\d\d\b.*:/)) return 'date';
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
  if (isPartnerColumn(column, exerciseColumn)) return 'partner';
  if (column.role === 'exercise') return 'other';
  if (column.role === 'name') return /^name$/i.test(column.label) ? 'other' : 'title';
  const isCueColumn = column.index > exerciseColumn?.index && /^focus/i.test(column.label);
  if (isCueColumn) return 'other';
  const isUnknown = column.role === 'other' || /^min(?:ute)?$/i.test(column.label);
  const precedesNames = isUnknown && column.index < exerciseColumn?.index;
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
    const isFree =
      !hasRole(peers, role, role === 'reps' && 'scheme') || REPEATABLE_ROLES.includes(role);
    const holdsNumbers = column.values.some(holdsQuantity) && column.notation !== 'scheme';
    if (role && isFree && (holdsNumbers || role === 'exercise')) column.role = role;
  }
}

/** In a log, a result such as "Actual weight" stands in for a value that no column prescribes. */
function assignResultRole(column) {
  const field = column.role === 'other' && !column.setKey ? findResultField(column.label) : null;
  if (field === null) return;
  const holdsSets = holdsMostly(column, (value) => /\d ?(?:kgs?|lbs?)? ?[x×] ?\d/i.test(value));
  const role = holdsSets ? 'scheme' : (findMentionedRole(field) ?? column.notation);
  if (isValueRole(role)) Object.assign(column, { role, isResult: true });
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
  columns.forEach(assignResultRole);
  for (const column of columns) column.holdsExercises = holdsOtherExercises(column);
  const dayColumn =
    columns.find(({ role }) => role === 'day' || role === 'date') ??
    columns.find(({ role, label }) => role === 'title' && label && !/^focus/i.test(label));
  if (dayColumn?.role === 'title') dayColumn.role = 'day';
  return columns;
}

/** Returns the headings that share the header row, as "Monday" does in "Monday | Sets | Reps". */
export function listInlineHeadings(columns) {
  if (hasRole(columns, 'partner')) return [];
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
