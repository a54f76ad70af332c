import { findExercise } from './lookup.js';
import { matchWordSpans } from './mentions.js';
import { normalizeWords } from './words.js';

const MAX_KEY_LENGTH = 120;

/** Replaces each alias with its entry's id, so "slingshot bench" equals "slingshot bench press". */
function replaceAliases(words) {
  const replaced = [...words];
  for (const { entry, startIndex, endIndex } of matchWordSpans(words).reverse()) {
    replaced.splice(startIndex, endIndex - startIndex + 1, entry.id);
  }
  return replaced;
}

function encodeSymbols(name) {
  return ['symbols', ...[...name.trim()].map((symbol) => symbol.codePointAt(0).toString(16))];
}

/** Returns the identity under which sets of `name` are logged. It is valid as a Firestore key. */
export function getExerciseKey(name) {
  const entry = findExercise(name);
  if (entry) return entry.id;
  const words = normalizeWords(name);
  const parts = words.length > 0 ? replaceAliases(words) : encodeSymbols(name);
  // Folding can yield punctuation ("⒈" is "1."), and slicing can leave half a surrogate pair.
  return parts
    .join('-')
    .slice(0, MAX_KEY_LENGTH)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '-');
}
