import { groupBy } from '../arrays.js';
import { isScheduleLabel } from '../outline/labels.js';
import { isValueCell } from '../table/cells.js';
import { isHeaderRow } from '../table/columns.js';
import { groupIntoLines, groupIntoStacks, isLineBelow, joinTexts, listTexts } from './boxes.js';
import { createCell } from './cells.js';

const TEXT_MIDDLE_EM = 0.3;
// A table whose borders part only its columns or its days stacks many counts in a cell.
const MIN_PLAIN_ROW_SHARE = 0.7;
const LIST_MARKER = /^(?:\w{1,2}[.)]|\W)$/;

/** Returns the nearest of `rules` before and after `position` that reach `offset` along them. */
function findNearestRules(rules, position, offset) {
  const isLevel = (rule) => rule.start <= offset && offset <= rule.end;
  return [
    rules.findLast((rule) => rule.position < position && isLevel(rule)),
    rules.find((rule) => rule.position > position && isLevel(rule)),
  ];
}

/** Returns the nearest rules around `box`, and their `lattice` if all four are connected. */
function findFrame(box, { horizontal, vertical }) {
  const x = Math.min((box.left + box.right) / 2, box.left + box.size);
  const y = box.y - TEXT_MIDDLE_EM * box.size;
  const [top, bottom] = findNearestRules(horizontal, y, x);
  const [left, right] = findNearestRules(vertical, x, y);
  const isClosed = [bottom, left, right].every((rule) => rule?.lattice === top?.lattice);
  return { top, bottom, left, right, lattice: isClosed ? top?.lattice : undefined };
}

const isOneColumn = (boxes) =>
  groupIntoLines(boxes).every((line) => line.length === 1 || LIST_MARKER.test(line[0].text));
const isOneRow = (boxes) => boxes.filter((box) => /^\d+(?:$| ?[x×] ?\d)/.test(box.text)).length < 2;

function createCellBox(boxes, cellWidth) {
  const lines = groupIntoLines(boxes).map((line) => ({
    ...line[0],
    right: line.at(-1).right,
    text: joinTexts(line),
  }));
  const y = lines[0].frame.top.position + lines[0].size;
  return { ...createCell(lines, cellWidth), y, isWholeCell: true };
}

function createFramedBox(boxes) {
  const { top, bottom, left, right, lattice } = boxes[0].frame;
  const [rowEdges, columnEdges] = lattice;
  const span = {
    row: rowEdges.indexOf(top.position),
    column: columnEdges.indexOf(left.position),
    lastRow: rowEdges.indexOf(bottom.position) - 1,
    lastColumn: columnEdges.indexOf(right.position) - 1,
  };
  return { ...createCellBox(boxes, right.position - left.position), lattice, span };
}

/** Returns a box for each cell that the `boxes` of one lattice fill, or null if it is no grid. */
function readFramedCells(boxes) {
  const rows = [...groupBy(boxes, (box) => box.frame.top).values()].map((rowBoxes) => [
    ...groupBy(rowBoxes, (box) => box.frame.left).values(),
  ]);
  const isGrid =
    rows.some((cells) => cells.length > 1) &&
    rows.flat().every(isOneColumn) &&
    rows.filter((cells) => cells.every(isOneRow)).length >= MIN_PLAIN_ROW_SHARE * rows.length;
  return isGrid ? rows.flat().map(createFramedBox) : null;
}

/** Returns a box for each cell of a row with borders above and below, or else its `boxes`. */
function readBandedRow(boxes) {
  const stacks = groupIntoStacks(boxes).map((stack) => stack.toSorted((a, b) => a.y - b.y));
  const isParagraph = (stack) =>
    stack
      .slice(1)
      .every((box, index) => isLineBelow(box, stack[index]) && !isScheduleLabel(box.text));
  const isRow =
    stacks.length > 1 &&
    stacks.some((stack) => stack.length === 1 && isValueCell(stack[0].text)) &&
    stacks.every((stack) => isOneRow(stack) && isParagraph(stack)) &&
    !groupIntoLines(boxes).some((line) => isHeaderRow(listTexts(line)));
  return isRow ? stacks.map((stack) => createCellBox(stack)) : boxes;
}

/**
 * Replaces the text of each cell that `rules` enclose with one box at the top of that cell, which
 * undoes wrapping, alignment and merging. Other `boxes` are returned as they are.
 */
export function snapBoxesToRules(boxes, rules) {
  const boxesByLattice = groupBy(
    boxes.map((box) => ({ ...box, frame: findFrame(box, rules) })),
    (box) => box.frame.lattice,
  );
  const framedBoxes = [...boxesByLattice].flatMap(
    ([lattice, group]) => (lattice && readFramedCells(group)) ?? group,
  );
  const boxesByBand = groupBy(
    framedBoxes,
    ({ frame, lattice }) => !lattice && frame.bottom && frame.top,
  );
  return [...boxesByBand].flatMap(([top, group]) => (top ? readBandedRow(group) : group));
}
