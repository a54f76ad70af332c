import { classifyHeader, isValueHeader } from '../../reading/table/columns.js';

// Copying a table from a web page or a PDF can lose its delimiters. Each finder below returns
// `{ rows, endIndex }` or null, where a row is `{ cells, lines }`.

const MAX_HEADER_LENGTH = 60;
// How many headings or blank lines may stand between two rows.
const MAX_GAP_LINES = 3;
const SPACED_HEADER_PATTERN = /\b(?:sets?|reps) .*[a-z)]$/i;
const COLUMN_NAME_PATTERN = /[^\s/•–—-]\S*(?: (?:x reps|name|time|period|\(.*?\)))?/gi;
const FIRST_COLUMN_PATTERN = /^(?:exercises?|movements?)(?: name)?\b/i;
const CELL_PATTERN =
  /(?<=^|\s)(?:\d[\d.,:/–x-]*(?: ?[–-] ?\d+)?(?: ?(?:kg|lbs?|%|s|secs?|seconds|mins?|minutes)\.?)?(?:,? each(?: side| leg| arm)?)?|amrap|max|(?:to )?failure|bw|[–—-])(?=\s|$)/gi;

const isColumnName = (text) => !/\d/.test(text) && classifyHeader(text).role !== 'other';
const mayBeSpacedHeader = (text) => !/\d/.test(text) && SPACED_HEADER_PATTERN.test(text);

/** Splits "Bench press 3 8-10 90 sec" into a name, `valueCount` cells and a remark, or is null. */
function splitSpacedRow(text, valueCount) {
  const matches = [...text.matchAll(CELL_PATTERN)].slice(-valueCount);
  const cells = matches.map(([cell]) => cell);
  if (cells.length < valueCount || cells.some((cell) => cell.endsWith(','))) return null;
  const [start, end] = [matches[0].index, matches.at(-1).index + cells.at(-1).length];
  const isContiguous = end - start === cells.join(' ').length;
  return isContiguous ? [text.slice(0, start).trim(), ...cells, text.slice(end).trim()] : null;
}

/** Returns the cells of `text` under `headers`, or null if it is no row of that table. */
function readSpacedRow(text, headers, delimiter) {
  const delimitedCells = text.split(delimiter);
  if (delimiter !== ' ' && delimitedCells.length === headers.length) return delimitedCells;
  const valueCount = headers.filter(isValueHeader).length;
  const cells = splitSpacedRow(delimitedCells.join(' '), valueCount);
  return cells && !cells[headers.length] ? cells.slice(0, headers.length) : null;
}

/** "Exercise Sets Reps" above rows whose cells are a space or a dash apart. */
function findSpacedTable(lines, startIndex) {
  const { text } = lines[startIndex];
  const [delimiter = ' '] = / [-–—/•] /.exec(text) ?? [];
  const headers = text.match(COLUMN_NAME_PATTERN);
  const titles = isColumnName(headers[0]) ? [] : headers.splice(0, 1);
  if (headers.filter(isValueHeader).length < 2 || !headers.every(isColumnName)) return null;
  if (headers.every(isValueHeader)) headers.unshift('');
  const headerRows = [titles, headers]
    .filter(({ length }) => length > 0)
    .map((cells) => ({ cells, lines: [lines[startIndex]] }));
  const rows = [];
  let endIndex = startIndex + 1;
  for (let index = endIndex; lines[index] && index - endIndex <= MAX_GAP_LINES; index += 1) {
    const line = lines[index];
    if (mayBeSpacedHeader(line.text)) break;
    const cells = readSpacedRow(line.text, headers, delimiter);
    rows.push({ cells: cells ?? [line.text], lines: [line] });
    if (/\d/.test(line.text) && (cells || index === endIndex)) endIndex = index + 1;
  }
  const bodyRows = rows.slice(0, endIndex - startIndex - 1);
  const isTable = bodyRows.some(({ cells }) => cells.length > 1);
  return isTable ? { rows: [...headerRows, ...bodyRows], endIndex } : null;
}

function takeContentLines(lines, startIndex, isWanted) {
  const taken = [];
  let endIndex = startIndex;
  for (let index = startIndex; index < lines.length && index - endIndex < 3; index += 1) {
    if (lines[index].isBlank) continue;
    if (!isWanted(lines[index], taken.length)) break;
    taken.push(lines[index]);
    endIndex = index + 1;
  }
  return { cells: taken.map(({ text }) => text), lines: taken, endIndex };
}

/** A table with every cell on a line of its own. */
function findVerticalTable(lines, startIndex) {
  const rows = [
    takeContentLines(lines, startIndex, ({ text }, count) => count < 10 && isColumnName(text)),
  ];
  const width = rows[0].cells.length;
  const fitsColumn = ({ text }, column) => column < width && (column !== 1 || /^\d/.test(text));
  while (width >= 2) {
    const row = takeContentLines(lines, rows.at(-1).endIndex, fitsColumn);
    if (row.cells.length < width || !/\p{L}{3}/u.test(row.cells[0])) break;
    rows.push(row);
  }
  return rows.length > 1 ? { rows, endIndex: rows.at(-1).endIndex } : null;
}

export function findLooseTable(lines, startIndex) {
  const { text } = lines[startIndex];
  if (text.length > MAX_HEADER_LENGTH) return null;
  return (
    (mayBeSpacedHeader(text) ? findSpacedTable(lines, startIndex) : null) ??
    (FIRST_COLUMN_PATTERN.test(text) ? findVerticalTable(lines, startIndex) : null)
  );
}
