import { findExercise } from '../exercises/index.js';

/** The first of each list is the default. */
export const BAR_WEIGHTS = { kg: [20, 15, 10], lb: [45, 35, 15] };
export const PLATE_WEIGHTS = { kg: [25, 20, 15, 10, 5, 2.5, 1.25], lb: [45, 35, 25, 10, 5, 2.5] };

export function isBarbellLift(exerciseName) {
  const entry = findExercise(exerciseName);
  return entry ? entry.equipment === 'barbell' : /\b(barbell|bb)\b/i.test(exerciseName);
}

/**
 * Returns the `plates` for each side, heaviest first, and the `remainder` of `load` that they
 * cannot make. It is negative if the bar alone is heavier. All weights are in `unit`.
 */
export function calculatePlates(load, barWeight, unit) {
  const plates = [];
  let remainder = load - barWeight;
  for (const plate of PLATE_WEIGHTS[unit]) {
    while (remainder >= 2 * plate) {
      plates.push(plate);
      remainder -= 2 * plate;
    }
  }
  return { plates, remainder: Math.round(remainder * 100) / 100 };
}
