import { hasPrescription, isRestLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { splitStackedRow } from './bodyRows.js';
import {
  holdsValues,
  isPlaceholder,
  isValueCell,
  isWholeExercise,
  mentionsExercise,
} from './cells.js';
import { formatExercise } from './formatExercise.js';
import { readFreeRow } from './freeRows.js';
import { createHeadingTracker, formatWeek } from './headings.js';
import { hasValues, readRecord } from './records.js';
import { createLine, getFilledCells } from './rows.js';

const MAX_LABEL_LENGTH = 24;
const VOLUME_ROLES = ['sets', 'reps', 'scheme', 'setValue', 'duration'];
const TOTAL_LABEL =
  /^(?:(?:grand |sub|weekly |daily )?totals?|sum)(?: (?:working|sets|reps|volume|time))*:?$/i;

/** A heading or remark that was typed across the table and follows none of its columns. */
function ignoresColumns(row, columns) {
  const cells = row.cells.filter((cell) => !isPlaceholder(cell));
  const role = columns[row.cells.indexOf(cells[0])]?.role;
  const exerciseCells = cells.filter((cell) => isWholeExercise(cell) && mentionsExercise(cell));
  if (exerciseCells.length > 1 && !cells.some(isValueCell)) return true;
  if (['week', 'day', 'date', 'title'].includes(role)) {
    const isOtherLabel = role === 'day' ? isWeekLabel(cells[0]) : isScheduleLabel(cells[0]);
    const isRemark =
      cells[0].length > MAX_LABEL_LENGTH || cells[0].includes(': ') || hasPrescription(cells[0]);
    return cells.length === 1 && (isOtherLabel || isRemark);
  }
  if (cells.length === 1) {
    const isValue = ['reps', 'load', 'scheme'].includes(role) && /^\d/.test(cells[0]);
    return isScheduleLabel(cells[0]) || !(isValue || role === 'notes');
  }
  const namesExercises = columns.some((column) => column.role === 'exercise');
  if (cells.length === 0 || !(namesExercises || holdsValues(cells))) return true;
  const isLabel = isScheduleLabel(cells[0]) || cells[0].endsWith(':');
  return isLabel && !cells.some((cell) => /^\d/.test(cell));
}

function continuesExercise(record, [first]) {
  if (!record.exercise) return true;
  return record.exercise === first.exercise && hasValues(record) && hasValues(first);
}

/** Numbers the members of each superset from a column that holds only its letter or number. */
function labelSupersetMember(record, previous) {
  if (record.group?.length !== 1) return;
  record.memberIndex = previous?.group === record.group ? previous.memberIndex + 1 : 0;
  const isNumbered = /\d/.test(record.group);
  record.order = isNumbered ? 'abcdefghi'[record.memberIndex] : `${record.memberIndex + 1}`;
}

/** The members of a superset often have their set count written once, beside the first. */
function inheritSetCount({ exercise, order = '', fields, warnings }, previous, columns) {
  const isOneSet = !fields.reps || /min|km|\d ?[x×/,] ?\d/i.test(fields.reps);
  if (!exercise || isRestLabel(exercise) || fields.sets || !previous?.fields.sets || isOneSet)
    return;
  fields.sets = previous.fields.sets;
  const countsRounds = columns.some(({ role, label }) => role === 'sets' && /round/i.test(label));
  if (countsRounds || fields.sets === '1' || /^(?:[a-z][2-9]|\d[b-h])/i.test(order)) return;
  warnings.push('The sets were blank, so they were copied from the row above.');
}

/** Converts the rows under one header into headings and a line an exercise. */
export function readBody(rows, columns, loadUnit) {
  const listNewHeadings = createHeadingTracker();
  const roles = columns.map((column) => column.role);
  const belongsToHeading =
    !roles.includes('exercise') && roles.some((role) => VOLUME_ROLES.includes(role));
  const lines = [];
  let records = [];
  const closeExercise = () => {
    if (records.length > 0) lines.push(...formatExercise(records, loadUnit));
    records = [];
  };
  const addLines = (newLines) => {
    if (newLines.length > 0) closeExercise();
    newLines.forEach((line) => lines.push(line));
  };

  for (const row of rows.flatMap((tableRow) => splitStackedRow(tableRow, columns))) {
    if (TOTAL_LABEL.test(getFilledCells(row)[0])) continue;
    if (ignoresColumns(row, columns)) {
      addLines(readFreeRow(row));
      continue;
    }
    const record = readRecord(row, columns, loadUnit);
    // Under the name of an exercise, "Week 2: 4x8" is its prescription for that week.
    if (belongsToHeading && !roles.includes('day') && record.week)
      Object.assign(record, { exercise: `${formatWeek(record.week)}:`, week: undefined });
    // An exercise that is named once runs on through the rows of its later weeks.
    if (record.week && !record.day && hasValues(record)) record.exercise ??= records[0]?.exercise;
    const headings = listNewHeadings(record);
    addLines(headings.map((heading) => createLine(heading, [row])));
    const isRestHeading =
      isRestLabel(record.exercise ?? '') && headings.at(-1)?.includes(record.exercise);

    if (records.length > 0 && continuesExercise(record, records)) {
      records.push(record);
    } else if (hasValues(record) || (record.exercise && !isRestHeading)) {
      labelSupersetMember(record, records[0]);
      inheritSetCount(record, records[0], columns);
      // Rows with no name belong to an exercise that is named above them.
      const isNamedAbove = belongsToHeading || mentionsExercise(lines.at(-1)?.text ?? '');
      if (!record.exercise && !isNamedAbove) record.warnings.push('This row names no exercise.');
      closeExercise();
      records.push(record);
    } else {
      const warning = record.warnings.find(Boolean);
      addLines(record.notes.map((note) => createLine(`Note: ${note}`, [row], warning)));
    }
  }
  closeExercise();
  return lines;
}
