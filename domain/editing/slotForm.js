// Converts between an ExerciseSlot and the text values of its form. The form's `targets` has one
// item for each set if `isPerSet`, and otherwise one item for all sets.
import * as z from 'zod';
import {
  createNumberInputSchema,
  createWeightInputSchema,
  distanceSchema,
  loadKgSchema,
  percentOfMaxSchema,
  repsSchema,
  restSecondsSchema,
  rirSchema,
  rpeSchema,
  secondsSchema,
  setsSchema,
  unitSchema,
} from '../schemas/fields.js';
import { setTargetSchema, slotContentSchema } from '../schemas/program.js';
import { convertFromKg, parseDecimal } from '../units.js';
import { createOptionalTextSchema } from './forms.js';

function formatNumber(value) {
  return value == null ? '' : String(value);
}

function formatLoadText(loadKg, unit) {
  return loadKg == null ? '' : String(convertFromKg(loadKg, unit));
}

function listWrittenTargets(slot) {
  return slot.setTargets?.length ? slot.setTargets : [slot];
}

function toTargetValues(target, unit) {
  return {
    repsMin: formatNumber(target.repsMin),
    repsMax: target.repsMax === target.repsMin ? '' : formatNumber(target.repsMax),
    load: { text: formatLoadText(target.loadKg, unit), storedKg: target.loadKg ?? null },
    seconds: formatNumber(target.seconds),
    distanceM: formatNumber(target.distanceM),
    percentOfMax: formatNumber(target.percentOfMax),
    rpe: formatNumber(target.rpe),
    toFailure: Boolean(target.toFailure),
  };
}

/** `slot` may be partial or hold values that are out of range. Loads are shown in `unit`. */
export function toSlotFormValues(slot, unit) {
  return {
    name: slot.name ?? '',
    kind: slot.kind ?? 'weighted',
    sets: formatNumber(slot.sets),
    unit,
    isPerSet: Boolean(slot.setTargets?.length),
    targets: listWrittenTargets(slot).map((target) => toTargetValues(target, unit)),
    restSeconds: formatNumber(slot.restSeconds),
    rir: formatNumber(slot.rir),
    tempo: slot.tempo ?? '',
    perSide: Boolean(slot.perSide),
    notes: slot.notes ?? '',
    demoUrl: slot.demoUrl ?? '',
  };
}

/** The shown text is rounded, so a load whose text is unchanged keeps its stored value. */
function createLoadSchema(unit) {
  const inputSchema = createWeightInputSchema(unit);
  return z.transform(({ text, storedKg }, context) => {
    const isUnchanged = text === formatLoadText(storedKg, unit);
    if (isUnchanged && loadKgSchema.safeParse(storedKg).success) return storedKg;
    const { data, error } = inputSchema.safeParse(text);
    if (error) context.addIssue({ message: error.issues[0].message, path: ['text'] });
    return data;
  });
}

function createTargetSchema(unit) {
  return z
    .object({
      repsMin: createNumberInputSchema(repsSchema),
      repsMax: createNumberInputSchema(repsSchema),
      load: createLoadSchema(unit),
      seconds: createNumberInputSchema(secondsSchema),
      distanceM: createNumberInputSchema(distanceSchema),
      percentOfMax: createNumberInputSchema(percentOfMaxSchema),
      rpe: createNumberInputSchema(rpeSchema),
      toFailure: z.boolean(),
    })
    .transform(({ load, repsMax, ...target }) => ({
      ...target,
      loadKg: load,
      repsMax: repsMax ?? (target.toFailure ? null : target.repsMin),
    }))
    .pipe(setTargetSchema);
}

function createValuesSchema(unit) {
  const { name, kind, tempo, perSide, notes, demoUrl } = slotContentSchema.shape;
  return z.object({
    name,
    kind,
    sets: z.string().transform(parseDecimal).pipe(setsSchema),
    unit: z.literal(unit),
    isPerSet: z.boolean(),
    targets: z.array(createTargetSchema(unit)),
    restSeconds: createNumberInputSchema(restSecondsSchema),
    rir: createNumberInputSchema(rirSchema),
    tempo: createOptionalTextSchema(tempo),
    perSide,
    notes: createOptionalTextSchema(notes),
    demoUrl: createOptionalTextSchema(demoUrl),
  });
}

function deriveSetCount(values) {
  return values.isPerSet ? { ...values, sets: String(values.targets.length) } : values;
}

/** Parses the form of `toSlotFormValues(slot, initialUnit)` into valid slot content. */
export function createSlotFormSchema(slot, initialUnit) {
  const storedLoads = listWrittenTargets(slot).map(({ loadKg }) => loadKg ?? null);

  function toSlotContent({ unit, isPerSet, targets, ...fields }) {
    const keepsLoads =
      unit === initialUnit && targets.every(({ loadKg }) => storedLoads.includes(loadKg));
    return {
      ...slot,
      ...fields,
      ...targets[0],
      setTargets: isPerSet ? targets : null,
      loadUnit: (keepsLoads && slot.loadUnit) || unit,
      reviewState: 'edited',
    };
  }

  const valuesSchema = z.discriminatedUnion('unit', unitSchema.options.map(createValuesSchema));
  return z
    .preprocess(deriveSetCount, valuesSchema)
    .transform(toSlotContent)
    .pipe(slotContentSchema);
}
