// The shapes of queued writes. They detect damage in device storage; the forms check the limits.
import * as z from 'zod';
import { HEALTH_TYPES } from '../tracking/health.js';
import { dateSchema, idSchema } from './fields.js';

export const habitEntrySchema = z.object({
  id: z.string(),
  linkId: idSchema,
  habitId: idSchema,
  habitName: z.string(),
  date: dateSchema,
  done: z.boolean(),
  updatedAt: z.number(),
});

export const checkInSchema = z.object({
  id: z.string(),
  linkId: idSchema,
  weekStart: dateSchema,
  questions: z.array(z.string()),
  answers: z.array(z.string()),
  weightKg: z.number().nullable(),
  photoIds: z.array(idSchema),
  submittedAt: z.number(),
});

export const photoPayloadSchema = z.union([
  z.object({
    id: idSchema,
    linkId: idSchema,
    takenAt: z.number(),
    width: z.int(),
    height: z.int(),
  }),
  z.object({ id: idSchema, isDeleted: z.literal(true) }),
]);

export const consentChangeSchema = z.object({
  linkId: idSchema,
  types: z.array(z.enum(HEALTH_TYPES)),
  isShared: z.boolean(),
  updatedAt: z.number(),
});
