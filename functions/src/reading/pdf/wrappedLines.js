import { splitBefore } from '../arrays.js';
import { hasPrescription, isScheduleLabel } from '../outline/labels.js';
import { isWholeExercise, mentionsExercise } from '../table/cells.js';
import { joinTexts, listTexts } from './boxes.js';

const UNFINISHED_ENDING = /(?:[,@&×–-]|\b(?:x|of|at|and|with|for)|, rest|\([^()]*)$/;
const CONTINUING_START = /^(?:[\p{Ll}(]|\d+(?!\d|[.)] ))/u;
const CELL_PADDING_EM = 1;
const NAME_FRAGMENT = /^[^\d.:!?]{1,32}$/;

const getWidth = (box) => box.right - box.left;

/** Tells whether the first word of `box` had no room at the end of the line `above`. */
export function hasWrapped(above, box, columnWidth) {
  const firstWordWidth = (getWidth(box) * (box.text.split(' ')[0].length + 1)) / box.text.length;
  return getWidth(above) + firstWordWidth + box.size >= columnWidth;
}

/** Smaller words below a `name` are a cue or the muscles worked. */
export function isCue(box, name) {
  return (
    box.size < name.size - 0.5 &&
    !/\d|^\(/.test(box.text) &&
    mentionsExercise(name.text) &&
    !hasPrescription(name.text)
  );
}

function continuesLine(above, box, columnWidth) {
  if (isScheduleLabel(box.text) || isScheduleLabel(above.text) || isCue(box, above)) return false;
  const namesExercise = /^\p{L}{2}/u.test(box.text) && /\d ?[x×*] ?\w/i.test(box.text);
  if (namesExercise && hasPrescription(above.text)) return false;
  if (UNFINISHED_ENDING.test(above.text) || box.text.startsWith('@')) return true;

  if (!hasWrapped(above, box, columnWidth)) return false;
  const isSplitName = NAME_FRAGMENT.test(above.text) && /^\p{L}/u.test(box.text);
  return CONTINUING_START.test(box.text) || isSplitName;
}

function unwrapText(boxes) {
  return listTexts(boxes)
    .join('\n')
    .replace(/^(\p{L}{6,})\n(\p{Ll})$/u, '$1$2')
    .replace(/(\S[-–/])\n/g, '$1')
    .replaceAll('\n', ' ');
}

/** Groups stacked lines into paragraphs, joining only where a line wrapped at `columnWidth`. */
export function splitParagraphs(boxes, columnWidth) {
  return splitBefore(boxes, (box, index) => !continuesLine(boxes[index - 1], box, columnWidth));
}

/** Joins the lines of a table cell, except before an exercise or short of a known `cellWidth`. */
export function joinCellLines(boxes, cellWidth = 0) {
  const startsItem = ({ text }, index) => {
    const aboveText = boxes[index - 1].text;
    const textWidth = cellWidth - CELL_PADDING_EM * boxes[index].size;
    if (!hasWrapped(boxes[index - 1], boxes[index], textWidth) || /^\w+: /.test(text)) return true;
    const isTitle = isScheduleLabel(aboveText) || boxes[index - 1].font !== boxes[index].font;
    if (index === 1 && isTitle && isWholeExercise(text)) return true;
    if (!/\d/.test(aboveText) || UNFINISHED_ENDING.test(aboveText)) return false;
    return (
      /^(?:[\p{Lu}•-]|\d+[.)] |\p{L}{2}.*\d ?[x×] ?\w)/u.test(text) ||
      (isWholeExercise(text) && mentionsExercise(text)) ||
      (/^\d/.test(text) && /^\d\S*$/.test(aboveText))
    );
  };
  const cueIndex = boxes.findIndex((box) => isCue(box, boxes[0]));
  if (cueIndex > 0 && !hasPrescription(joinTexts(boxes)))
    return `${unwrapText(boxes.slice(0, cueIndex))}\n(${unwrapText(boxes.slice(cueIndex))})`;
  return splitBefore(boxes, startsItem).map(unwrapText).join('\n');
}
