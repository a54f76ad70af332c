import { splitBefore } from '../../reading/arrays.js';
import { isValueCell, mentionsExercise } from '../../reading/table/cells.js';
import {
  getHeaderRole,
  isExerciseHeader,
  isHeaderRow,
  isValueHeader,
} from '../../reading/table/columns.js';
import { createReadingWarning } from '../warnings.js';

// Copying a table from a web page or a PDF can lose its delimiters, and with them its empty cells.
// Each finder below returns `{ rows, endIndex }` or null, where a row is `{ cells, lines }`.

const MAX_HEADER_LENGTH = 90;
const MAX_COLUMN_COUNT = 10;
// How many headings or blank lines may stand between two rows.
const MAX_GAP_LINES = 3;
const SPACED_HEADER_PATTERN = /^\D*\b(?:sets?|reps) \D*(?:1rm\D*)?(?<=[a-z)])$/i;
const COLUMN_NAME_PATTERN =
  /(?:(?:target|working|early|last set|muscle|\S+ of) )?[^\s/•–—-]\S*(?: (?:x reps|name|goal|range|1rm|(?<=rest )time|period|between sets|\(.*?\)))*/gi;
const FIRST_COLUMN_PATTERN = /^(?:exercises?|movements?|sets?|day|date|muscle group)(?: name)?$/i;
const UNIT = '(?: ?(?:kg|lbs?|[%#+"\'s]|secs?|seconds?|mins?|minutes?|k?m|yards|reps|sets)\\.?)*';
const NUMBERS = `[~<≤@+]?\\d[\\d.:]*(?:(?:[,/] ?| ?(?:[–x×→-]|to) ?)\\d[\\d.:]*)*${UNIT}`;
const QUALIFIER = '(?:,? (?:each|per)(?: side| leg| arm)?|/(?:side|leg|arm)| \\([^()]*\\))*';
const WORDS = 'amrap|max(?: reps)?|(?:to )?failure|bw|body ?weight|n/a|[–—-]';
const CELL_PATTERN = new RegExp(`(?<=^| )(?:${NUMBERS}|${WORDS})${QUALIFIER}(?= |$)`, 'gi');
const UNALIGNED_WARNING = createReadingWarning('Check which column each number belongs to.');

const isColumnName = (text) => isValueHeader(text) || getHeaderRole(text) !== 'other';
const isCountHeader = (text = '') => ['sets', 'reps', 'scheme'].includes(getHeaderRole(text));

/** After the sets and reps, the values of a row that is short of some may belong to any column. */
function createRow(cells, headers, lines, isUnaligned = false) {
  const lacksValue = headers.slice(cells.length).some(isValueHeader);
  const isOpen = isUnaligned || (lacksValue && !isCountHeader(headers[cells.length - 1]));
  return {
    cells,
    lines: isOpen ? lines.with(0, { ...lines[0], warning: UNALIGNED_WARNING }) : lines,
  };
}

/** Splits "Bench press 3 8-10 90 sec slow" into a name, its longest run of values and a remark. */
function splitSpacedRow(text, headers) {
  const getEnd = (match) => match.index + match[0].length;
  const matches = [...text.matchAll(CELL_PATTERN)];
  const runs = splitBefore(matches, (match, index) => match.index > getEnd(matches[index - 1]) + 1);
  const [run = []] = runs.sort((a, b) => b.length - a.length);
  const valueCount = headers.filter(isValueHeader).length;
  const hasNoteColumn = !isValueHeader(headers.at(-1));
  const values = hasNoteColumn ? run.slice(0, valueCount) : run.slice(-valueCount);
  if (values.length < 2) return null;
  const remark = text.slice(getEnd(values.at(-1))).trim();
  const cells = [text.slice(0, values[0].index), ...values.map(([value]) => value)];
  if (!remark) return cells;
  return hasNoteColumn && values.length === valueCount ? [...cells, remark] : null;
}

/**
 * Reads "Monday Sets Reps Muscles worked" as the headers of a name, the values and a remark, or
 * returns null. `hasUnknownColumn` says that other words stand between the values.
 */
function readSpacedHeader(text) {
  const [delimiter] = / [-–—/•] /.exec(text) ?? [];
  const names = text.match(COLUMN_NAME_PATTERN);
  const valueHeaders = names.filter(isValueHeader);
  const isTitled = isExerciseHeader(names[0]) && /^[A-Z]/.test(names[1]);
  if (valueHeaders.length < 2 || !(isTitled || names.slice(1).every(isColumnName))) return null;
  if (delimiter && valueHeaders.length < names.length) return { headers: names, delimiter };
  const lastNames = names.splice(names.findLastIndex(isValueHeader) + 1);
  const firstNames = names.splice(0, names.findIndex(isValueHeader));
  const title = !isTitled && firstNames.find((name) => !isColumnName(name));
  const headers = [title || (firstNames.find(isExerciseHeader) ?? ''), ...valueHeaders];
  if (lastNames.length > 0) headers.push(lastNames.join(' '));
  return { headers, delimiter, hasUnknownColumn: names.length > valueHeaders.length };
}

