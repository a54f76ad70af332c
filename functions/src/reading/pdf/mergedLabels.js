import { isScheduleLabel } from '../outline/labels.js';
import { getHeaderRole } from '../table/columns.js';
import { joinTexts } from './boxes.js';

const getTop = (cells) => Math.min(...cells.map((cell) => cell.y));
const getBottom = (cells) => Math.max(...cells.map((cell) => cell.bottom));

function raiseLabels(rows, columnIndex) {
  const getOtherCells = (row) => row.slice(columnIndex + 1).flat();
  const dataRows = rows.filter((row) => getOtherCells(row).length > 0);
  const tableBottom = getBottom(getOtherCells(dataRows.at(-1) ?? []));
  const labelRows = rows.filter((row) => getTop(row[columnIndex]) <= tableBottom + 1);
  if (labelRows.length === 0 || rows.indexOf(labelRows[0]) <= rows.indexOf(dataRows[0])) return;

  const labels = labelRows.map((row) => row[columnIndex]);
  // Each span starts where the last one ended, and ends where its label's position implies.
  const fitSpans = (getPosition) => {
    let startIndex = 0;
    let error = 0;
    const startRows = labels.map((label) => {
      const [startRow = dataRows.at(-1), ...laterRows] = dataRows.slice(startIndex);
      const distances = [startRow, ...laterRows].map((endRow) =>
        Math.abs(getPosition([startRow, endRow].flatMap(getOtherCells)) - getPosition(label)),
      );
      error += Math.min(...distances);
      startIndex += distances.indexOf(Math.min(...distances)) + 1;
      return startRow;
    });
    return { startRows, error, isComplete: startIndex === dataRows.length };
  };
  const centred = fitSpans((cells) => (getTop(cells) + getBottom(cells)) / 2);
  const bottomAligned = fitSpans(getBottom);
  const isBottomAligned =
    bottomAligned.isComplete &&
    (!centred.isComplete || centred.error > (labels.length * labels[0][0].size) / 2);
  const { startRows } = isBottomAligned ? bottomAligned : centred;
  labelRows.forEach((row) => row.splice(columnIndex, 1, []));
  startRows.forEach((row, index) => row[columnIndex].push(...labels[index]));
}

/**
 * A day or week in a merged cell is drawn at the middle or bottom of its rows. Moves each such
 * label, in place, to the first row that it spans. A row here is an array of cells a column.
 */
export function raiseMergedLabels([headerRow, ...bodyRows]) {
  headerRow.forEach((headerCells, columnIndex) => {
    const header = joinTexts(headerCells);
    const texts = bodyRows.map((row) => joinTexts(row[columnIndex])).filter(Boolean);
    const holdsLabels = header
      ? ['week', 'day', 'date', 'title'].includes(getHeaderRole(header))
      : texts.every(isScheduleLabel);
    if (holdsLabels) raiseLabels(bodyRows, columnIndex);
  });
}
