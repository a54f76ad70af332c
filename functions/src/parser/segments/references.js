import { createWordSet } from '../wordSet.js';
import { readDayLabel } from './dayHeader.js';
import { readWeekLabel } from './weekHeader.js';

const REFERENCE_WORDS = createWordSet('same repeat copy redo see as like ditto');
const NEUTRAL_WORDS = createWordSet(`
  same repeat copy redo see as like ditto do just the of from on for again exactly is workout session
  routine exercises training plan thing above
`);

/**
 * Reads "same as Monday", "repeat week 1" or "same as above". Returns
 * `{ weekdays, keys, weekNumbers, words, hasChanges }` or null; `words` may name a workout.
 */
export function readReference(tokens) {
  let index = 0;
  while (NEUTRAL_WORDS.has(tokens[index]?.value) || /^(separator|open)$/.test(tokens[index]?.type))
    index += 1;
  const leadIn = tokens.slice(0, index).map(({ value }) => value);
  if (!leadIn.some((value) => REFERENCE_WORDS.has(value))) return null;
  const label = readWeekLabel(tokens, index) ?? readDayLabel(tokens, index);
  const extraTokens = tokens
    .slice(label?.endIndex ?? index)
    .filter(
      ({ type, value }) => type === 'number' || (type === 'word' && !NEUTRAL_WORDS.has(value)),
    );
  const isPrevious =
    leadIn.includes('above') || leadIn.includes('ditto') || extraTokens.length === 0;
  return {
    weekdays: label?.weekdays ?? [],
    keys: label?.keys ?? [],
    weekNumbers: label?.weekNumbers ?? [],
    isLabelled: Boolean(label),
    words: label || isPrevious ? [] : extraTokens.map(({ value }) => value),
    hasChanges: (Boolean(label) || isPrevious) && extraTokens.length > 0,
  };
}
