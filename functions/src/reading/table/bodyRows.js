import { BARE_NUMBER, holdsQuantity, isDitto, mentionsExercise, UNIT_VALUE } from './cells.js';
import { isValueRole } from './columns.js';

// These steps bring the rows under a header to one exercise each, with every value written out.

const EXERCISE_SEPARATORS = ['\n', / ?\+ ?/, / ?\/ ?/];

/** Splits a row that holds several exercises, as in "Curl + Dip | 3 | 10 + 12" or a line each. */
export function splitStackedRow(row, columns) {
  const names = row.cells[columns.find((column) => column.role === 'exercise')?.index] ?? '';
  const countCells = columns
    .filter((column) => ['sets', 'reps', 'scheme'].includes(column.role))
    .map((column) => row.cells[column.index])
    .filter(Boolean);
  const separator = EXERCISE_SEPARATORS.find((candidate) => {
    const parts = names.split(candidate);
    const isStacked = (cell) =>
      cell.split(candidate).length === parts.length && cell.split(candidate).every(holdsQuantity);
    if (parts.length === 1) return false;
    return candidate === '\n'
      ? countCells.length === 0 || countCells.some(isStacked)
      : countCells.some(isStacked) && parts.every(mentionsExercise);
  });
  if (!separator) return [row];
  return names.split(separator).map((_, partIndex, { length: partCount }) => ({
    ...row,
    cells: columns.map(({ index, role }) => {
      const parts = row.cells[index].split(separator);
      if (parts.length === partCount && !['day', 'week'].includes(role)) return parts[partIndex];
      return partIndex === 0 || isValueRole(role) ? row.cells[index] : '';
    }),
  }));
}

/** Joins a number and a unit that is typed in the next cell, under no header of its own. */
export function joinUnitCells(row, headerRow) {
  const isUnit = (index) =>
    !headerRow.cells[index] &&
    UNIT_VALUE.test(row.cells[index]) &&
    BARE_NUMBER.test(row.cells[index - 1]);
  const cells = row.cells.map((cell, index) => {
    if (isUnit(index)) return '';
    return isUnit(index + 1) ? `${cell} ${row.cells[index + 1]}` : cell;
  });
  return { ...row, cells };
}

/** Replaces each ditto mark with the cell above it. */
export function resolveDittoMarks(rows) {
  let cellsAbove = [];
  return rows.map((row) => {
    cellsAbove = row.cells.map((cell, index) => (isDitto(cell) && cellsAbove[index]) || cell);
    return { ...row, cells: cellsAbove };
  });
}
