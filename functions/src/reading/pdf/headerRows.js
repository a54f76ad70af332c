import { splitBefore } from '../arrays.js';
import { getHeaderRole, isExerciseHeader, isHeaderRow } from '../table/columns.js';
import { isGroupLabel, spansColumns } from '../table/stackedHeaders.js';
import { listTexts, measureOverlap, sortLeftToRight } from './boxes.js';

export function isTableHeader(row) {
  const texts = listTexts(row);
  const hasValues = texts.some((text) => /^\d+(?!\d|st|nd|rd|th)/.test(text));
  return (
    row[0].isSpanning || isHeaderRow(texts) || (!hasValues && texts.filter(isGroupLabel).length > 1)
  );
}

/** Moves labels such as "Week 1", centred over several columns, to the first of them. */
function alignSpanningLabels(labels, titles) {
  const findRepeats = (title) => titles.filter((cell) => cell.text === title.text);
  const opensGroups = (repeats) =>
    repeats.length === labels.length && (labels.length > 1 || repeats[0].text === '1');
  const starts = titles.map(findRepeats).find(opensGroups) ?? labels;
  return labels.map(({ text }, index) => ({ ...starts[index], text, isSpanning: true }));
}

/** A title that is merged over several header rows may be drawn in any of them. */
function restackHeader(block) {
  const lowestRow = block.at(-1);
  const isAboveTitle = (cell) =>
    lowestRow.length > 1 &&
    !lowestRow.includes(cell) &&
    (lowestRow.some((title) => measureOverlap(cell, title) > 0) ||
      (cell.left > lowestRow[0].left && cell.right < lowestRow.at(-1).right));
  const isLabel = (cell) =>
    (isGroupLabel(cell.text) && cell.right > lowestRow[0].left) || isAboveTitle(cell);
  const cells = sortLeftToRight(block.flat());
  const labels = cells.filter(isLabel);
  const titles = cells.filter((cell) => !isLabel(cell));
  const fitsOneRow = (row) =>
    row.slice(1).every((cell, index) => measureOverlap(cell, row[index]) <= 0);
  const isStacked = labels.length > 0 && titles.length > 1 && [labels, titles].every(fitsOneRow);
  return isStacked && !listTexts(labels).some(isExerciseHeader)
    ? [alignSpanningLabels(labels, titles), titles]
    : block;
}

function isHeaderPart(row, nextRow = []) {
  const [texts, nextTexts] = [row, nextRow].map(listTexts);
  if (isTableHeader(row) || texts.some(isExerciseHeader)) return true;
  return texts.length === 1
    ? getHeaderRole(texts[0]) !== 'other' && nextTexts.includes('1')
    : texts.filter(spansColumns).length > 1 && nextTexts.some(isExerciseHeader);
}

/** Rebuilds each multi-row header as a row of spanning labels above a row of column titles. */
export function normalizeHeaderRows(rows) {
  const isPart = rows.map((row, index) => isHeaderPart(row, rows[index + 1]));
  const blocks = splitBefore(rows, (_, index) => !isPart[index] || !isPart[index - 1]);
  return blocks.flatMap((block) => (block.length > 1 ? restackHeader(block) : block));
}
