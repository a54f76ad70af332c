import {
  FLAG_CONFIDENCE_THRESHOLD,
  MAX_NOTES_LENGTH,
  MAX_SLOTS_PER_DAY,
} from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { toUnclear } from '../statements.js';
import { labelGroups } from './groups.js';
import { nameDay } from './names.js';
import { joinNotes, reportUnclear } from './notes.js';
import { listRangeDoubts } from './ranges.js';
import { buildSlot, listBlockNotes } from './slots.js';

/** Flags `slot` and its lines for each doubt about their text or their meaning. */
function applyDoubts(slot, meaningDoubts, location, { report, lineDoubts }) {
  const doubts = [];
  for (const number of slot.lineNumbers.filter((lineNumber) => lineDoubts.has(lineNumber))) {
    doubts.push(lineDoubts.get(number));
    report.record([number], 'flagged', location, doubts.at(-1));
  }
  if (meaningDoubts.length > 0) report.record([slot.line], 'flagged', location, meaningDoubts[0]);
  doubts.push(...meaningDoubts);
  for (const { confidence } of doubts) slot.confidence = Math.min(slot.confidence, confidence);
  if (slot.confidence >= FLAG_CONFIDENCE_THRESHOLD) return;
  slot.reviewState = 'flagged';
  slot.reasons = listDistinct(doubts.map(({ reason }) => reason));
}

function writeSlot(exercise, group, location, context) {
  const prescription = context.prescriptions.get(exercise);
  const slot = buildSlot(exercise, prescription, context.sourceLines);
  const doubts = [...listRangeDoubts(slot), ...exercise.doubts, ...prescription.doubts];
  slot.group = group;
  slot.notes = joinNotes(
    [...listBlockNotes(exercise), ...prescription.notes],
    exercise.notes,
    location,
    context,
  );
  if (slot.notes?.length > MAX_NOTES_LENGTH) doubts.push(DOUBTS.notesTooLong);
  context.report.record(slot.lineNumbers, 'slot');
  applyDoubts(slot, doubts, location, context);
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
    [...unclear, ...excessParts.map((part) => toUnclear(part, DOUBTS.tooManySlots))],
    location,
    context,
  );
  if (header) {
    const doubt = context.lineDoubts.get(header.line.number);
    context.report.record([header.line.number], doubt ? 'flagged' : 'header', location, doubt);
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
