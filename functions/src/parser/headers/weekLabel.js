import { MAX_WEEK_COUNT } from '@chalkpost/domain/limits';
import { listRange } from '../../reading/arrays.js';
import { isWord } from '../terms.js';
import { createWordSet, isOneOf } from '../wordSet.js';
import { readOrdinal, readRanges } from './ordinals.js';

const MAX_LEAD_IN_TOKENS = 10;
const MAX_INITIAL_INDEX = 5;
const WEEK_NOUNS = createWordSet('week weeks wk wks w semana woche semaine');
const WEEK_LETTERS = ['a', 'b', 'c', 'd'];
// Before "week 3", these make it a remark about another time or part of a prescription.
const REFERRING_WORDS = createWordSet(`
  in on by after before until from as than like repeat every next last no not if then to at of the
  a per this x sets reps sec secs seconds min mins minutes
`);

/** Returns the week numbers of `ranges`, or null if there are more than a program can hold. */
function expandWeekRanges(ranges) {
  const count = ranges.reduce((sum, { first, last }) => sum + Math.max(last - first, 0) + 1, 0);
  if (count > MAX_WEEK_COUNT) return null;
  return [
    ...new Set(ranges.flatMap(({ first, last }) => listRange(first, Math.max(first, last) + 1))),
  ];
}

/** Reads "Week 2", "Week B" or "Weeks 1-3" as `{ weekNumbers, startIndex, endIndex }`, or null. */
export function readWeekLabel(tokens, startIndex) {
  const [noun, next] = [tokens[startIndex], tokens[startIndex + 1]];
  if (!isOneOf(noun, WEEK_NOUNS) || !next || (noun.value === 'w' && next.isSpaced)) return null;
  if (startIndex === 0 && WEEK_LETTERS.includes(next.value) && !isWord(tokens[2])) {
    return {
      weekNumbers: [WEEK_LETTERS.indexOf(next.value) + 1],
      startIndex,
      endIndex: 2,
      isLettered: true,
    };
  }
  const hasSign = next.value === '#' || (next.value === '.' && isOneOf(noun, 'wk wks'));
  const list = readRanges(tokens, startIndex + (hasSign ? 2 : 1), readOrdinal);
  return (
    list && { weekNumbers: expandWeekRanges(list.ranges), startIndex, endIndex: list.endIndex }
  );
}

/** Finds the weeks that a line introduces, also after a title: "Phase 1 (Weeks 1-2)". */
export function findWeekLabel(tokens) {
  const limit = Math.min(tokens.length, MAX_LEAD_IN_TOKENS);
  for (let index = 0; index < limit && !REFERRING_WORDS.has(tokens[index].value); index += 1) {
    // Late in a line, "W35" is a weight.
    const label =
      (index < MAX_INITIAL_INDEX || tokens[index].value !== 'w') && readWeekLabel(tokens, index);
    if (label) return label;
  }
  return null;
}
