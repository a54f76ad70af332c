// An instruction gives numbers for the exercises around it: "4 rounds", "rest 90s", "all 3x10".
import {
  countContentWords,
  isContentWord,
  isQuantity,
  isSeparator,
  isSetCount,
  isTimes,
  isWord,
} from '../terms.js';
import {
  ADVICE_WORDS,
  FILLER_WORDS,
  GROUP_WORDS,
  NON_EXERCISE_WORDS,
  SHARED_SCOPE_WORDS,
} from '../vocabulary.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

export const MAX_INSTRUCTION_WORDS = 10;
const MAX_LEAD_IN_WORDS = 3;

const isMinutes = (term) =>
  isQuantity(term) && (term.factor === 60 || term.spelling === ':') && term.label !== 'rest';

/** "AMRAP" beside minutes is a time cap for a circuit, not a set to failure. */
export function isTimeCap(term, index, terms) {
  if (term.value !== 'amrap' || isTimes(terms[index - 1])) return false;
  const precedesBareNumber = isQuantity(terms[index + 1]) && terms[index + 1].unit === null;
  return precedesBareNumber || terms.slice(Math.max(index - 1, 0), index + 3).some(isMinutes);
}

export const isInterval = ({ value, label }) => value === 'emom' || label === 'interval';

/** Tells whether `term` shows that several exercises are done together, as a block. */
export function opensBlock(term, index, terms) {
  if (isWord(term)) return GROUP_WORDS.has(term.value);
  return (
    term.unit === 'rounds' ||
    term.label === 'rounds' ||
    isInterval(term) ||
    isTimeCap(term, index, terms)
  );
}

/** "All of these", "each exercise". */
export function speaksOfSeveralExercises(terms) {
  const isEachExercise = (term, index) =>
    isOneOf(term, 'each every per') &&
    isOneOf(terms[index + 1], 'exercise move movement station lift');
  return hasAnyOf(terms, SHARED_SCOPE_WORDS) || terms.some(isEachExercise);
}

export function isInstruction(terms) {
  const wordCount = countContentWords(terms);
  const quantityIndex = terms.findIndex(isQuantity);
  const leadIn = (quantityIndex < 0 ? terms : terms.slice(0, quantityIndex)).filter(isContentWord);
  const isAdvice = leadIn.some(
    (word) => ADVICE_WORDS.has(word.value) && !isOneOf(word, 'goal will should'),
  );
  if (
    isAdvice ||
    hasAnyOf(leadIn, "i'm used usually normally") ||
    wordCount > MAX_INSTRUCTION_WORDS
  )
    return false;
  if (terms.some(opensBlock) || speaksOfSeveralExercises(terms))
    return quantityIndex >= 0 || (wordCount <= MAX_LEAD_IN_WORDS && terms.some(opensBlock));
  if (
    quantityIndex < 0 ||
    leadIn.length > MAX_LEAD_IN_WORDS ||
    hasAnyOf(leadIn, NON_EXERCISE_WORDS)
  )
    return false;
  return (
    hasAnyOf(terms, 'repeat through') ||
    terms.filter(isQuantity).every((term) => isSetCount(term) || term.label)
  );
}

/** Returns how many terms after the opener at `index` give its count or its minutes. */
function measureOpenerAmount(terms, index) {
  const takesMinutes = isOneOf(terms[index], 'emom amrap') && !isMinutes(terms[index - 1]);
  const next = terms[index + 1];
  if (isTimes(next) || (takesMinutes && isOneOf(next, 'for in'))) return 2;
  return takesMinutes && isQuantity(next) ? 1 : 0;
}

/**
 * Returns how many of the terms before a line's first name describe the block that its exercises
 * form, as in "5 rounds of", "EMOM 10 min:" or "3 sets:". Returns 0 if none do.
 */
export function measureBlockPrefix(leadIn) {
  const colonIndex = leadIn.findLastIndex(({ value }) => value === ':');
  const openerIndex = leadIn.findLastIndex(opensBlock);
  const endsSetCount =
    colonIndex > 0 && (isSetCount(leadIn[colonIndex - 1]) || isTimes(leadIn[colonIndex - 1]));
  if (endsSetCount || (openerIndex >= 0 && colonIndex > openerIndex)) return colonIndex + 1;
  if (openerIndex < 0) return 0;
  let length = openerIndex + 1 + measureOpenerAmount(leadIn, openerIndex);
  const isGlue = (term) =>
    isSeparator(term) || isOneOf(term, FILLER_WORDS) || term?.value === 'time';
  while (isGlue(leadIn[length])) length += 1;
  return Math.min(length, leadIn.length);
}
