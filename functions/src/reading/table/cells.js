import { findExerciseMentions } from '@chalkpost/domain/exercises/mentions';
import { memoize } from '../memoize.js';
import { hasPrescription, hasSetsByReps } from '../outline/labels.js';
import { getHeaderRole } from './columns.js';

// What a cell holds, judged by its own text.

/** Stands for the value on its left, in the later columns of a merged cell. */
export const MERGE_MARK = '→';
export const DITTO = /^(?:["”〃]|''|ditto|same|(?:same )?as (?:above|before))$/i;
export const BARE_NUMBER = /^\d[\d.,/ –-]*$/;
export const UNIT_VALUE = /^(?:kgs?|lbs?|secs?|seconds|mins?|sets|reps|%)$/i;

const VALUE_WORD =
  /^(?:kgs?|lbs?|s|secs?|seconds?|mins?|minutes?|k?m|cals?|x|sets?|rounds?|reps?|of|to|at|each|ea?|per|side|leg|arm|hold|rest|rpe|rir|bw|body|weight|bodyweight|amrap|max|failure)$/i;
const WORDED_VALUE = /\p{Nd}|^bw|body ?weight|amrap|amap|(?<!glute )max|fail|as many/iu;

// The first match wins.
const ROLE_BY_NOTATION = Object.entries({
  load: /^(?:[@+]? ?(?:2 ?x ?)?[\d.,/ -]+(?:kgs?|lbs?)(?: each)?|bw|body ?weight)$/i,
  scheme: /^[\d-]+ ?(?:[x×*]|sets? (?:of|x)) ?\w/i,
  sets: /^[\d-]+ ?(?:sets?|rounds?|[x×])$/i,
  reps: /^[\d –-]+reps?\b|^[x×] ?\d+$/i,
  percent: /^@? ?[\d.,/ –-]+%/,
  rpe: /^@? ?rpe ?\d/i,
  rest: /^rest:? \d|^[\d.:– -]+\S* rest$/i,
  duration: /^[\d.,–-]+ ?(?:s|secs?|seconds|mins?|minutes?|["'])$|^\d:\d\d$/i,
});

export function isPlaceholder(cell) {
  return (
    cell === MERGE_MARK || /^(?:[-–—_./☐□… ]*|_+ ?x ?_+|]*|n\/?a|none|_+ ?(?:kg|lbs?))$/i.test(cell)
  );
}

/** A sign or caption with a cell to itself, as in "3 | x | 8 | @ | 60" and "Sets: | 3". */
export function isConnector(cell) {
  return /^(?:[x×@]|(?:sets|reps|weight|load):)$/i.test(cell);
}

/** Tells whether `cell` holds a number, or a word that stands for one, such as "AMRAP". */
export function holdsQuantity(cell) {
  return WORDED_VALUE.test(cell);
}

/** Tells whether `cell` is only numbers and units: "8-12 each leg", but not "2 sec pause". */
export function isValueCell(cell) {
  const hasOnlyUnits = () => (cell.match(/\p{L}+/gu) ?? []).every((word) => VALUE_WORD.test(word));
  return holdsQuantity(cell) && hasOnlyUnits() && getHeaderRole(cell) === 'other';
}

/** A prescription with no name: "3x8 @ 60kg" or "20 min". */
export function isScheme(cell) {
  return /^\d/.test(cell) && hasPrescription(cell);
}

/** Tells whether `cells` hold data, which no header or row of labels does. */
export function holdsValues(cells) {
  return cells.some((cell) => isValueCell(cell) || hasSetsByReps(cell) || isScheme(cell));
}

/** Returns the column role that the notation of `cell` implies, as "60kg" implies `load`. */
export function findNotationRole(cell) {
  return ROLE_BY_NOTATION.find(([, pattern]) => pattern.test(cell))?.[0];
}

export const mentionsExercise = memoize((text) => findExerciseMentions(text).length > 0);

export function namesBodyweightExercise(text = '') {
  return findExerciseMentions(text).at(-1)?.kind === 'bodyweight' && !/kg|lb/i.test(text);
}

/** A name followed by its prescription: "Squat 3x5". */
export function isWholeExercise(text) {
  return (
    /^(?!rest|tempo|rpe|rir)(?:\d+[.)°-] ?)?\P{N}{3}/iu.test(text) &&
    !isValueCell(text) &&
    (hasPrescription(text) || /\d+s$/.test(text))
  );
}
