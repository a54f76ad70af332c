import { splitBefore } from '../arrays.js';
import { hasSetsByReps, isScheduleLabel } from '../outline/labels.js';
import { isExerciseHeader, isHeaderRow } from './columns.js';
import { getFilledCells, hasContent } from './rows.js';

const MAX_LABEL = /\b(?:e?1 ?rms?|(?:training|rep|current) max|maxes)\b|^max\b|\bmax:?$/i;
const WEIGHT = /^[\d.,]{2,} ?(?:kgs?|lbs?)?$/i;
const CLIENT_DETAIL =
  /^(?:age|height|body ?weight|frequency|calories|protein|(?:sessions|days|workouts) ?(?:per|a|\/) ?week)(?: \(\w+\))?:?$/i;
const ABBREVIATION = /^(?:rpe|rir|bw|db|bb|kb|amrap|emom|tempo)[:= ]*$/i;

function createNoteRow(row, cells) {
  return { ...row, cells: row.cells.map(() => '').with(0, `Note: ${cells.join(' - ')}`) };
}

function isDetailRow(cells) {
  if (cells.length !== 2) return /^(?:key|legend|abbreviations):?$/i.test(cells.join());
  return (
    CLIENT_DETAIL.test(cells[0]) || (ABBREVIATION.test(cells[0]) && /\p{L}{5}/u.test(cells[1]))
  );
}

/** Turns the client's details and maxes, and a key to abbreviations, into notes. */
export function convertReferenceRows(rows) {
  const listsWeights = (row) => {
    const [, ...values] = row ? getFilledCells(row) : [];
    return values.length > 0 && values.every((value) => WEIGHT.test(value));
  };
  let isInMaxes = false;
  return rows.map((row, index) => {
    const cells = getFilledCells(row);
    const isMaxesHeader = () =>
      !cells.some((cell) => /^\d+(?! ?rm)/i.test(cell)) &&
      !isHeaderRow(cells) &&
      listsWeights(rows[index + 1]);
    const namesMax = cells.some((cell) => MAX_LABEL.test(cell));
    isInMaxes = listsWeights(row) ? isInMaxes || namesMax : namesMax && isMaxesHeader();
    if (!isInMaxes && !isDetailRow(cells)) return row;
    return createNoteRow(row, cells);
  });
}

/** Moves a box of labelled figures that stands beside the table, past an empty column, above it. */
export function extractSideBoxes(rows) {
  const usedIndexes = [...(rows[0]?.cells.keys() ?? [])].filter((index) =>
    rows.some((row) => row.cells[index]),
  );
  const strips = splitBefore(usedIndexes, (column, index) => column > usedIndexes[index - 1] + 1);
  const listCells = (row, strip) => strip.map((index) => row.cells[index]).filter(Boolean);
  const isTable = (strip) =>
    rows.some(
      (row) => isHeaderRow(listCells(row, strip)) && listCells(row, strip).some(isExerciseHeader),
    );
  const isSideBox = (strip) => {
    const cellRows = rows.map((row) => listCells(row, strip));
    const isProgramRow = (cells) =>
      isHeaderRow(cells) ||
      cells.length > 3 ||
      cells.some((cell) => isScheduleLabel(cell) || hasSetsByReps(cell));
    return (
      !cellRows.some(isProgramRow) &&
      cellRows.filter(([label, value]) => /^\d/.test(value) && !/^\d/.test(label)).length > 1
    );
  };
  const boxes = strips.length > 1 && strips.some(isTable) ? strips.filter(isSideBox) : [];
  const noteRows = boxes.flatMap((strip) =>
    rows
      .filter((row) => listCells(row, strip).length > 0)
      .map((row) => createNoteRow(row, listCells(row, strip))),
  );
  const boxIndexes = new Set(boxes.flat());
  const clearBoxes = (row) => ({
    ...row,
    cells: row.cells.map((cell, index) => (boxIndexes.has(index) ? '' : cell)),
  });
  return [...noteRows, ...rows.map(clearBoxes).filter(hasContent)];
}
