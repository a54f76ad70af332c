import { createWordSet, hasWordIn } from '../wordSet.js';
import { isContentWord, isQuantity } from './terms.js';
import { ADVICE_WORDS, GROUP_WORDS, HISTORY_WORDS, SET_LABEL_WORDS } from './vocabulary.js';

const MAX_BRACKETED_WORDS = 7;

// A number just before one of these describes how to move: "3 sec down", "10% incline".
const CUE_WORDS = createWordSet(`
  pause pauses squeeze eccentric eccentrics negative lower lowering descent down up out concentric
  incline grade gradient effort pace speed intensity box deficit step blocks target heavier lighter
  from short before after apart
`);

function isCueNumber(term, next, name) {
  if (term.label || !next || !CUE_WORDS.has(next.value) || next === name?.terms[0]) return false;
  return term.unit === 'percent'
    ? next.value !== 'intensity'
    : next.value === 'pace' ||
        (term.unit !== 'reps' && /^(heavier|lighter|box|deficit|target)$/.test(next.value));
}

/** Returns the index at which a long comment in brackets follows the sets, or Infinity. */
function findBracketedComment(terms) {
  const openIndex = terms.findLastIndex(({ value }) => value === '(');
  const isComment =
    openIndex > 0 &&
    terms.at(-1).type === 'close' &&
    terms.slice(openIndex).filter(isContentWord).length > MAX_BRACKETED_WORDS &&
    terms.slice(0, openIndex).some(isQuantity);
  return isComment ? openIndex : Infinity;
}

/**
 * Rates each quantity of a clause by its surroundings. It is `strong` in a plain prescription,
 * `weak` among other words, where it may fill a gap but causes no doubt, and `prose` in advice.
 */
export function markEvidence(terms, name) {
  const nameTerms = name?.terms ?? [];
  const commentIndex = findBracketedComment(terms);
  let evidence = 'strong';
  terms.forEach((term, index) => {
    const next = terms[index + 1];
    if (nameTerms.includes(term)) {
      if (isQuantity(term)) term.evidence = 'prose';
      evidence = 'strong';
    } else if (term.type === 'open' || term.type === 'close' || term.type === 'separator') {
      // After a value, "Level: 3" is a setting that the parser does not know.
      const isUnknownLabel =
        evidence === 'weak' && term.value === ':' && terms.findIndex(isQuantity) < index;
      const continuesAdvice =
        (evidence === 'prose' || isUnknownLabel) &&
        (term.value === ':' || (term.type === 'separator' && !term.isSpaced && !next?.isSpaced));
      if (!continuesAdvice) evidence = 'strong';
    } else if (isQuantity(term)) {
      const isChained = terms[index - 1]?.type === 'times' || terms[index - 1]?.type === 'at';
      // The only sets and reps after a name are its own, whatever words come between.
      const isFirstProduct =
        name && next?.type === 'times' && terms.findIndex(isQuantity) === index;
      if (isFirstProduct && evidence === 'prose' && !hasWordIn(terms, HISTORY_WORDS))
        evidence = 'weak';
      const precedesWords = isContentWord(next) && next !== nameTerms[0] && !isChained;
      term.evidence = evidence === 'strong' && precedesWords ? 'weak' : evidence;
      term.followsWords = evidence === 'weak';
      term.isCue =
        CUE_WORDS.has(next?.value) ||
        next?.value === 'hold' ||
        CUE_WORDS.has(terms[index - 1]?.value);
      if (index > commentIndex && term.label !== 'rest') term.evidence = 'prose';
      if (isCueNumber(term, next, name) && terms[index - 1]?.type !== 'times')
        term.evidence = 'prose';
    } else if (term.type === 'word' && (ADVICE_WORDS.has(term.value) || term.value === 'or')) {
      const precedesName = nameTerms.length > 0 && term.start < nameTerms[0].start;
      if (!precedesName) evidence = 'prose';
    } else if (isContentWord(term) && evidence === 'strong') {
      const isStructural = SET_LABEL_WORDS.has(term.value) || GROUP_WORDS.has(term.value);
      if (!isStructural) evidence = 'weak';
    }
  });
}
