import { groupBy, listRange } from '../arrays.js';
import { isRestLabel, isScheduleLabel } from '../outline/labels.js';
import { holdsValues, mentionsExercise } from './cells.js';
import { getHeaderRole, isExerciseHeader, isValueHeader } from './columns.js';
import { ALTERNATIVES_HEADER } from './exerciseColumn.js';
import { findColumnIndexes } from './rows.js';

const SAMPLE_ROW_COUNT = 4;

/** Tells whether the column at `index`, whose header is in `rows[0]`, lists the exercises. */
export function holdsNames(rows, index) {
  const [header, ...values] = rows.slice(0, SAMPLE_ROW_COUNT + 1).map((row) => row.cells[index]);
  const isUnknown = ['other', 'name'].includes(getHeaderRole(header));
  if (!isUnknown || ALTERNATIVES_HEADER.test(header)) return isExerciseHeader(header);
  return values.some(mentionsExercise);
}

function getColumnKey(rows, index) {
  const [header = '', ...values] = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.cells[index]);
  if (isScheduleLabel(header)) return 'label';
  return header.toLowerCase() || (values.filter(Boolean).length > 1 ? 'unlabelled' : 'empty');
}

/** Returns the column indexes from each of `starts` up to the next, and at last up to `end`. */
export function splitColumns(starts, end) {
  return starts.map((start, index) => listRange(start, starts[index + 1] ?? end));
}

/**
 * Finds a run of columns that repeats, as "Sets | Reps" does in "Lift | Sets | Reps | Sets | Reps".
 * Returns the column indexes of each repeat, or null. `groupCount`, if given, is how many to find.
 */
export function findRepeatedColumns(rows, groupCount) {
  const { cells } = rows[0];
  const indexes = [isValueHeader, isExerciseHeader].flatMap((test) =>
    findColumnIndexes(rows[0], test),
  );
  const repeats = [...groupBy(indexes, (index) => cells[index].toLowerCase()).values()];
  const anchors = repeats.find(({ length }) => length > 1 && length === (groupCount ?? length));
  if (!anchors || holdsValues(cells) || isRestLabel(cells[anchors[0]])) return null;

  const period = Math.min(...anchors.slice(1).map((anchor, index) => anchor - anchors[index]));
  const repeatsAt = (offset) =>
    new Set(anchors.map((anchor) => getColumnKey(rows, anchor + offset))).size === 1 ||
    anchors.every((anchor) => offset < 0 && holdsNames(rows, anchor + offset));
  let [start, end] = [0, 1];
  while (end < period && repeatsAt(end)) end += 1;
  while (end - start < period && anchors[0] + start > 0 && repeatsAt(start - 1)) start -= 1;
  const starts = anchors.map((anchor) => anchor + start);
  return splitColumns(starts, Math.min(cells.length, anchors.at(-1) + end));
}
