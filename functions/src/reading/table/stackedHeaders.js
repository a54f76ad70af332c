import {
  hasPrescription,
  isDayLabel,
  isRestLabel,
  isScheduleLabel,
  isWeekLabel,
} from '../outline/labels.js';
import { holdsQuantity, isValueCell } from './cells.js';
import { findRepeatedColumns, listColumnKeys } from './columnGroups.js';
import {
  findMentionedRole,
  getHeaderRole,
  isExerciseHeader,
  isHeaderRow,
  isValueRole,
} from './columns.js';
import { findColumnIndexes, findNumberedHeader, getFilledCells, hasContent } from './rows.js';

const PRESCRIBED_HEADER =
  /^(?:target|goal|today|this week|volume|intensity|plan(?:ned)?|prescri(?:bed|ption)|work(?:ing)? sets?)$/i;
const HEADER_SUFFIX = /^\(?(?:kgs?|lbs?|secs?|s|mins?|max|%)\)?$/i;
const SPANNING_HEADER =
  /^(?:sets?|reps|previous|last (?:week|time)|actual|completed|done|log|results?|(?:warm[ -]?up|top|back[ -]?off)(?: sets?)?)$/i;

const UNSPANNED_ROLES = ['notes', 'exercise', 'rest', 'tempo'];

export function spansColumns(cell) {
  return (
    PRESCRIBED_HEADER.test(cell) || SPANNING_HEADER.test(cell) || getHeaderRole(cell) === 'setValue'
  );
}

/** Tells whether `text` may head a repeated group of columns, as "Week 1" and "Set 1" do. */
export function isGroupLabel(text) {
  return isScheduleLabel(text) || getHeaderRole(text) === 'setValue';
}

function isStackedHeader(upper, lower) {
  const hasValues = upper.cells.some(
    (cell) => /^\d+(?!st|nd|rd|th)/.test(cell) || hasPrescription(cell),
  );
  const countLabels = (row) =>
    Math.max(...[isWeekLabel, isDayLabel].map((isLabel) => row.cells.filter(isLabel).length));
  if (hasValues || countLabels(upper) > 1) return false;
  const numberedHeader = findNumberedHeader(upper, lower);
  if (getHeaderRole(numberedHeader) !== 'other' || spansColumns(numberedHeader)) return true;
  if (countLabels(lower) > 1 && !lower.cells.some(isValueCell)) {
    return (
      upper.cells.some(
        (cell, index) => isValueRole(getHeaderRole(cell)) && isScheduleLabel(lower.cells[index]),
      ) ||
      (isHeaderRow(upper.cells) && getFilledCells(lower).every(isWeekLabel))
    );
  }
  const isSuffixRow = getFilledCells(lower).every((cell) => HEADER_SUFFIX.test(cell));
  if (isSuffixRow) return isHeaderRow(upper.cells);
  if (
    !isHeaderRow(lower.cells) &&
    !getFilledCells(lower).every(
      (cell) => findMentionedRole(cell) && !holdsQuantity(cell) && !isRestLabel(cell),
    )
  )
    return false;
  // Over the names, "Warm-up" is the heading of a section and spans no columns.
  const firstValueIndex = lower.cells.findIndex((cell) => isValueRole(getHeaderRole(cell)));
  const completesLower = (cell, index) =>
    lower.cells[index]
      ? spansColumns(cell) && index >= firstValueIndex && cell !== lower.cells[index]
      : isExerciseHeader(cell) || isValueRole(getHeaderRole(cell));
  return upper.cells.some(completesLower);
}

/** Returns, for each column of `lower`, the cell of `upper` that stands over it or spans it. */
function spreadHeaders(upper, lower) {
  const labelIndexes = findColumnIndexes(upper, (cell) => getHeaderRole(cell) === 'setValue');
  const groups =
    labelIndexes.length > 1 && findRepeatedColumns(listColumnKeys([lower]), labelIndexes.length);
  let spanningHeader = '';
  return upper.cells.map((cell, index) => {
    const groupIndex = groups ? groups.findIndex((group) => group.includes(index)) : -1;
    if (groupIndex >= 0) return upper.cells[labelIndexes[groupIndex]];
    if (groups && labelIndexes.includes(index)) return '';
    const title = lower.cells[index];
    const isNumbered = /^\d+$/.test(title) || isScheduleLabel(title);
    if (cell || !title) spanningHeader = title && cell;
    const isSpanned =
      isNumbered ||
      (spansColumns(spanningHeader) && !UNSPANNED_ROLES.includes(getHeaderRole(title)));
    return isSpanned ? spanningHeader : cell;
  });
}

function joinTitles(header, title) {
  if (!header || !title || header === title) return title || header;
  if (/^\d+$/.test(title)) {
    const scheduleKey = /^(week|day)s?$/i.exec(header)?.[1];
    return scheduleKey
      ? `${scheduleKey} ${title}`
      : `Set ${title} ${header.replace(/^sets?$/i, '')}`.trim();
  }
  if (isScheduleLabel(title)) return `${title} ${header}`;
  const qualifiesTitle = HEADER_SUFFIX.test(title) || spansColumns(header);
  const isRedundant = PRESCRIBED_HEADER.test(header) && getHeaderRole(title) !== 'other';
  return qualifiesTitle && !isRedundant && !isExerciseHeader(title) ? `${header} ${title}` : title;
}

function combineHeaderRows(upper, lower) {
  const cells = spreadHeaders(upper, lower).map((header, index) =>
    joinTitles(header, lower.cells[index]),
  );
  const isHeading = (cell, index) =>
    cells[index] === lower.cells[index] && cell !== cells[index] && !spansColumns(cell);
  const headingRow = {
    ...upper,
    cells: upper.cells.map((cell, index) => (isHeading(cell, index) ? cell : '')),
  };
  return [headingRow, { ...lower, cells }].filter(hasContent);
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
