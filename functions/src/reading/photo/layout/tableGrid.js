import { findExercise, findExerciseMentions } from '@chalkpost/domain/exercises';
import { splitBefore } from '../../arrays.js';
import { isScheduleLabel } from '../../outline/labels.js';
import { isHeaderRow } from '../../table/index.js';
import { MISSING_CELL, UNCLEAR_HEADER } from '../reasons.js';
import { findMaximum, getMedian } from '../statistics.js';
import { getRowText } from './rows.js';

/** The lines of a wrapped cell are closer together than this share of the distance between rows. */
const MAX_WRAP_PITCH_SHARE = 0.85;

/** An empty cell is suspect in a column where at least this share of rows holds a number. */
const MIN_NUMERIC_SHARE = 0.7;
const REQUIRED_COLUMN = /^(?:sets?|reps?)\b/i;

function listTexts(row) {
  return row.map((segment) => segment.text);
}

function hasNumberCell(row) {
  return row.some(({ text }) => /^\d/.test(text));
}

/** Negative for segments that are apart, so the largest overlap is also the nearest. */
function getOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Groups the text rows of a table into its own rows, which span several where a cell wraps. */
function groupWrappedRows(rows) {
  const pitches = rows.map((row, index) => row[0].middle - rows[index - 1]?.[0].middle);
  const rowPitch = getMedian(pitches.filter((_, index) => index > 0 && hasNumberCell(rows[index])));
  return splitBefore(rows, (row, index, [firstRow]) => {
    const [{ text }] = row;
    if (hasNumberCell(row) || isScheduleLabel(text)) return true;
    const isContinuation = text.startsWith('(') || findExercise(`${firstRow[0].text} ${text}`);
    return !(isContinuation || pitches[index] < MAX_WRAP_PITCH_SHARE * rowPitch);
  });
}

function alignCells(segments, headerRow) {
  const findHeader = (segment) => findMaximum(headerRow, (header) => getOverlap(segment, header));
  return headerRow.map((header) =>
    getRowText(segments.filter((segment) => findHeader(segment) === header)),
  );
}

function hasMissingNumber(cells, headerRow, bodyCells) {
  const needsNoLoad = /bodyweight|timed/.test(findExerciseMentions(cells.join(' '))[0]?.kind);
  return headerRow.some((header, index) => {
    const numberCount = bodyCells.filter((other) => /^\d/.test(other[index])).length;
    const isNumeric = numberCount >= MIN_NUMERIC_SHARE * (bodyCells.length - 1) && numberCount > 0;
    return !cells[index] && (REQUIRED_COLUMN.test(header.text) || (isNumeric && !needsNoLoad));
  });
}

function createFreeRow(row) {
  return { rows: [row], cells: listTexts(row), warning: null };
}

function createTableRows(sectionRows) {
  const [headerRow] = sectionRows;
  const groups = groupWrappedRows(sectionRows);
  const isAligned = (rows) => rows.flat().length > 1;
  const bodyCells = groups
    .slice(1)
    .filter(isAligned)
    .map((rows) => alignCells(rows.flat(), headerRow));
  const headerWarning = headerRow.some((header) => header.warning) ? UNCLEAR_HEADER : null;
  return groups.map((rows) => {
    if (!isAligned(rows)) return createFreeRow(rows[0]);
    const cells = alignCells(rows.flat(), headerRow);
    const warning = hasMissingNumber(cells, headerRow, bodyCells) ? MISSING_CELL : headerWarning;
    return { rows, cells, warning };
  });
}

/**
 * Returns `{ rows, cells, warning }` for each row of a grid, where `rows` are the text rows behind
 * it. Below a table's header, `cells` has one text for each column.
 */
export function createGrid(rows) {
  return splitBefore(rows, (row) => isHeaderRow(listTexts(row))).flatMap((sectionRows) =>
    isHeaderRow(listTexts(sectionRows[0]))
      ? createTableRows(sectionRows)
      : sectionRows.map(createFreeRow),
  );
}
