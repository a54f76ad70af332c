import { getTextLimitRefusal, splitLines } from '@chalkpost/domain/review/sourceLines';
import { auditStatements } from './audits/index.js';
import { applyContext } from './context/index.js';
import { readLines } from './lines/index.js';
import { writeProgram } from './output/index.js';
import { readPrescriptions } from './prescription/index.js';
import { buildSchedule } from './schedule/index.js';
import { readStatements } from './segments/index.js';
import { createReadingWarning } from './warnings.js';

/** Maps a line's number to the warning about its text, as opposed to its meaning. */
function collectLineWarnings(lines, uncertainLines, lineCount) {
  return new Map([
    ...lines.filter((line) => line.warning).map((line) => [line.number, line.warning]),
    ...uncertainLines
      .filter(({ number }) => Number.isInteger(number) && number >= 1 && number <= lineCount)
      .map(({ number, reason }) => [number, createReadingWarning(reason)]),
  ]);
}

/**
 * Reads a trainer's text into `{ title, notes, weeks, lines }`, where `lines` accounts for every
 * input line. `unit` is that of a load written without one. Each of `uncertainLines`, given as
 * `{ number, reason }`, is flagged and keeps its best guess. docs/parser.md describes the stages.
 */
export function parseProgramText(text, { unit = 'kg', uncertainLines = [] } = {}) {
  const refusal = getTextLimitRefusal(text);
  if (refusal) throw refusal;
  const sourceLines = splitLines(text);
  const lines = readLines(sourceLines);
  const statements = auditStatements(applyContext(lines.flatMap(readStatements)));
  const schedule = buildSchedule(statements);
  const exercises = new Set(
    schedule.weeks.flatMap(({ days }) => days.flatMap((day) => day.exercises)),
  );
  const prescriptions = readPrescriptions([...exercises], text, unit);
  const lineWarnings = collectLineWarnings(lines, uncertainLines, sourceLines.length);
  return writeProgram({ schedule, lines, statements, prescriptions, sourceLines, lineWarnings });
}
