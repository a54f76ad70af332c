import { listDistinct, splitBefore } from '../arrays.js';
import { getHeaderRole, isValueRole } from './columns.js';
import { findColumnIndexes, padRows } from './rows.js';

const namesField = (cell) => isValueRole(getHeaderRole(cell)) && !/^\d/.test(cell);

/**
 * Some tables give an exercise a row for "Reps" and another for "Weight" under "Set 1 | Set 2" or
 * "Week 1". Returns the table with those rows merged, and a column for each field.
 */
export function mergeFieldRows(rows) {
  const [headerRow, ...bodyRows] = rows;
  const listFields = (index) =>
    listDistinct(bodyRows.map((row) => row.cells[index])).filter(namesField);
  const valueIndexes = findColumnIndexes(headerRow, (cell) =>
    ['setValue', 'scheme'].includes(getHeaderRole(cell)),
  );
  const fieldIndex = valueIndexes[0] - 1;
  const fields = fieldIndex > 0 ? listFields(fieldIndex) : [];
  if (fields.length < 2) return rows;

  const keptIndexes = [...headerRow.cells.keys()].filter(
    (index) => index !== fieldIndex && !valueIndexes.includes(index),
  );
  const createRow = (sourceRows, getValue) => ({
    ...sourceRows[0],
    sourceIndexes: sourceRows.map((row) => row.index),
    cells: [
      ...keptIndexes.map((index) =>
        listDistinct(sourceRows.map((row) => row.cells[index])).join(' '),
      ),
      ...valueIndexes.flatMap((index) => fields.map((field) => getValue(index, field))),
    ],
  });
  const getField = (row) => row.cells[fieldIndex];
  const startsExercise = (row, _, group) =>
    ![row, group[0]].map(getField).every(namesField) || group.map(getField).includes(getField(row));
  const mergedRows = splitBefore(bodyRows, startsExercise).map((group) =>
    namesField(getField(group[0]))
      ? createRow(
          group,
          (index, field) => group.find((row) => getField(row) === field)?.cells[index],
        )
      : group[0],
  );
  const getHeader = (index, field) =>
    getHeaderRole(headerRow.cells[index]) === 'scheme'
      ? field
      : `${headerRow.cells[index]} ${field}`;
  return padRows([createRow([headerRow], getHeader), ...mergedRows]);
}
