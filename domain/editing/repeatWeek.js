import * as z from 'zod';
import { MAX_WEEK_COUNT } from '../limits.js';
import { createWeightInputSchema, unitSchema } from '../schemas/fields.js';
import { convertFromKg, convertToKg, parseDecimal } from '../units.js';
import { copyWeek } from './copies.js';
import { insertAfterId } from './lists.js';

function stepSlot(slot, stepKg, stepUnit) {
  // Rounding to the typed precision removes floating-point error, which could fall below 0.
  const stepLoad = (loadKg) => convertToKg(convertFromKg(loadKg + stepKg, stepUnit), stepUnit);
  const stepTarget = (target) =>
    target.loadKg ? { ...target, loadKg: stepLoad(target.loadKg) } : target;
  return { ...stepTarget(slot), setTargets: slot.setTargets?.map(stepTarget) ?? null };
}

/** Adds `stepKg`, typed in `unit`, to each load of `week`. Targets without a load are unchanged. */
export function stepWeekLoads(week, stepKg, unit) {
  if (stepKg === 0) return week;
  const days = week.days.map((day) => ({
    ...day,
    slots: day.slots.map((slot) => stepSlot(slot, stepKg, unit)),
  }));
  return { ...week, days };
}

/**
 * Inserts `repeatCount` copies after a week, each `stepKg` heavier than the one before. Loads are
 * not clamped: `validateProgram` refuses a result that is out of range.
 */
export function repeatWeek(program, weekId, { repeatCount, stepKg, unit }, createId) {
  const weeks = insertAfterId(program.weeks, weekId, (week) =>
    Array.from({ length: repeatCount }, (_, index) =>
      copyWeek(stepWeekLoads(week, stepKg * (index + 1), unit), createId),
    ),
  );
  return { ...program, weeks };
}

/** Parses the form into the options of `repeatWeek`, for a program of `weekCount` weeks. */
export function createRepeatFormSchema(weekCount) {
  const maxCount = MAX_WEEK_COUNT - weekCount;
  const error = `Weeks to add must be 1–${maxCount}`;
  const countSchema = z.int({ error }).min(1, error).max(maxCount, error);
  const unitVariants = unitSchema.options.map((unit) =>
    z.object({
      unit: z.literal(unit),
      repeatCount: z.string().transform(parseDecimal).pipe(countSchema),
      step: createWeightInputSchema(unit, 'Load step'),
      sign: z.literal([1, -1]),
    }),
  );
  return z
    .discriminatedUnion('unit', unitVariants)
    .transform(({ step, sign, ...options }) => ({ ...options, stepKg: step ? step * sign : 0 }));
}
