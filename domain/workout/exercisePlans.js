// An "exercise plan" is a session's exercise plus all that its card on the Workout screen shows.
import { getPrescribedSetCount } from '../sessions.js';
import { getPrefill, listExerciseOccurrences, listPrimaryFields } from './prefill.js';
import { getExerciseUnit } from './sessionUnits.js';
import { pickSetValues, SET_FIELDS } from './setValues.js';
import {
  areTargetsEqual,
  compareWithTarget,
  getEffectiveTarget,
  getWrittenTarget,
} from './targets.js';

function buildRow({ deload, exercise, setIndex, performances, drafts, unit }) {
  const target = getEffectiveTarget({ deload, exercise, setIndex, unit });
  const prefill = getPrefill({ deload, exercise, setIndex, performances, unit });
  const loggedSet = exercise.sets.find((set) => set.setIndex === setIndex);
  const draft = drafts?.[setIndex];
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

export function buildExercisePlan({ deload, exercise, performances, drafts, unit }) {
  // Another device may have logged a set that this one has not added.
  const rowCount = Math.max(exercise.setCount, (exercise.sets.at(-1)?.setIndex ?? -1) + 1);
  const rows = Array.from({ length: rowCount }, (_, setIndex) =>
    buildRow({ deload, exercise, setIndex, performances, drafts, unit }),
  );
  const [last] = performances;
  const isTargetChanged = Boolean(last) && hasTargetChanged(exercise, last, rows);
  // A deload scales the last load, so its target matters only if the trainer wrote another.
  const isTargetInForce =
    !exercise.swappedFrom && (!deload.isDeload || exercise.isTargetReduced || isTargetChanged);
  return {
    ...exercise,
    unit,
    rows,
    prescribedSetCount: getPrescribedSetCount(exercise.target, deload),
    lastTime: last ? { date: last.date, sets: last.sets } : null,
    isTargetNew: isTargetInForce && isTargetChanged,
    canApplyTarget: isTargetInForce && rows.some((row) => !row.isPrefillOnTarget),
  };
}

/**
 * Lists the argument of buildExercisePlan for each exercise. It holds nothing of the others, so a
 * caller can reuse a plan while its argument is unchanged. `draftsBySlotId` holds unlogged edits.
 */
export function listPlanInputs({ session, units, performancesByKey, draftsBySlotId }) {
  const { isDeload, deloadFactor } = session;
  return listExerciseOccurrences(session).map((exercise) => ({
    exercise,
    deload: { isDeload, deloadFactor },
    drafts: draftsBySlotId?.[exercise.slotId] ?? null,
    performances: performancesByKey?.get(exercise.occurrenceKey) ?? [],
    unit: getExerciseUnit(session, exercise, units),
  }));
}

/** Takes the options of listPlanInputs. */
export function buildExercisePlans(options) {
  return listPlanInputs(options).map(buildExercisePlan);
}

export function listRemainingRows(plan) {
  return plan.isSkipped ? [] : plan.rows.filter((row) => !row.isLogged);
}
