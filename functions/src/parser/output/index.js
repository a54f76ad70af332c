import { MAX_NOTES_LENGTH, MAX_SLOTS_PER_DAY, MAX_WEEK_COUNT } from '@chalkpost/domain/limits';
import { listDistinct } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { sliceText } from '../segments/terms.js';
import { labelGroups } from './groups.js';
import { createLineReport, PROGRAM_LOCATION } from './lineReport.js';
import { findTitle, nameDay } from './names.js';
import { buildSlot } from './slots.js';

const HEADER_TYPES = new Set(['week', 'day', 'heading', 'restDay', 'reference', 'columns']);

/** Joins `texts` and the note lines `notes` into one text, and reports where those lines went. */
function joinNotes(texts, notes, location, { report, lineDoubts }) {
  const keptTexts = listDistinct(texts);
  let length = keptTexts.join('\n').length;
  for (const note of notes) {
    length += note.text.length + 1;
    const doubt =
      length > MAX_NOTES_LENGTH ? DOUBTS.notesTooLong : lineDoubts.get(note.line.number);
    if (doubt) {
      report.recordUnread(note, location, doubt);
    } else {
      report.record(note.line.numbers, HEADER_TYPES.has(note.type) ? 'header' : 'note', location);
      keptTexts.push(note.text);
    }
  }
  return keptTexts.length > 0 ? keptTexts.join('\n') : null;
}

function writeSlot(exercise, group, location, context) {
  const { report, lineDoubts, builtSlots } = context;
  const { slot, notes, doubts } = builtSlots.get(exercise);
  const uncertainNumbers = slot.lineNumbers.filter((number) => lineDoubts.has(number));
  for (const number of uncertainNumbers)
    report.record([number], 'flagged', location, lineDoubts.get(number));
  if (doubts.length > 0) report.record([slot.line], 'flagged', location, doubts[0]);
  report.record(slot.lineNumbers, 'slot');
  const allDoubts = [...uncertainNumbers.map((number) => lineDoubts.get(number)), ...doubts];
  return {
    ...slot,
    group,
    notes: joinNotes(notes, exercise.notes, location, context),
    confidence: Math.min(slot.confidence, ...allDoubts.map(({ confidence }) => confidence)),
    reviewState: allDoubts.length > 0 ? 'flagged' : 'ok',
    reasons: listDistinct(allDoubts.map(({ reason }) => reason)),
  };
}

function reportUnclear(statements, location, { report, lineDoubts }) {
  for (const statement of statements) {
    report.recordUnread(
      statement,
      location,
      lineDoubts.get(statement.line.number) ?? statement.doubt,
    );
  }
}

function listExcessParts(exercises) {
  return exercises
    .slice(MAX_SLOTS_PER_DAY)
    .flatMap(({ parts }) => parts)
    .map(({ line, terms }) => ({
      line,
      text: sliceText(line.text, terms),
      doubt: DOUBTS.tooManySlots,
    }));
}

function writeDay(day, location, context) {
  const { header, isRest, notes, unclear } = day.source;
  const { name, overflow } = nameDay(day, location.dayIndex);
  const exercises = day.exercises.slice(0, MAX_SLOTS_PER_DAY);
  const groups = labelGroups(exercises);
  const slots = exercises.map((exercise, slotIndex) =>
    writeSlot(exercise, groups[slotIndex], { ...location, slotIndex }, context),
  );
  reportUnclear([...unclear, ...listExcessParts(day.exercises)], location, context);
  if (header) context.report.record([header.line.number], 'header');
  const headerDoubt = context.lineDoubts.get(header?.line.number);
  if (headerDoubt) context.report.record([header.line.number], 'flagged', location, headerDoubt);
  return {
    name,
    weekday: day.weekday,
    isRest,
    notes: joinNotes([overflow], notes, location, context),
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

/** Reports the headers, then flags whatever found no place, so that no line can be lost. */
function reportRemainingLines({ lines, statements }, { report, lineDoubts }, weekCount) {
  for (const { type, line } of statements) {
    if (HEADER_TYPES.has(type)) report.record(line.numbers.filter(report.isUnaccounted), 'header');
  }
  const doubt = weekCount === MAX_WEEK_COUNT ? DOUBTS.tooManyWeeks : DOUBTS.vague;
  for (const line of lines) {
    if (line.numbers.some(report.isUnaccounted))
      report.recordUnread({ line }, PROGRAM_LOCATION, doubt);
  }
  lineDoubts.forEach((lineDoubt, number) =>
    report.record([number], 'flagged', PROGRAM_LOCATION, lineDoubt),
  );
}

/** Stage 7: writes the program, and accounts for every input line. */
export function writeProgram(reading) {
  const { schedule, lines, prescriptions, sourceLines, lineDoubts } = reading;
  const builtSlots = new Map(
    [...prescriptions].map(([exercise, prescription]) => [
      exercise,
      buildSlot(exercise, prescription, sourceLines),
    ]),
  );
  const context = { report: createLineReport(sourceLines.length), lineDoubts, builtSlots };
  const weeks = schedule.weeks.map((week, weekIndex) => writeWeek(week, weekIndex, context));
  const { title, titleNote } = findTitle(schedule.notes, lines[0]);
  if (titleNote) context.report.record(titleNote.line.numbers, 'header');
  const otherNotes = schedule.notes.filter((note) => note !== titleNote);
  const notes = joinNotes([], otherNotes, PROGRAM_LOCATION, context);
  reportUnclear(schedule.unclear, PROGRAM_LOCATION, context);
  reportRemainingLines(reading, context, weeks.length);
  return { title, notes, weeks, lines: context.report.entries };
}
