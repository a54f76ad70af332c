import { groupBy, listRange } from '../arrays.js';
import { isScheduleLabel } from '../outline/labels.js';
import { mentionsExercise } from './cells.js';
import { getHeaderRole, isValueRole } from './columns.js';
import { ALTERNATIVES_HEADER } from './exerciseColumn.js';

const NAME_SAMPLE_ROW_COUNT = 4;

/** Returns a key for each column under `rows[0]`, equal for columns that hold the same thing. */
export function listColumnKeys([headerRow, ...bodyRows]) {
  const sampleRows = bodyRows.slice(0, NAME_SAMPLE_ROW_COUNT);
  return headerRow.cells.map((cell, index) => {
    const role = getHeaderRole(cell);
    const holdsNames = () =>
      ['other', 'name'].includes(role) &&
      !ALTERNATIVES_HEADER.test(cell) &&
      sampleRows.some((row) => mentionsExercise(row.cells[index]));
    if (role === 'exercise' || holdsNames()) return 'exercise';
    if (!cell && sampleRows.filter((row) => row.cells[index]).length > 1) return 'unlabelled';
    return isScheduleLabel(cell) ? 'label' : cell.toLowerCase();
  });
}

/**
 * Finds a run of columns that repeats, as "Sets | Reps" does in "Lift | Sets | Reps | Sets | Reps".
 * Returns the column indexes of each repeat, or null. `groupCount`, if given, is how many to find.
 */
export function findRepeatedColumns(keys, groupCount) {
  const anchors = [...groupBy(keys.keys(), (index) => keys[index])].find(
    ([key, indexes]) =>
      (groupCount ? key && indexes.length === groupCount : isValueRole(getHeaderRole(key))) &&
      indexes.length > 1,
  )?.[1];
  if (!anchors) return null;
  const period = Math.min(...anchors.slice(1).map((anchor, index) => anchor - anchors[index]));
  const repeatsAt = (offset) =>
    new Set(anchors.map((anchor) => keys[anchor + offset] ?? '')).size === 1;
  let [startOffset, endOffset] = [0, 1];
  while (endOffset < period && repeatsAt(endOffset)) endOffset += 1;
  while (
    endOffset - startOffset < period &&
    anchors[0] + startOffset > 0 &&
    repeatsAt(startOffset - 1)
  )
    startOffset -= 1;
  const lastEnd = Math.min(keys.length, anchors.at(-1) + endOffset);
  return splitColumns(
    anchors.map((anchor) => anchor + startOffset),
    lastEnd,
  );
}

/** Returns the column indexes from each of `starts` up to the next, and at last up to `end`. */
export function splitColumns(starts, end) {
  return starts.map((start, index) => listRange(start, starts[index + 1] ?? end));
}
