import Papa from 'papaparse';
import { isHeaderRow } from '../../reading/table/index.js';

// How many headings or blank lines may stand between two rows of one table.
const MAX_GAP_LINES = 3;
const RULE_PATTERN = /^(?=.*[=─═━-])[\s|:+=\u2500-\u257F-]+$/;
const COLUMN_NAME_PATTERN = /\b(?:exercises?|movement|sets?|reps?)\b/i;
const TITLE_PATTERN = /^(?:[^\d:.!?]{0,32}|(?:weeks?|wk?|day|set|exercise) ?[\d–-]+)$/i;
const PRESCRIPTION_PATTERN = /\d ?(?:[x×]|sets|reps)|: ?\d/i;

function createCsvFormat(delimiter) {
  return { delimiter, splitCells: (text) => Papa.parse(text, { delimiter }).data[0] };
}

/** Empty cells leave only spaces, so each cell goes to the title of `headerText` that it is under. */
function splitAlignedCells(text, headerText = '') {
  const [cells, titles] = [text, headerText].map((row) => [...row.matchAll(/\S+(?: \S+)*/g)]);
  const overlaps = (a, b) => a.index < b.index + b[0].length && b.index < a.index + a[0].length;
  const placedCells = titles.map((title) => cells.find((cell) => overlaps(cell, title)));
  const isAligned =
    placedCells.filter(Boolean).length === cells.length &&
    cells.every((cell) => placedCells.includes(cell));
  return (isAligned ? placedCells : cells).map((cell) => cell?.[0] ?? '');
}

const PIPE_FORMAT = {
  delimiter: '|',
  splitCells: (text) => text.replace(/^\s*\||\|\s*$/g, '').split('|'),
};
const TAB_FORMAT = {
  delimiter: '\t',
  isWhitespace: true,
  splitCells: (text) => text.split('\t'),
};
const ALIGNED_FORMAT = {
  delimiter: '  ',
  isWhitespace: true,
  splitCells: splitAlignedCells,
};
const FORMATS = [
  PIPE_FORMAT,
  TAB_FORMAT,
  createCsvFormat(';'),
  createCsvFormat(','),
  ALIGNED_FORMAT,
];

const isRule = (line) => Boolean(line?.isBlank) && RULE_PATTERN.test(line.plainText);

function readCells(line, format, headerText) {
  return line.text === ''
    ? []
    : format.splitCells(line.plainText, headerText).map((cell) => cell.trim());
}

function isRow(line, format) {
  if (!line.plainText.includes(format.delimiter)) return false;
  return !format.isWhitespace || readCells(line, format).filter(Boolean).length > 1;
}

/** A table starts at a row of column names. Rows without one are read like any other line. */
function startsTable(lines, index, format) {
  const line = lines[index];
  const followsBlankHeader = isRule(lines[index - 1]) && isRow(lines[index - 1], format);
  if (format === PIPE_FORMAT && (isRule(lines[index + 1]) || followsBlankHeader)) return true;
  if (format === TAB_FORMAT) return !line.listStyle && !/\d ?[x×]|\t\s*\d/.test(line.plainText);
  // Gaps of unequal width show columns, where equal ones may be a habit of typing.
  const isPadded =
    format === ALIGNED_FORMAT && new Set(line.plainText.match(/\b {2,}\b/g)).size > 1;
  const hasOnlyTitles = () => readCells(line, format).every((cell) => TITLE_PATTERN.test(cell));
  if ((format === PIPE_FORMAT || isPadded) && !line.listStyle && hasOnlyTitles()) return true;
  const mayNameColumns =
    COLUMN_NAME_PATTERN.test(line.text) && !PRESCRIPTION_PATTERN.test(line.text);
  return mayNameColumns && isHeaderRow(readCells(line, format));
}

/** After a heading or a blank line, a row of a delimited table must match its column count. */
function resumesTable(lines, index, format, columnCount) {
  if (format.isWhitespace) return true;
  const cells = readCells(lines[index], format);
  return (
    cells.length === columnCount &&
    cells.some((cell) => /^\d+$/.test(cell)) &&
    !startsTable(lines, index, format)
  );
}

function findEndIndex(lines, startIndex, format) {
  const columnCount = readCells(lines[startIndex], format).length;
  let endIndex = startIndex + 1;
  for (
    let index = endIndex;
    index < lines.length && index - endIndex <= MAX_GAP_LINES;
    index += 1
  ) {
    if (!isRow(lines[index], format) && !isRule(lines[index])) continue;
    if (index > endIndex && !resumesTable(lines, index, format, columnCount)) break;
    endIndex = index + 1;
  }
  return endIndex;
}

/** Returns `{ rows, endIndex }` for a table that starts at `startIndex`, or null. */
export function findDelimitedTable(lines, startIndex) {
  const format =
    !lines[startIndex].isBlank && FORMATS.find((candidate) => isRow(lines[startIndex], candidate));
  if (!format || !startsTable(lines, startIndex, format)) return null;
  const endIndex = findEndIndex(lines, startIndex, format);
  const headerText = lines[startIndex].plainText;
  const rows = lines.slice(startIndex, endIndex).map((line) => ({
    cells: line.isBlank ? [] : readCells(line, format, headerText),
    lines: [line],
  }));
  return { rows, endIndex };
}
