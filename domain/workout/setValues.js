// "Set values" are `{ loadKg, reps, seconds, distanceM }`, each a number or null.
import * as z from 'zod';
import { RANGES } from '../limits.js';
import {
  createNumberInputSchema,
  createWeightInputSchema,
  distanceSchema,
  repsSchema,
  secondsSchema,
} from '../schemas/fields.js';
import { convertFromKg, convertToKg, parseDecimal } from '../units.js';

export const SET_FIELDS = ['reps', 'seconds', 'distanceM', 'loadKg'];
/** A load that is retyped in the other unit differs by less than this. */
export const VALUE_TOLERANCE = 0.02;

const STEPS = { reps: 1, seconds: 5, distanceM: 10 };
const LOAD_STEPS = { kg: 2.5, lb: 5 };

/** Builds set values from `getValue(field)`. */
export function mapSetFields(getValue) {
  return Object.fromEntries(SET_FIELDS.map((field) => [field, getValue(field) ?? null]));
}

export function pickSetValues(source) {
  return mapSetFields((field) => source[field]);
}

/** Returns the text of each field, with the load in `unit`. */
export function formatSetInput(values, unit) {
  return mapSetFields((field) => {
    if (values[field] === null) return '';
    return String(field === 'loadKg' ? convertFromKg(values.loadKg, unit) : values[field]);
  });
}

/** The inverse of formatSetInput. It refuses a value that is out of range. */
export function createSetInputSchema(unit) {
  return z.object({
    reps: createNumberInputSchema(repsSchema),
    seconds: createNumberInputSchema(secondsSchema),
    distanceM: createNumberInputSchema(distanceSchema),
    loadKg: createWeightInputSchema(unit),
  });
}

/** Returns `text` moved one step in `direction` (1 or -1), or null if that leaves the range. */
export function stepSetInput({ field, text, direction, unit }) {
  const isLoad = field === 'loadKg';
  const step = isLoad ? LOAD_STEPS[unit] : STEPS[field];
  const value = Math.round(((parseDecimal(text) ?? 0) + direction * step) * 100) / 100;
  const storedValue = isLoad ? convertToKg(value, unit) : value;
  const { min, max } = RANGES[field];
  return storedValue >= min && storedValue <= max ? String(value) : null;
}
