import { splitBefore } from '../arrays.js';
import { isRestLabel, isScheduleLabel } from '../outline/labels.js';
import { holdsValues, mentionsExercise } from '../table/cells.js';
import { findMentionedRole, getHeaderRole, isHeaderRow } from '../table/columns.js';
import { spansColumns } from '../table/stackedHeaders.js';
import { groupIntoStacks, listTexts, measureOverlap, sortLeftToRight } from './boxes.js';

const isTitle = (text) =>
  getHeaderRole(text) !== 'other' || findMentionedRole(text) || spansColumns(text);

/** Tells whether `row` may be a header or a line of one: it has a column name and no values. */
function isHeaderPart(row) {
  const texts = listTexts(row);
  if (texts.length <= 2 && texts.some(isRestLabel)) return false;
  if (texts.length === 1)
    return getHeaderRole(texts[0]) !== 'other' && !/^main|^acc|:/i.test(texts[0]);
  if (isHeaderRow(texts) || texts.every((text, index) => text === `${index + 1}`)) return true;
  if (holdsValues(texts) || texts.some((text) => /: \d/.test(text))) return false;
  return (
    texts.filter(isScheduleLabel).length > 1 ||
    (texts.some(isTitle) && !texts.some(mentionsExercise))
  );
}

/** A title that is merged over several header rows may be drawn in any of them, or between them. */
function restackHeader(block) {
  const lowestRow = block.at(-1);
  const lowestExtent = { left: lowestRow[0].left, right: lowestRow.at(-1).right };
  const cells = sortLeftToRight(block.flat());
  const labels = cells.filter(
    (cell) => !lowestRow.includes(cell) && measureOverlap(cell, lowestExtent) > 0,
  );
  const titles = cells.filter((cell) => !labels.includes(cell));
  const fitsOneRow = (row) => groupIntoStacks(row).length === row.length;
  if (titles.length < 2 || ![labels, titles].every(fitsOneRow)) return block;
  return [labels, titles].filter((row) => row.length > 0);
}

/** Splits `rows` into `{ headerRows, bodyRows }` before each header. Its last row has the titles. */
export function splitAtHeaders(rows) {
  const isPart = rows.map(isHeaderPart);
  const blocks = splitBefore(rows, (_, index) => !isPart[index] || !isPart[index - 1]);
  const isHeader = (block) => isHeaderPart(block[0]) && block.flat().length > 1;
  return splitBefore(blocks, isHeader).map((tableBlocks) =>
    isHeader(tableBlocks[0])
      ? { headerRows: restackHeader(tableBlocks[0]), bodyRows: tableBlocks.slice(1).flat() }
      : { headerRows: [], bodyRows: tableBlocks.flat() },
  );
}
