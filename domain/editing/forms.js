import * as z from 'zod';
import { dayNameSchema, notesSchema, titleSchema } from '../schemas/program.js';

/** Parses the text of an optional field with the nullable `schema`; blank text becomes null. */
export function createOptionalTextSchema(schema) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema);
}

export const notesFormSchema = z.object({ notes: createOptionalTextSchema(notesSchema) });
export const titleFormSchema = z.object({ title: titleSchema });
export const detailsFormSchema = notesFormSchema.extend(titleFormSchema.shape);

export const dayFormSchema = notesFormSchema.extend({
  name: dayNameSchema,
  weekday: z.int().nullable(),
  isRest: z.boolean(),
});
