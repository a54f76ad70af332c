import { splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isRestLabel, isScheduleLabel } from '../outline/labels.js';
import { isValueCell, mentionsExercise } from '../table/cells.js';
import { findRepeatedColumns } from '../table/columnGroups.js';
import { findMentionedRole, getHeaderRole, isHeaderRow } from '../table/columns.js';
import { isGroupLabel, spansColumns } from '../table/stackedHeaders.js';
import { groupIntoStacks, listTexts, measureOverlap, sortLeftToRight } from './boxes.js';

const getCentre = (cell) => (cell.left + cell.right) / 2;
const isNumbered = ({ text }) => /^\d+$/.test(text) || isScheduleLabel(text);

/** Tells whether `row` may be a header or a line of one: it has a column name and no values. */
function isHeaderPart(row) {
  const texts = listTexts(row);
  if (
    isHeaderRow(texts) ||
    (texts.length > 1 && texts.every((text, index) => text === `${index + 1}`))
  )
    return true;
  const isRestDay = texts.length <= 2 && texts.some(isRestLabel);
  if (isRestDay || texts.some((text) => isValueCell(text) || hasPrescription(text))) return false;
  if (texts.length === 1)
    return getHeaderRole(texts[0]) !== 'other' && !/^(?:main|accessory)|:/i.test(texts[0]);
  const isTitle = (text) =>
    getHeaderRole(text) !== 'other' || findMentionedRole(text) || spansColumns(text);
  return (
    texts.filter(isScheduleLabel).length > 1 ||
    (texts.some(isTitle) && !texts.some(mentionsExercise))
  );
}

/** Moves a label that is centred over several `titles` to the first of them. */
function alignSpanningLabel(label, labels, titles) {
  const measureDistance = (first, second) => Math.abs(getCentre(first) - getCentre(second));
  const findNearest = (cell, others) =>
    others.toSorted((a, b) => measureDistance(cell, a) - measureDistance(cell, b))[0];
  const groups = findRepeatedColumns(listTexts(titles), labels.length);
  if (groups) return titles[groups[labels.indexOf(label)][0]];
  const nearestTitle = findNearest(label, titles);
  return isNumbered(nearestTitle)
    ? (titles.find(
        (title) =>
          isNumbered(title) &&
          title !== titles[0] &&
          findNearest(title, labels) === label &&
          isDayLabel(title.text) === isDayLabel(nearestTitle.text),
      ) ?? label)
    : label;
}

/** A title that is merged over several header rows may be drawn in any of them, or between them. */
function restackHeader(block) {
  const lowestRow = block.at(-1);
  const isLabel = (cell) =>
    !lowestRow.includes(cell) &&
    measureOverlap(cell, { left: lowestRow[0].left, right: lowestRow.at(-1).right }) > 0;
  const cells = sortLeftToRight(block.flat());
  const labels = cells.filter(
    (cell) =>
      isLabel(cell) ||
      (isGroupLabel(cell.text) && !lowestRow.includes(cell) && cell.right > lowestRow[0].left),
  );
  const titles = cells.filter((cell) => !labels.includes(cell));
  const fitsOneRow = (row) => groupIntoStacks(row).length === row.length;
  if (titles.length < 2 || ![labels, titles].every(fitsOneRow)) return block;
  const alignedLabels = labels.map((label) => ({
    ...alignSpanningLabel(label, labels, titles),
    text: label.text,
  }));
  return [alignedLabels, titles].filter((row) => row.length > 0);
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
