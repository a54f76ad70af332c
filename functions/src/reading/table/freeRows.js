import { splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isScheduleLabel } from '../outline/labels.js';
import { restoreRangeFromDate } from './dateRanges.js';
import { createLine, isPlaceholder } from './rows.js';

const SET_COUNT = /^(?:[1-9]|10)$/;
const MAX_OBVIOUS_SET_COUNT = 6;
const REP_TARGET = /^(?:\d{1,3}(?: ?[-–] ?\d+)?(?![\d.,]| ?(?:kg|lb|%|x))|amrap|max)/i;
const LOAD = /^[\d.,]+ ?(?:kgs?|lbs?|%)?$/i;

const isWholeExercise = (text) =>
  /^(?!rest)\P{N}{3}/iu.test(text) && (hasPrescription(text) || /\d+s$/.test(text));

/** Reads "Squat | 3 | 5 | 100kg" in the customary order: sets, reps, load. */
function readUnlabelledValues(cells) {
  const setsIndex = cells.findIndex((cell, index) => index > 0 && /^\d/.test(cell));
  const [sets, repsCell = '', ...extras] = cells.slice(setsIndex);
  const reps = restoreRangeFromDate(repsCell);
  if (setsIndex < 1 || !SET_COUNT.test(sets) || !REP_TARGET.test(reps.text)) return null;
  const load = LOAD.test(extras[0]) ? ` @ ${extras.shift().replace(',', '.')}` : '';
  const name = cells.slice(0, setsIndex).join(' ');
  const isAmbiguous = Number(sets) > MAX_OBVIOUS_SET_COUNT || extras.some((c) => /^\d/.test(c));
  return {
    text: `${name} ${sets}x${reps.text}${load}${extras.length > 0 ? ` (${extras.join('; ')})` : ''}`,
    doubt: isAmbiguous ? 'This table has no column names. Check each number.' : reps.doubt,
  };
}

function joinCells([first, ...others]) {
  const isOrdinal = /^\d{1,2}$/.test(first) && others.some(isWholeExercise);
  const cells = [isOrdinal ? `${first}.` : first, ...others];
  const isHeading = cells.length > 1 && isScheduleLabel(cells[0]);
  return readUnlabelledValues(cells) ?? { text: cells.join(isHeading ? ' - ' : ' ') };
}

/** Converts a row that has no header to go by. */
export function readFreeRow(row) {
  const parts = row.cells
    .filter((cell) => !isPlaceholder(cell))
    .flatMap((cell) => cell.split('\n').map((text, index) => ({ text, startsLine: index > 0 })));
  const hasNumbers = parts.some(({ text }) => /^\d+$/.test(text) || hasPrescription(text));
  const startsLine = (part, index) => {
    const previousText = parts[index - 1].text;
    if (index === 1 && /^\w?\d\.?$/.test(previousText)) return false;
    const followsLabel = isScheduleLabel(previousText);
    const isDayOfWeek = isDayLabel(part.text) && !isDayLabel(previousText);
    return (
      part.startsLine || isWholeExercise(part.text) || (followsLabel && (hasNumbers || isDayOfWeek))
    );
  };
  return splitBefore(parts, startsLine).map((lineParts) => {
    const { text, doubt } = joinCells(lineParts.map((part) => part.text));
    return createLine(text, [row], doubt);
  });
}
