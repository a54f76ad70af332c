// What the quantities of a line say by their units and labels alone.
import { isQuantity, isWord } from './terms.js';

const VOLUME_UNITS = new Set([null, 'reps', 'count', 'repMax', 'seconds', 'meters', 'm', 'k']);
const VOLUME_LABELS = new Set([null, 'reps', 'duration', 'distance']);
const SET_UNITS = new Set(['sets', 'rounds', 'times']);

export const isWeight = (term) => term?.unit === 'kg' || term?.unit === 'lb';
export const isIntensity = (term) => isWeight(term) || term?.unit === 'percent';

/** A quantity that may prescribe something, as opposed to a number within a remark. */
export const isValue = (term) => isQuantity(term) && term.evidence !== 'prose';

export function isSetCount(term) {
  return isValue(term) && (SET_UNITS.has(term.unit) || SET_UNITS.has(term.label));
}

/** A value that may be reps, a time or a distance. */
export function isVolume(term) {
  return isValue(term) && VOLUME_UNITS.has(term.unit) && VOLUME_LABELS.has(term.label);
}

function isProductSign(term, index, terms) {
  return term.type === 'times' && isValue(terms[index - 1]) && isValue(terms[index + 1]);
}

/** Tells whether `terms` hold a product such as "3x10", or a set count together with a volume. */
export function hasScheme(terms) {
  return terms.some(isProductSign) || (terms.some(isSetCount) && terms.some(isVolume));
}

/** Describes a line up to its last number, with each run of words as one: "w q x q". */
export function getSkeleton(terms) {
  return terms
    .slice(0, Math.max(terms.findLastIndex(isQuantity), terms.findIndex(isWord)) + 1)
    .filter((term, index) => !isWord(term) || !isWord(terms[index - 1]))
    .map(({ type, unit, label }) => `${type} ${label ?? (SET_UNITS.has(unit) || unit)}`)
    .join();
}
