import { splitBefore } from '../../arrays.js';
import { isHeaderRow } from '../../table/index.js';
import { MISSING_CELL, UNCLEAR_HEADER } from '../reasons.js';
import { findMaximum } from '../statistics.js';
import { getRowText } from './rows.js';

const REQUIRED_COLUMN = /^(?:sets?|reps?)\b/i;

function listTexts(row) {
  return row.map((segment) => segment.text);
}

/** Negative for segments that are apart, so the largest overlap is also the nearest. */
function getOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

function alignRow(row, headerRow) {
  const findHeader = (segment) => findMaximum(headerRow, (header) => getOverlap(segment, header));
  const cells = headerRow.map((header) =>
    getRowText(row.filter((segment) => findHeader(segment) === header)),
  );
  if (headerRow.some((header) => header.doubt)) return { cells, doubt: UNCLEAR_HEADER };
  const isIncomplete = headerRow.some(
    (header, index) => REQUIRED_COLUMN.test(header.text) && !cells[index],
  );
  return { cells, doubt: isIncomplete ? MISSING_CELL : null };
}

/** Returns `{ cells, doubt }` for each row, with the cells below a table header in its columns. */
export function createGrid(rows) {
  return splitBefore(rows, (row) => isHeaderRow(listTexts(row))).flatMap((sectionRows) => {
    const isTable = isHeaderRow(listTexts(sectionRows[0]));
    return sectionRows.map((row, index) =>
      isTable && index > 0 && row.length > 1
        ? alignRow(row, sectionRows[0])
        : { cells: listTexts(row), doubt: null },
    );
  });
}
