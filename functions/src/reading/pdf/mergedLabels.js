import { hasPrescription, isRestLabel, isScheduleLabel } from '../outline/labels.js';
import { getHeaderRole } from '../table/columns.js';
import { joinTexts } from './boxes.js';

const MERGED_ROLES = ['week', 'day', 'date', 'title', 'name', 'exercise'];

const getTop = (cells) => Math.min(...cells.map((cell) => cell.y));
const getBottom = (cells) => Math.max(...cells.map((cell) => cell.bottom));
const getMiddle = (cells) => (getTop(cells) + getBottom(cells)) / 2;

/** Starts each span where the last one ended, and ends it where its label's position implies. */
function fitSpans(labels, dataRows, getPosition) {
  let nextIndex = 0;
  let maxError = 0;
  const startIndexes = labels.map((label, labelIndex) => {
    const startIndex = Math.min(nextIndex, dataRows.length - 1);
    const errors = dataRows
      .slice(startIndex)
      .map((endRow) =>
        Math.abs(getPosition([...dataRows[startIndex], ...endRow]) - getPosition(label)),
      );
    const error = labelIndex === labels.length - 1 ? errors.at(-1) : Math.min(...errors);
    maxError = Math.max(maxError, error);
    nextIndex = startIndex + errors.indexOf(error) + 1;
    return startIndex;
  });
  return { startIndexes, maxError };
}

/** Returns the index in `dataRows` at which the merged cell of each label starts. */
function findSpanStarts(labels, dataRows) {
  // Most producers draw a merged cell just before the rest of its first row.
  const drawnIndexes = labels.map(([label]) =>
    dataRows.findIndex(([cell]) => cell.order > label.order),
  );
  if (drawnIndexes.every((index, i) => (i === 0 ? index === 0 : index > drawnIndexes[i - 1]))) {
    return drawnIndexes;
  }
  const fits = [getMiddle, getBottom].map((getPosition) => fitSpans(labels, dataRows, getPosition));
  return fits.find((fit) => fit.maxError < labels[0][0].size)?.startIndexes;
}

function raiseLabels(rows, columnIndex) {
  const getOtherCells = (row) => row.slice(columnIndex + 1).flat();
  const dataRows = rows.filter((row) =>
    getOtherCells(row).some(
      (cell) => row.flat().length > 1 || isRestLabel(cell.text) || hasPrescription(cell.text),
    ),
  );
  const tableRows = rows.slice(0, rows.indexOf(dataRows.at(-1)) + 1);
  const labelRows = tableRows.filter((row) => row[columnIndex].length > 0);
  if (labelRows.length === 0 || rows.indexOf(labelRows[0]) <= rows.indexOf(dataRows[0])) return;

  const labels = labelRows.map((row) => row[columnIndex]);
  const startIndexes = findSpanStarts(labels, dataRows.map(getOtherCells));
  if (!startIndexes) return;
  labelRows.forEach((row) => row.splice(columnIndex, 1, []));
  startIndexes.forEach((rowIndex, index) => dataRows[rowIndex][columnIndex].push(...labels[index]));
}

/**
 * A day or name in a merged cell is drawn at the middle or bottom of its rows. Moves each such
 * label, in place, to the first row that it spans. A row here is an array of cells a column.
 */
export function raiseMergedLabels([headerRow, ...bodyRows]) {
  const columnIndexes = [...headerRow.keys()].filter((columnIndex) => {
    const header = joinTexts(headerRow[columnIndex]);
    if (header)
      return (
        MERGED_ROLES.includes(getHeaderRole(header)) ||
        (columnIndex === 0 && isScheduleLabel(header))
      );
    return bodyRows.every((row) => row[columnIndex].every((cell) => isScheduleLabel(cell.text)));
  });
  columnIndexes.reverse().forEach((columnIndex) => raiseLabels(bodyRows, columnIndex));
}
