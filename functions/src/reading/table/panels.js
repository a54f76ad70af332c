import { groupBy, listDistinct } from '../arrays.js';
import { isDayLabel, isRestLabel, isWeekLabel } from '../outline/labels.js';
import { holdsValues, isWholeExercise } from './cells.js';
import { findRepeatedColumns, holdsNames, splitColumns } from './columnGroups.js';
import { isHeaderRow, isValueHeader } from './columns.js';
import { findColumnIndexes, getFilledCells } from './rows.js';

// A panel is one of several weeks, days or tables that stand side by side:
// `{ label, columnIndexes, headers }`, where `headers` replaces the cells of its label row.

const HEADER_SEARCH_ROW_COUNT = 3;
const LOOKAHEAD_ROW_COUNT = 8;
const SET_NUMBER_HEADER = /^set(?: #| no\.?| number)?$/i;
const WEEK_TOKEN = /(?:^|[\s_(])(?:week|wk|w)[ _]?(\d{1,2})(?![a-z\d])/i;

/** Reads headers such as "Wk 1 Reps", which name a week and a field in one cell. */
function findWeekFieldPanels(row) {
  const fields = row.cells.flatMap((cell, index) => {
    const week = WEEK_TOKEN.exec(cell)?.[1];
    const header = week ? cell.replace(WEEK_TOKEN, '').trim() : '';
    return isValueHeader(header) && !isRestLabel(header) ? [{ week, header, index }] : [];
  });
  const panels = [...groupBy(fields, (field) => field.week)].map(([week, weekFields]) => ({
    label: `Week ${week}`,
    columnIndexes: weekFields.map((field) => field.index),
    headers: weekFields.map((field) => field.header),
  }));
  return panels.length > 1 ? panels : null;
}

/** With no repeated header to go by, a panel runs from its label to the next. */
function splitAtLabels(labelRow, labelIndexes) {
  const rowWidth = labelRow.cells.length;
  const sharesColumns = labelRow.cells.slice(0, labelIndexes[0]).some(Boolean);
  const evenEnd = 2 * labelIndexes.at(-1) - labelIndexes.at(-2);
  return splitColumns(labelIndexes, sharesColumns ? Math.min(rowWidth, evenEnd) : rowWidth);
}

function findLabelIndexes(row, isLabel) {
  // An export may repeat a merged label over each of its columns.
  const isNewLabel = (column, index, all) => row.cells[column] !== row.cells[all[index - 1]];
  const indexes = findColumnIndexes(row, isLabel).filter(isNewLabel);
  const isDataRow = holdsValues(row.cells) || /\n.*\d sets/.test(row.cells.join());
  const styles = new Set(indexes.map((index) => /^(?:day|ses|wor|tra)/i.test(row.cells[index])));
  // "Day 1 | Monday" is one day with two names.
  const isOneDay = indexes.length === 2 && styles.size === 2;
  return indexes.length > 1 && !isDataRow && !isOneDay ? indexes : null;
}

/** Detects free headings ("Push | Pull | Legs") by the exercises written beneath them. */
function headsExerciseLists(row, { cells }) {
  const getText = (index) =>
    row.cells[index + 1] ? cells[index] : `${cells[index]} ${cells[index + 1]}`;
  const headsList = (index) =>
    !/\d/.test(row.cells[index]) && cells[index] && isWholeExercise(getText(index));
  return findColumnIndexes(row, Boolean).every(headsList);
}

/** Pairs the labels at `labelIndexes` with the column `groups` in order, wherever they stand. */
function createLayout(kind, labelRow, labelIndexes, groups, headerRow) {
  const panels = groups.map((columnIndexes, groupIndex) => {
    const cells = columnIndexes.map((i) => (labelIndexes.includes(i) ? '' : labelRow.cells[i]));
    const label = labelRow.cells[labelIndexes[groupIndex]];
    if (labelRow === headerRow) return { label, columnIndexes, headers: cells };
    return { label: listDistinct([label, ...cells]).join(' - '), columnIndexes, headers: [] };
  });
  return { kind, labelIndexes, headerRow, panels };
}

function findLabelledLayout(rows, kind, labelIndexes) {
  for (const [index, headerRow] of rows.slice(0, HEADER_SEARCH_ROW_COUNT + 1).entries()) {
    const groups = findRepeatedColumns(rows.slice(index), labelIndexes.length);
    if (groups) return createLayout(kind, rows[0], labelIndexes, groups, headerRow);
  }
  return createLayout(kind, rows[0], labelIndexes, splitAtLabels(rows[0], labelIndexes));
}

/** Detects whole tables side by side, under any titles or none, by their repeated header. */
function findUnlabelledLayout(titleRow, rows) {
  const groups = rows.length > 0 && isHeaderRow(rows[0].cells) && findRepeatedColumns(rows);
  const namesRows = (index) =>
    holdsNames(rows, index) || SET_NUMBER_HEADER.test(rows[0].cells[index]);
  const isLayout = groups && groups.every((group) => group.some(namesRows));
  return isLayout ? createLayout('day', titleRow, [], groups, rows[0]) : null;
}

/** Returns `{ kind, panels, headerRow }` if the row at `rowIndex` opens panels, or else null. */
export function findPanelLayout(allRows, rowIndex) {
  const rows = allRows.slice(rowIndex, rowIndex + LOOKAHEAD_ROW_COUNT);
  const [row, nextRow] = rows;
  if (getFilledCells(row).length < 2) return null;
  const weekFieldPanels = findWeekFieldPanels(row);
  if (weekFieldPanels) return { kind: 'week', panels: weekFieldPanels, headerRow: row };

  const weekIndexes = findLabelIndexes(row, isWeekLabel);
  const labelIndexes = weekIndexes ?? findLabelIndexes(row, isDayLabel);
  if (labelIndexes) return findLabelledLayout(rows, weekIndexes ? 'week' : 'day', labelIndexes);

  const isTitleRow = !holdsValues(row.cells) && !row.cells.some(isWeekLabel);
  const layout = findUnlabelledLayout(
    row,
    rows.slice(isTitleRow && !isHeaderRow(row.cells) ? 1 : 0),
  );
  if (layout || !nextRow || !headsExerciseLists(row, nextRow)) return layout;
  return findLabelledLayout(rows, 'day', findColumnIndexes(row, Boolean));
}
