import { groupBy, listRange } from '../arrays.js';
import { hasPrescription, hasSetsByReps, isDayLabel, isWeekLabel } from '../outline/labels.js';
import { getHeaderRole, isExerciseHeader, isHeaderRow, isValueRole } from './columns.js';
import { findColumnIndexes, getFilledCells } from './rows.js';

// A panel is one of several weeks, days or tables that stand side by side:
// `{ label, columnIndexes, headers }`, where `headers` replaces the cells of its label row.

const HEADER_SEARCH_ROW_COUNT = 3;
const WEEK_TOKEN = /(?:^|[ _(])(?:week|wk|w)[ _]?(\d{1,2})(?![a-z\d])/i;

/** Reads headers such as "Wk 1 Reps", which name a week and a field in one cell. */
function findWeekFieldPanels(row) {
  const fields = row.cells.flatMap((cell, index) => {
    const week = WEEK_TOKEN.exec(cell)?.[1];
    const header = week && cell.replace(WEEK_TOKEN, '').trim();
    return header && isValueRole(getHeaderRole(header)) ? [{ week, header, index }] : [];
  });
  const panels = [...groupBy(fields, (field) => field.week)].map(([week, weekFields]) => ({
    label: `Week ${week}`,
    columnIndexes: weekFields.map((field) => field.index),
    headers: weekFields.map((field) => field.header),
  }));
  return panels.length > 1 ? panels : null;
}

/** Counts the columns by which labels stand to the right of the start of their panels. */
function measureLabelOffset(labelIndexes, headerCells) {
  const [first, second] = labelIndexes;
  const end = labelIndexes.at(-1) + second - first;
  const belongsToNextPanel = (offset) => {
    const header = headerCells[first - offset];
    return (
      header && header === headerCells[second - offset] && header !== headerCells[end - offset]
    );
  };
  return listRange(1, second - first + 1).findIndex((offset) => !belongsToNextPanel(offset));
}

function createPanels(labelRow, labelIndexes, headerRow) {
  const offset = headerRow ? Math.max(0, measureLabelOffset(labelIndexes, headerRow.cells)) : 0;
  const starts = labelIndexes.map((index) => index - offset);
  const sharesNames = [labelRow, headerRow].some((row) =>
    row?.cells.slice(0, starts[0]).some(isExerciseHeader),
  );
  const rowWidth = labelRow.cells.length;
  const lastEnd = sharesNames ? Math.min(rowWidth, 2 * starts.at(-1) - starts.at(-2)) : rowWidth;
  return starts.map((start, index) => {
    const columnIndexes = listRange(start, starts[index + 1] ?? lastEnd);
    const cells = columnIndexes.map((columnIndex) => labelRow.cells[columnIndex]);
    if (labelRow === headerRow) return { label: '', columnIndexes, headers: cells };
    return { label: cells.filter(Boolean).join(' - '), columnIndexes, headers: [] };
  });
}

function findLabelIndexes(row, isLabel) {
  const indexes = findColumnIndexes(row, isLabel);
  const isDataRow = row.cells.some((cell) => /^\d+$/.test(cell) || hasSetsByReps(cell));
  const styles = new Set(indexes.map((index) => /^(?:day|ses|wor|tra)/i.test(row.cells[index])));
  // "Day 1 | Monday" is one day with two names.
  const isOneDay = indexes.length === 2 && styles.size === 2;
  return indexes.length > 1 && !isDataRow && !isOneDay ? indexes : null;
}

/** Detects free headings ("Push | Pull | Legs") by the whole exercises written beneath them. */
function headsExerciseLists(row, nextRow) {
  const indexes = findColumnIndexes(row, Boolean);
  const isExerciseLine = (cell) => /^\P{N}{3}/u.test(cell) && hasPrescription(cell);
  return (
    indexes.length > 1 &&
    indexes.every((index) => !/\d/.test(row.cells[index]) && isExerciseLine(nextRow.cells[index]))
  );
}

function findRepeatedNameColumns(row) {
  const indexes = row && isHeaderRow(row.cells) ? findColumnIndexes(row, isExerciseHeader) : [];
  return indexes.filter((index) => row.cells[index] === row.cells[indexes[0]]);
}

/** Returns `{ kind, panels, headerRow }` if `rows[rowIndex]` opens side-by-side panels, or null. */
export function findPanelLayout(rows, rowIndex) {
  const row = rows[rowIndex];
  const nextRow = rows[rowIndex + 1];
  if (getFilledCells(row).length < 2) return null;
  const weekFieldPanels = findWeekFieldPanels(row);
  if (weekFieldPanels) return { kind: 'week', panels: weekFieldPanels, headerRow: row };

  const weekIndexes = findLabelIndexes(row, isWeekLabel);
  const labelIndexes = weekIndexes ?? findLabelIndexes(row, isDayLabel);
  if (labelIndexes) {
    const namesPanelField = (cell) => !/^\d|^rest$/i.test(cell) && isValueRole(getHeaderRole(cell));
    const headerRow = rows
      .slice(rowIndex, rowIndex + HEADER_SEARCH_ROW_COUNT + 1)
      .find(({ cells }) => cells.slice(labelIndexes[0], labelIndexes[1]).some(namesPanelField));
    const isRepeated = headerRow?.cells
      .slice(labelIndexes[1])
      .some((cell) => namesPanelField(cell) && headerRow.cells.indexOf(cell) < labelIndexes[1]);
    const panelHeaderRow = isRepeated ? headerRow : undefined;
    const panels = createPanels(row, labelIndexes, panelHeaderRow);
    return { kind: weekIndexes ? 'week' : 'day', panels, headerRow: panelHeaderRow };
  }

  const isLabelRow = !row.cells.some((cell) => /^\d/.test(cell) || isWeekLabel(cell));
  for (const headerRow of isLabelRow ? [row, nextRow] : [row]) {
    const nameIndexes = findRepeatedNameColumns(headerRow);
    if (nameIndexes.length > 1) {
      return { kind: 'day', panels: createPanels(row, nameIndexes, headerRow), headerRow };
    }
  }
  if (!nextRow || !headsExerciseLists(row, nextRow)) return null;
  return { kind: 'day', panels: createPanels(row, findColumnIndexes(row, Boolean)) };
}
