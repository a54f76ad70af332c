import { isNumber, isTimes, isWord } from '../terms.js';
import { NUMBER_WORDS } from '../tokens/numberWords.js';
import { UNITS } from '../tokens/units.js';
import { createWordSet, isOneOf } from '../wordSet.js';

const RANGE_LINKS = createWordSet('- to through thru');
const LIST_LINKS = createWordSet(', / & + and');

/** Reads the number of a week or day. A number that starts a prescription ("3x5") is none. */
export function readOrdinal(tokens, index, isFirst) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const number = isNumber(token) ? Number(token.value) : NUMBER_WORDS.get(token?.value);
  if (!Number.isSafeInteger(number) || isTimes(next) || UNITS.has(next?.value)) return null;
  // In "Day 1 - 20 squats", the second number counts reps.
  const countsWords =
    !isFirst && token.isSpaced && isWord(next) && isOneOf(tokens[index - 1], '- ,');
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
    if (
      tokens[endIndex]?.value === '.' &&
      isWord(tokens[endIndex - 1]) &&
      isOneOf(tokens[endIndex + 1], LIST_LINKS)
    )
      endIndex += 1;
    const link = tokens[endIndex];
    const isRange = isOneOf(link, RANGE_LINKS);
    const linkLength = link?.value === ',' && isOneOf(tokens[endIndex + 1], LIST_LINKS) ? 2 : 1;
    const item =
      isRange || isOneOf(link, LIST_LINKS) ? readItem(tokens, endIndex + linkLength, false) : null;
    if (item === null) return { ranges, endIndex };
    if (isRange) ranges.at(-1).last = item;
    else ranges.push({ first: item, last: item });
    endIndex += linkLength + 1;
  }
}
