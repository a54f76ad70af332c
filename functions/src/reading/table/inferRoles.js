import { listDistinct } from '../arrays.js';
import { hasPrescription } from '../outline/labels.js';
import { findNotationRole, holdsQuantity, isValueCell } from './cells.js';
import { findMentionedRole } from './columns.js';
import { restoreRangeFromDate } from './dateRanges.js';
import { MAX_USUAL_REPS } from './values.js';

const MAX_USUAL_SET_COUNT = 6;
const REST_SECONDS_STEP = 15;
// Several columns may take these roles. One of them is read, and the others become notes.
const REPEATABLE_ROLES = ['exercise', 'rpe', 'rir', 'rest'];
const REP_ROLES = ['scheme', 'reps', 'repsMin', 'repsPerSide', 'setValue'];

export function holdsMostly(column, matchesValue) {
  return column.values.filter(matchesValue).length > column.values.length / 2;
}

export function hasRole(columns, ...roles) {
  return columns.some(({ role, values }) => roles.includes(role) && values.length > 0);
}

const holdsSchemes = (column) =>
  holdsMostly(column, (value) => findNotationRole(value) === 'scheme');
const isSetCount = (value) => /^\d$/.test(value) && Number(value) <= MAX_USUAL_SET_COUNT;
const isLoad = (value) => /^[\d.,]+$/.test(value) || findNotationRole(value) === 'load';

function isRepTarget(cell) {
  const { text } = restoreRangeFromDate(cell);
  return isLoad(text) ? /^\d+$/.test(text) && Number(text) <= MAX_USUAL_REPS : isValueCell(text);
}

function findRoleByNotation(column, columns) {
  const role = listDistinct(column.values.map(findNotationRole)).find((candidate) =>
    holdsMostly(column, (value) => findNotationRole(value) === candidate),
  );
  const isScheme = (value) => /^\d/.test(value) && hasPrescription(value);
  if (
    !hasRole(columns, ...REP_ROLES) &&
    !['sets', 'reps', 'rest', 'duration'].includes(role) &&
    holdsMostly(column, isScheme)
  ) {
    return 'scheme';
  }
  if (column.role === 'notes' || column.isReference || role === 'scheme') return undefined;
  // A time on most rows of a table of reps is the rest.
  if (role === 'duration')
    return hasRole(columns, ...REP_ROLES) && column.isFull ? 'rest' : undefined;
  return column.values.length > 1 || !column.label ? role : undefined;
}

/** Gives sets, reps and load to columns of bare numbers, each only where one column alone fits. */
function assignRolesByMagnitude(columns) {
  const assignRole = (role, fitsValues) => {
    const candidates = columns.filter(
      (column) =>
        column.role === 'other' &&
        !column.isReference &&
        column.values.length > 0 &&
        fitsValues(column),
    );
    // With no header at all, the customary order decides between columns that fit alike.
    const isCertain = candidates.length === 1 || candidates.every((column) => !column.label);
    if (candidates.length > 0 && isCertain) candidates[0].role = role;
  };
  if (!hasRole(columns, 'sets', 'scheme', 'setNumber') && !columns.some(({ setKey }) => setKey)) {
    assignRole(
      'sets',
      ({ values, isFull }) =>
        isFull &&
        values.some(isSetCount) &&
        values.every((value) => isSetCount(value) || hasPrescription(value)),
    );
  }
  if (!hasRole(columns, ...REP_ROLES, 'duration') && hasRole(columns, 'sets')) {
    assignRole('reps', ({ values, isFull }) => isFull && values.every(isRepTarget));
  }
  if (hasRole(columns, 'load') || !hasRole(columns, ...REP_ROLES)) return;
  assignRole('load', ({ label, values }) => {
    const isSureLoad = (value) =>
      label ? /\d\d[.,]5$/.test(value) : value % REST_SECONDS_STEP !== 0 && !(value <= 10);
    return values.every(isLoad) && values.some(isSureLoad);
  });
  if (hasRole(columns, 'load') && columns.every(({ label }) => !label)) {
    assignRole('rest', ({ values }) => values.every((value) => value % REST_SECONDS_STEP === 0));
  }
}

/** Numbers under "Week 1" or "Set 1" are loads if the reps stand elsewhere and one is no rep count. */
function holdsLoads(column, columns) {
  const otherColumns = columns.filter((other) => other !== column && !other.setKey);
  return (
    ['scheme', 'setValue'].includes(column.role) &&
    (hasRole(otherColumns, ...REP_ROLES) || otherColumns.some(holdsSchemes)) &&
    column.values.every(isLoad) &&
    !column.values.every(isRepTarget)
  );
}

function assignRolesByNotation(columns) {
  for (const column of columns.filter(({ role }) => role === 'other' || role === 'notes')) {
    const role = findRoleByNotation(column, columns);
    if (role && !hasRole(columns, role)) column.role = role;
  }
}

/** Gives a role, in place, to those `columns` whose header only mentions one. */
export function assignMentionedRoles(columns) {
  for (const column of columns.filter(({ role }) => role === 'other')) {
    const role = findMentionedRole(column.label);
    const fitsValues =
      role === 'exercise' || (column.values.some(holdsQuantity) && !holdsSchemes(column));
    if (
      role &&
      fitsValues &&
      (!hasRole(
        columns.filter(({ setKey }) => setKey === column.setKey),
        role,
      ) ||
        REPEATABLE_ROLES.includes(role))
    ) {
      column.role = role;
    }
  }
}

/** Gives the roles that no header names, in place, to those `columns` whose values imply them. */
export function assignRolesByValues(columns) {
  for (const column of columns) {
    if (holdsLoads(column, columns)) column.role = 'load';
  }
  assignRolesByNotation(columns);
  assignRolesByMagnitude(columns);
  // A column of times can be told to be the rest only once the reps are found.
  assignRolesByNotation(columns);
}
