import * as z from 'zod';
import {
  DEFAULT_DELOAD_FACTOR,
  MAX_DAY_NAME_LENGTH,
  MAX_DAYS_PER_WEEK,
  MAX_EXERCISE_NAME_LENGTH,
  MAX_IMPORT_CHARACTERS,
  MAX_NOTES_LENGTH,
  MAX_SLOTS_PER_DAY,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  MAX_WEEK_COUNT,
} from '../limits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  deloadFactorSchema,
  distanceSchema,
  idSchema,
  loadKgSchema,
  makeNullable,
  percentOfMaxSchema,
  repsSchema,
  restSecondsSchema,
  rirSchema,
  rpeSchema,
  secondsSchema,
  setsSchema,
  unitSchema,
} from './fields.js';

export const titleSchema = createRequiredTextSchema('Title', MAX_TITLE_LENGTH);
export const dayNameSchema = createRequiredTextSchema('Day name', MAX_DAY_NAME_LENGTH);
export const exerciseNameSchema = createRequiredTextSchema('Name', MAX_EXERCISE_NAME_LENGTH);
export const notesSchema = makeNullable(createTextSchema('Notes', MAX_NOTES_LENGTH));
export const webUrlSchema = createTextSchema('A link', MAX_URL_LENGTH).regex(
  /^https?:\/\/\S+$/i,
  'A link must start with http:// or https://',
);

const targetFields = {
  repsMin: makeNullable(repsSchema),
  repsMax: makeNullable(repsSchema),
  loadKg: makeNullable(loadKgSchema),
  seconds: makeNullable(secondsSchema),
  distanceM: makeNullable(distanceSchema),
  percentOfMax: makeNullable(percentOfMaxSchema),
  rpe: makeNullable(rpeSchema),
  toFailure: z.boolean().nullish().transform(Boolean),
};

const repRangeCheck = z.refine(
  ({ repsMin, repsMax }) => repsMax === null || (repsMin !== null && repsMin <= repsMax),
  { path: ['repsMax'], error: 'A rep range goes from low to high' },
);

export const setTargetSchema = z.object(targetFields).check(repRangeCheck);

/** An ExerciseSlot without its id, as the parser returns it. */
export const slotContentSchema = z
  .object({
    name: exerciseNameSchema,
    kind: z.enum(['weighted', 'bodyweight', 'timed']),
    sets: setsSchema,
    ...targetFields,
    setTargets: makeNullable(z.array(setTargetSchema)),
    loadUnit: makeNullable(unitSchema),
    restSeconds: makeNullable(restSecondsSchema),
    rir: makeNullable(rirSchema),
    tempo: makeNullable(createTextSchema('Tempo', 20)),
    perSide: z.boolean().nullish().transform(Boolean),
    group: makeNullable(z.coerce.string().max(64)),
    notes: notesSchema,
    demoUrl: makeNullable(webUrlSchema),
    lineNumbers: z.array(z.int()).default([]),
    sourceLine: z.string().default(''),
    confidence: z.number().min(0).max(1).default(1),
    reviewState: z.enum(['ok', 'flagged', 'accepted', 'edited']).default('ok'),
  })
  .check(repRangeCheck)
  .refine(({ sets, setTargets }) => setTargets === null || setTargets.length === sets, {
    path: ['setTargets'],
    error: 'Each set needs one target',
  });

/** An array whose items also store their position in `positionField`. */
function createOrderedSchema(itemSchema, positionField, maxCount, error) {
  return z
    .array(itemSchema)
    .max(maxCount, error)
    .transform((items) => items.map((item, index) => ({ ...item, [positionField]: index })));
}

const daySchema = z.object({
  id: idSchema,
  name: dayNameSchema,
  weekday: makeNullable(z.int().min(1).max(7)),
  isRest: z.boolean().default(false),
  notes: notesSchema,
  slots: createOrderedSchema(
    slotContentSchema.safeExtend({ id: idSchema }),
    'order',
    MAX_SLOTS_PER_DAY,
    `A day can have at most ${MAX_SLOTS_PER_DAY} exercises`,
  ),
});

const weekSchema = z.object({
  id: idSchema,
  isDeload: z.boolean().default(false),
  deloadFactor: deloadFactorSchema.default(DEFAULT_DELOAD_FACTOR),
  notes: notesSchema,
  days: createOrderedSchema(
    daySchema,
    'index',
    MAX_DAYS_PER_WEEK,
    `A week can have at most ${MAX_DAYS_PER_WEEK} workouts`,
  ),
});

const flaggedLineSchema = z.object({
  number: z.int(),
  text: z.string(),
  reason: z.string(),
  dayId: makeNullable(idSchema),
});

export const programSchema = z.object({
  title: titleSchema,
  notes: notesSchema,
  sourceText: z.string().max(MAX_IMPORT_CHARACTERS).default(''),
  sourceKind: z.enum(['text', 'photo', 'file', 'share']).default('text'),
  flaggedLines: z.array(flaggedLineSchema).default([]),
  weeks: createOrderedSchema(
    weekSchema,
    'index',
    MAX_WEEK_COUNT,
    `A program can have at most ${MAX_WEEK_COUNT} weeks`,
  ),
});
