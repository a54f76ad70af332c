import { isQuantity, isSetCount, isWord } from './terms.js';
import { FILLER_WORDS, GROUP_WORDS } from './vocabulary.js';

const isRounds = (term) => isQuantity(term) && (term.unit === 'rounds' || term.label === 'rounds');
const isMinutes = (term) => isQuantity(term) && (term.factor === 60 || term.spelling === ':');

/** "AMRAP" beside minutes is a time cap for a circuit, not a set to failure. */
export function isTimeCap(term, index, terms) {
  if (term.value !== 'amrap' || terms[index - 1]?.type === 'times') return false;
  const isBareNumber = isQuantity(terms[index + 1]) && terms[index + 1].unit === null;
  return (
    isBareNumber ||
    terms
      .slice(Math.max(index - 1, 0), index + 3)
      .some((other) => isMinutes(other) && other.label !== 'rest')
  );
}

/** Tells whether `term` shows that several exercises are done together. */
export function opensBlock(term, index, terms) {
  return (
    isRounds(term) ||
    term.value === 'emom' ||
    term.label === 'interval' ||
    (isWord(term) && GROUP_WORDS.has(term.value)) ||
    isTimeCap(term, index, terms)
  );
}

/**
 * Returns how many terms before `nameTerm` describe the block that the line's exercises form,
 * as in "5 rounds of", "EMOM 10 min:" or "3 sets:". Returns 0 if there is no such prefix.
 */
export function measureBlockPrefix(terms, nameTerm) {
  const leadIn = terms.slice(0, terms.indexOf(nameTerm));
  const colonIndex = leadIn.findLastIndex((term) => term.value === ':');
  const isSetsLabel =
    colonIndex > 0 &&
    (isSetCount(leadIn[colonIndex - 1]) || leadIn[colonIndex - 1].type === 'times');
  const openerIndex = leadIn.findLastIndex(opensBlock);
  if (isSetsLabel || (openerIndex >= 0 && colonIndex > openerIndex)) return colonIndex + 1;
  if (openerIndex < 0) return 0;
  let length = openerIndex + 1;
  const isTimed =
    /^(emom|amrap)$/.test(leadIn[openerIndex].value) && !isMinutes(leadIn[openerIndex - 1]);
  if (leadIn[length]?.type === 'times' || (isTimed && /^(for|in)$/.test(leadIn[length]?.value)))
    length += 2;
  else if (isTimed && isQuantity(leadIn[length])) length += 1;
  const isGlue = (term) =>
    term.type === 'separator' || FILLER_WORDS.has(term.value) || term.value === 'time';
  while (length < leadIn.length && isGlue(leadIn[length])) length += 1;
  return Math.min(length, leadIn.length);
}
