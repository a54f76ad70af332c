// Security rules cannot loop, so readers validate the map entries of a client's documents here.
import * as z from 'zod';
import { MAX_COMMENT_LENGTH } from '../limits.js';
import { createTextSchema, dateSchema, idSchema, makeNullable, setsSchema } from './fields.js';
import { exerciseNameSchema, slotContentSchema } from './program.js';

const exerciseSchema = z.object({
  order: z.int(),
  name: exerciseNameSchema,
  key: z.string(),
  kind: slotContentSchema.shape.kind,
  target: slotContentSchema.safeExtend({ id: idSchema, order: z.int() }),
  isTargetReduced: z.boolean(),
  setCount: setsSchema,
  swappedFrom: makeNullable(exerciseNameSchema),
  isSkipped: z.boolean(),
  comment: makeNullable(createTextSchema('A comment', MAX_COMMENT_LENGTH)),
  updatedAt: z.number(),
});

/** Holds a day's value of any health type, and keeps a chart's scale finite. */
const healthValueSchema = z.number().min(0.01).max(1_000_000);

function pickValidEntries(map, keySchema, valueSchema) {
  const entries = Object.entries(map).flatMap(([key, value]) => {
    const { success, data } = valueSchema.safeParse(value);
    return success && keySchema.safeParse(key).success ? [[key, data]] : [];
  });
  return Object.fromEntries(entries);
}

/** Omits each malformed exercise, and each set that belongs to no remaining exercise. */
export function sanitizeSession(session) {
  const exercises = pickValidEntries(session.exercises, idSchema, exerciseSchema);
  const slotIds = new Set(Object.keys(exercises));
  const setEntries = Object.entries(session.sets).filter(([, set]) => slotIds.has(set.slotId));
  return { ...session, exercises, sets: Object.fromEntries(setEntries) };
}

/** Omits each entry of `values` whose date or number is invalid. */
export function sanitizeHealthMonth(month) {
  return { ...month, values: pickValidEntries(month.values, dateSchema, healthValueSchema) };
}
