import { NUMBER_WORDS } from '../tokens/numberWords.js';
import { UNITS } from '../tokens/units.js';
import { createWordSet } from '../wordSet.js';

const RANGE_LINKS = createWordSet('- to through thru');
const LIST_LINKS = createWordSet(', / & + and');

/** Reads the number of a week or day. A number that starts a prescription ("3x5") is none. */
export function readOrdinal(tokens, index, isFirst) {
  const token = tokens[index];
  const next = tokens[index + 1];
  const number = token?.type === 'number' ? Number(token.value) : NUMBER_WORDS.get(token?.value);
  if (!Number.isInteger(number) || next?.type === 'times' || UNITS.has(next?.value)) return null;
  // In "Day 1 - 20 squats", the second number counts reps.
  const countsWords =
    !isFirst && token.isSpaced && next?.type === 'word' && /^[-,]$/.test(tokens[index - 1].value);
  return countsWords ? null : number;
}

/**
 * Reads a list with ranges, such as "1-3 & 5" or "Mon, Wed-Fri", whose items `readItem` knows.
 * Returns `{ ranges: [{ first, last }], endIndex }`, or null if no item is at `startIndex`.
 */
export function readRanges(tokens, startIndex, readItem) {
  const first = readItem(tokens, startIndex, true);
  if (first === null) return null;
  const ranges = [{ first, last: first }];
  let endIndex = startIndex + 1;
  for (;;) {
    const link = tokens[endIndex]?.value;
    const linkLength = link === ',' && LIST_LINKS.has(tokens[endIndex + 1]?.value) ? 2 : 1;
    const isLinked = RANGE_LINKS.has(link) || LIST_LINKS.has(link);
    const item = isLinked ? readItem(tokens, endIndex + linkLength, false) : null;
    if (item === null) return { ranges, endIndex };
    if (RANGE_LINKS.has(link)) ranges.at(-1).last = item;
    else ranges.push({ first: item, last: item });
    endIndex += linkLength + 1;
  }
}
