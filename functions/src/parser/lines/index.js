import { cleanLine } from './cleanLine.js';
import { joinWrappedLines } from './joinWrappedLines.js';
import { rewriteTables } from './tables.js';

function cleanLines(sourceLines) {
  let groupLabel = null;
  return sourceLines.map((source, index) => {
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
