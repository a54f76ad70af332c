import { splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isScheduleLabel } from '../outline/labels.js';
import { auditJoinedCells, BARE_NUMBER, UNKNOWN_COLUMNS_WARNING } from './audit.js';
import { restoreRangeFromDate } from './dateRanges.js';
import { createLine, findColumnIndexes, isPlaceholder } from './rows.js';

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
    warning: isAmbiguous ? UNKNOWN_COLUMNS_WARNING : reps.warning,
  };
}

function joinCells([first, ...others]) {
  const isOrdinal = /^\d{1,2}$/.test(first) && others.some(isWholeExercise);
  const cells = [isOrdinal ? `${first}.` : first, ...others];
  const isHeading = cells.length > 1 && isScheduleLabel(cells[0]);
  const text = cells.join(isHeading ? ' - ' : ' ');
  return readUnlabelledValues(cells) ?? { text, warning: auditJoinedCells(cells) };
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
    const { text, warning } = joinCells(lineParts.map((part) => part.text));
    return createLine(text, [row], warning);
  });
}

/**
 * Converts `rows` that precede any known header. The customary order can't be trusted in any of
 * them under an unknown header, or once one row contradicts it.
 */
export function readFreeRows(rows) {
  const numberIndexes = rows.map((row) => findColumnIndexes(row, (cell) => BARE_NUMBER.test(cell)));
  const isUnknownHeader = ({ cells }, rowIndex) =>
    numberIndexes[rowIndex + 1]?.length > 1 &&
    numberIndexes[rowIndex + 1].every((index) => /^\p{L}/u.test(cells[index]));
  const linesByRow = rows.map(readFreeRow);
  const isGuess =
    rows.some(isUnknownHeader) ||
    linesByRow.flat().some((line) => line.warning === UNKNOWN_COLUMNS_WARNING);
  return linesByRow.flatMap((lines, rowIndex) =>
    isGuess && numberIndexes[rowIndex].length > 1
      ? lines.with(-1, { ...lines.at(-1), warning: UNKNOWN_COLUMNS_WARNING })
      : lines,
  );
}
