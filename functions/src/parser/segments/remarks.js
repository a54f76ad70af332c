import { createWordSet, hasWordIn } from '../wordSet.js';
import {
  hasScheme,
  isContentWord,
  isQuantity,
  isSetCount,
  isValue,
  isVolume,
  isWord,
} from './terms.js';
import {
  ADVICE_WORDS,
  HISTORY_WORDS,
  NON_EXERCISE_WORDS,
  PROSE_WORDS,
  SET_LABEL_WORDS,
  VAGUE_WORDS,
} from './vocabulary.js';

const MAX_VAGUE_WORDS = 16;
const MAX_UNKNOWN_NAME_WORDS = 6;
const MAX_LEAD_IN_WORDS = 4;

const VAGUE_PAIRS = createWordSet(`
  some_kind some_sort as_before as_last like_last from_last like_before as_always i_sent i_showed
  we_did we_discussed we_talked the_pdf see_pdf see_attached your_choice you_know will_confirm
`);
const INSTRUCTION_WORDS = createWordSet('some finish then also plus few maybe optional');
// These can introduce an exercise as well as advice: "also add curls 3x10", "if you have time".
const SOFT_ADVICE_WORDS = createWordSet(`
  add hit can will we'll you'll should could would swap instead
`);

/** Tells whether `terms` point to work without spelling it out: "the thing from last week". */
export function isVague(terms) {
  const words = terms.filter(isWord);
  if (words.length > MAX_VAGUE_WORDS) return false;
  const isReassurance = words.some(({ value }) =>
    /^(if|swap|keep|good|great|nice|well|feels?|hurts?|let|eat|first|is|are|was|most)$/.test(value),
  );
  if (isReassurance) return false;
  const hasVaguePair = words.some((word, index) =>
    VAGUE_PAIRS.has(`${word.value} ${words[index + 1]?.value}`),
  );
  return hasVaguePair || hasWordIn(words, VAGUE_WORDS);
}

/** Tells whether a sentence without numbers asks for its exercise: "finish with some curls". */
export function asksForExercise({ terms, name }) {
  const leadIn = terms.filter((term) => term.start < name.terms[0].start);
  const isPlainRequest =
    leadIn.filter(isContentWord).length <= 1 && !hasWordIn(leadIn, ADVICE_WORDS);
  return Boolean(name.entry) && isPlainRequest && hasWordIn(leadIn, INSTRUCTION_WORDS);
}

function listLeadIn({ terms, name }) {
  const endOffset = Math.min(name.terms[0].start, terms.find(isQuantity)?.start ?? Infinity);
  const leadIn = terms.filter((term) => term.start < endOffset);
  const sentenceIndex = leadIn.findLastIndex(({ value }) => /^[.!?]$/.test(value));
  return leadIn.slice(sentenceIndex + 1).filter(isContentWord);
}

function judgeUnknownName(segment, leadIn) {
  const { terms, name } = segment;
  const isPlain = leadIn.length === 0 && name.terms.length <= MAX_UNKNOWN_NAME_WORDS;
  if (hasWordIn(name.terms, NON_EXERCISE_WORDS)) return 'remark';
  if (hasScheme(terms)) return isPlain ? 'exercise' : 'unsure';
  if (name.terms[0].value === 'or') return 'remark';
  const hasProse = terms.some((term) => isContentWord(term) && PROSE_WORDS.has(term.value));
  return isPlain &&
    !hasProse &&
    name.terms.length <= 4 &&
    terms.some((term) => isVolume(term) && term.evidence === 'strong')
    ? 'unconfirmed'
    : 'remark';
}

/**
 * Judges a segment that has a name and numbers. Returns `exercise`, `remark`, `unsure` (flag it)
 * or `unconfirmed` (an exercise only if it stands among exercises).
 */
export function judgeSegment(segment) {
  const { terms, name } = segment;
  const leadIn = listLeadIn(segment).filter(
    ({ value }) => !SET_LABEL_WORDS.has(value) || value === 'last',
  );
  const adviceWords = leadIn.filter(({ value }) => ADVICE_WORDS.has(value));
  const isAdvice = adviceWords.some(({ value }) => !SOFT_ADVICE_WORDS.has(value));
  const isHistory = hasWordIn(leadIn, HISTORY_WORDS) && (isAdvice || leadIn.length > 1);
  if (isHistory) return 'remark';
  if (adviceWords.length > 0 && (name.certainty === 'unknown' || !terms.some(isVolume)))
    return 'remark';
  if (name.certainty === 'unknown') return judgeUnknownName(segment, leadIn);
  if (isAdvice)
    return hasScheme(terms) &&
      !/^(alternative|sub|scale|e\.g|example|note|tip)/.test(adviceWords[0].value)
      ? 'unsure'
      : 'remark';
  if (hasScheme(terms)) return leadIn.length > 2 * MAX_LEAD_IN_WORDS ? 'unsure' : 'exercise';

  const firstValue = terms.find(isValue);
  const nameEnd = name.terms.at(-1).end;
  const isBuried =
    terms.filter(
      (term) => isContentWord(term) && term.start > nameEnd && term.start < firstValue.start,
    ).length > MAX_LEAD_IN_WORDS;
  const isWordy = terms.filter(isContentWord).length - name.terms.length > MAX_LEAD_IN_WORDS;
  if (
    (isBuried && !firstValue.unit) ||
    (isWordy && !terms.some((term) => isVolume(term) || isSetCount(term)))
  )
    return 'remark';
  const [from, to] =
    firstValue.start < name.terms[0].start
      ? [firstValue, name.terms[0]]
      : [name.terms.at(-1), firstValue];
  const gapWords = terms.filter(
    (term) =>
      term.start > from.start &&
      term.start < to.start &&
      isContentWord(term) &&
      PROSE_WORDS.has(term.value),
  );
  const isSentence =
    leadIn.length > MAX_LEAD_IN_WORDS || gapWords.length > 1 || name.terms.length > 8;
  const isStory =
    terms.filter(isWord).length > MAX_VAGUE_WORDS &&
    hasWordIn(leadIn, PROSE_WORDS) &&
    terms.some(({ value }) => value === 'i');
  const isInOtherSentence =
    leadIn.length > 0 &&
    terms.some(
      (term) => /^[.!?]$/.test(term.value) && term.start > from.start && term.start < to.start,
    );
  if (isStory || isInOtherSentence) return 'remark';
  const isChatty = leadIn.some(({ value }) => PROSE_WORDS.has(value)) || gapWords.length > 0;
  if (isSentence || (isChatty && !(name.entry && terms.some(isVolume)))) return 'remark';
  return 'exercise';
}
