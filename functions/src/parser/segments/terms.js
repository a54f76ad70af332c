import { FILLER_WORDS } from './vocabulary.js';

const VOLUME_UNITS = new Set([null, 'reps', 'count', 'repMax', 'seconds', 'meters', 'm', 'k']);
const VOLUME_LABELS = new Set([null, 'reps', 'duration', 'distance']);
const SET_UNITS = new Set(['sets', 'rounds', 'times']);

export const isWord = (term) => term?.type === 'word';
export const isQuantity = (term) => term?.type === 'quantity';
export const isContentWord = (term) => isWord(term) && !FILLER_WORDS.has(term.value);

/** A quantity that may prescribe something, as opposed to a number within a remark. */
export const isValue = (term) => isQuantity(term) && term.evidence !== 'prose';

export function isSetCount(term) {
  return isQuantity(term) && (SET_UNITS.has(term.unit) || SET_UNITS.has(term.label));
}

/** A value that may be reps, a time or a distance. */
export function isVolume(term) {
  return isValue(term) && VOLUME_UNITS.has(term.unit) && VOLUME_LABELS.has(term.label);
}

/** Tells whether `terms` hold a product such as "3x10", or a set count together with a volume. */
export function hasScheme(terms) {
  const isProduct = (term, index) =>
    term.type === 'times' && isValue(terms[index - 1]) && isValue(terms[index + 1]);
  return (
    terms.some(isProduct) ||
    (terms.some((term) => isValue(term) && isSetCount(term)) && terms.some(isVolume))
  );
}

/** Returns the source text of `terms`, which are consecutive terms of `text`. */
export function sliceText(text, terms) {
  return terms.length > 0 ? text.slice(terms[0].start, terms.at(-1).end) : '';
}

/** Drops the terms for which `isEdge` holds from both ends of `terms`. */
export function trimTerms(terms, isEdge) {
  const startIndex = terms.findIndex((term) => !isEdge(term));
  return startIndex < 0
    ? []
    : terms.slice(startIndex, terms.findLastIndex((term) => !isEdge(term)) + 1);
}

/** Splits `terms` before each term outside brackets for which `startsPart` holds. */
export function splitOutsideBrackets(terms, startsPart) {
  const parts = [];
  let depth = 0;
  terms.forEach((term, index) => {
    if (index === 0 || (depth === 0 && startsPart(term, index, parts.at(-1)))) parts.push([]);
    parts.at(-1).push(term);
    if (term.type === 'open') depth += 1;
    if (term.type === 'close' && depth > 0) depth -= 1;
  });
  return parts;
}
