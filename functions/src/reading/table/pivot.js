import { splitBefore } from '../arrays.js';
import { isRestLabel, isScheduleLabel } from '../outline/labels.js';
import { holdsValues, isPlaceholder, isScheme, isValueCell, mentionsExercise } from './cells.js';
import { getHeaderRole, isExerciseHeader, isHeaderRow, isValueRole } from './columns.js';
import { getFilledCells, hasContent } from './rows.js';

function transposeRows(rows) {
  const origin = { index: rows[0].index, sourceIndexes: rows.map((row) => row.index) };
  return rows[0].cells
    .map((_, column) => ({ ...origin, cells: rows.map((row) => row.cells[column]) }))
    .filter(hasContent);
}

/** "Exercise", "Sets" and "Reps" run down the first column, or each name has one cell below. */
function isTransposed(rows) {
  const isPair = (cell, index) =>
    !cell || (isValueCell(rows[1].cells[index]) && !holdsValues([cell]) && mentionsExercise(cell));
  if (rows.length === 2 && rows[0].cells.every(isPair)) return true;
  const firstColumn = rows.map((row) => row.cells[0]);
  const namesColumns =
    isExerciseHeader(firstColumn[0]) ||
    /^set$/i.test(firstColumn[0]) ||
    rows[0].cells.filter(mentionsExercise).length > 1;
  return namesColumns && !isHeaderRow(rows[0].cells) && isHeaderRow(firstColumn);
}

/** Returns the exercise columns of a table such as "Week | Squat | Bench" above "1 | 5x5 | 3x8". */
function findExerciseColumns([headerRow, ...bodyRows]) {
  const [corner] = headerRow.cells;
  const isScheduleColumn = corner
    ? ['week', 'day', 'date'].includes(getHeaderRole(corner)) || /^(?:round|set)$/i.test(corner)
    : bodyRows.every((row) => isScheduleLabel(row.cells[0]));
  if (!isScheduleColumn || isHeaderRow(headerRow.cells)) return [];
  return [...headerRow.cells.keys()].filter((index) => {
    const header = headerRow.cells[index];
    const isName = header && !isScheduleLabel(header) && getHeaderRole(header) === 'other';
    const prescribes = ({ cells }) =>
      isScheme(cells[index]) || (isValueCell(cells[index]) && mentionsExercise(header));
    return isName && bodyRows.some(prescribes);
  });
}

function unpivotRows([headerRow, ...bodyRows], exerciseIndexes) {
  const { cells: headers } = headerRow;
  const detailIndexes = [...headers.keys()].filter((i) => i > 0 && !exerciseIndexes.includes(i));
  const getOwner = (detailIndex) =>
    isValueRole(getHeaderRole(headers[detailIndex]))
      ? exerciseIndexes.findLast((index) => index < detailIndex)
      : undefined;
  const createRow = (row, exerciseIndex) => {
    const details = detailIndexes.map((index) =>
      (getOwner(index) ?? exerciseIndex) === exerciseIndex ? row.cells[index] : '',
    );
    const cells = [row.cells[0], headers[exerciseIndex], row.cells[exerciseIndex], ...details];
    return { ...row, cells, sourceIndexes: [headerRow.index, row.index] };
  };
  const unpivotRow = (row) => {
    const isFilled = (exerciseIndex) =>
      !isPlaceholder(row.cells[exerciseIndex]) ||
      detailIndexes.some((index) => row.cells[index] && getOwner(index) === exerciseIndex);
    const filledIndexes = exerciseIndexes.filter(isFilled);
    const isRest = filledIndexes.every((index) => isRestLabel(row.cells[index]));
    if (!isRest) return filledIndexes.map((index) => createRow(row, index));
    return {
      ...row,
      cells: [
        row.cells[0],
        row.cells[filledIndexes[0]],
        '',
        ...detailIndexes.map((index) => row.cells[index]),
      ],
    };
  };
  // In a diary of several exercises, a lone "Weight" is that of the writer.
  const isDiary = /^date/i.test(headers[0]) && detailIndexes.length < exerciseIndexes.length;
  const detailHeaders = detailIndexes.map((index) =>
    headers[index].replace(/^weight/i, isDiary ? 'Body weight' : '$&'),
  );
  return [
    { ...headerRow, cells: [headers[0], 'Exercise', 'Prescription', ...detailHeaders] },
    ...bodyRows.flatMap(unpivotRow),
  ];
}

/** Rewrites tables that hold an exercise in each column to hold one in each row. */
export function pivotExerciseColumns(rows) {
  const isSingleCell = (row) => getFilledCells(row).length === 1;
  const startsTable = (row, index) =>
    isSingleCell(row) || isSingleCell(rows[index - 1]) || isExerciseHeader(row.cells[0]);
  const tables = splitBefore(rows, startsTable);
  return tables.flatMap((table) => {
    if (table.length < 2) return table;
    if (isTransposed(table)) return transposeRows(table);
    const exerciseIndexes = findExerciseColumns(table);
    return exerciseIndexes.length > 0 ? unpivotRows(table, exerciseIndexes) : table;
  });
}
