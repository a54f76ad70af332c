import { groupLinesByWeek } from '../outline/groupByWeek.js';
import { listLostRows } from './audit.js';
import { findUnit, isHeaderRow } from './columns.js';
import { pivotExerciseColumns } from './pivot.js';
import { convertMaxesToNotes, convertOverviewToNotes, extractSideBoxes } from './referenceRows.js';
import { createRows, getFilledCells, padRows } from './rows.js';
import { readSections } from './sections.js';
import { joinSplitLabels, labelPhasesAsWeeks } from './splitLabels.js';
import { mergeStackedHeaders } from './stackedHeaders.js';
import { unfoldPanels } from './unfoldPanels.js';

export { isHeaderRow };

const UNIT_REMARK =
  /\b(?:(?:weights?|loads?)(?: \w+){0,2} (?:in|are)|units?:?) +(kg|kilo|lb|pound)/i;

/** Returns the unit that a remark in `grid`, such as "All weights in lbs", gives to bare loads. */
export function findStatedLoadUnit(grid) {
  const remark = grid.map((cells) => UNIT_REMARK.exec(cells.join(' '))).find(Boolean);
  return remark ? findUnit(remark[1]) : '';
}

/** A header that is repeated between two data rows, as at a page break, opens no new table. */
function dropRepeatedHeaders(rows) {
  let headerText = null;
  return rows.filter((row, index) => {
    if (!isHeaderRow(row.cells)) return true;
    const isRepeat =
      row.cells.join('\t') === headerText && getFilledCells(rows[index - 1]).length > 2;
    headerText = row.cells.join('\t');
    return !isRepeat;
  });
}

// Together these reduce every layout to tables with one header row, read from top to bottom.
const NORMALIZING_STEPS = [
  (rows) => rows.map(joinSplitLabels).map(labelPhasesAsWeeks),
  extractSideBoxes,
  convertMaxesToNotes,
  convertOverviewToNotes,
  // Before the panels are stacked, to find them, and after, for headers at different heights.
  mergeStackedHeaders,
  (rows) => padRows(unfoldPanels(rows)),
  mergeStackedHeaders,
  (rows) => padRows(pivotExerciseColumns(rows)),
  dropRepeatedHeaders,
];

/**
 * Converts `grid`, an array of rows of cell text, to headings and a line an exercise.
 * Returns `[{ text, rowIndexes, warning }]`: `rowIndexes` are the rows of `grid` behind the line,
 * and `warning`, where present, tells the trainer what to check. `isHeaderPart` marks a heading
 * that shares its row with the column names.
 */
export function convertTableToLines(grid, loadUnit = findStatedLoadUnit(grid)) {
  const sourceRows = createRows(grid);
  const rows = NORMALIZING_STEPS.reduce((result, applyStep) => applyStep(result), sourceRows);
  const lines = groupLinesByWeek(readSections(rows, loadUnit));
  return [...lines, ...listLostRows(sourceRows, lines)];
}
