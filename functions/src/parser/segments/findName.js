import { rankHeading } from '../headers/headings.js';
import { getDepthAfter, isContentWord, isQuantity, isWord } from '../terms.js';
import { hasScheme } from '../values.js';
import { ADVICE_WORDS, PROSE_WORDS, SET_LABEL_WORDS, VARIANT_WORDS } from '../vocabulary.js';
import { createWordSet, hasAnyOf, isOneOf } from '../wordSet.js';
import { createName, extractName } from './extractName.js';

const MAX_VARIANT_WORDS = 5;
const MAX_WORDS_PER_VARIANT_WORD = 3;
const MIN_NUMBER_IN_NAME = 45;
const ROLE_WORDS = createWordSet(
  'main primary secondary accessory accessories assistance supplemental finisher strength skill',
);

/** Returns the runs of consecutive words outside brackets. */
function listWordRuns(terms) {
  const runs = [];
  let depth = 0;
  terms.forEach((term, index) => {
    depth = getDepthAfter(term, depth);
    if (depth > 0 || !isWord(term)) return;
    if (index === 0 || !isWord(terms[index - 1])) runs.push([]);
    runs.at(-1).push(term);
  });
  return runs;
}

/** Tells whether `name` only leads up to `laterName`: "Cardio: 20 min bike", "Quads - leg press". */
function introducesName(name, laterName, terms) {
  const between = terms.slice(
    terms.indexOf(name.terms.at(-1)) + 1,
    terms.indexOf(laterName.terms[0]),
  );
  if (laterName.certainty === 'unknown') {
    return between.length === 1 && between[0].value === ':' && isOneOf(name.terms[0], ROLE_WORDS);
  }
  if (rankHeading(name.terms) !== null)
    return name.certainty === 'unknown' || !isQuantity(between[0]);
  // The "rotations" of "Ankle mobility: 10 rotations" only says what is counted.
  if (name.certainty !== 'unknown' || (!laterName.entry && laterName.terms.length === 1))
    return false;
  if (!between.some(isQuantity) || between.at(-1).value === 'of') return true;
  return isOneOf(between[0], ': with') && isQuantity(between.at(-1));
}

/** Extends `name` over a number that the catalogue knows as part of it: "180 jump squat". */
function includeLeadingNumber(name, terms, text) {
  const index = terms.indexOf(name.terms[0]);
  const number = index > 0 && terms[index - 1];
  if (!isQuantity(number) || number.unit || number.amount.min < MIN_NUMBER_IN_NAME) return name;
  const extended = createName([number, ...name.terms], text, 'unknown');
  return extended.certainty === 'known' ? extended : name;
}

/** The 6 of "Deep 6 push ups 3x6" is inside the name, since the sets and reps come after it. */
function joinAcrossNumber(name, laterName, terms) {
  const index = terms.indexOf(name.terms.at(-1)) + 1;
  const isInside = isQuantity(terms[index]) && terms[index + 1] === laterName.terms[0];
  return isInside && !name.entry && laterName.entry && hasScheme(terms.slice(index + 1))
    ? {
        ...laterName,
        certainty: 'likely',
        terms: [...name.terms, terms[index], ...laterName.terms],
      }
    : name;
}

/** Finds the name of the exercise in a clause, or returns null. */
export function findName(terms, text) {
  let chosen = null;
  for (const run of listWordRuns(terms)) {
    const name = extractName(run, text);
    if (name && (!chosen || introducesName(chosen, name, terms))) chosen = name;
    else if (name) chosen = joinAcrossNumber(chosen, name, terms);
  }
  return chosen && includeLeadingNumber(chosen, terms, text);
}

function describesVariant(words, isInsideName) {
  const variantCount =
    isInsideName && !hasAnyOf(words, SET_LABEL_WORDS) && words.some(isContentWord)
      ? 1
      : words.filter(({ value }) => VARIANT_WORDS.has(value)).length;
  const isShort =
    words.length <= Math.min(MAX_VARIANT_WORDS, variantCount * MAX_WORDS_PER_VARIANT_WORD);
  return (
    variantCount > 0 && isShort && !hasAnyOf(words, PROSE_WORDS) && !hasAnyOf(words, ADVICE_WORDS)
  );
}

/** Extends `name` over a variant that follows it: "Row (cable)", "Curl - EZ bar". */
export function includeVariant(name, terms, text) {
  const startIndex = terms.indexOf(name.terms.at(-1)) + 1;
  const isBracketed = terms[startIndex]?.type === 'open';
  if (!isBracketed && !isOneOf(terms[startIndex], '- ,')) return name;
  let endIndex = startIndex + 1;
  while (isWord(terms[endIndex]) || (isBracketed && isOneOf(terms[endIndex], ', -'))) endIndex += 1;
  const isUnclosed = isBracketed && terms[endIndex]?.type !== 'close';
  // In "Frogger - baby — 2x10", another separator ends the name, so the hyphen is part of it.
  const isInsideName =
    text[terms[startIndex].start] === '-' &&
    /[:–—]/.test(text[terms[endIndex]?.start]) &&
    isQuantity(terms[endIndex + 1]);
  const words = terms.slice(startIndex + 1, endIndex);
  const isRemark = terms[startIndex].value === ',' && hasAnyOf(words, 'between with');
  if (isUnclosed || isRemark || !describesVariant(words, isInsideName)) return name;
  return {
    ...name,
    terms: [...name.terms, ...terms.slice(startIndex, endIndex + (isBracketed ? 1 : 0))],
  };
}
