import { groupBy, listDistinct } from '../arrays.js';
import { hasPrescription, hasSetsByReps, isDayLabel, isWeekLabel } from '../outline/labels.js';
import { isValueCell, isWholeExercise, mentionsExercise } from './cells.js';
import { findRepeatedColumns, listColumnKeys, splitColumns } from './columnGroups.js';
import {
  findMentionedRole,
  getHeaderRole,
  isExerciseHeader,
  isHeaderRow,
  isValueRole,
} from './columns.js';
import { findColumnIndexes, getFilledCells } from './rows.js';

// A panel is one of several weeks, days or tables that stand side by side:
// `{ label, columnIndexes, headers }`, where `headers` replaces the cells of its label row.

const HEADER_SEARCH_ROW_COUNT = 3;
const LOOKAHEAD_ROW_COUNT = 8;
const WEEK_TOKEN = /(?:^|[\s_(])(?:week|wk|w)[ _]?(\d{1,2})(?![a-z\d])/i;

const namesField = (cell) =>
  !/^\d|^rest$/i.test(cell) &&
  !hasPrescription(cell) &&
  (isValueRole(getHeaderRole(cell)) || isValueRole(findMentionedRole(cell)));

/** Reads headers such as "Wk 1 Reps", which name a week and a field in one cell. */
function findWeekFieldPanels(row) {
  const fields = row.cells.flatMap((cell, index) => {
    const week = WEEK_TOKEN.exec(cell)?.[1];
    const header = week ? cell.replace(WEEK_TOKEN, '').trim() : '';
    return namesField(header) ? [{ week, header, index }] : [];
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

/** Pairs the labels at `labelIndexes` with the column `groups` in order, wherever they stand. */
function createLabelledPanels(labelRow, labelIndexes, groups, headerRow) {
  return groups.map((columnIndexes, groupIndex) => {
    const cells = columnIndexes.map((index) =>
      labelIndexes.includes(index) ? '' : labelRow.cells[index],
    );
    const label = labelRow.cells[labelIndexes[groupIndex]];
    if (labelRow === headerRow) return { label, columnIndexes, headers: cells };
    return { label: listDistinct([label, ...cells]).join(' - '), columnIndexes, headers: [] };
  });
}

function findLabelIndexes(row, isLabel) {
  const indexes = findColumnIndexes(row, isLabel);
  const isDataRow = row.cells.some(
    (cell) =>
      /^\d+$/.test(cell) || hasSetsByReps(cell) || cell.split('\n').slice(1).some(isWholeExercise),
  );
  const styles = new Set(indexes.map((index) => /^(?:day|ses|wor|tra)/i.test(row.cells[index])));
  // "Day 1 | Monday" is one day with two names.
  const isOneDay = indexes.length === 2 && styles.size === 2;
  return indexes.length > 1 && !isDataRow && !isOneDay ? indexes : null;
}

/** Detects free headings ("Push | Pull | Legs") by the whole exercises written beneath them. */
function headsExerciseLists(row, nextRow) {
  const indexes = findColumnIndexes(row, Boolean);
  const opensExercise = (index) =>
    isWholeExercise(nextRow.cells[index]) ||
    (!row.cells[index + 1] &&
      isValueCell(nextRow.cells[index + 1] ?? '') &&
      mentionsExercise(nextRow.cells[index]));
  return indexes.every((index) => !/\d/.test(row.cells[index]) && opensExercise(index));
}

function findLabelledLayout(rows, kind, labelIndexes) {
  const [row] = rows;
  const findGroups = (index) =>
    findRepeatedColumns(listColumnKeys(rows.slice(index)), labelIndexes.length);
  const headerIndex = rows.slice(0, HEADER_SEARCH_ROW_COUNT + 1).findIndex(({ cells }, index) => {
    const firstGroup = !cells.some(isValueCell) && findGroups(index)?.[0];
    return (
      firstGroup &&
      firstGroup.some((column) => namesField(cells[column]) || isExerciseHeader(cells[column]))
    );
  });
  const headerRow = rows[headerIndex];
  const groups = headerRow ? findGroups(headerIndex) : splitAtLabels(row, labelIndexes);
  return {
    kind,
    labelIndexes,
    headerRow,
    panels: createLabelledPanels(row, labelIndexes, groups, headerRow),
  };
}

/** Detects whole tables side by side, under any titles or none, by their repeated header. */
function findUnlabelledLayout(rows, headerIndex) {
  const headerRow = rows[headerIndex];
  if (!headerRow || !isHeaderRow(headerRow.cells)) return null;
  const keys = listColumnKeys(rows.slice(headerIndex));
  const groups = findRepeatedColumns(keys);
  const identifiesRows = (index) =>
    /^set\b(?! ?\d)/.test(keys[index]) || ['exercise', 'name'].includes(getHeaderRole(keys[index]));
  if (!groups?.every((group) => group.some(identifiesRows))) return null;
  return { kind: 'day', headerRow, panels: createLabelledPanels(rows[0], [], groups, headerRow) };
}

/** Returns `{ kind, panels, headerRow }` if `allRows[rowIndex]` opens side-by-side panels, or null. */
export function findPanelLayout(allRows, rowIndex) {
  const rows = allRows.slice(rowIndex, rowIndex + LOOKAHEAD_ROW_COUNT);
  const [row, nextRow] = rows;
  if (getFilledCells(row).length < 2) return null;
  const weekFieldPanels = findWeekFieldPanels(row);
  if (weekFieldPanels) return { kind: 'week', panels: weekFieldPanels, headerRow: row };

  const weekIndexes = findLabelIndexes(row, isWeekLabel);
  const labelIndexes = weekIndexes ?? findLabelIndexes(row, isDayLabel);
  if (labelIndexes) return findLabelledLayout(rows, weekIndexes ? 'week' : 'day', labelIndexes);

  const isTitleRow = !row.cells.some((cell) => isValueCell(cell) || isWeekLabel(cell));
  const layout =
    findUnlabelledLayout(rows, 0) ?? (isTitleRow ? findUnlabelledLayout(rows, 1) : null);
  if (layout || !nextRow || !headsExerciseLists(row, nextRow)) return layout;
  return findLabelledLayout(rows, 'day', findColumnIndexes(row, Boolean));
}
