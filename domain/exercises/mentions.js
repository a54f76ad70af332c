import { getCatalogue } from './catalogue.js';
import { correctSpelling } from './spelling.js';
import { locateWords } from './words.js';

const MAX_NAME_WORDS = 5;

const CONNECTING_WORDS = new Set(['a', 'and', 'in', 'the', 'to']);

// Compact keys that name an exercise on their own but rarely do inside a sentence.
const EVERYDAY_KEYS = new Set(
  `arnold bicycle butterfly calf chin clean cycle dead du farmer getup goodmorning hammer hang
  incline interval lateral march military ride romanian ski skull spin spinning stair sumo updown
  vacuum`.split(/\s+/),
);

function findLongestMatch(values, startIndex) {
  const { byCompactKey } = getCatalogue();
  const lastIndex = Math.min(values.length, startIndex + MAX_NAME_WORDS) - 1;
  let match = null;
  let key = '';
  for (let endIndex = startIndex; endIndex <= lastIndex; endIndex += 1) {
    key += values[endIndex];
    const entry = byCompactKey.get(key);
    if (entry && !EVERYDAY_KEYS.has(key)) match = { entry, startIndex, endIndex };
  }
  return match;
}

function isIdiomaticRow(values, index) {
  return values[index] === 'row' && values[index - 1] === 'a' && values[index - 2] === 'in';
}

/** Finds catalogue names in a list of normalized words, longest first and without overlaps. */
export function matchWordSpans(values) {
  const matches = [];
  for (let index = 0; index < values.length; index += 1) {
    const match = isIdiomaticRow(values, index) ? null : findLongestMatch(values, index);
    if (!match) continue;
    matches.push(match);
    index = match.endIndex;
  }
  return matches;
}

/** Tells whether any word of `text` occurs in a catalogue name, as "cable" and "wall" do. */
export function hasExerciseWord(text) {
  const { vocabulary } = getCatalogue();
  return locateWords(text).some(
    ({ value }) => !CONNECTING_WORDS.has(value) && vocabulary.has(correctSpelling(value)),
  );
}

/** Returns the entries named within `text`, in order, each with `matchedText` and its `offset`. */
export function findExerciseMentions(text) {
  const words = locateWords(text);
  const values = words.map((word) => correctSpelling(word.value));
  return matchWordSpans(values).map(({ entry, startIndex, endIndex }) => ({
    ...entry,
    matchedText: text.slice(words[startIndex].start, words[endIndex].end),
    offset: words[startIndex].start,
  }));
}
