import { isDayLabel, isRestLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { DITTO, findNotationRole, isPlaceholder, MERGE_MARK } from './cells.js';
import { holdsNames } from './columnGroups.js';
import { getHeaderRole, isValueRole } from './columns.js';
import { getFilledCells, hasContent, isHeadingRow } from './rows.js';

const TICK_MARK = /^(?:[x✓✔✅☑•●*y]|yes)$/iu;
const SCHEDULE_ROLES = ['week', 'day', 'title', 'date'];

/** Names the column that a label such as "Week 1" headed, now that the label is a heading. */
function getImplicitHeader(sharedRoles) {
  const describesExercise = (role) => role === 'exercise' || role === 'name' || isValueRole(role);
  if (sharedRoles.some(describesExercise)) return 'Prescription';
  return sharedRoles.some((role) => SCHEDULE_ROLES.includes(role)) ? 'Exercise' : '';
}

const pickCells = (row, indexes) => indexes.map((index) => row.cells[index]);

/** Returns the rows of one panel as a table of its own, beside the columns that all panels share. */
export function slicePanel(bandRows, { kind, panels, headerRow, labelIndexes = [] }, panel) {
  const [labelRow, ...bodyRows] = bandRows;
  const panelColumns = new Set(panels.flatMap(({ columnIndexes }) => columnIndexes));
  const sharedIndexes = [...labelRow.cells.keys()].filter((index) => !panelColumns.has(index));
  const sharedHeaders = sharedIndexes.map((index) => {
    const header = labelIndexes.includes(index) ? '' : labelRow.cells[index];
    return header || (!headerRow && holdsNames(bandRows, index) ? 'Exercise' : '');
  });
  const sharedRoles = sharedIndexes.map((index) =>
    holdsNames(bandRows, index)
      ? 'exercise'
      : getHeaderRole(headerRow?.cells[index] || labelRow.cells[index]),
  );
  const width = sharedIndexes.length + panel.columnIndexes.length;
  const createRow = (row, cells) => ({
    ...row,
    cells: Array.from({ length: width }, (_, index) => cells[index] ?? ''),
  });
  // Where sets and reps are shared by all weeks, a blank week is only a load yet to be chosen.
  const sharesScheme = (row) =>
    pickCells(row, sharedIndexes).some((cell) => findNotationRole(cell) === 'scheme');
  const keepsBlankRows =
    kind === 'week' && (sharedRoles.includes('reps') || bodyRows.some(sharesScheme));
  const pickOwnCells = (row, panelIndex) => {
    const cells = pickCells(row, panels[panelIndex].columnIndexes);
    const repeatsPrevious = panelIndex > 0 && (cells[0] === MERGE_MARK || DITTO.test(cells[0]));
    return repeatsPrevious ? pickOwnCells(row, panelIndex - 1) : cells;
  };

  const sliceRow = (row) => {
    const sharedCells = pickCells(row, sharedIndexes).map(
      (cell, index) => cell || (row === headerRow ? sharedHeaders[index] : ''),
    );
    const ownCells = pickOwnCells(row, panels.indexOf(panel));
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

  const isLowered = (index) => headerRow && !headerRow.cells[sharedIndexes[index]];
  const headers =
    headerRow || bodyRows[0]?.cells.filter(isDayLabel).length > panels.length
      ? panel.headers
      : [getImplicitHeader(sharedRoles)];
  return [
    { ...createRow(labelRow, [panel.label]), isPanelLabel: true },
    createRow(labelRow, [
      ...sharedHeaders.map((cell, index) => (isLowered(index) ? '' : cell)),
      ...headers,
    ]),
    ...bodyRows.map(sliceRow),
  ].filter(hasContent);
}
