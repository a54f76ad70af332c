// An "exercise plan" is a session's exercise plus all that its card on the Workout screen shows.
import { getPrescribedSetCount, getSetKey } from '../sessions.js';
import {
  getPrefill,
  indexPerformances,
  listExerciseOccurrences,
  listPrimaryFields,
} from './prefill.js';
import { getExerciseUnit } from './sessionUnits.js';
import { pickSetValues, SET_FIELDS } from './setValues.js';
import {
  areTargetsEqual,
  compareWithTarget,
  getEffectiveTarget,
  getWrittenTarget,
} from './targets.js';

function buildRow({ session, exercise, setIndex, performances, drafts, unit }) {
  const target = getEffectiveTarget({ session, exercise, setIndex, unit });
  const prefill = getPrefill({ session, exercise, setIndex, performances, unit });
  const loggedSet = exercise.sets.find((set) => set.setIndex === setIndex);
  const draft = drafts[getSetKey(exercise.slotId, setIndex)];
  const values = loggedSet ? pickSetValues(loggedSet) : (draft?.values ?? prefill);
  const primaryFields = listPrimaryFields(exercise.kind, target);
  return {
    setIndex,
    target,
    values,
    comparison: compareWithTarget(values, target),
    isPrefillOnTarget: compareWithTarget(prefill, target) === 'equal',
    fields: SET_FIELDS.filter((field) => primaryFields.includes(field) || values[field]),
    isLogged: Boolean(loggedSet),
    isEdited: draft?.isEdited ?? false,
  };
}

function hasTargetChanged(exercise, lastPerformance, rows) {
  return rows.some(
    ({ setIndex }) =>
      !areTargetsEqual(
        getWrittenTarget(exercise, setIndex),
        getWrittenTarget(lastPerformance, setIndex),
      ),
  );
}

function buildPlan({ session, exercise, performances, drafts, unit }) {
  // Another device may have logged a set that this one has not added.
  const rowCount = Math.max(exercise.setCount, (exercise.sets.at(-1)?.setIndex ?? -1) + 1);
  const rows = Array.from({ length: rowCount }, (_, setIndex) =>
    buildRow({ session, exercise, setIndex, performances, drafts, unit }),
  );
  const [last] = performances;
  const isTargetInForce = !exercise.swappedFrom && (!session.isDeload || exercise.isTargetReduced);
  return {
    ...exercise,
    unit,
    rows,
    prescribedSetCount: getPrescribedSetCount(exercise.target, session),
    lastTime: last ? { date: last.date, sets: last.sets } : null,
    isTargetNew: Boolean(isTargetInForce && last && hasTargetChanged(exercise, last, rows)),
    canApplyTarget: Boolean(isTargetInForce && rows.some((row) => !row.isPrefillOnTarget)),
  };
}

/** `history` is newest first. `drafts` maps set keys to the edits of rows that are not logged. */
export function buildExercisePlans({ session, units, history = [], drafts = {} }) {
  const performancesByKey = indexPerformances(history, session.id);
  return listExerciseOccurrences(session).map((exercise) =>
    buildPlan({
      session,
      exercise,
      drafts,
      performances: performancesByKey.get(exercise.occurrenceKey) ?? [],
      unit: getExerciseUnit(session, exercise, units),
    }),
  );
}

export function listRemainingRows(plan) {
  return plan.isSkipped ? [] : plan.rows.filter((row) => !row.isLogged);
}
