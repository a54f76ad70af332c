import { BARE_NUMBER, DITTO, holdsQuantity, mentionsExercise, UNIT_VALUE } from './cells.js';
import { isValueRole } from './columns.js';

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
