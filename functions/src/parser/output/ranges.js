import { MAX_EXERCISE_NAME_LENGTH, RANGES } from '@chalkpost/domain/limits';
import { slotContentSchema } from '@chalkpost/domain/schemas/program';
import { createRangeWarning } from '../warnings.js';

const isWithin = (value, { min, max }) => value === null || (value >= min && value <= max);
const isCountWithin = (value, range) =>
  value === null || (Number.isInteger(value) && isWithin(value, range));

function isValidTarget(target) {
  return (
    isCountWithin(target.repsMin, RANGES.reps) &&
    isCountWithin(target.repsMax, RANGES.reps) &&
    isWithin(target.loadKg, RANGES.loadKg) &&
    isWithin(target.seconds, RANGES.seconds) &&
    isWithin(target.distanceM, RANGES.distanceM) &&
    isWithin(target.percentOfMax, RANGES.percentOfMax) &&
    isWithin(target.rpe, RANGES.rpe)
  );
}

function isValidSlot(slot) {
  return (
    slot.name.length <= MAX_EXERCISE_NAME_LENGTH &&
    isCountWithin(slot.sets, RANGES.sets) &&
    isWithin(slot.restSeconds, RANGES.restSeconds) &&
    isWithin(slot.rir, RANGES.rir) &&
    (slot.setTargets ?? [slot]).every(isValidTarget)
  );
}

/** Returns a warning in the schema's words if a value is out of range. Valid slots skip the schema. */
export function listRangeWarnings(slot) {
  const issue = isValidSlot(slot) ? null : slotContentSchema.safeParse(slot).error?.issues[0];
  return issue ? [createRangeWarning(issue.message)] : [];
}
