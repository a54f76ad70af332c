import { splitBefore } from '../arrays.js';
import { isRestLabel } from '../outline/labels.js';
import { completeValues, restoreLeadingCells } from './bodyRows.js';
import { BARE_NUMBER, holdsQuantity, holdsValues, isValueCell, mentionsExercise } from './cells.js';
import {
  findMentionedRole,
  getHeaderRole,
  isHeaderRow,
  isReferenceHeader,
  isValueHeader,
} from './columns.js';
import { describeColumns, listInlineHeadings } from './describeColumns.js';
import { mergeFieldRows } from './fieldRows.js';
import { readFreeRow } from './freeRows.js';
import { hasRole } from './inferRoles.js';
import { readBody } from './readBody.js';
import { createLine, getFilledCells, isHeadingRow } from './rows.js';
import { labelRowNumbers } from './splitLabels.js';

const HEADER_LOOKAHEAD_ROW_COUNT = 4;

const isDataRow = (row) => getFilledCells(row).length > 1 && holdsValues(row.cells);

/** Tells whether `rows[index]` has a title over each value of the next row of data. */
function labelsValues(rows, index) {
  const [row, ...nextRows] = rows.slice(index, index + HEADER_LOOKAHEAD_ROW_COUNT);
  if (getFilledCells(row).length < 2 || holdsValues(row.cells)) return false;
  const dataRow = nextRows.find((nextRow) => !isHeadingRow(nextRow));
  const isLabelled = (cell, column) => column === 0 || row.cells[column] || !holdsValues([cell]);
  // Rows such as "Sets | 4" carry their own titles.
  if (!dataRow || /^(?:sets|reps|weight|load)\b/i.test(dataRow.cells[0])) return false;
  return isDataRow(dataRow) && dataRow.cells.every(isLabelled);
}

/** A header is known by its words or, if just one of them is a column name, by its position. */
function opensTable({ cells }, index, rows) {
  const isColumnName = (cell) =>
    !['other', 'week', 'date', 'rest'].includes(getHeaderRole(cell)) ||
    ![undefined, 'rest'].includes(findMentionedRole(cell));
  if (isHeaderRow(cells)) return true;
  if (!labelsValues(rows, index) || !cells.some(isColumnName)) return false;
  const isTitle = (cell) =>
    !holdsQuantity(cell) && (!cell || isValueHeader(cell) || isReferenceHeader(cell));
  return cells.slice(1).every(isTitle) || !cells.some(mentionsExercise);
}

function readTable(rows, loadUnit) {
  // A sign-off or a remark below the table follows none of its columns.
  const isTableCell = (cell) => holdsQuantity(cell) || isRestLabel(cell) || mentionsExercise(cell);
  const endIndex = rows.findLastIndex((row, i) => i === 0 || row.cells.some(isTableCell)) + 1;
  const tableRows = restoreLeadingCells(rows.slice(0, endIndex));
  const [headerRow, ...bodyRows] = mergeFieldRows(completeValues(tableRows));
  const columns = describeColumns(headerRow, bodyRows);
  const createHeading = (text) => ({ ...createLine(text, [headerRow]), isHeaderPart: true });
  return [
    ...listInlineHeadings(columns).map(createHeading),
    ...readBody(bodyRows, columns, loadUnit),
    ...rows.slice(endIndex).flatMap(readFreeRow),
  ];
}

/** Reads `rows` that have no known header as a table, if their values show the sets and reps. */
function readUnlabelledRows(rows, loadUnit) {
  const needsHeader = ({ cells: [, ...cells] }) =>
    cells.filter(isValueCell).length > 1 && cells.some((cell) => BARE_NUMBER.test(cell));
  const firstIndex = rows.findIndex((row) => needsHeader(row) && row.cells.some(mentionsExercise));
  if (firstIndex < 0) return rows.flatMap(readFreeRow);
  const startIndex = rows.slice(0, firstIndex).findLastIndex((row) => !isDataRow(row)) + 1;
  const [leadingRows, bodyRows] = [rows.slice(0, startIndex), rows.slice(startIndex)];
  const hasHeader = startIndex > 0 && labelsValues(rows, startIndex - 1);
  const headerRow = hasHeader ? leadingRows.pop() : { cells: rows[0].cells.map(() => '') };
  return hasRole(describeColumns(headerRow, bodyRows), 'reps', 'scheme')
    ? [...leadingRows.flatMap(readFreeRow), ...readTable([headerRow, ...bodyRows], loadUnit)]
    : rows.flatMap(readFreeRow);
}

/** Converts `rows`, in which no table has two header rows or stands beside another, to lines. */
export function readSections(rows, loadUnit) {
  const headerRows = new Set(rows.filter(opensTable));
  const opensSection = (row) =>
    row.isPanelLabel ||
    headerRows.has(row) ||
    ['day', 'week'].includes(getHeaderRole(row.cells[0]));
  return splitBefore(rows, opensSection).flatMap((section) => {
    const readRows = headerRows.has(section[0]) ? readTable : readUnlabelledRows;
    return readRows(labelRowNumbers(section), loadUnit);
  });
}
