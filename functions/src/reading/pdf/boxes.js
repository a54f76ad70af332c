import { splitBefore } from '../arrays.js';

// A box is a run of text: `{ text, left, right, y, size, font, order }`. `y` is its baseline,
// measured down from the top of the page, and `order` is its position in the content stream.

const BASELINE_TOLERANCE_EM = 0.35;
const MAX_LEADING_EM = 1.65;

export function isSameBaseline(first, second) {
  return Math.abs(first.y - second.y) <= BASELINE_TOLERANCE_EM * Math.max(first.size, second.size);
}

/** Returns the width that two boxes share; a negative value is the gap between them. */
export function measureOverlap(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Tells whether `box` stands where the next line of the text `above` would. */
export function isLineBelow(box, above) {
  const leadingEm = (box.y - above.y) / box.size;
  return leadingEm > 0.5 && leadingEm <= MAX_LEADING_EM && measureOverlap(box, above) > 0;
}

export function sortLeftToRight(boxes) {
  return boxes.toSorted((a, b) => a.left - b.left);
}

/** Groups `boxes` by baseline, top to bottom, each line from left to right. */
export function groupIntoLines(boxes) {
  const sortedBoxes = boxes.toSorted((a, b) => a.y - b.y);
  const lines = splitBefore(sortedBoxes, (box, _, line) => !isSameBaseline(box, line[0]));
  return lines.map(sortLeftToRight);
}

/** Groups `boxes` that overlap horizontally, from left to right. */
export function groupIntoStacks(boxes) {
  let stackRight = -Infinity;
  return splitBefore(sortLeftToRight(boxes), (box, _, stack) => {
    stackRight = Math.max(stackRight, stack.at(-1).right);
    return box.left >= stackRight;
  });
}

export function listTexts(boxes) {
  return boxes.map((box) => box.text);
}

export function joinTexts(boxes) {
  return listTexts(boxes).join(' ');
}
