import { getDeloadLoadKg } from '../deload.js';
import { getSetTargets } from '../format.js';
import { pickSetValues, SET_FIELDS, VALUE_TOLERANCE } from './setValues.js';

const TARGET_FIELDS = [
  'repsMin',
  'repsMax',
  'loadKg',
  'seconds',
  'distanceM',
  'percentOfMax',
  'rpe',
];

/** A load belongs to the prescribed exercise, and reps do not translate to a hold. */
function adaptToSwap(target, { kind, target: slot }) {
  const hasSameMeasure = (kind === 'timed') === (slot.kind === 'timed');
  return hasSameMeasure ? { ...target, loadKg: null, percentOfMax: null } : {};
}

/** Returns the target of a set as the trainer wrote it. An added set repeats the last one. */
export function getWrittenTarget(exercise, setIndex) {
  const targets = getSetTargets(exercise.target);
  const target = targets[setIndex] ?? targets.at(-1);
  return exercise.swappedFrom ? adaptToSwap(target, exercise) : target;
}

/** Returns the written target with `deload`, which is `{ isDeload, deloadFactor }`, applied. */
export function getEffectiveTarget({ deload, exercise, setIndex, unit }) {
  const target = getWrittenTarget(exercise, setIndex);
  if (!deload.isDeload || exercise.isTargetReduced || target.loadKg == null) return target;
  return { ...target, loadKg: getDeloadLoadKg(target.loadKg, deload.deloadFactor, unit) };
}

export function getTargetValues(target) {
  return pickSetValues({ ...target, reps: target.repsMin });
}

export function areTargetsEqual(left, right) {
  return TARGET_FIELDS.every((field) => (left[field] ?? null) === (right[field] ?? null));
}

/**
 * Returns 'below' if any of `values` falls short of `target`, 'above' if any exceeds it, and
 * otherwise 'equal'. Any count within a rep range is equal.
 */
export function compareWithTarget(values, target) {
  const minValues = getTargetValues(target);
  const maxReps = target.toFailure ? Infinity : (target.repsMax ?? target.repsMin);
  const maxValues = { ...minValues, reps: maxReps };
  const fields = SET_FIELDS.filter((field) => minValues[field] !== null);
  if (fields.some((field) => (values[field] ?? 0) < minValues[field] - VALUE_TOLERANCE))
    return 'below';
  return fields.some((field) => values[field] > maxValues[field] + VALUE_TOLERANCE)
    ? 'above'
    : 'equal';
}
