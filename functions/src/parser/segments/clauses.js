import { createWordSet, hasWordIn } from '../wordSet.js';
import { markEvidence } from './evidence.js';
import { extractName, findName, includeVariant } from './names.js';
import { recognizeExercise } from './recognition.js';
import {
  hasScheme,
  isContentWord,
  isQuantity,
  isValue,
  isVolume,
  isWord,
  sliceText,
  splitOutsideBrackets,
} from './terms.js';
import { ADVICE_WORDS, MOVEMENT_WORDS, NON_EXERCISE_WORDS, VARIANT_WORDS } from './vocabulary.js';

const CLAUSE_SEPARATORS = createWordSet(', ; . ! ? / + > • · then superset_with');
const PAIRING_WORDS = createWordSet('+ superset_with');
const RECOVERY_WORDS = createWordSet('between recovery recoveries back rest');
const CUE_MOVEMENT_WORDS = createWordSet('hold holds stretch negatives pulses machine push pull');

function readRunAt(terms, index) {
  let [startIndex, endIndex] = [index, index + 1];
  while (isWord(terms[startIndex - 1])) startIndex -= 1;
  while (isWord(terms[endIndex])) endIndex += 1;
  return { before: terms.slice(startIndex, index), from: terms.slice(index, endIndex) };
}

function isRecognized(run, text) {
  return run.length > 0 && Boolean(extractName(run, text)?.entry);
}

/** "And" separates "squats and lunges" or "3x10 and lunges", but not "clean and press". */
function isSeparatingAnd(terms, index, clause, text) {
  const { before, from } = readRunAt(terms, index);
  const whole = recognizeExercise(sliceText(text, [...before, ...from]));
  if (whole.entry || whole.mentions.some(({ matchedText }) => / and |&/i.test(matchedText)))
    return false;
  // The lifts of a complex, as in "power clean + jerk", are one exercise.
  if (
    [before, from].some((run) => extractName(run, text)?.entry?.pattern === 'olympic') &&
    before.some(isContentWord) &&
    from.length > 1
  )
    return false;
  if (isRecognized(before, text))
    return from.length === 1 || isRecognized(from, text) || !from.some(isContentWord);
  return clause.some(isQuantity) && (!before.some(isContentWord) || isQuantity(terms[index + 1]));
}

/** Finds the seam in "squat 3x5 bench 3x5" and "10 push ups 20 squats", which has no separator. */
function startsUnseparatedExercise(terms, index, clause, text) {
  const [previous, term] = [terms[index - 1], terms[index]];
  if (isWord(term) === isWord(previous) || !clause.some(isQuantity)) return false;
  const nameIndex = clause.findIndex(isContentWord);
  if (nameIndex < 0) return false;
  const isNameFirst = nameIndex < clause.findIndex(isQuantity);
  if (isNameFirst) {
    if (!isWord(term) || term.value === 'or') return false;
    const { from } = readRunAt(terms, index);
    const following = terms.slice(index + from.length, index + from.length + 2);
    return (
      following.some(isVolume) &&
      from.some(isContentWord) &&
      extractName(from, text)?.terms[0] === term &&
      isRecognized(from, text) &&
      !CUE_MOVEMENT_WORDS.has(term.value)
    );
  }
  if (!isVolume(term) || !isContentWord(previous)) return false;
  const wordIndex =
    terms[index + 1]?.type === 'times' ? index + (isWord(terms[index + 2]) ? 2 : 3) : index + 1;
  return (
    isWord(terms[wordIndex]) &&
    isRecognized(readRunAt(terms, wordIndex).from, text) &&
    Boolean(findName(clause, text)?.entry)
  );
}

function startsClause(terms, index, clause, text) {
  const term = terms[index];
  if (term.type === 'separator') {
    const isInList =
      isQuantity(terms[index - 1]) && isQuantity(terms[index + 1]) && !terms[index + 1].isSpaced;
    return CLAUSE_SEPARATORS.has(term.value) && !isInList;
  }
  if (term.value === 'and') return isSeparatingAnd(terms, index, clause, text);
  return startsUnseparatedExercise(terms, index, clause, text);
}

function readClause(terms, text) {
  const name = findName(terms, text);
  const extraWords = terms.filter((term) => isContentWord(term) && !name?.terms.includes(term));
  return { terms, name, extraWords };
}

