import Papa from 'papaparse';
import { convertTableToLines, isHeaderRow } from '../../reading/table/index.js';
import { createReadingDoubt } from '../doubts.js';
import { cleanLine } from './cleanLine.js';

const MAX_COLUMN_COUNT = 64;
const RULE_PATTERN = /^[\s|:+=-]*-[\s|:+=-]*$/;
const COLUMN_NAME_PATTERN = /\b(?:exercises?|movement|sets|reps)\b/i;

function createDelimitedFormat(delimiter) {
  return {
    isRow: (text) => text.includes(delimiter),
    splitCells: (text) => Papa.parse(text, { delimiter }).data[0],
  };
}

const PIPE_FORMAT = {
  isRow: (text) => text.includes('|'),
  splitCells: (text) =>
    text
      .trim()
      .replace(/^\||\|$/g, '')
      .split('|'),
};
const TAB_FORMAT = { isRow: (text) => text.includes('\t'), splitCells: (text) => text.split('\t') };
const ALIGNED_FORMAT = {
  isRow: (text) => text.trim().includes('  '),
  splitCells: (text) => text.trim().split(/ {2,}/),
};
const FORMATS = [
  PIPE_FORMAT,
  TAB_FORMAT,
  createDelimitedFormat(';'),
  createDelimitedFormat(','),
  ALIGNED_FORMAT,
];

const isRule = (line) => Boolean(line?.isBlank) && RULE_PATTERN.test(line.plainText.slice(0, 200));

function readCells(line, format) {
  return line.isBlank ? [] : format.splitCells(line.plainText).map((cell) => cell.trim());
}

/** A table starts at a row of column names. Rows without one are read like any other line. */
function findTableFormat(lines, index) {
  const line = lines[index];
  const format = !line.isBlank && FORMATS.find(({ isRow }) => isRow(line.plainText));
  if (!format) return null;
  if (format === PIPE_FORMAT && isRule(lines[index + 1])) return format;
  if (format === TAB_FORMAT && !line.listStyle && !/\d ?[x×]|\t\d/.test(line.plainText)) {
    return readCells(line, format).filter(Boolean).length > 1 ? format : null;
  }
  const mayNameColumns =
    COLUMN_NAME_PATTERN.test(line.text) && !/\d ?(?:[x×]|sets|reps)|: ?\d/i.test(line.text);
  return mayNameColumns && isHeaderRow(readCells(line, format)) ? format : null;
}

/** A heading or a blank between rows does not end a table, so its columns carry over. */
function findTableEnd(lines, startIndex, format) {
  const maxGap = format === TAB_FORMAT || format === ALIGNED_FORMAT ? 3 : 0;
  let endIndex = startIndex + 1;
  for (let index = endIndex; index < lines.length && index - endIndex <= maxGap; index += 1) {
    const line = lines[index];
    const isRow =
      format.isRow(line.plainText) &&
      (maxGap === 0 || readCells(line, format).filter(Boolean).length > 1);
    if (isRow || isRule(line)) endIndex = index + 1;
  }
  return endIndex;
}

function rewriteTable(rows, format) {
  const grid = rows.map((row) => readCells(row, format));
  if (rows.length < 2 || grid.some((cells) => cells.length > MAX_COLUMN_COUNT)) return rows;
  const unusedRows = new Set(rows.filter((row) => !row.isBlank));
  const lines = convertTableToLines(grid).map(({ text, rowIndexes, doubt }) => {
    const sourceRows = rowIndexes.map((rowIndex) => rows[rowIndex]);
    const line = cleanLine(text, sourceRows[0].number, 'C');
    if (!line.isBlank) sourceRows.forEach((row) => unusedRows.delete(row));
    return {
      ...line,
      numbers: [...new Set(sourceRows.map((row) => row.number))],
      isTableRow: true,
      doubt: doubt ? createReadingDoubt(doubt) : (line.doubt ?? sourceRows[0].doubt),
    };
  });
  const leftovers = rows.flatMap((row, index) =>
    unusedRows.has(row)
      ? { ...row, isTableRow: true, isColumnHeader: isHeaderRow(grid[index]) }
      : [],
  );
  return [...lines, ...leftovers];
}

/** Replaces the rows of each table with headings and one plain line for each exercise. */
export function rewriteTables(lines) {
  const chunks = [];
  let index = 0;
  while (index < lines.length) {
    const format = findTableFormat(lines, index);
    const endIndex = format ? findTableEnd(lines, index, format) : index + 1;
    chunks.push(format ? rewriteTable(lines.slice(index, endIndex), format) : lines[index]);
    index = endIndex;
  }
  return chunks.flat();
}
