import { isRestLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { getHeaderRole, isValueRole } from './columns.js';
import { getFilledCells, hasContent, isHeadingRow, isPlaceholder } from './rows.js';

const TICK_MARK = /^(?:[x✓✔✅☑•●*y]|yes)$/iu;
const SCHEDULE_ROLES = ['week', 'day', 'title', 'date'];

/** Names the column that a label such as "Week 1" headed, now that the label is a heading. */
function getImplicitHeader(sharedRoles) {
  const describesExercise = (role) => role === 'exercise' || role === 'name' || isValueRole(role);
  if (sharedRoles.some(describesExercise)) return 'Prescription';
  return sharedRoles.some((role) => SCHEDULE_ROLES.includes(role)) ? 'Exercise' : '';
}

/** Returns the rows of one panel as a table of its own, beside the columns that all panels share. */
export function slicePanel(bandRows, { kind, panels, headerRow }, panel) {
  const [labelRow, ...bodyRows] = bandRows;
  const panelColumns = new Set(panels.flatMap(({ columnIndexes }) => columnIndexes));
  const sharedIndexes = [...labelRow.cells.keys()].filter((index) => !panelColumns.has(index));
  const pickCells = (row, indexes) => indexes.map((index) => row.cells[index]);
  const sharedRoles = sharedIndexes.map((index) =>
    getHeaderRole(headerRow?.cells[index] || labelRow.cells[index]),
  );
  const width = sharedIndexes.length + panel.columnIndexes.length;
  const createRow = (row, cells) => ({
    ...row,
    cells: Array.from({ length: width }, (_, index) => cells[index] ?? ''),
  });
  // Where sets and reps are shared by all weeks, a blank week is only a load yet to be chosen.
  const keepsBlankRows =
    kind === 'week' && sharedRoles.some((role) => ['reps', 'scheme'].includes(role));

  const sliceRow = (row) => {
    const sharedCells = pickCells(row, sharedIndexes);
    const ownCells = pickCells(row, panel.columnIndexes);
    if (ownCells.some((cell) => !isPlaceholder(cell))) {
      return createRow(row, [...sharedCells, ...ownCells.map((c) => (TICK_MARK.test(c) ? '' : c))]);
    }
    const otherCells = pickCells(row, [...panelColumns]).filter((cell) => !isPlaceholder(cell));
    const [firstCell] = getFilledCells(row);
    const spansPanels = kind === 'week' ? isScheduleLabel(firstCell) : isWeekLabel(firstCell);
    if (isHeadingRow(row) && spansPanels) return createRow(row, [firstCell]);
    const isSharedRest = kind === 'week' && otherCells.length === 1 && isRestLabel(otherCells[0]);
    if (otherCells.length === 0 || isSharedRest) {
      return createRow(row, [...sharedCells, ...otherCells]);
    }
    if (keepsBlankRows && !ownCells.some(Boolean)) return createRow(row, sharedCells);
    const isLabel = (cell, index) =>
      SCHEDULE_ROLES.includes(sharedRoles[index]) || isScheduleLabel(cell);
    return createRow(
      row,
      sharedCells.map((cell, index) => (isLabel(cell, index) ? cell : '')),
    );
  };

  const headers = headerRow ? panel.headers : [getImplicitHeader(sharedRoles)];
  return [
    createRow(labelRow, [panel.label]),
    createRow(labelRow, [...pickCells(labelRow, sharedIndexes), ...headers]),
    ...bodyRows.map(sliceRow),
  ]
    .map((row, index) => (index === 0 ? { ...row, isPanelLabel: true } : row))
    .filter(hasContent);
}