/** Decides whether a later clause is another exercise, or a remark on the one before it. */
function isNextExercise({ terms, name, extraWords }, nextClause, segment) {
  const leadingWords = extraWords.filter((word) => word.start < name.terms[0].start);
  if (hasWordIn(leadingWords, ADVICE_WORDS) || leadingWords.some(({ value }) => value === 'or'))
    return false;
  const isBareName = extraWords.length === 0 && !terms.some(isQuantity);
  const valueTerms = isBareName && nextClause && !nextClause.name ? nextClause.terms : terms;
  if (name.terms.every(({ value }) => VARIANT_WORDS.has(value)) && !hasScheme(terms)) return false;
  if (name.certainty === 'unknown') {
    const isPlain =
      leadingWords.length === 0 &&
      name.terms[0].value !== 'warm up' &&
      !hasWordIn(name.terms, NON_EXERCISE_WORDS);
    const isNameFirst = (part) =>
      !part.terms.some((term) => isValue(term) && term.start < part.name.terms[0].start);
    return (
      isPlain &&
      hasScheme(valueTerms) &&
      segment.terms.some(isVolume) &&
      isNameFirst({ terms, name }) === isNameFirst(segment)
    );
  }
  if (hasScheme(valueTerms) && (name.entry || !CUE_MOVEMENT_WORDS.has(name.terms[0].value)))
    return true;
  const isRecovery =
    name.entry?.pattern === 'cardio' &&
    (hasWordIn(terms, RECOVERY_WORDS) ||
      (hasScheme(segment.terms) &&
        segment.name.entry?.pattern === 'cardio' &&
        /^(walk|jog)$/.test(name.entry.id)));
  const isCue =
    CUE_MOVEMENT_WORDS.has(name.terms[0].value) &&
    (name.certainty !== 'known' || (isBareName && name.terms.length === 1));
  const endsInMovement = name.certainty === 'known' || MOVEMENT_WORDS.has(name.terms.at(-1).value);
  if (isRecovery || isCue || leadingWords.length > 3) return false;
  if (terms.some(isVolume))
    return (
      Boolean(name.entry) || (endsInMovement && !CUE_MOVEMENT_WORDS.has(name.terms.at(-1).value))
    );
  return isBareName && endsInMovement && Boolean(name.entry) && !/^[./!]$/.test(terms[0].value);
}

/** "Rings, support hold 30s" has a comma inside its name. */
function continuesName(segment, { terms, name }) {
  const isOnlyVariant =
    segment.terms.length <= 2 &&
    segment.terms.every(isWord) &&
    hasWordIn(segment.terms, VARIANT_WORDS) &&
    segment.name?.certainty !== 'known';
  return isOnlyVariant && terms[0].value === ',' && Boolean(name) && name.terms[0] === terms[1];
}

/** Chat before the first exercise ("Hey Sam, squats 3x5") must not become its name. */
function isChatBeforeName(segment, clause) {
  return (
    segment.name.certainty === 'unknown' &&
    clause.name.certainty !== 'unknown' &&
    !hasScheme(segment.terms)
  );
}

/**
 * Splits a line's terms into segments that each name at most one exercise:
 * `{ terms, name, isPaired }`, where `isPaired` marks a superset with the segment before.
 */
export function splitIntoSegments(terms, text) {
  const clauses = splitOutsideBrackets(terms, (_, index, clause) =>
    startsClause(terms, index, clause, text),
  ).map((clauseTerms) => readClause(clauseTerms, text));
  const segments = [];
  clauses.forEach((clause, index) => {
    const segment = segments.at(-1);
    const startsSentence = /^[.!?]$/.test(clause.terms[0].value);
    if (segment && continuesName(segment, clause)) {
      clause.name = {
        ...clause.name,
        terms: [...segment.terms, clause.terms[0], ...clause.name.terms],
      };
      segment.name = null;
    }
    const isNew =
      !segment ||
      (clause.name && !segment.name && startsSentence && clause.name.entry) ||
      (clause.name &&
        segment.name &&
        (isChatBeforeName(segment, clause) || isNextExercise(clause, clauses[index + 1], segment)));
    const namesSegment =
      !isNew &&
      !segment.name &&
      clause.name &&
      (clause.name.entry || (!segment.terms.some(isVolume) && clause.terms.some(isVolume)));
    markEvidence(clause.terms, isNew || namesSegment ? clause.name : null);
    if (isNew) {
      segments.push({
        terms: clause.terms,
        name: clause.name,
        isPaired: PAIRING_WORDS.has(clause.terms[0].value) || Boolean(clause.terms[0].isPairing),
      });
    } else {
      segment.terms.push(...clause.terms);
      if (namesSegment) segment.name = clause.name;
    }
  });
  return segments.map((segment) => ({
    ...segment,
    name: segment.name && includeVariant(segment.name, segment.terms),
  }));
}
