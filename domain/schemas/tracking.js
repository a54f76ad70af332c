import * as z from 'zod';
import {
  MAX_ANSWER_LENGTH,
  MAX_CHECK_IN_QUESTIONS,
  MAX_HABIT_NAME_LENGTH,
  MAX_QUESTION_LENGTH,
  RANGES,
} from '../limits.js';
import { findHabitByName } from '../tracking/habits.js';
import { createRequiredTextSchema, createTextSchema, createWeightInputSchema } from './fields.js';

/** Names are unique within a link, because copying a set-up matches habits by name. */
export function createHabitFormSchema(otherHabits) {
  return z.object({
    name: createRequiredTextSchema('Name', MAX_HABIT_NAME_LENGTH).refine(
      (name) => !findHabitByName(otherHabits, name),
      'An active or retired habit already has this name',
    ),
    frequency: z.enum(['daily', 'weekly']),
  });
}

/** Parses the setup form, whose questions are `{ text }` rows, into a CheckInTemplate. */
export const templateFormSchema = z.object({
  questions: z
    .array(z.object({ text: createRequiredTextSchema('A question', MAX_QUESTION_LENGTH) }))
    .max(MAX_CHECK_IN_QUESTIONS)
    .transform((rows) => rows.map(({ text }) => text)),
  dueWeekday: z.int().min(1).max(7),
});

/** Parses the check-in form, whose `weightText` is typed in `unit`. */
export function createCheckInFormSchema(unit) {
  return z
    .object({
      answers: z.array(createTextSchema('An answer', MAX_ANSWER_LENGTH)),
      weightText: createWeightInputSchema(unit, 'Bodyweight', RANGES.bodyweightKg),
    })
    .transform(({ answers, weightText }) => ({ answers, weightKg: weightText }));
}
