import { splitBefore } from '../arrays.js';
import { hasSetsByReps, isDayLabel, isScheduleLabel } from '../outline/labels.js';
import { mentionsExercise } from './cells.js';
import { getHeaderRole, isExerciseHeader, isHeaderRow } from './columns.js';
import { formatNoteLine, getFilledCells, hasContent, isHeadingRow } from './rows.js';

const MAX_LABEL = /\b(?:e?1 ?rms?|(?:training|rep|current) max|maxes)\b|^max\b|\bmax:?$/i;
const SPLIT_NAME = /upper|lower|push|pull|legs|body|chest|back|arms|glutes|strength/i;
const WEIGHT = /^[\d.,]{2,} ?(?:kgs?|lbs?)?$/i;

function createNoteRow(row, cells) {
  return { ...row, cells: row.cells.map(() => '').with(0, formatNoteLine(cells)) };
}

/** Turns a table of the client's maxes, whose rows look like exercises, into notes. */
export function convertMaxesToNotes(rows) {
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
    return isInMaxes ? createNoteRow(row, cells) : row;
  });
}

/** "Day | Focus | Duration" sums up the week and prescribes nothing, so it becomes notes. */
export function convertOverviewToNotes(rows) {
  const isDayRow = (row) => isDayLabel(row.cells[0]) && !isHeadingRow(row);
  const isSummary = ({ cells }) => SPLIT_NAME.test(cells.join()) && !cells.some(mentionsExercise);
  return splitBefore(rows, (row) => !isDayRow(row)).flatMap((table) => {
    const hasDuration = table[0].cells.some((cell) => getHeaderRole(cell) === 'duration');
    if (!hasDuration || table.filter(isSummary).length < 2) return table;
    const isNote = (row) => row === table[0] || isSummary(row);
    return table.map((row) => (isNote(row) ? createNoteRow(row, getFilledCells(row)) : row));
  });
}

/** Moves a box of labelled figures that stands beside the table, past an empty column, above it. */
export function extractSideBoxes(rows) {
  const isUsed = (index) => rows.some((row) => row.cells[index]);
  const strips = splitBefore([...(rows[0]?.cells.keys() ?? [])], (index) => !isUsed(index));
  const listCells = (row, strip) => strip.map((index) => row.cells[index]).filter(Boolean);
  const isHeader = (cells) => isHeaderRow(cells) && cells.some(isExerciseHeader);
  if (!strips.some((strip) => rows.some((row) => isHeader(listCells(row, strip))))) return rows;

  const isFigure = ([label, value]) => /^\d/.test(value) && !/^\d/.test(label);
  const isProgram = (cells) =>
    cells.length > 3 ||
    isHeaderRow(cells) ||
    cells.some(isScheduleLabel) ||
    hasSetsByReps(cells.join());
  const box = strips.find((strip) => {
    const cellRows = rows.map((row) => listCells(row, strip));
    return !cellRows.some(isProgram) && cellRows.filter(isFigure).length > 1;
  });
  if (!box) return rows;
  const boxRows = rows.filter((row) => listCells(row, box).length > 0);
  const clearCell = (cell, index) => (box.includes(index) ? '' : cell);
  const tableRows = rows.map((row) => ({ ...row, cells: row.cells.map(clearCell) }));
  return [
    ...boxRows.map((row) => createNoteRow(row, listCells(row, box))),
    ...tableRows.filter(hasContent),
  ];
}
