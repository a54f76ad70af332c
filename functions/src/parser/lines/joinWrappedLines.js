import { mentionsExercise } from '../../reading/table/cells.js';

const MIN_WRAPPED_LENGTH = 56;
const MAX_JOINED_LINES = 12;

const DANGLING_END_PATTERN = /(?:\b(?:of|with|at|for|and|to|the|per|then)|\d ?[x×]|\d[,-]|[@&])$/i;
const SPLIT_NAME_PATTERN =
  /(?:[,;.]|\b(?:and|then|with|do)) (?:some|db|dumbbell|barbell|cable|incline|seated|romanian|leg|lat|overhead|walking|side)$/i;
const CONTINUED_START_PATTERN = /^(?:\d(?! ?x$)|(?:side|leg|arm|failure|max)\b)/i;
const UNIT_START_PATTERN = /^(?:sets? of|reps|kgs?|lbs?|secs?|seconds|mins?|minutes)\b(?! ?[:=])/i;

function hasOpenBracket(text) {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

function isContinuation(previous, line) {
  if (previous.isBlank || line.isBlank || line.listStyle || line.headingStyle) return false;
  if (previous.isTableRow || line.isTableRow || line.warning) return false;
  if (previous.numbers.length >= MAX_JOINED_LINES) return false;
  if (hasOpenBracket(previous.text) && /^[^(]*\)/.test(line.text)) return true;
  if (UNIT_START_PATTERN.test(line.text)) {
    return /\d$/.test(previous.text) && !/^(?:reps|min) \d/i.test(line.text);
  }
  const isLong = previous.text.length >= MIN_WRAPPED_LENGTH;
  if (isLong && SPLIT_NAME_PATTERN.test(previous.text.slice(-30))) return true;
  if (!DANGLING_END_PATTERN.test(previous.text.slice(-8))) return false;
  if (/(?:rounds|time) of$/i.test(previous.text)) return false;
  // A sentence may end in "to" or "at", but neither leads into an exercise's name.
  const endsSentence = /\b(?:to|at)$/i.test(previous.text) && /^\D+\d+ ?x/i.test(line.text);
  if (isLong) return !endsSentence || /\d/.test(previous.text);
  // "Squat 3x" continues with "10", while "3x" above "10 squats" heads a list.
  return (
    CONTINUED_START_PATTERN.test(line.text) &&
    mentionsExercise(previous.text) &&
    !mentionsExercise(line.text.split(/[,;.] /)[0])
  );
}

/** Joins a line that was wrapped in mid-phrase to its rest. `wrapOffsets` records the seams. */
export function joinWrappedLines(lines) {
  const joinedLines = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (previous && isContinuation(previous, line)) {
      previous.wrapOffsets = [...(previous.wrapOffsets ?? []), previous.text.length];
      previous.text += ` ${line.text}`;
      previous.numbers.push(line.number);
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Returns the number of the input line that holds `offset` of a joined line's text. */
export function getLineNumberAt(line, offset) {
  const seamCount = line.wrapOffsets?.filter((wrapOffset) => wrapOffset < offset).length ?? 0;
  return line.numbers[seamCount];
}
