import { slotContentSchema } from '@chalkpost/domain/schemas/program';
import {
  FLAG_CONFIDENCE_THRESHOLD,
  MAX_EXERCISE_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SLOTS_PER_DAY,
  RANGES,
} from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { toUnclear } from '../statements.js';
import { createRangeWarning, WARNINGS } from '../warnings.js';
import { labelGroups } from './groups.js';
import { joinNotes, reportUnclear } from './lineReport.js';
import { nameDay } from './names.js';
import { buildSlot, listBlockNotes } from './slots.js';

const isWithin = (value, { min, max }) => value === null || (value >= min && value <= max);
const isCountWithin = (value, range) =>
  value === null || (Number.isInteger(value) && isWithin(value, range));

function isValidTarget(target) {
  return (
    isCountWithin(target.repsMin, RANGES.reps) &&
    isCountWithin(target.repsMax, RANGES.reps) &&
    isWithin(target.loadKg, RANGES.loadKg) &&
    isWithin(target.seconds, RANGES.seconds) &&
    isWithin(target.distanceM, RANGES.distanceM) &&
    isWithin(target.percentOfMax, RANGES.percentOfMax) &&
    isWithin(target.rpe, RANGES.rpe)
  );
}

function isValidSlot(slot) {
  return (
    slot.name.length <= MAX_EXERCISE_NAME_LENGTH &&
    isCountWithin(slot.sets, RANGES.sets) &&
    isWithin(slot.restSeconds, RANGES.restSeconds) &&
    isWithin(slot.rir, RANGES.rir) &&
    (slot.setTargets ?? [slot]).every(isValidTarget)
  );
}

/** Returns a warning in the schema's words if a value is out of range. Valid slots skip the schema. */
function listRangeWarnings(slot) {
  const issue = isValidSlot(slot) ? null : slotContentSchema.safeParse(slot).error?.issues[0];
  return issue ? [createRangeWarning(issue.message)] : [];
}

/** Flags `slot` and its lines for each warning about their text or their meaning. */
function applyWarnings(slot, meaningWarnings, location, { report, lineWarnings }) {
  const warnings = [];
  for (const number of slot.lineNumbers.filter((lineNumber) => lineWarnings.has(lineNumber))) {
    warnings.push(lineWarnings.get(number));
    report.record([number], 'flagged', location, warnings.at(-1));
  }
  if (meaningWarnings.length > 0)
    report.record([slot.line], 'flagged', location, meaningWarnings[0]);
  warnings.push(...meaningWarnings);
  for (const { confidence } of warnings) slot.confidence = Math.min(slot.confidence, confidence);
  if (slot.confidence >= FLAG_CONFIDENCE_THRESHOLD) return;
  slot.reviewState = 'flagged';
  slot.reasons = listDistinct(warnings.map(({ reason }) => reason));
}

function writeSlot(exercise, group, location, context) {
  const prescription = context.prescriptions.get(exercise);
  const slot = buildSlot(exercise, prescription, context.sourceLines);
  const warnings = [...listRangeWarnings(slot), ...exercise.warnings, ...prescription.warnings];
  slot.group = group;
  slot.notes = joinNotes(
    [...listBlockNotes(exercise), ...prescription.notes],
    exercise.notes,
    location,
    context,
  );
  if (slot.notes?.length > MAX_NOTES_LENGTH) warnings.push(WARNINGS.notesTooLong);
  context.report.record(slot.lineNumbers, 'slot');
  applyWarnings(slot, warnings, location, context);
  return slot;
}

export function writeDay(day, { weekIndex, dayIndex }, context) {
  const location = { weekIndex, dayIndex };
  const { header, isRest, notes, unclear } = day.source;
  const exercises = day.exercises.slice(0, MAX_SLOTS_PER_DAY);
  const groups = labelGroups(exercises);
  const slots = exercises.map((exercise, slotIndex) =>
    writeSlot(exercise, groups[slotIndex], { weekIndex, dayIndex, slotIndex }, context),
  );
  const excessParts = day.exercises.slice(MAX_SLOTS_PER_DAY).flatMap(({ parts }) => parts);
  reportUnclear(
    [...unclear, ...excessParts.map((part) => toUnclear(part, WARNINGS.tooManySlots))],
    location,
    context,
  );
  if (header) {
    const warning = context.lineWarnings.get(header.line.number) ?? header.warning;
    context.report.record([header.line.number], warning ? 'flagged' : 'header', location, warning);
  }
  const { name, overflow } = nameDay(day, dayIndex);
  return {
    name,
    weekday: day.weekday,
    isRest,
    notes: joinNotes(overflow ? [overflow] : [], notes, location, context),
    slots,
  };
}
