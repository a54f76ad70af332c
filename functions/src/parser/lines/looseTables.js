import { classifyHeader } from '../../reading/table/columns.js';

// Copying a table from a web page or a PDF can lose its delimiters. Each finder below returns
// `{ rows, endIndex }` or null, where a row is `{ cells, lines }`.

const MAX_HEADER_LENGTH = 60;
const FIRST_COLUMN_PATTERN = /^(?:exercises?|movements?)(?: name)?\b/i;
const CELL_PATTERN =
  /(?<=\s)(?:\d[\d.,:/–x-]*(?: ?[–-] ?\d+)?(?: ?(?:kg|lbs?|%|s|secs?|seconds|mins?|minutes)\.?)?(?:,? each(?: side| leg| arm)?)?|amrap|max|(?:to )?failure|bw)(?=\s|$)/gi;

const isColumnName = (text) => !/\d/.test(text) && classifyHeader(text).role !== 'other';

/** Splits "Bench press 3 8-10 90 sec" into a name and `valueCount` cells, or returns null. */
function splitSpacedRow(text, valueCount) {
  const matches = [...text.matchAll(CELL_PATTERN)].slice(-valueCount);
  const cells = matches.map(([cell]) => cell);
  const isComplete =
    cells.length === valueCount && text.slice(matches[0].index).length === cells.join(' ').length;
  return isComplete && !cells.some((cell) => cell.endsWith(','))
    ? [text.slice(0, matches[0].index).trim(), ...cells]
    : null;
}

/** "Exercise Sets Reps" above rows whose cells are a space or a dash apart. */
function findSpacedTable(lines, startIndex) {
  const [delimiter = ' '] = / [-–—/] /.exec(lines[startIndex].text) ?? [];
  const headers = lines[startIndex].text.split(delimiter);
  if (headers.length < 3 || !headers.every(isColumnName)) return null;
  const rows = [{ cells: headers, lines: [lines[startIndex]] }];
  let endIndex = startIndex + 1;
  for (; /\d/.test(lines[endIndex]?.text); endIndex += 1) {
    const { text } = lines[endIndex];
    rows.push({
      cells: splitSpacedRow(text.replaceAll(delimiter, '\t'), headers.length - 1) ?? [text],
      lines: [lines[endIndex]],
    });
  }
  return { rows, endIndex };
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
  if (text.length > MAX_HEADER_LENGTH || !FIRST_COLUMN_PATTERN.test(text)) return null;
  return findSpacedTable(lines, startIndex) ?? findVerticalTable(lines, startIndex);
}
