import { isDayLabel, isRestLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { holdsValues, isPlaceholder } from './cells.js';
import { findRepeatedColumns } from './columnGroups.js';
import {
  getHeaderRole,
  isExerciseHeader,
  isHeaderRow,
  isValueHeader,
  isValueRole,
} from './columns.js';
import { getFilledCells } from './rows.js';

const PRESCRIBED_HEADER =
  /^(?:target|goal|today|this week|volume|intensity|plan(?:ned)?|prescri(?:bed|ption)|work(?:ing)? sets?)$/i;
const HEADER_SUFFIX = /^\(?(?:kgs?|lbs?|pounds|s|secs?|seconds|mins?|minutes|max|%)\)?$/i;
const SPANNING_HEADER =
  /^(?:sets?|reps|previous|last (?:week|time)|actual|completed|done|log|results?|(?:warm[ -]?up|top|back[ -]?off)(?: sets?)?)$/i;
const UNSPANNED_ROLES = ['notes', 'exercise', 'rest', 'tempo'];

const isSetLabel = (cell) => getHeaderRole(cell) === 'setValue';
const hasLabels = ({ cells }) =>
  cells.filter(isWeekLabel).length > 1 || cells.filter(isDayLabel).length > 1;

const isNumberedTitle = (cell) => /^\d+$/.test(cell) || isScheduleLabel(cell);

export function spansColumns(cell) {
  return PRESCRIBED_HEADER.test(cell) || SPANNING_HEADER.test(cell) || isSetLabel(cell);
}

/** Tells whether `lower` numbers "1 | 2 | 3" the columns under one header of `upper`. */
function numbersColumns(upper, { cells }) {
  const numbers = cells.filter(isHeaderRow(cells) ? (cell) => /^\d+$/.test(cell) : Boolean);
  if (numbers.length < 2 || numbers.some((cell, index) => cell !== `${index + 1}`)) return false;
  const header = upper.cells[cells.indexOf('1')];
  return getHeaderRole(header) !== 'other' || spansColumns(header);
}

function isStackedHeader(upper, lower) {
  if (holdsValues(upper.cells) || hasLabels(upper)) return false;
  if (numbersColumns(upper, lower)) return true;
  if (isScheduleLabel(lower.cells[upper.cells.findIndex(isExerciseHeader)])) return false;
  const titles = getFilledCells(lower);
  if (titles.every((cell) => HEADER_SUFFIX.test(cell) || cell === '-'))
    return isHeaderRow(upper.cells);
  const isTitleRow = titles.every((cell) => isValueHeader(cell) && !isRestLabel(cell));
  if (holdsValues(titles) || !(isTitleRow || hasLabels(lower) || isHeaderRow(titles))) return false;
  // Over the names, "Warm-up" is the heading of a section and spans no columns.
  const firstValueIndex = lower.cells.findIndex(isValueHeader);
  return upper.cells.some((cell, index) => {
    const title = lower.cells[index];
    if (!title || isScheduleLabel(title))
      return (!title && isExerciseHeader(cell)) || isValueRole(getHeaderRole(cell));
    return spansColumns(cell) && index >= firstValueIndex && cell !== title;
  });
}

/** Returns, for each column of `lower`, the cell of `upper` that stands over it or spans it. */
function spreadHeaders(upper, lower) {
  const setLabels = upper.cells.filter(isSetLabel);
  const groups = findRepeatedColumns([lower], setLabels.length) ?? [];
  let spanningHeader = '';
  return upper.cells.map((cell, index) => {
    const setLabel = setLabels[groups.findIndex((group) => group.includes(index))];
    if (setLabel || (groups.length > 0 && isSetLabel(cell))) return setLabel ?? '';
    const title = lower.cells[index];
    if (cell || !title) spanningHeader = title && cell;
    const isSpanned =
      spansColumns(spanningHeader) && !UNSPANNED_ROLES.includes(getHeaderRole(title));
    return isSpanned || isNumberedTitle(title) ? spanningHeader : cell;
  });
}

function joinTitles(header, title) {
  if (!header || header === title) return title;
  if (isPlaceholder(title)) return header;
  if (/^(?:week|day|set)s?$/i.test(header) && Number(title))
    return `${header.replace(/s$/i, '')} ${title}`;
  if (isNumberedTitle(title)) return `${Number(title) ? 'Set ' : ''}${title} ${header}`;
  const qualifiesTitle = HEADER_SUFFIX.test(title) || spansColumns(header);
  const isRedundant = PRESCRIBED_HEADER.test(header) && getHeaderRole(title) !== 'other';
  return qualifiesTitle && !isRedundant && !isExerciseHeader(title) ? `${header} ${title}` : title;
}

function combineHeaderRows(upper, lower) {
  const cells = spreadHeaders(upper, lower).map((header, i) => joinTitles(header, lower.cells[i]));
  const isHeading = (cell, i) =>
    cells[i] === lower.cells[i] && cell !== cells[i] && !spansColumns(cell);
  const headings = upper.cells.map((cell, index) => (isHeading(cell, index) ? cell : ''));
  return [...(headings.some(Boolean) ? [{ ...upper, cells: headings }] : []), { ...lower, cells }];
}

/** Joins two-row headers, such as "Set 1" above "Reps | kg", into one row. */
export function mergeStackedHeaders(rows) {
  const merged = [];
  for (const row of rows) {
    const isLowerHalf = merged.length > 0 && isStackedHeader(merged.at(-1), row);
    merged.push(...(isLowerHalf ? combineHeaderRows(merged.pop(), row) : [row]));
  }
  return merged;
}
