import { isDayLabel } from '../outline/labels.js';
import { getFilledCells } from './rows.js';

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
