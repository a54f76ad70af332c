import { splitBefore } from '../arrays.js';
import { isScheduleLabel } from '../outline/labels.js';
import { isHeaderRow } from '../table/columns.js';
import {
  groupIntoLines,
  isLineBelow,
  isSameBaseline,
  listTexts,
  measureOverlap,
  sortLeftToRight,
} from './boxes.js';
import { hasWrapped, isCue, joinCellLines, splitParagraphs } from './wrappedLines.js';

// A cell is a box that may span several lines: `y` is its first baseline and `bottom` its last.

const ROW_TOLERANCE_EM = 0.45;

const findCount = (line) =>
  line.slice(1).find((box) => /^\d+(?:$| ?[x×–-] ?\d| sets)/.test(box.text));

/** Design tools hold each column of a table in one text box, and so draw it from top to bottom. */
function isDrawnByColumn(lines) {
  const counts = lines.map(findCount).filter(Boolean);
  return counts.some((count, index) => count.order === counts[index - 1]?.order + 1);
}

export function createCell(boxes, cellWidth) {
  return {
    ...boxes[0],
    text: boxes.length > 1 ? joinCellLines(boxes, cellWidth) : boxes[0].text,
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: boxes.at(-1).y,
    boxes,
  };
}

/** Producers draw the lines of a cell one after another, before they move to the next cell. */
function stackIntoCells(boxes) {
  const lines = groupIntoLines(boxes);
  const headerBoxes = new Set(lines.filter((line) => isHeaderRow(listTexts(line))).flat());
  const isColumnMajor = isDrawnByColumn(lines);
  const lineIndexes = new Map(lines.flatMap((line, index) => line.map((box) => [box, index])));
  const getLine = (box) => lines[lineIndexes.get(box)];
  const startsCell = (box, _, stack) => {
    const above = stack.at(-1);
    const isRuledOff = box.frame.top && box.frame.top === above.frame.bottom;
    if (box.isWholeCell || above.isWholeCell || isRuledOff || !isLineBelow(box, above)) return true;
    // Other cells that are centred between the two lines show that these share a row.
    if (lineIndexes.get(box) - lineIndexes.get(above) > 1) return false;
    const isSameSize = Math.abs(box.size - above.size) < 0.5;
    const isTitle =
      getLine(stack[0]).length === 1 &&
      (!(isSameSize || isCue(box, above)) || isScheduleLabel(above.text));
    const isOtherRow =
      isColumnMajor &&
      findCount(getLine(box)) &&
      stack.some((other) => headerBoxes.has(other) || findCount(getLine(other)));
    const opensHeader = headerBoxes.has(box) && !headerBoxes.has(above) && getLine(box)[0] === box;
    return isTitle || isOtherRow || opensHeader;
  };
  return splitBefore(
    boxes.toSorted((a, b) => a.order - b.order),
    startsCell,
  ).map((stack) => createCell(stack));
}

/** A section name is drawn just before the exercise below it, like the first line of that name. */
function detachSectionName(row, rows) {
  const [first, ...others] = row;
  const rowTop = others.toSorted((a, b) => a.y - b.y)[0];
  const nameStart = first.boxes.findIndex((box) => isSameBaseline(box, rowTop));
  if (nameStart < 1 || isCue(first.boxes[nameStart], first)) return [row];
  const columnWidth = Math.max(...rows.map(([cell]) => cell.right - cell.left));
  const [above, below] = first.boxes.slice(nameStart - 1);
  if (above.right < others[0].left && hasWrapped(above, below, columnWidth)) return [row];
  return [
    [createCell(first.boxes.slice(0, nameStart))],
    [createCell(first.boxes.slice(nameStart)), ...others],
  ];
}

/** Groups the `boxes` of a region into rows of cells. A paragraph is a row of one cell. */
export function groupIntoRows(boxes) {
  const cells = stackIntoCells(boxes).sort((a, b) => a.y - b.y || a.left - b.left);
  const startsRow = (cell, _, row) =>
    row.every((other) => cell.y > other.bottom + ROW_TOLERANCE_EM * cell.size) ||
    row.some((other) => measureOverlap(cell, other) > 0 && cell.y > other.bottom + cell.size / 2);
  const columnWidth = Math.max(...boxes.map((box) => box.right - box.left));
  const rows = splitBefore(cells, startsRow).map(sortLeftToRight);
  const tableRows = rows.filter((row) => row.length > 1);
  return rows.flatMap((row) => {
    if (row.length > 1) return detachSectionName(row, tableRows);
    return splitParagraphs(row[0].boxes, columnWidth).map((paragraph) => [createCell(paragraph)]);
  });
}
