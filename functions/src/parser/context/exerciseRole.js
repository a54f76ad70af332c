import { DOUBTS } from '../doubts.js';
import { HEADING_RANKS } from '../headers/headings.js';
import { markEvidence } from '../segments/evidence.js';
import {
  hasVolume,
  isExercise,
  isNameOnly,
  isNestedUnder,
  isVolumeLine,
  toHeading,
  toNote,
} from '../statements.js';
import { hasScheme, isTimes, isValue } from '../terms.js';
import { createWordSet } from '../wordSet.js';

const MAX_LIST_NUMBER = 12;
const LIST_ITEM_TYPES = createWordSet('exercise values note');
const LIST_OPENER_TYPES = createWordSet('values day heading columns');

const isPrescribed = (statement) =>
  isExercise(statement) && !statement.isUnconfirmed && hasVolume(statement);

/** "Warm-up (5 minutes)" above a list heads it; "Cardio 20 min" alone is an exercise. */
function isTimedHeading({ line, name, parts, headingRank, isUnconfirmed }, next) {
  if (headingRank === null && !isUnconfirmed) return false;
  const [{ terms }] = parts;
  const [value, ...otherValues] = terms.filter(isValue);
  if (otherValues.length > 0 || value.unit !== 'seconds' || value.factor === 1) return false;
  const isBracketed = terms.slice(0, terms.indexOf(value)).some(({ type }) => type === 'open');
  if (line.headingStyle || (isBracketed && !name.entry)) return true;
  if (!LIST_ITEM_TYPES.has(next?.type) || next.line === line) return false;
  return isBracketed || line.text.endsWith(':') || isNestedUnder(next.line, line);
}

/** "3x10 slow and steady" below a bare name gives that name's sets. */
function describesSetsAbove({ name, parts, mayBeValues }, previous) {
  if (!mayBeValues) return false;
  return (
    isNameOnly(previous) ||
    (name.certainty === 'unknown' && isVolumeLine(previous) && hasScheme(parts[0].terms))
  );
}

/** The "1" of "1 Goblet squat" numbers the exercise if its sets and reps are on the next line. */
function startsWithListNumber(terms, next) {
  const [first] = terms;
  if (!isValue(first) || first.unit || first.amount.max > MAX_LIST_NUMBER) return false;
  return terms.findLast(isValue) === first && isVolumeLine(next) && hasScheme(next.terms);
}

/** An unknown name with one number is an exercise in a list of them, and a note elsewhere. */
function confirmExercise(exercise, previous, next) {
  const [{ line, terms }] = exercise.parts;
  const [value, ...otherValues] = terms.filter(isValue);
  const isAmongExercises =
    isPrescribed(previous) ||
    isPrescribed(next) ||
    isNameOnly(next) ||
    LIST_OPENER_TYPES.has(previous?.type);
  const isRepsOrSeconds =
    value.unit === 'reps' ||
    (value.unit === 'seconds' && value.factor === 1 && value.spelling !== ':');
  if (!isAmongExercises && !(isRepsOrSeconds && (line.listStyle || isExercise(next))))
    return toNote(exercise);
  const isStrayNumber =
    !value.unit && otherValues.length === 0 && !exercise.mayBeValues && !terms.some(isTimes);
  return { ...exercise, isUnconfirmed: false, doubts: isStrayNumber ? [DOUBTS.unknownName] : [] };
}

/** Returns what a line that looked like an exercise is, given its neighbours. */
export function resolveExercise(exercise, previous, next) {
  const [{ line, terms }] = exercise.parts;
  if (isTimedHeading(exercise, next))
    return toHeading(exercise, exercise.headingRank ?? HEADING_RANKS.section);
  if (describesSetsAbove(exercise, previous)) {
    markEvidence(terms, null);
    return { type: 'values', line, terms };
  }
  if (startsWithListNumber(terms, next))
    return { ...exercise, isUnconfirmed: false, parts: [{ line, terms: terms.slice(1) }] };
  return exercise.isUnconfirmed ? confirmExercise(exercise, previous, next) : exercise;
}
