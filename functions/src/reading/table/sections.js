import { splitBefore } from '../arrays.js';
import { hasPrescription, hasSetsByReps, isRestLabel } from '../outline/labels.js';
import { joinUnitCells } from './bodyRows.js';
import { BARE_NUMBER, holdsQuantity, isValueCell, mentionsExercise } from './cells.js';
import { findMentionedRole, getHeaderRole, isHeaderRow } from './columns.js';
import { describeColumns, listInlineHeadings } from './describeColumns.js';
import { mergeFieldRows } from './fieldRows.js';
import { readFreeRow } from './freeRows.js';
import { hasRole } from './inferRoles.js';
import { readBody } from './readBody.js';
import { createLine, getFilledCells, isHeadingRow } from './rows.js';

const HEADER_LOOKAHEAD_ROW_COUNT = 3;

const isNumber = (cell) => /^\d/.test(cell) && (isValueCell(cell) || hasSetsByReps(cell));
const isDataRow = (row) => getFilledCells(row).length > 1 && row.cells.some(isNumber);

/** Tells whether `rows[index]` has a title over each number of the next row of data. */
function labelsNumbers(rows, index) {
  const { cells } = rows[index];
  if (getFilledCells(rows[index]).length < 2) return false;
  if (cells.some((cell) => isValueCell(cell) || hasPrescription(cell))) return false;
  const dataRow = rows
    .slice(index + 1, index + 1 + HEADER_LOOKAHEAD_ROW_COUNT)
    .find((row) => !isHeadingRow(row));
  const isLabelled = (cell, column) => column === 0 || !isNumber(cell) || cells[column];
  return Boolean(dataRow) && isDataRow(dataRow) && dataRow.cells.every(isLabelled);
}

/** A header is known by its words or, if it names just one field, by its position. */
function opensTable(rows, index) {
  const { cells } = rows[index];
  const namesField = (cell) =>
    !isRestLabel(cell) &&
    (!['other', 'week', 'date'].includes(getHeaderRole(cell)) || findMentionedRole(cell));
  if (isHeaderRow(cells)) return true;
  return labelsNumbers(rows, index) && cells.some(namesField) && !cells.some(mentionsExercise);
}

/** A key, a sign-off or a remark below a table follows none of its columns. */
function findTableEnd(rows) {
  const isTableCell = (cell) => holdsQuantity(cell) || isRestLabel(cell) || mentionsExercise(cell);
  const lastIndex = rows.findLastIndex((row) => row.cells.some(isTableCell));
  return Math.max(lastIndex, 0) + 1;
}

function readTable(rows, loadUnit) {
  const endIndex = findTableEnd(rows);
  const [headerRow, ...bodyRows] = mergeFieldRows(
    rows.slice(0, endIndex).map((row) => joinUnitCells(row, rows[0])),
  );
  const columns = describeColumns(headerRow, bodyRows);
  return [
    ...listInlineHeadings(columns).map((text) => createLine(text, [headerRow])),
    ...readBody(bodyRows, columns, loadUnit),
    ...rows.slice(endIndex).flatMap(readFreeRow),
  ];
}

/** Reads `rows` that have no known header as a table if their values show the sets and reps. */
function readUnlabelledRows(rows, loadUnit) {
  const isTableRow = (row) =>
    row.cells.filter(isValueCell).length > 1 &&
    row.cells.slice(1).some((cell) => BARE_NUMBER.test(cell));
  const firstIndex = rows.findIndex((row) => isTableRow(row) && row.cells.some(mentionsExercise));
  if (firstIndex < 0) return rows.flatMap(readFreeRow);
  const startIndex = rows.slice(0, firstIndex).findLastIndex((row) => !isDataRow(row)) + 1;
  const endIndex = rows.findLastIndex(isTableRow) + 1;
  const hasHeader = startIndex > 0 && labelsNumbers(rows, startIndex - 1);
  const headerRow = hasHeader
    ? rows[startIndex - 1]
    : { ...rows[startIndex], cells: rows[0].cells.map(() => '') };
  const bodyRows = rows.slice(startIndex, endIndex);
  if (!hasRole(describeColumns(headerRow, bodyRows), 'reps', 'scheme'))
    return rows.flatMap(readFreeRow);
  return [
    ...rows.slice(0, hasHeader ? startIndex - 1 : startIndex).flatMap(readFreeRow),
    ...readTable([headerRow, ...rows.slice(startIndex)], loadUnit),
  ];
}

/** Converts `rows`, in which each table has at most one header row and none stands beside another. */
export function readSections(rows, loadUnit) {
  const headerRows = new Set(rows.filter((_, index) => opensTable(rows, index)));
  const opensSection = (row) =>
    row.isPanelLabel || headerRows.has(row) || getHeaderRole(row.cells[0]) === 'day';
  return splitBefore(rows, opensSection).flatMap((section) =>
    headerRows.has(section[0])
      ? readTable(section, loadUnit)
      : readUnlabelledRows(section, loadUnit),
  );
}
