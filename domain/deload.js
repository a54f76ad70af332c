import { getExerciseKey } from './exercises/index.js';
import { getSetTargets } from './format.js';
import { convertFromKg, convertToKg } from './units.js';

const ROUNDING_STEPS = { kg: 0.5, lb: 2.5 };

/** Deload arithmetic uses whole percent, because `10 * (1 - 0.7)` exceeds 3 in floating point. */
export function getDeloadPercent(deloadFactor) {
  return Math.round(deloadFactor * 100);
}

/** Scales `loadKg`, rounded to 0.5 kg, or to 2.5 lb if `unit` is 'lb'. */
export function getDeloadLoadKg(loadKg, deloadFactor, unit) {
  const step = ROUNDING_STEPS[unit];
  const load = (convertFromKg(loadKg, unit) * getDeloadPercent(deloadFactor)) / 100;
  return convertToKg(Math.round(load / step) * step, unit);
}

/** Bodyweight and timed slots lose sets and keep at least one. Weighted slots keep all. */
export function getDeloadSetCount({ kind, sets }, deloadFactor) {
  if (kind === 'weighted') return sets;
  return Math.max(1, sets - Math.ceil((sets * (100 - getDeloadPercent(deloadFactor))) / 100));
}

function getTopLoadKg(slot) {
  return Math.max(...getSetTargets(slot).map(({ loadKg }) => loadKg ?? 0));
}

function indexLoadedSlots(days) {
  const slotsByKey = new Map();
  for (const slot of days.flatMap((day) => day.slots)) {
    const key = getExerciseKey(slot.name);
    if (getTopLoadKg(slot) > 0) slotsByKey.set(key, [...(slotsByKey.get(key) ?? []), slot]);
  }
  return slotsByKey;
}

// Every slot of a deload week searches the same weeks. An edit replaces `days`, and so its index.
const slotIndexesByDays = new WeakMap();

function listLoadedSlots({ days }, exerciseKey) {
  if (!slotIndexesByDays.has(days)) slotIndexesByDays.set(days, indexLoadedSlots(days));
  return slotIndexesByDays.get(days).get(exerciseKey) ?? [];
}

/**
 * Tells whether the trainer already wrote `slot`, of the deload `week`, lighter than its
 * counterpart in the nearest normal week of `weeks`. Such a target is not scaled again.
 */
export function hasReducedTarget(slot, week, weeks) {
  const exerciseKey = getExerciseKey(slot.name);
  const occurrenceIndex = listLoadedSlots(week, exerciseKey).findIndex(({ id }) => id === slot.id);
  if (occurrenceIndex < 0) return false;

  const weekIndex = weeks.findIndex(({ id }) => id === week.id);
  const normalWeek = [...weeks.slice(0, weekIndex).reverse(), ...weeks.slice(weekIndex + 1)].find(
    (other) => !other.isDeload && listLoadedSlots(other, exerciseKey).length > 0,
  );
  if (!normalWeek) return false;
  const normalSlots = listLoadedSlots(normalWeek, exerciseKey);
  return getTopLoadKg(slot) < getTopLoadKg(normalSlots[occurrenceIndex] ?? normalSlots.at(-1));
}

/** Returns `slot` as a client without history gets it in the deload `week` of `weeks`. */
export function getDeloadSlot(slot, { week, weeks, unit }) {
  const sets = getDeloadSetCount(slot, week.deloadFactor);
  const isReduced = hasReducedTarget(slot, week, weeks);
  const scaleTarget = (target) =>
    isReduced || target.loadKg == null
      ? target
      : { ...target, loadKg: getDeloadLoadKg(target.loadKg, week.deloadFactor, unit) };
  const setTargets = slot.setTargets?.slice(0, sets).map(scaleTarget) ?? null;
  return { ...scaleTarget(slot), sets, setTargets };
}
