// A "draft" is `{ values, isEdited }` for one row. Each function returns drafts by set index.
import { listRemainingRows } from './exercisePlans.js';
import { mapSetFields } from './setValues.js';
import { getTargetValues } from './targets.js';

function createDrafts(rows, getDraft) {
  return Object.fromEntries(rows.map((row) => [row.setIndex, getDraft(row)]));
}

/**
 * Gives the row `setIndex` the `values`. Each changed value carries to the untouched rows below
 * that had the same load and the same value in that field.
 */
export function getEditDrafts(plan, setIndex, values) {
  const previousValues = plan.rows[setIndex].values;
  const followingRows = listRemainingRows(plan).filter(
    (row) =>
      row.setIndex > setIndex && !row.isEdited && row.values.loadKg === previousValues.loadKg,
  );
  const carriedDrafts = createDrafts(followingRows, (row) => ({
    isEdited: false,
    values: mapSetFields((field) =>
      row.values[field] === previousValues[field] ? values[field] : row.values[field],
    ),
  }));
  return { ...carriedDrafts, [setIndex]: { values, isEdited: true } };
}

/** Gives every row that is not logged the values of its target. */
export function getTargetDrafts(plan) {
  return createDrafts(listRemainingRows(plan), ({ target, values }) => ({
    isEdited: false,
    values: mapSetFields((field) => getTargetValues(target)[field] ?? values[field]),
  }));
}

/** An added set starts as a copy of the row above it. */
export function getAddedSetDrafts({ rows }) {
  return { [rows.length]: { values: rows.at(-1).values, isEdited: false } };
}
