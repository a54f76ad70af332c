const WEIGHTS = { bias: 6, stem: 1, stemPair: 0.8, wordClass: 1.2 };
const STOP_WORDS = new Set(['.', ',', 'a', 'an', 'the', 'and']);

/**
 * Returns a Map from each feature of a tagged text to its weight: word stems, pairs of adjacent
 * stems, and word classes. A word class carries what one example teaches to all its synonyms.
 */
export function extractFeatures({ stems, tags }) {
  const features = new Map([[':bias', WEIGHTS.bias]]);
  let previousTerm = '^';
  for (const stem of stems) {
    if (STOP_WORDS.has(stem)) continue;
    const term = stem.replace(/\d+/g, '#');
    features.set(term, WEIGHTS.stem);
    features.set(`${previousTerm} ${term}`, WEIGHTS.stemPair);
    previousTerm = term;
  }
  for (const { classes, qualifier } of tags) {
    for (const className of classes) {
      features.set(`${qualifier ?? 'plain'}:${className}`, WEIGHTS.wordClass);
    }
  }
  return features;
}
