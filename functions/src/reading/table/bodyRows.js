import {
  BARE_NUMBER,
  DITTO,
  holdsQuantity,
  isPlaceholder,
  isValueCell,
  mentionsExercise,
  UNIT_VALUE,
} from './cells.js';
import { isExerciseHeader, isValueRole } from './columns.js';

const EXERCISE_SEPARATORS = ['\n', '; ', ', ', ' & ', / ?\+ ?/, / ?\/ ?/];

/**
 * Splits a row that holds several exercises: in columns of their own, a line each, or as in
 * "Curl + Dip | 3 | 10 + 12".
 */
export function splitStackedRow(row, columns) {
  const listCells = (...roles) =>
    columns
      .filter(({ role, index }) => roles.includes(role) && !isPlaceholder(row.cells[index]))
      .map(({ index }) => row.cells[index]);
  const nameCells = listCells('exercise', 'partner');
  const countCells = listCells('sets', 'reps', 'scheme');
  const listNames = (separator) =>
    nameCells.length === 1 ? nameCells[0].split(separator) : nameCells;
  const separator = EXERCISE_SEPARATORS.find((candidate) => {
    const names = listNames(candidate);
    const isStacked = (cell) =>
      cell.split(candidate).length === names.length && cell.split(candidate).every(holdsQuantity);
    if (names.length < 2) return false;
    return candidate === '\n'
      ? countCells.length === 0 || countCells.some(isStacked)
      : countCells.some(isStacked) && (candidate === '; ' || names.every(mentionsExercise));
  });
  const names = listNames(separator);
  if (names.length < 2) return [row];
  return names.map((name, partIndex) => ({
    ...row,
    cells: columns.map(({ index, role }) => {
      if (role === 'exercise' || role === 'partner') return role === 'exercise' ? name : '';
      // The sets of "3x8/12" are those of both exercises.
      const [, sets = '', values] = /^(\d ?[x×](?!.*\d ?[x×]))?(.*)/s.exec(row.cells[index]);
      const parts = values.split(separator);
      if (parts.length === names.length && !['day', 'week'].includes(role))
        return `${sets}${parts[partIndex]}`;
      return partIndex === 0 || isValueRole(role) ? row.cells[index] : '';
    }),
  }));
}

/** Text that is copied from a page has no cell for a merged day or a blank corner. Restores them. */
export function restoreLeadingCells([headerRow, ...bodyRows]) {
  const shiftIf = (isShifted, row) =>
    isShifted && !row.cells.at(-1) ? { ...row, cells: ['', ...row.cells.slice(0, -1)] } : row;
  const hasNameAt = (index, { cells }) =>
    /^\d/.test(cells[index + 1]) &&
    isValueCell(cells[index + 1]) &&
    mentionsExercise(cells[index] ?? '');
  const countIndex = headerRow.cells.findIndex((cell) => /^(?:sets|reps)/i.test(cell));
  const header = shiftIf(bodyRows.length > 0 && hasNameAt(countIndex, bodyRows[0]), headerRow);
  const nameIndex = header.cells.findIndex(isExerciseHeader);
  return [
    header,
    ...bodyRows.map((row) => shiftIf(header.cells[0] && hasNameAt(nameIndex - 1, row), row)),
  ];
}

/** Writes out ditto marks, and joins a number to a unit typed beside it under no header. */
export function completeValues(rows) {
  let cellsAbove = [];
  return rows.map((row) => {
    const { cells } = row;
    const isUnit = (i) =>
      !rows[0].cells[i] && UNIT_VALUE.test(cells[i]) && BARE_NUMBER.test(cells[i - 1]);
    cellsAbove = cells.map((cell, index) => {
      if (DITTO.test(cell)) return cellsAbove[index] || cell;
      if (isUnit(index)) return '';
      return isUnit(index + 1) ? `${cell} ${cells[index + 1]}` : cell;
    });
    return { ...row, cells: cellsAbove };
  });
}
