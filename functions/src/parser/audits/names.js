// A name that is not in the catalogue has to earn its confidence from its words or its layout.
import { hasExerciseWord } from '@chalkpost/domain/exercises';
import { groupBy } from '../../reading/arrays.js';
import { givesSessionLength, statesSets } from '../context/valueFacts.js';
import { recognizeExercise } from '../segments/extractName.js';
import { addWarning, hasOwnSets, isExercise } from '../statements.js';
import {
  getIndexAfterName,
  isContentWord,
  isWord,
  listOutsideBrackets,
  sliceText,
  takeUntil,
} from '../terms.js';
import { isValue } from '../values.js';
import { ADVICE_WORDS, MOVEMENT_WORDS, PROSE_WORDS, SET_LABEL_WORDS } from '../vocabulary.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet, hasAnyOf, isOneOf } from '../wordSet.js';

const MAX_LEAD_IN_WORDS = 2;
const MIN_KNOWN_SHARE = 0.3;

const TITLE_WORDS = createWordSet('workout strength main metcon wod challenge club gym');

/** Exercises of equal layout are written alike, so each is evidence that the other is one. */
function getLayout(exercise) {
  const { line, name, parts } = exercise;
  const startsWithValue = parts[0].terms.find(isValue)?.start < name.terms[0].start;
  const isLabelled = line.text[name.terms.at(-1).end] === ':';
  return [
    line.listStyle,
    line.headingStyle,
    parts.length > 1,
    startsWithValue,
    isLabelled,
    hasOwnSets(exercise),
  ].join();
}

/** A name that the catalogue lacks needs a word that names have, and more than a bare number. */
function isPlausible(exercise) {
  const { line, name, parts, headingRank } = exercise;
  const terms = parts.flatMap((part) => part.terms);
  if (headingRank !== null && givesSessionLength(terms)) return true;
  return (
    (hasOwnSets(exercise) || terms.some(({ unit }) => unit)) &&
    hasExerciseWord(sliceText(line.text, name.terms))
  );
}

/** Later on a line, a name that the catalogue lacks has to be written like the exercise before it. */
function mayBeRemarkOn(previous, exercise) {
  if (previous?.line !== exercise.line || exercise.name.entry || exercise.headingRank !== null)
    return false;
  return (
    hasOwnSets(previous) !== hasOwnSets(exercise) ||
    exercise.parts[0].terms.some(({ unit }) => unit === 'times')
  );
}

/** In "Squat: box pistol 3x6", the words after the colon may be the name. */
function mayBeCategory({ name, parts: [{ terms }] }) {
  const [colon, ...following] = terms.slice(getIndexAfterName(terms, name));
  if (colon?.value !== ':' || name.terms.length > 1) return false;
  const words = takeUntil(following, (term) => !isWord(term));
  const isNameWord = (word) =>
    isContentWord(word) && !isOneOf(word, SET_LABEL_WORDS) && !isOneOf(word, PROSE_WORDS);
  return words.length > 1 && words.every(isNameWord);
}

/** An unknown name may only be the label of a known one later on its line. */
function hidesKnownName({ line, name, parts: [{ terms }] }) {
  if (name.certainty !== 'unknown') return false;
  const following = takeUntil(terms.slice(getIndexAfterName(terms, name)), (term, index) =>
    isOneOf(term, index === 0 ? '( ,' : '( . ,'),
  );
  return recognizeExercise(sliceText(line.text, following)).mentions.length > 0;
}

/** In "skip dips 4x6" or "lifters often favour dips 4x6", a sentence has become part of the name. */
function startsNameWithProse({ line, name }) {
  if (name.certainty !== 'likely') return false;
  if (isOneOf(name.terms[0], 'skip skipped avoid'))
    return name.entry !== null && name.entry.pattern !== 'cardio';
  if (line.listStyle || line.isTableRow) return false;
  const words = name.terms.filter((term) => isContentWord(term) && term.isSpaced);
  const leadIn = words.slice(0, MAX_LEAD_IN_WORDS + 1);
  return words.length > leadIn.length && !leadIn.some(({ value }) => hasExerciseWord(value));
}

/** A name that the catalogue lacks was cut out of a longer run of words, and maybe wrongly. */
function isCutFromPhrase({ name, parts: [{ terms }] }) {
  if (name.certainty === 'known') return false;
  if (isContentWord(terms[terms.indexOf(name.terms[0]) - 1])) return true;
  const following = terms.slice(getIndexAfterName(terms, name));
  if (!following.some(isValue)) return false;
  if (isOneOf(following[0], ADVICE_WORDS)) return true;
  return !name.entry && takeUntil(listOutsideBrackets(following), isValue).some(isContentWord);
}

function isActivityWord({ value }) {
  return (
    value.length > 3 && value !== 'lift' && (MOVEMENT_WORDS.has(value) || hasExerciseWord(value))
  );
}

/** "Strength 12 min", "12 min workout" and "out in 50 min" give the length of a part or the whole. */
function mayBeTitleWithTime({ name, parts, headingRank }) {
  if (name.certainty === 'known' || statesSets({ parts })) return false;
  const ownTerms = name.entry ? name.terms.slice(-1) : name.terms;
  if (hasAnyOf(ownTerms, TITLE_WORDS)) return true;
  if (name.entry || !parts.some(({ terms }) => givesSessionLength(terms))) return false;
  const mayBeTimeOfDay = parts[0].terms.some(({ spelling }) => spelling === ':');
  return mayBeTimeOfDay || (headingRank === null && !name.terms.some(isActivityWord));
}

/** Flags the exercises, such as "Advanced: 4x12", whose name may be something else. */
export function auditNames(statements) {
  const exercises = statements.filter(isExercise);
  const isNamed = ({ name }) => name.certainty !== 'unknown';
  const checks = [startsNameWithProse, mayBeTitleWithTime, hidesKnownName];
  const isSuspect = (exercise) => checks.some((check) => check(exercise));
  addWarning(exercises.filter(isSuspect), WARNINGS.maybeComment);
  addWarning(
    exercises.filter((exercise, index) => mayBeRemarkOn(exercises[index - 1], exercise)),
    WARNINGS.maybeComment,
  );
  addWarning(
    exercises.filter((exercise) => isCutFromPhrase(exercise) || mayBeCategory(exercise)),
    WARNINGS.unsureName,
  );
  if (exercises.every(isNamed)) return statements;
  const areNamesKnown = exercises.filter(isNamed).length > exercises.length * MIN_KNOWN_SHARE;
  for (const alike of groupBy(exercises, getLayout).values()) {
    // Any line of words can stand above a line of numbers, so that layout is no evidence.
    const isSupported = areNamesKnown
      ? alike.some(isNamed) && alike[0].parts.length === 1
      : alike.length > 1 || exercises.length <= 2;
    if (!isSupported)
      addWarning(
        alike.filter((exercise) => !isNamed(exercise) && !isPlausible(exercise)),
        WARNINGS.unknownName,
      );
  }
  return statements;
}
