import { splitBefore } from '../arrays.js';
import { isScheduleLabel } from '../outline/labels.js';
import { isHeaderRow } from '../table/index.js';
import { groupIntoLines, listTexts, measureOverlap, sortLeftToRight } from './boxes.js';
import { joinCellLines, splitParagraphs } from './wrappedLines.js';

// A cell is a box that may span several lines: `y` is its first baseline and `bottom` its last.

const MAX_LEADING_EM = 1.65;
const ROW_TOLERANCE_EM = 0.45;

/** Returns the boxes on lines that hold the numbers of a row. Two such lines are two rows. */
function findAnchoredBoxes(lines) {
  const isCount = (box) => /^\d+(?:$| ?[x×–-] ?\d)/.test(box.text);
  return new Set(lines.filter((line) => line.slice(1).some(isCount)).flat());
}

function createCell(boxes) {
  return {
    ...boxes[0],
    text: joinCellLines(boxes),
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: boxes.at(-1).y,
    boxes,
  };
}

/** Producers draw the lines of a cell one after another, before they move to the next cell. */
function stackIntoCells(boxes) {
  const lines = groupIntoLines(boxes);
  const anchoredBoxes = findAnchoredBoxes(lines);
  const headerBoxes = new Set(lines.filter((line) => isHeaderRow(listTexts(line))).flat());
  const loneBoxes = new Set(lines.filter((line) => line.length === 1).flat());
  const startsCell = (box, _, stack) => {
    const above = stack.at(-1);
    const leadingEm = (box.y - above.y) / box.size;
    const isBelow =
      leadingEm > 0.5 && leadingEm <= MAX_LEADING_EM && measureOverlap(box, above) > 0;
    const isSameStyle = box.font === above.font && Math.abs(box.size - above.size) < 0.5;
    const isTitle = loneBoxes.has(stack[0]) && (!isSameStyle || isScheduleLabel(above.text));
    const isOtherRow =
      anchoredBoxes.has(box) &&
      stack.some((each) => anchoredBoxes.has(each) || headerBoxes.has(each));
    const opensHeader = headerBoxes.has(box) && lines.some(([first]) => first === box);
    return !isBelow || isTitle || isOtherRow || opensHeader;
  };
  return splitBefore(
    boxes.toSorted((a, b) => a.order - b.order),
    startsCell,
  ).map(createCell);
}

/** Groups the `boxes` of a region into rows of cells. A paragraph is a row of one cell. */
export function groupIntoRows(boxes) {
  const cells = stackIntoCells(boxes).sort((a, b) => a.y - b.y || a.left - b.left);
  const startsRow = (cell, _, row) =>
    row.every((other) => cell.y > other.bottom + ROW_TOLERANCE_EM * cell.size) ||
    row.some((other) => measureOverlap(cell, other) > 0 && cell.y > other.bottom + cell.size / 2);
  const columnWidth = Math.max(...boxes.map((box) => box.right - box.left));
  return splitBefore(cells, startsRow).flatMap((row) => {
    if (row.length > 1) return [sortLeftToRight(row)];
    return splitParagraphs(row[0].boxes, columnWidth).map((paragraph) => [createCell(paragraph)]);
  });
}
