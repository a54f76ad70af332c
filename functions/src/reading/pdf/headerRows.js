import { splitBefore } from '../arrays.js';
import { isExerciseHeader, isHeaderRow } from '../table/columns.js';
import { isGroupLabel } from '../table/stackedHeaders.js';
import { listTexts, measureOverlap, sortLeftToRight } from './boxes.js';

const isSpanningLabel = (cell) => isGroupLabel(cell.text);

export function isTableHeader(row) {
  const hasValues = row.some(({ text }) => /^\d/.test(text));
  return isHeaderRow(listTexts(row)) || (!hasValues && row.filter(isSpanningLabel).length > 1);
}

/** Moves labels such as "Week 1", centred over several columns, to the first of them. */
function alignSpanningLabels(labels, header) {
  const findRepeats = (title) => header.filter((cell) => cell.text === title.text);
  const starts = header.map(findRepeats).find((repeats) => repeats.length === labels.length);
  return starts ? labels.map(({ text }, index) => ({ ...starts[index], text })) : labels;
}

/** Rebuilds each multi-row header as a row of spanning labels above a row of column titles. */
export function normalizeHeaderRows(rows) {
  const isHeaderPart = (row) => isTableHeader(row) || listTexts(row).some(isExerciseHeader);
  const blocks = splitBefore(
    rows,
    (row, index) => !isHeaderPart(row) || !isHeaderPart(rows[index - 1]),
  );
  return blocks.flatMap((block) => {
    const labels = sortLeftToRight(block.flat().filter(isSpanningLabel));
    const titles = sortLeftToRight(block.flat().filter((cell) => !isSpanningLabel(cell)));
    const fitsOneRow = titles
      .slice(1)
      .every((title, index) => measureOverlap(title, titles[index]) <= 0);
    const isStacked = block.length > 1 && labels.length > 1 && titles.length > 1 && fitsOneRow;
    return isStacked ? [alignSpanningLabels(labels, titles), titles] : block;
  });
}
