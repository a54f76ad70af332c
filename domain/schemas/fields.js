import * as z from 'zod';
import { RANGES } from '../limits.js';
import { convertFromKg, convertToKg, parseDecimal } from '../units.js';

function createRangeSchema(label, { min, max }, { isInteger = false, suffix = '' } = {}) {
  const error = `${label} must be ${min}–${max}${suffix}`;
  const schema = z.number({ error }).min(min, error).max(max, error);
  return isInteger ? schema.int(`${label} must be a whole number`) : schema;
}

export const setsSchema = createRangeSchema('Sets', RANGES.sets, { isInteger: true });
export const repsSchema = createRangeSchema('Reps', RANGES.reps, { isInteger: true });
export const loadKgSchema = createRangeSchema('Load', RANGES.loadKg, { suffix: ' kg' });
export const secondsSchema = createRangeSchema('Seconds', RANGES.seconds, { isInteger: true });
export const restSecondsSchema = createRangeSchema('Rest', RANGES.restSeconds, {
  isInteger: true,
  suffix: ' s',
});
export const distanceSchema = createRangeSchema('Distance', RANGES.distanceM, { suffix: ' m' });
export const percentOfMaxSchema = createRangeSchema('Percent', RANGES.percentOfMax);
export const rpeSchema = createRangeSchema('RPE', RANGES.rpe);
export const rirSchema = createRangeSchema('RIR', RANGES.rir);
export const deloadFactorSchema = createRangeSchema('Deload factor', RANGES.deloadFactor);

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);
export const dateSchema = z.iso.date('Choose a valid date');
export const unitSchema = z.enum(['kg', 'lb']);

/** Firestore rejects `undefined`, so an absent field is stored as null. */
export function makeNullable(schema) {
  return schema.nullable().default(null);
}

export function createTextSchema(label, maxLength) {
  return z.string().trim().max(maxLength, `${label} can have at most ${maxLength} characters`);
}

export function createRequiredTextSchema(label, maxLength) {
  const error = `${label} must be 1–${maxLength} characters`;
  return z.string({ error }).trim().min(1, error).max(maxLength, error);
}

/** Parses the text of a numeric field into a number that fits `schema`, or null if blank. */
export function createNumberInputSchema(schema) {
  return z.string().transform(parseDecimal).pipe(schema.nullable());
}

/** Parses a weight typed in `unit` into kilograms, or null if blank. */
export function createWeightInputSchema(unit, label = 'Load', rangeKg = RANGES.loadKg) {
  const range = {
    min: Math.ceil(convertFromKg(rangeKg.min, unit)),
    max: Math.floor(convertFromKg(rangeKg.max, unit)),
  };
  return createNumberInputSchema(createRangeSchema(label, range, { suffix: ` ${unit}` })).transform(
    (value) => (value === null ? null : convertToKg(value, unit)),
  );
}