/** "Exercise Sets Reps" above rows whose cells are a space or a dash apart. */
function findSpacedTable(lines, startIndex) {
  const { headers, delimiter, hasUnknownColumn } = readSpacedHeader(lines[startIndex].text) ?? {};
  if (!headers) return null;
  const rows = [{ cells: headers, lines: [lines[startIndex]] }];
  let endIndex = startIndex + 1;
  for (let index = endIndex; lines[index] && index - endIndex <= MAX_GAP_LINES; index += 1) {
    const line = lines[index];
    if (SPACED_HEADER_PATTERN.test(line.text.slice(0, MAX_HEADER_LENGTH))) break;
    const parts = line.text.split(delimiter);
    const cells =
      parts.length === headers.length ? parts : splitSpacedRow(parts.join(' '), headers);
    const isUnaligned = cells ? hasUnknownColumn : / \d\S* (?:\W?\d|\w$)/.test(line.text);
    rows.push(createRow(cells ?? [line.text], cells ? headers : [], [line], isUnaligned));
    if (/\d/.test(line.text) && (cells || index === endIndex)) endIndex = index + 1;
  }
  rows.splice(endIndex - startIndex);
  const isTable = rows.slice(1).some((row) => row.cells.length > 1 || row.lines[0].warning);
  return isTable ? { rows, endIndex } : null;
}

/** Returns up to `count` lines from `startIndex` that may be cells. A dash is an empty one. */
function takeCellLines(lines, startIndex, count) {
  const isCell = (line) => !line.isBlank || /^[–—-]$/.test(line.plainText.trim());
  const nearbyLines = lines.slice(startIndex, startIndex + count * MAX_GAP_LINES);
  return nearbyLines.filter(isCell).slice(0, count);
}

/** Tells whether `texts` start with a name and a first value where `headers` have theirs. */
function startsRow(texts, headers) {
  const name = texts[headers.findIndex(isExerciseHeader)];
  const isNamed = name === undefined || (/\p{L}{3}/u.test(name) && !isValueCell(name));
  return isNamed && /^x?\d|^$/.test(texts[headers.findIndex(isValueHeader)]);
}

/** A table with every cell on a line of its own. */
function findVerticalTable(lines, startIndex) {
  const firstLines = takeCellLines(lines, startIndex, 2 * MAX_COLUMN_COUNT);
  const firstTexts = firstLines.map(({ text }) => text);
  const width = firstTexts.findIndex((_, count) => {
    const headers = firstTexts.slice(0, count);
    return isHeaderRow(headers) && startsRow(firstTexts.slice(count), headers);
  });
  const headers = firstTexts.slice(0, width);
  const isBodyCell = (text) => mentionsExercise(text) || /^(?:day )?\d|\Bday$/i.test(text);
  if (width < 0 || headers.some(isBodyCell)) return null;
  const rows = [{ cells: headers, lines: firstLines.slice(0, width) }];
  for (;;) {
    // Line numbers count from 1, so that of a line is the index of the next.
    const endIndex = rows.at(-1).lines.at(-1).number;
    const cellLines = takeCellLines(lines, endIndex, 2 * width);
    const texts = cellLines.map(({ text }) => text);
    if (!startsRow(texts, headers)) return { rows, endIndex };
    const followsRow = (text, index) =>
      index > headers.findIndex(isValueHeader) &&
      (texts[index + 1] === headers[0] || startsRow(texts.slice(index), headers));
    const isFull = !headers.some(isExerciseHeader) || startsRow(texts.slice(width), headers);
    const [cells] = isFull
      ? [texts.slice(0, width)]
      : splitBefore(texts.slice(0, width), followsRow);
    rows.push(createRow(cells, headers, cellLines.slice(0, cells.length)));
  }
}

export function findLooseTable(lines, startIndex) {
  const { text } = lines[startIndex];
  if (text.length > MAX_HEADER_LENGTH) return null;
  if (SPACED_HEADER_PATTERN.test(text)) return findSpacedTable(lines, startIndex);
  return FIRST_COLUMN_PATTERN.test(text) ? findVerticalTable(lines, startIndex) : null;
}
