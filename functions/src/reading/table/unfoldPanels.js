import { MAX_WEEK_COUNT } from '@chalkpost/domain/limits';
import { splitBefore } from '../arrays.js';
import { isDayLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { orderSections } from '../outline/orderSections.js';
import { holdsValues } from './cells.js';
import { isExerciseHeader, isHeaderRow } from './columns.js';
import { findPanelLayout } from './panels.js';
import { getFilledCells, isHeadingRow } from './rows.js';
import { slicePanel } from './slicePanel.js';

const MAX_NESTING_DEPTH = 2;

function endsBand(rows, rowIndex, { kind, panels, headerRow }) {
  const row = rows[rowIndex];
  if (row.index <= headerRow?.index) return false;
  const repeatsHeader = (cell, index) =>
    !cell || isScheduleLabel(cell) || cell === headerRow?.cells[index];
  if (isHeaderRow(row.cells) && !row.cells.every(repeatsHeader)) return true;
  if (kind === 'week') return row.cells.some(isWeekLabel);

  const hasDayLabel = ({ cells }) => cells.slice(panels[0].columnIndexes[0]).some(isDayLabel);
  if (row.cells.some(isWeekLabel)) return rows.slice(rowIndex, rowIndex + 2).some(hasDayLabel);
  const isSubtitle = hasDayLabel(rows[rowIndex - 1]);
  return !headerRow && !isSubtitle && !hasDayLabel(row) && findPanelLayout(rows, rowIndex) !== null;
}

/** A band is the run of rows that one row of panel labels governs. */
function findBandEnd(rows, startIndex, layout) {
  let endIndex = startIndex + 1;
  while (endIndex < rows.length && !endsBand(rows, endIndex, layout)) endIndex += 1;
  const leavesHeading = endIndex < rows.length && isHeadingRow(rows[endIndex - 1]);
  return leavesHeading && !isHeadingRow(rows[endIndex]) ? endIndex - 1 : endIndex;
}

function splitIntoDaySections(rows) {
  const startsDay = (row, index) =>
    isDayLabel(getFilledCells(row)[0]) ||
    (index > 1 && isHeadingRow(row) && isHeaderRow(rows[index + 1]?.cells ?? []));
  return splitBefore(rows, startsDay).map((sectionRows) => ({
    top: sectionRows[0].index,
    label: getFilledCells(sectionRows[0])[0],
    rows: sectionRows,
  }));
}

/** Weeks with nothing written under them are a log for the client to fill in. */
function isBlankLog(bodyRows, { panels, headerRow }) {
  const indexes = panels.flatMap((panel) => panel.columnIndexes);
  const isBlank = (cell, index) => /^[_☐□]*$/.test(cell) || cell === headerRow?.cells[index];
  return bodyRows.every(({ cells }) => indexes.every((index) => isBlank(cells[index], index)));
}

function unfoldBand([labelRow, ...bodyRows], layout, depth) {
  // A label to the left of the panels ("Week 1 | Mon | Wed") heads all of them.
  const isOuterLabel = (cell, index) =>
    index < layout.panels[0].columnIndexes[0] && layout.kind === 'day' && isWeekLabel(cell);
  const keepCells = (shouldKeep) => ({
    ...labelRow,
    cells: labelRow.cells.map((cell, index) => (shouldKeep(cell, index) ? cell : '')),
  });
  const outerRows = labelRow.cells.some(isOuterLabel) ? [keepCells(isOuterLabel)] : [];
  const bandRows = [keepCells((cell, index) => !isOuterLabel(cell, index)), ...bodyRows];
  const tables = layout.panels.map((panel) =>
    unfoldPanels(slicePanel(bandRows, layout, panel), depth + 1),
  );
  const isLog = bodyRows.some((row) => holdsValues(row.cells)) && isBlankLog(bodyRows, layout);
  if (layout.kind === 'week') return isLog ? tables[0].slice(1) : tables.flat();
  // "Main lift | Sets | Accessory | Sets" runs along each row.
  const [first, second] = layout.panels.map(({ headers }) => headers.find(isExerciseHeader));
  if (first && first !== second) return tables.flat().sort((a, b) => a.index - b.index);
  const sections = orderSections(tables.map(splitIntoDaySections));
  return [...outerRows, ...sections.flatMap((section) => section.rows)];
}

/** Stacks weeks, days or tables that stand side by side, so that `rows` read from top to bottom. */
export function unfoldPanels(rows, depth = 0) {
  if (depth === MAX_NESTING_DEPTH) return rows;
  const chunks = [];
  let rowIndex = 0;
  while (rowIndex < rows.length) {
    const foundLayout = findPanelLayout(rows, rowIndex);
    const layout = foundLayout?.panels.length <= MAX_WEEK_COUNT ? foundLayout : null;
    const endIndex = layout ? findBandEnd(rows, rowIndex, layout) : rowIndex + 1;
    const bandRows = rows.slice(rowIndex, endIndex);
    chunks.push(layout ? unfoldBand(bandRows, layout, depth) : bandRows);
    rowIndex = endIndex;
  }
  return chunks.flat();
}
