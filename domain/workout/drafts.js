// A "draft" is `{ values, isEdited }` for one row. Each function returns drafts by set key.
import { getSetKey } from '../sessions.js';
import { listRemainingRows } from './exercisePlans.js';
import { mapSetFields } from './setValues.js';
import { getTargetValues } from './targets.js';

function createDrafts(plan, rows, getDraft) {
  return Object.fromEntries(
    rows.map((row) => [getSetKey(plan.slotId, row.setIndex), getDraft(row)]),
  );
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
  const carriedDrafts = createDrafts(plan, followingRows, (row) => ({
    isEdited: false,
    values: mapSetFields((field) =>
      row.values[field] === previousValues[field] ? values[field] : row.values[field],
    ),
  }));
  return { ...carriedDrafts, [getSetKey(plan.slotId, setIndex)]: { values, isEdited: true } };
}

/** Gives every row that is not logged the values of its target. */
export function getTargetDrafts(plan) {
  return createDrafts(plan, listRemainingRows(plan), ({ target, values }) => ({
    isEdited: false,
    values: mapSetFields((field) => getTargetValues(target)[field] ?? values[field]),
  }));
}

/** An added set starts as a copy of the row above it. */
export function getAddedSetDrafts({ slotId, rows }) {
  return { [getSetKey(slotId, rows.length)]: { values: rows.at(-1).values, isEdited: false } };
}

export function getClearedDrafts(plan) {
  return createDrafts(plan, plan.rows, () => null);
}
