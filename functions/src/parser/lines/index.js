import { convertTableToLines } from '../../reading/table/index.js';
import { createReadingWarning } from '../warnings.js';
import { cleanLine } from './cleanLine.js';
import { findDelimitedTable } from './delimitedTables.js';
import { joinWrappedLines } from './joinWrappedLines.js';
import { clarifyListMarkers } from './listMarkers.js';
import { findLooseTable } from './looseTables.js';

const MAX_COLUMN_COUNT = 64;

function isReadable(table) {
  return (
    table?.rows.length > 1 && table.rows.every(({ cells }) => cells.length <= MAX_COLUMN_COUNT)
  );
}

function rewriteTable(rows) {
  const unusedRows = new Set(rows.filter(({ lines }) => !lines[0].isBlank));
  const rewrittenLines = convertTableToLines(rows.map(({ cells }) => cells)).map(
    ({ text, rowIndexes, warning, isHeaderPart }) => {
      const sourceLines = rowIndexes.flatMap((rowIndex) => rows[rowIndex].lines);
      const line = cleanLine(text, sourceLines[0].number, 'C');
      if (!line.isBlank) rowIndexes.forEach((rowIndex) => unusedRows.delete(rows[rowIndex]));
      return {
        ...line,
        numbers: [...new Set(sourceLines.map(({ number }) => number))],
        isTableRow: true,
        isHeaderPart,
        warning: warning ? createReadingWarning(warning) : (line.warning ?? sourceLines[0].warning),
      };
    },
  );
  // The table reader has used these rows as headers, and flags any other that it can't place.
  const leftovers = [...unusedRows].flatMap(({ lines }) =>
    lines.map((line) => ({ ...line, isTableRow: true, isColumnHeader: true })),
  );
  return [...rewrittenLines, ...leftovers];
}

/** Replaces the rows of each table with headings and one plain line for each exercise. */
function rewriteTables(lines) {
  const chunks = [];
  let index = 0;
  while (index < lines.length) {
    const table = findDelimitedTable(lines, index) ?? findLooseTable(lines, index);
    const endIndex = table?.endIndex ?? index + 1;
    chunks.push(isReadable(table) ? rewriteTable(table.rows) : lines.slice(index, endIndex));
    index = endIndex;
  }
  return chunks.flat();
}

function cleanLines(sourceLines) {
  let groupLabel = null;
  return clarifyListMarkers(sourceLines).map((source, index) => {
    const line = cleanLine(source, index + 1, groupLabel);
    groupLabel = line.groupLabel ?? groupLabel;
    return line;
  });
}

/** Stage 1: returns the lines that have content, as plain text with their input line numbers. */
export function readLines(sourceLines) {
  const lines = joinWrappedLines(rewriteTables(cleanLines(sourceLines)));
  const contentLines = lines.filter((line) => !line.isBlank);
  lines.forEach((line, index) => {
    line.followsBlank = index > 0 && lines[index - 1].isBlank;
  });
  // Text copied from a web page has a blank after every line, and those separate nothing.
  if (contentLines.length > 3 && contentLines.slice(1).every((line) => line.followsBlank)) {
    lines.forEach((line, index) => {
      line.followsBlank = index > 1 && lines[index - 1].isBlank && lines[index - 2].isBlank;
    });
  }
  return contentLines;
}
