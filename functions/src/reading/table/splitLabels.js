import { hasPrescription, isDayLabel } from '../outline/labels.js';
import { findColumnIndexes, getFilledCells } from './rows.js';

const LABEL_KEY = /^(week|day):?$/i;
const PHASE_LABEL = /^(?:phase|block|cycle|month|stage) (?:\d|i+\b)/i;
const WEEK_RANGE = /[\s(:,–-]*\b((?:weeks?|wks?) ?\d+(?: ?[-–] ?\d+)?)\)?/i;
const NUMBER_FORMATS = [
  [/^week:?$/i, 'Week $&'],
  [/^day:?$/i, 'Day $&'],
  [/^(?:#|step|level|lvl)$/i, '$&.'],
];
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

/** Rewrites the "1", "2" of a first column under "Week", "Day" or "#", so that they count nothing. */
export function labelRowNumbers(rows) {
  const [, format] = NUMBER_FORMATS.find(([header]) => header.test(rows[0].cells[0])) ?? [];
  const labelCell = (cell, index) => (index === 0 ? cell.replace(/^\d\d?$/, format) : cell);
  return format ? rows.map((row) => ({ ...row, cells: row.cells.map(labelCell) })) : rows;
}

/** Rewrites phases side by side, "Phase 1 (weeks 1-4) | Phase 2 (weeks 5-8)", as week labels. */
export function labelPhasesAsWeeks(row) {
  const indexes = findColumnIndexes(
    row,
    (cell) => PHASE_LABEL.test(cell) && !hasPrescription(cell),
  );
  if (indexes.length < 2) return row;
  const cells = row.cells.map((cell, index) => {
    if (!indexes.includes(index)) return cell;
    const [weekText = '', weeks = `Week ${indexes.indexOf(index) + 1}`] =
      WEEK_RANGE.exec(cell) ?? [];
    return `${weeks} - ${cell.replace(weekText, '')}`;
  });
  return { ...row, cells };
}
