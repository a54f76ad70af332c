import { hasPrescription, isScheduleLabel } from '../outline/labels.js';
import { mentionsExercise } from '../table/cells.js';
import { measureOverlap } from './boxes.js';

const MIN_LEADING_EM = 0.7;
const MAX_BOXES_PER_LINE = 40;
const OVERPRINT_WARNING =
  'Text overlaps in this part of the PDF. Check this line against the file.';

/** A printed sheet whose rows are too low draws the overflow of one cell across another. */
function listOverprintedTexts(boxes) {
  const sortedBoxes = boxes.toSorted((a, b) => a.y - b.y);
  const overprints = (box, other) =>
    other.y - box.y < MIN_LEADING_EM * box.size &&
    other.size === box.size &&
    other.text !== box.text &&
    measureOverlap(box, other) > box.size;
  return sortedBoxes.flatMap((box, index) => {
    const nextBoxes = sortedBoxes.slice(index + 1, index + MAX_BOXES_PER_LINE);
    const other = nextBoxes.find((nextBox) => overprints(box, nextBox));
    return other ? [box.text, other.text] : [];
  });
}

/** Flags the `lines` read from `boxes` that overprinted text may have garbled. */
export function flagOverprintedLines(lines, boxes) {
  const texts = listOverprintedTexts(boxes);
  if (texts.length === 0) return lines;
  const affectsExercises = texts.some(
    (text) => /^\d/.test(text) || hasPrescription(text) || mentionsExercise(text),
  );
  // Where only notes overlap, the lines that end in a note are uncertain.
  const isAffected = ({ text }) =>
    affectsExercises ? !isScheduleLabel(text) || hasPrescription(text) : text.endsWith(')');
  return lines.map((line) => (isAffected(line) ? { ...line, warning: OVERPRINT_WARNING } : line));
}
