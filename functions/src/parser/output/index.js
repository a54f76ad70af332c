import { MAX_NOTES_LENGTH, MAX_SLOTS_PER_DAY, MAX_WEEK_COUNT } from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { labelGroups } from './groups.js';
import { createLineReport, PROGRAM_LOCATION } from './lineReport.js';
import { findTitle, nameDay } from './names.js';
import { buildSlot } from './slots.js';

const HEADER_TYPES = new Set(['week', 'day', 'heading', 'restDay', 'reference', 'columns']);

/** Joins `texts` and the note lines `notes` into one text, and reports where those lines went. */
function joinNotes(texts, notes, location, { report, lineDoubts }) {
  const keptTexts = listDistinct(texts);
  let length = keptTexts.join('\n').length;
  for (const { type, line, text } of notes) {
    length += text.length + 1;
    const doubt = length > MAX_NOTES_LENGTH ? DOUBTS.notesTooLong : lineDoubts.get(line.number);
    // A flagged line without a slot is kept by the trainer's decision, so it is not a note yet.
    if (doubt) report.record(line.numbers, 'flagged', { ...location, slotIndex: undefined }, doubt);
    else report.record(line.numbers, HEADER_TYPES.has(type) ? 'header' : 'note', location);
    if (!doubt) keptTexts.push(text);
  }
  return keptTexts.length > 0 ? keptTexts.join('\n') : null;
}

function writeSlot(exercise, group, location, context) {
  const { report, lineDoubts, builtSlots } = context;
  const { slot, notes, doubts, ownLineNumbers } = builtSlots.get(exercise);
  const uncertainNumbers = slot.lineNumbers.filter((number) => lineDoubts.has(number));
  uncertainNumbers.forEach((number) =>
    report.record([number], 'flagged', location, lineDoubts.get(number)),
  );
  if (doubts.length > 0)
    report.record(
      ownLineNumbers.length > 2 ? [slot.line] : ownLineNumbers,
      'flagged',
      location,
      doubts[0],
    );
  report.record(slot.lineNumbers, 'slot');
  const allDoubts = [...doubts, ...uncertainNumbers.map((number) => lineDoubts.get(number))];
  return {
    ...slot,
    group,
    notes: joinNotes(notes, exercise.notes, location, context),
    confidence: Math.min(slot.confidence, ...allDoubts.map(({ confidence }) => confidence)),
    reviewState: allDoubts.length > 0 ? 'flagged' : 'ok',
  };
}

function reportUnclear(statements, location, { report, lineDoubts }) {
  for (const { line, doubt } of statements) {
    report.record(line.numbers, 'flagged', location, lineDoubts.get(line.number) ?? doubt);
  }
}

function writeDay(day, location, context) {
  const { source, weekday } = day;
  const { name, overflow } = nameDay(day, location.dayIndex);
  const exercises = day.exercises.slice(0, MAX_SLOTS_PER_DAY);
  const excess = day.exercises
    .slice(MAX_SLOTS_PER_DAY)
    .flatMap(({ parts }) => parts.map(({ line }) => ({ line, doubt: DOUBTS.tooManySlots })));
  const groups = labelGroups(exercises);
  const slots = exercises.map((exercise, slotIndex) =>
    writeSlot(exercise, groups[slotIndex], { ...location, slotIndex }, context),
  );
  const uncertainHeaders = context.lineDoubts.has(source.header?.line.number)
    ? [source.header]
    : [];
  reportUnclear([...source.unclear, ...excess, ...uncertainHeaders], location, context);
  return {
    name,
    weekday,
    isRest: source.isRest,
    notes: joinNotes([overflow], source.notes, location, context),
    slots,
  };
}

function writeWeek({ deload, notes, days }, weekIndex, context) {
  return {
    isDeload: deload !== null,
    ...(deload?.factor && { deloadFactor: deload.factor }),
    notes: joinNotes([], notes, { weekIndex, dayIndex: null }, context),
    days: days.map((day, dayIndex) => writeDay(day, { weekIndex, dayIndex }, context)),
  };
}

/** Flags whatever found no place, so that no line can be lost. */
function reportRemainingLines(lines, statements, { report, lineDoubts }, weekCount) {
  for (const { type, line } of statements) {
    if (HEADER_TYPES.has(type) && report.entries[line.number - 1].role === 'blank')
      report.record(line.numbers, 'header');
  }
  for (const line of lines) {
    const lostNumbers = line.numbers.filter(
      (number) => report.entries[number - 1].role === 'blank',
    );
    report.record(
      lostNumbers,
      'flagged',
      PROGRAM_LOCATION,
      weekCount === MAX_WEEK_COUNT ? DOUBTS.tooManyWeeks : DOUBTS.vague,
    );
  }
  lineDoubts.forEach((doubt, number) =>
    report.record([number], 'flagged', PROGRAM_LOCATION, doubt),
  );
}

/** Stage 7: writes the program, and accounts for every input line. */
export function writeProgram({
  schedule,
  lines,
  statements,
  prescriptions,
  sourceLines,
  lineDoubts,
}) {
  const builtSlots = new Map();
  prescriptions.forEach((prescription, exercise) =>
    builtSlots.set(exercise, buildSlot(exercise, prescription, sourceLines)),
  );
  const context = { report: createLineReport(sourceLines.length), lineDoubts, builtSlots };
  const weeks = schedule.weeks.map((week, weekIndex) => writeWeek(week, weekIndex, context));
  const { title, titleNote } = findTitle(schedule.notes, lines[0]);
  if (titleNote) context.report.record(titleNote.line.numbers, 'header');
  const notes = joinNotes(
    [],
    schedule.notes.filter((note) => note !== titleNote),
    PROGRAM_LOCATION,
    context,
  );
  reportUnclear(schedule.unclear, PROGRAM_LOCATION, context);
  reportRemainingLines(lines, statements, context, weeks.length);
  return { title, notes, weeks, lines: context.report.entries };
}
