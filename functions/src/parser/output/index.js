import { WARNINGS } from '../warnings.js';
import { writeDay } from './days.js';
import {
  createLineReport,
  HEADER_TYPES,
  joinNotes,
  PROGRAM_LOCATION,
  reportUnclear,
} from './lineReport.js';
import { findTitle } from './names.js';

function writeWeek({ deload, notes, days }, weekIndex, context) {
  return {
    isDeload: deload !== null,
    ...(deload?.factor && { deloadFactor: deload.factor }),
    notes: joinNotes([], notes, { weekIndex, dayIndex: null }, context),
    days: days.map((day, dayIndex) => writeDay(day, { weekIndex, dayIndex }, context)),
  };
}

/** Reports the headers, then flags whatever found no place, so that no line can be lost. */
function reportRemainingLines(
  { schedule, lines, statements, sourceLines },
  { report, lineWarnings },
) {
  for (const { type, line } of statements) {
    // A day or week past the limits is in no part of the program, though it was read.
    const mayBeCutOff =
      schedule.isTruncated &&
      (type === 'day' || (type === 'week' && statements.at(-1).line === line));
    if (HEADER_TYPES.has(type) && !mayBeCutOff)
      report.record(line.numbers.filter(report.isUnaccounted), 'header');
  }
  const warning = schedule.isTruncated ? WARNINGS.pastLimits : WARNINGS.vague;
  for (const line of lines) {
    if (line.numbers.some(report.isUnaccounted))
      report.recordUnread({ line, text: line.text }, PROGRAM_LOCATION, warning);
  }
  // A line of only markup, such as an HTML tag, shapes the text without saying anything.
  sourceLines.forEach((source, index) => {
    if (report.isUnaccounted(index + 1) && /\p{L}{2}/u.test(source))
      report.record([index + 1], 'header');
  });
  lineWarnings.forEach((lineWarning, number) =>
    report.record([number], 'flagged', PROGRAM_LOCATION, lineWarning),
  );
}

/** Stage 8: writes the program, and accounts for every input line. */
export function writeProgram(reading) {
  const { schedule, lines, prescriptions, sourceLines, lineWarnings } = reading;
  const context = {
    report: createLineReport(sourceLines.length),
    lineWarnings,
    prescriptions,
    sourceLines,
  };
  const weeks = schedule.weeks.map((week, weekIndex) => writeWeek(week, weekIndex, context));
  const { title, titleNote } = findTitle(schedule, lines[0]);
  if (titleNote) context.report.record(titleNote.line.numbers, 'header');
  const notes = joinNotes(
    [],
    schedule.notes.filter((note) => note !== titleNote),
    PROGRAM_LOCATION,
    context,
  );
  reportUnclear(schedule.unclear, PROGRAM_LOCATION, context);
  reportRemainingLines(reading, context);
  return { title, notes, weeks, lines: context.report.entries };
}
