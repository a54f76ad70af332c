// A name that is not in the catalogue has to earn its confidence from its words or its layout.
import { hasExerciseWord } from '@chalkpost/domain/exercises';
import { groupBy, splitBefore } from '../../reading/arrays.js';
import { givesSessionLength, statesSets } from '../context/valueFacts.js';
import { recognizeExercise } from '../segments/extractName.js';
import { addWarning, hasOwnSets, isExercise } from '../statements.js';
import {
  isContentWord,
  isQuantity,
  isTimes,
  isWord,
  listOutsideBrackets,
  sliceText,
  takeUntil,
  trimTerms,
} from '../terms.js';
import { isSetCount, isValue } from '../values.js';
import { ADVICE_WORDS, MOVEMENT_WORDS } from '../vocabulary.js';
import { WARNINGS } from '../warnings.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

const MAX_LEAD_IN_WORDS = 2;
const MIN_KNOWN_SHARE = 0.3;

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

/** An unknown name may only be the label of a known one later on its line. */
function hidesKnownName({ line, name, parts: [{ terms }] }) {
  if (name.certainty !== 'unknown') return false;
  const following = takeUntil(terms.slice(terms.indexOf(name.terms.at(-1)) + 1), (term, index) =>
    isOneOf(term, index === 0 ? '( ,' : '( . ,'),
  );
  return recognizeExercise(sliceText(line.text, following)).mentions.length > 0;
}

/** In "row 3x8, shrugs nice and slow, 3x12", the later sets may be those of another exercise. */
function hidesNextExercise({ line, name, parts: [{ terms }] }) {
  const marksSets = (term) => isTimes(term) || isSetCount(term);
  const startIndex = Math.max(terms.findIndex(marksSets), terms.indexOf(name.terms.at(-1))) + 1;
  const endIndex = terms.findLastIndex(marksSets);
  if (endIndex <= startIndex) return false;
  const between = listOutsideBrackets(terms.slice(startIndex, endIndex)).filter(isContentWord);
  const { entry, mentions } = recognizeExercise(sliceText(line.text, between));
  return (entry ? [entry] : mentions).some(({ pattern }) => pattern !== name.entry?.pattern);
}

function findLeadingEntry(words, line) {
  const { entry, mentions } = recognizeExercise(sliceText(line.text, words));
  return entry ?? mentions.find(({ offset }) => offset === 0);
}

/** "Squat 5x5 with 10 pull ups between sets" counts a second exercise. */
function countsOtherExercise({ line, name, parts: [{ terms }] }) {
  return terms.some((term, index) => {
    if (term.evidence !== 'weak' || term.unit || term.label || isOneOf(terms[index - 1], 'x of'))
      return false;
    if (!isQuantity(term) || term === terms.find(isValue)) return false;
    const words = takeUntil(terms.slice(index + 1), (other) => !isWord(other));
    const other = findLeadingEntry(words, line);
    const isUnknownPlural =
      words.length === 1 &&
      /[^s]s$/.test(words[0].value) &&
      isContentWord(words[0]) &&
      isContentWord(terms[index - 1]);
    return other ? other.pattern !== name.entry?.pattern : isUnknownPlural;
  });
}

/** After its numbers, "squat 5x5; bench as usual" goes on to a second exercise. */
function leadsIntoOtherExercise({ line, name, parts: [{ terms }] }) {
  const start = Math.max(terms.find(isValue)?.start ?? 0, name.terms.at(-1).start);
  if (!(terms.findLast(isWord)?.start > start)) return false;
  const following = listOutsideBrackets(terms).filter((term) => term.start >= start);
  const clauses = splitBefore(following, (term) => !isWord(term));
  return clauses.some(([opener, ...words]) => {
    if (words.length === 0 || opener.isCue || !(isQuantity(opener) || isOneOf(opener, ', ; + / -')))
      return false;
    const other = findLeadingEntry(
      trimTerms(words, (word) => isOneOf(word, 'of with')),
      line,
    );
    return (
      other &&
      other.pattern !== name.entry?.pattern &&
      !['cardio', 'stretch'].includes(other.pattern)
    );
  });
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
  const [startIndex, endIndex] = [
    terms.indexOf(name.terms[0]),
    terms.indexOf(name.terms.at(-1)) + 1,
  ];
  const wordsBeforeValues = takeUntil(listOutsideBrackets(terms.slice(endIndex)), isValue);
  const isFarFromValues =
    !name.entry && terms.slice(endIndex).some(isValue) && wordsBeforeValues.some(isContentWord);
  return (
    isFarFromValues ||
    isContentWord(terms[startIndex - 1]) ||
    (isOneOf(terms[endIndex], ADVICE_WORDS) && terms.slice(endIndex).some(isValue))
  );
}

/** "Strength 12 min", "12 min workout" and "out in 50 min" give the length of a part or the whole. */
function timesSection({ name, parts, headingRank }) {
  if (name.certainty === 'known' || statesSets({ parts })) return false;
  const ownTerms = name.entry ? name.terms.slice(-1) : name.terms;
  const namesPart = hasAnyOf(ownTerms, 'workout strength main metcon wod challenge club gym');
  const isActivityWord = ({ value }) =>
    value.length > 3 && value !== 'lift' && (MOVEMENT_WORDS.has(value) || hasExerciseWord(value));
  const namesActivity = headingRank !== null || name.terms.some(isActivityWord);
  const isTimeOfDay = parts[0].terms.some(({ spelling }) => spelling === ':');
  return (
    namesPart ||
    (!name.entry &&
      (isTimeOfDay || !namesActivity) &&
      parts.some(({ terms }) => givesSessionLength(terms)))
  );
}

/** "Bench with row, 4x8 on both" names two exercises. */
function namesPair({ line, name }) {
  if (!hasAnyOf(name.terms, 'with and') || !/\bboth\W*$|& .* each$/i.test(line.text)) return false;
  return name.terms.filter((term) => isOneOf(term, MOVEMENT_WORDS)).length > 1;
}

/** Flags the exercises, such as "Advanced: 4x12", whose name may be something else. */
export function auditNames(statements) {
  const exercises = statements.filter(isExercise);
  const isNamed = ({ name }) => name.certainty !== 'unknown';
  const checks = [
    startsNameWithProse,
    timesSection,
    namesPair,
    hidesKnownName,
    hidesNextExercise,
    countsOtherExercise,
    leadsIntoOtherExercise,
  ];
  const isSuspect = (exercise) => checks.some((check) => check(exercise));
  addWarning(exercises.filter(isSuspect), WARNINGS.maybeComment);
  addWarning(
    exercises.filter((exercise, index) => mayBeRemarkOn(exercises[index - 1], exercise)),
    WARNINGS.maybeComment,
  );
  addWarning(exercises.filter(isCutFromPhrase), WARNINGS.unsureName);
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
