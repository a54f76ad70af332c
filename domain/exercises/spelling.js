import { distance } from 'fastest-levenshtein';
import { getCatalogue } from './catalogue.js';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const sortLetters = (word) => [...word].sort().join('');
const collapseRepeats = (word) => word.replace(/(.)\1/g, '$1');

// Short words get the strictest test: "beach" is one edit from "bench" without being a typo.
function isTypoOf(word, candidate) {
  const editCount = distance(word, candidate);
  if (editCount > 2) return false;
  const shorterLength = Math.min(word.length, candidate.length);
  if (editCount === 2) {
    if (shorterLength >= MIN_LENGTH_FOR_TWO_EDITS) return true;
    return shorterLength > 3 && sortLetters(word) === sortLetters(candidate);
  }
  if (word.length === candidate.length)
    return word.replace(/ing$/, '').length >= MIN_LENGTH_FOR_SUBSTITUTION;
  return (
    shorterLength >= MIN_LENGTH_FOR_ONE_EDIT || collapseRepeats(word) === collapseRepeats(candidate)
  );
}

const candidatesByShape = new Map();

/** Catalogue words with the same first letter as `word` and nearly its length. */
function getCandidates(word) {
  const shape = `${word[0]}${word.length}`;
  if (!candidatesByShape.has(shape)) {
    const candidates = [...getCatalogue().vocabulary].filter(
      (candidate) => candidate[0] === word[0] && Math.abs(candidate.length - word.length) <= 1,
    );
    candidatesByShape.set(shape, candidates);
  }
  return candidatesByShape.get(shape);
}

/** Returns the catalogue word that `word` misspells, or `word` itself. */
export function correctSpelling(word) {
  if (getCatalogue().vocabulary.has(word) || !/^[a-z]{4,20}$/.test(word)) return word;
  return getCandidates(word).find((candidate) => isTypoOf(word, candidate)) ?? word;
}
