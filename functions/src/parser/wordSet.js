/** Builds a Set from whitespace-separated words. An underscore joins the words of a phrase. */
export function createWordSet(words) {
  return new Set(
    words
      .trim()
      .split(/\s+/)
      .map((word) => word.replaceAll('_', ' ')),
  );
}

/** Tells whether any of `terms` (or tokens) has a value in `wordSet`. */
export function hasWordIn(terms, wordSet) {
  return terms.some((term) => wordSet.has(term.value));
}
