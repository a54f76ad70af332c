import { findNotationRole, isScheme, isValueCell } from './cells.js';
import { restoreRangeFromDate } from './dateRanges.js';
import { MAX_USUAL_REPS } from './values.js';

const REST_SECONDS_STEP = 15;
const USUAL_SET_COUNT = /^[1-6]$/;
const INFERRED_ROLES = ['sets', 'reps', 'scheme', 'load', 'percent', 'rpe', 'rest'];
const REP_ROLES = ['scheme', 'reps', 'repsMin', 'repsPerSide', 'setValue'];

export function holdsMostly(column, matchesValue) {
  return column.values.filter(matchesValue).length > column.values.length / 2;
}

export function hasRole(columns, ...roles) {
  return columns.some(({ role, values }) => roles.includes(role) && values.length > 0);
}

const isLoad = (value) => /^[\d.,]+$/.test(value) || findNotationRole(value) === 'load';

function isRepTarget(cell) {
  const { text } = restoreRangeFromDate(cell);
  return isLoad(text) ? /^\d+$/.test(text) && Number(text) <= MAX_USUAL_REPS : isValueCell(text);
}

function holdsSetCounts({ values, isFull }, columns) {
  const isCounted = hasRole(columns, 'scheme', 'setNumber') || columns.some(({ setKey }) => setKey);
  const counts = values.filter((value) => !isScheme(value));
  return (
    !isCounted &&
    isFull &&
    counts.length > 0 &&
    counts.every((count) => USUAL_SET_COUNT.test(count))
  );
}

function holdsRepTargets({ values, isFull }, columns) {
  const lacksReps = hasRole(columns, 'sets') && !hasRole(columns, ...REP_ROLES, 'duration');
  return lacksReps && isFull && values.every(isRepTarget);
}

/** Round numbers could be seconds of rest, and small ones an RPE or a machine setting. */
function holdsBareLoads({ label, values }, columns) {
  const isSureLoad = (value) =>
    label ? /\d\d[.,]5$/.test(value) : value % REST_SECONDS_STEP !== 0 && !(value <= 10);
  return hasRole(columns, ...REP_ROLES) && values.every(isLoad) && values.some(isSureLoad);
}

// What shows a role where the notation of the values doesn't.
const TESTS_BY_ROLE = {
  sets: holdsSetCounts,
  reps: holdsRepTargets,
  scheme: (column, columns) => !hasRole(columns, ...REP_ROLES) && holdsMostly(column, isScheme),
  load: holdsBareLoads,
  rest: (column, columns) =>
    column.notation === 'duration' && column.isFull && hasRole(columns, ...REP_ROLES),
};

/** Numbers under "Week 1" or "Set 1" are loads if the reps stand elsewhere and one is too large. */
function holdsLoadsOnly(column, columns) {
  const holdsReps = (other) => hasRole([other], ...REP_ROLES) || other.notation === 'scheme';
  const hasReps = columns.some((other) => other !== column && !other.setKey && holdsReps(other));
  return hasReps && column.values.every(isLoad) && !column.values.every(isRepTarget);
}

function fitsRole(column, role, columns) {
  const isFree =
    role === 'scheme'
      ? ['other', 'notes'].includes(column.role)
      : column.role === 'other' && !column.isReference;
  const hasNotation = column.notation === role && role !== 'scheme';
  return (
    isFree && column.values.length > 0 && (hasNotation || TESTS_BY_ROLE[role]?.(column, columns))
  );
}

/** Gives each role that no header names, in place, to the one column whose values imply it. */
export function assignRolesByValues(columns) {
  for (const column of columns) {
    const { role, notation } = column;
    if (['scheme', 'setValue'].includes(role) && holdsLoadsOnly(column, columns))
      column.role = 'load';
    else if (role === 'load' && notation === 'scheme' && !hasRole(columns, ...REP_ROLES))
      column.role = 'scheme';
  }
  for (const role of INFERRED_ROLES) {
    const fits = columns.filter((column) => fitsRole(column, role, columns));
    const candidates = fits.filter((column) => !column.isReference || fits.length === 1);
    // With no header at all, the customary order decides between columns that fit alike.
    const isCertain = candidates.length === 1 || candidates.every((column) => !column.label);
    if (candidates.length === 0 || !isCertain || hasRole(columns, role)) continue;
    // Small numbers under "Pain" and times under "Box height" only look like sets and rest.
    const [column] = candidates;
    column.isGuess = ['sets', 'rest'].includes(role) && column.label && column.notation !== role;
    column.role = role;
  }
}
