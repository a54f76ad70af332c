import { encloseBoxes, getEndPoints, getPrincipalAngle, rotatePoint } from '../geometry.js';
import { getMedian } from '../statistics.js';

// Distances are in line heights.
const MAX_ROW_OFFSET = 0.55;
const MAX_FRAGMENT_OFFSET = 0.3;
const MAX_WORD_GAP = 1.2;
const MAX_MARGIN_OFFSET = 0.5;

/** Returns the vertical distance between two segments, in line heights. */
export function getRowOffset(first, second) {
  return Math.abs(first.middle - second.middle) / Math.max(first.height, second.height);
}

export function getRowText(row) {
  return row
    .map((segment) => segment.text)
    .filter(Boolean)
    .join(' ');
}

function canFollow(previous, next) {
  const overlap = previous.right - next.left;
  return (
    next.left > previous.left &&
    overlap < Math.max(previous.height, next.height) &&
    getRowOffset(previous, next) < MAX_ROW_OFFSET
  );
}

function getLinkCost([previous, next]) {
  return next.left - previous.right + 4 * Math.abs(previous.middle - next.middle);
}

/** Groups segments into rows, top to bottom and left to right, by linking nearest neighbours. */
export function groupIntoRows(segments) {
  const links = segments
    .flatMap((previous) =>
      segments.filter((next) => canFollow(previous, next)).map((next) => [previous, next]),
    )
    .sort((first, second) => getLinkCost(first) - getLinkCost(second));
  const successors = new Map();
  const rowStarts = new Set(segments);
  for (const [previous, next] of links) {
    if (successors.has(previous) || !rowStarts.has(next)) continue;
    successors.set(previous, next);
    rowStarts.delete(next);
  }

  const collectRow = (segment) =>
    segment ? [segment, ...collectRow(successors.get(segment))] : [];
  const getMiddle = (row) => getMedian(row.map((segment) => segment.middle));
  return [...rowStarts].map(collectRow).sort((upper, lower) => getMiddle(upper) - getMiddle(lower));
}

function mergeSegments(segments) {
  const boxes = segments.map((segment) => segment.box);
  const endPoints = boxes.flatMap(getEndPoints).map((point) => rotatePoint(point, -boxes[0].angle));
  return {
    box: encloseBoxes(boxes, boxes[0].angle + getPrincipalAngle(endPoints)),
    left: segments[0].left,
    right: Math.max(...segments.map((segment) => segment.right)),
    middle: getMedian(segments.map((segment) => segment.middle)),
    height: getMedian(segments.map((segment) => segment.height)),
  };
}

function isColumnStart(segment, segments) {
  const alignedSegments = segments.filter(
    (other) => Math.abs(other.left - segment.left) < MAX_MARGIN_OFFSET * segment.height,
  );
  return alignedSegments.length >= 3;
}

/** Part of a character that was boxed twice is read with the segment that surrounds it. */
function isFragment(segment, segments) {
  return segments.some(
    (other) =>
      other.left < segment.left &&
      other.right > segment.right &&
      getRowOffset(segment, other) < MAX_FRAGMENT_OFFSET,
  );
}

/** Joins words that the detector boxed separately, but not across the start of a column. */
export function mergeWords(segments) {
  const phrases = [];
  for (const row of groupIntoRows(segments.filter((segment) => !isFragment(segment, segments)))) {
    row.forEach((segment, index) => {
      const gap = index === 0 ? Infinity : (segment.left - row[index - 1].right) / segment.height;
      const isContinuation = gap < 0 || (gap < MAX_WORD_GAP && !isColumnStart(segment, segments));
      if (isContinuation) phrases.at(-1).push(segment);
      else phrases.push([segment]);
    });
  }
  return phrases.map(mergeSegments);
}
