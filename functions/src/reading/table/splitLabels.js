import { splitBefore } from '../arrays.js';
import { isDayLabel } from '../outline/labels.js';
import { findNumberedHeader, getFilledCells } from './rows.js';

const LABEL_KEY = /^(week|day):?$/i;
const isCount = (cell) => /^\d{1,2}$/.test(cell);

/** Rewrites labels that are typed in two cells: "Week | 2", "Day: | Monday", "Week | 1 | 2 | 3". */
export function joinSplitLabels(row) {
  const [first, ...others] = getFilledCells(row);
  const isLabelPart = (cell) => LABEL_KEY.test(cell) || isCount(cell) || isDayLabel(cell);
  const isDayPair = /^day/i.test(first) && others.length === 1 && isDayLabel(others[0]);
  if (!LABEL_KEY.test(first) || !others.every(isLabelPart) || !(isCount(others[0]) || isDayPair)) {
    return row;
  }
  const cells = row.cells.map((cell, index) => {
    if (!isCount(cell)) return LABEL_KEY.test(cell) ? '' : cell;
    const key = row.cells.slice(0, index).findLast((candidate) => LABEL_KEY.test(candidate));
    return `${key.replace(':', '')} ${cell}`;
  });
  return { ...row, cells };
}

/** Rewrites "Week", merged above "1 | 2 | 3", as one row with a label for each week. */
export function joinStackedLabels(rows) {
  const getKey = (upper, lower) => /^(week|day)s?$/i.exec(findNumberedHeader(upper, lower))?.[1];
  return splitBefore(rows, (row, index) => !getKey(rows[index - 1], row)).map(([upper, lower]) => {
    if (!lower) return upper;
    const key = getKey(upper, lower);
    const cells = lower.cells.map((cell, i) =>
      isCount(cell) ? `${key} ${cell}` : cell || upper.cells[i],
    );
    return { ...upper, cells };
  });
}
