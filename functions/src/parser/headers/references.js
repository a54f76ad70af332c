import { isNumber, isSeparator, isWord } from '../terms.js';
import { createWordSet, hasAnyOf, isOneOf } from '../wordSet.js';
import { readDayLabel } from './dayLabel.js';
import { readWeekLabel } from './weekLabel.js';

const REFERENCE_WORDS = createWordSet('same repeat copy redo see as like ditto identical refer');
const NEUTRAL_WORDS = createWordSet(`
  do just the of from on for again exactly is workout session routine exercises training plan thing
  above per to we'll
`);

const isNeutral = ({ value }) => REFERENCE_WORDS.has(value) || NEUTRAL_WORDS.has(value);
const isLeadIn = (token) => isNeutral(token) || isSeparator(token) || token.type === 'open';

/**
 * Reads "same as Monday", "repeat week 1" or "same as above", or returns null. Where no day or
 * week is labelled, `words` may name a workout, and no words mean the previous one.
 */
export function readReference(tokens) {
  let index = 0;
  while (index < tokens.length && isLeadIn(tokens[index])) index += 1;
  const leadIn = tokens.slice(0, index);
  if (!hasAnyOf(leadIn, REFERENCE_WORDS)) return null;
  const label = readWeekLabel(tokens, index) ?? readDayLabel(tokens, index);
  const isLastWeek = tokens[index]?.value === 'last' && isOneOf(tokens[index + 1], 'week wk');
  const extraTokens = tokens
    .slice(label?.endIndex ?? index + (isLastWeek ? 2 : 0))
    .filter((token) => isNumber(token) || (isWord(token) && !isNeutral(token)));
  const isIdentified = label !== null || isLastWeek || hasAnyOf(leadIn, 'above ditto');
  return {
    weekdays: label?.weekdays ?? [],
    keys: label?.keys ?? [],
    weekNumbers: label?.weekNumbers ?? [],
    isLabelled: label !== null,
    isLastWeek,
    words: isIdentified ? [] : extraTokens.map(({ value }) => value),
    hasChanges: isIdentified && extraTokens.length > 0,
  };
}
