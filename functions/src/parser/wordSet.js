/** Builds a Set from whitespace-separated words. An underscore joins the words of a phrase. */
export function createWordSet(words) {
  return new Set(
    words
      .trim()
      .split(/\s+/)
      .map((word) => word.replaceAll('_', ' ')),
  );
}

const wordSetsByLiteral = new Map();

function toWordSet(words) {
  if (typeof words !== 'string') return words;
  return (
    wordSetsByLiteral.get(words) ?? wordSetsByLiteral.set(words, createWordSet(words)).get(words)
  );
}

/** Tells whether the value of `term` is in `words`, a word set or a string literal of words. */
export function isOneOf(term, words) {
  return term !== undefined && toWordSet(words).has(term.value);
}

/** Tells whether any of `terms` is one of `words`. */
export function hasAnyOf(terms, words) {
  const wordSet = toWordSet(words);
  return terms.some((term) => wordSet.has(term.value));
}

/** Builds a Map from each word to its key in `wordsByKey`: `{ kg: 'kg kilo' }`. */
export function createWordMap(wordsByKey) {
  return new Map(
    Object.entries(wordsByKey).flatMap(([key, words]) =>
      [...createWordSet(words)].map((word) => [word, key]),
    ),
  );
}
