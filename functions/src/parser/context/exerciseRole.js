import { DOUBTS } from '../doubts.js';
import { BODY_PART_WORDS, HEADING_RANKS } from '../headers/headings.js';
import { markEvidence } from '../segments/evidence.js';
import {
  findNextIndex,
  hasOwnSets,
  hasVolume,
  isExercise,
  isNameOnly,
  isNestedUnder,
  isSibling,
  isVolumeLine,
  toHeading,
  toNote,
} from '../statements.js';
import { hasScheme, isTimes, isValue } from '../terms.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';
import { listUncounted, logsSet } from './valueFacts.js';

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
  if (isNameOnly(next) && hasAnyOf(terms, 'each')) return false;
  const isBracketed = terms.slice(0, terms.indexOf(value)).some(({ type }) => type === 'open');
  if (line.headingStyle || (isBracketed && !name.entry)) return true;
  if (!LIST_ITEM_TYPES.has(next?.type) || next.line === line) return false;
  const isListItem = line.listStyle !== '' && isSibling(next.line, line);
  return (isBracketed && !isListItem) || line.text.endsWith(':') || isNestedUnder(next.line, line);
}

/** "3x10 slow and steady" and "main event: 185x3" give the sets of the name above them. */
function describesSetsAbove({ line, name, parts: [{ terms }], mayBeValues }, previous, lastWork) {
  if (
    mayBeValues &&
    (isNameOnly(previous) ||
      ((isNameOnly(lastWork) || isVolumeLine(lastWork)) && !name.entry && logsSet(terms)))
  )
    return true;

  if (name.certainty !== 'unknown' || !previous || !hasScheme(terms)) return false;
  if (mayBeValues) return isVolumeLine(previous);
  const isLabel =
    line.text[name.terms.at(-1).end] === ':' && !hasAnyOf(name.terms, BODY_PART_WORDS);
  const isBelowName = isNameOnly(previous) && !line.followsBlank && !isSibling(line, previous.line);
  return isLabel && (isBelowName || (isVolumeLine(previous) && isSibling(line, previous.line)));
}

/** "## Core (3x15)" gives the sets of the names below it. */
function headsNameList({ line, name, parts: [{ terms }], headingRank }, [next, second]) {
  if (!isNameOnly(next) || !(hasScheme(terms) || hasAnyOf(terms, 'each'))) return false;
  const isSetApart =
    (line.headingStyle && !next.line.headingStyle) ||
    line.text.endsWith(':') ||
    isNestedUnder(next.line, line);
  if (headingRank !== null) return isSetApart || isNameOnly(second);
  return isSetApart && name.certainty === 'unknown';
}

/** The "1" of "1 Goblet squat" numbers the exercise if its sets and reps are on the next line. */
function startsWithListNumber(terms, next) {
  const [first] = terms;
  if (!isValue(first) || first.unit || first.amount.max > MAX_LIST_NUMBER) return false;
  return terms.findLast(isValue) === first && isVolumeLine(next) && hasScheme(next.terms);
}

function hasLoneNumber({ parts: [{ terms }] }) {
  const values = terms.filter(isValue);
  return values.length === 1 && !values[0].unit && !terms.some(isTimes);
}

/** An unknown name with one number is an exercise in a list of them, and a note elsewhere. */
function confirmExercise(exercise, previous, next) {
  const [{ line, terms }] = exercise.parts;
  const value = terms.find(isValue);
  const isAlike = (other) => other.line.headingStyle === line.headingStyle;
  const isAmongExercises =
    (isPrescribed(previous) && isAlike(previous)) ||
    ((isPrescribed(next) || isNameOnly(next)) && isAlike(next)) ||
    LIST_OPENER_TYPES.has(previous?.type);
  const isRepsOrSeconds =
    value.unit === 'reps' ||
    (value.unit === 'seconds' && value.factor === 1 && value.spelling !== ':');
  if (!isAmongExercises && !(isRepsOrSeconds && (line.listStyle || isExercise(next))))
    return toNote(exercise);
  const isWrittenAlike = (other) =>
    isPrescribed(other) &&
    other.doubts.length === 0 &&
    (hasLoneNumber(other) || (exercise.mayBeValues && !hasOwnSets(other)));
  const isStrayNumber = hasLoneNumber(exercise) && ![previous, next].some(isWrittenAlike);
  return { ...exercise, isUnconfirmed: false, doubts: isStrayNumber ? [DOUBTS.unknownName] : [] };
}

/** Returns what a line that looked like an exercise is, given its neighbours. */
export function resolveExercise(statements, index, previous, lastWork) {
  const [exercise, next] = [statements[index], statements[index + 1]];
  const [{ line, terms }] = exercise.parts;
  if (isTimedHeading(exercise, next))
    return toHeading(exercise, exercise.headingRank ?? HEADING_RANKS.section);

  if (describesSetsAbove(exercise, previous, lastWork)) {
    markEvidence(terms, null);
    return { type: 'values', line, terms };
  }
  if (isNameOnly(next) && headsNameList(exercise, listUncounted(statements, index, 1)))
    return { type: 'block', line, terms };
  if (startsWithListNumber(terms, next))
    return { ...exercise, isUnconfirmed: false, parts: [{ line, terms: terms.slice(1) }] };
  if (!exercise.isUnconfirmed) return exercise;
  // Cues between the items of a list don't part them.
  const findItem = (step) => {
    const other = statements[findNextIndex(statements, index, step)];
    return isExercise(other) && other.line.listStyle === line.listStyle ? other : null;
  };
  return confirmExercise(
    exercise,
    (previous?.type === 'note' && !line.followsBlank && findItem(-1)) || previous,
    findItem(1) ?? next,
  );
}
