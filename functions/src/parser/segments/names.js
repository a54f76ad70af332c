import { createWordSet } from '../wordSet.js';
import { rankHeading } from './headings.js';
import { recognizeExercise } from './recognition.js';
import { isContentWord, isQuantity, isWord, sliceText, trimTerms } from './terms.js';
import {
  ADVICE_WORDS,
  FILLER_WORDS,
  GROUP_WORDS,
  MOVEMENT_WORDS,
  NAME_FILLER_WORDS,
  PROSE_WORDS,
  SET_LABEL_WORDS,
  SHARED_SCOPE_WORDS,
  VARIANT_WORDS,
} from './vocabulary.js';

const MAX_VARIANT_WORDS = 5;
const MIN_NUMBER_IN_NAME = 45;
const EDGE_WORDS = createWordSet('or from into per by top_set back_off work_up superset between');

const isProse = ({ value, isCompound }) =>
  !isCompound && (PROSE_WORDS.has(value) || ADVICE_WORDS.has(value));
const isEdge = ({ value, isCompound }) =>
  !isCompound &&
  (EDGE_WORDS.has(value) || (FILLER_WORDS.has(value) && !NAME_FILLER_WORDS.has(value)));
const isStructural = ({ value }) =>
  SET_LABEL_WORDS.has(value) || GROUP_WORDS.has(value) || SHARED_SCOPE_WORDS.has(value);

const mayFollowName = (word) =>
  !isProse(word) || /^(progression|drop|stop|under)$/.test(word.value);

/** Returns the runs of consecutive words outside brackets. */
function listWordRuns(terms) {
  const runs = [];
  let depth = 0;
  terms.forEach((term, index) => {
    if (term.type === 'open') depth += 1;
    if (term.type === 'close' && depth > 0) depth -= 1;
    if (depth > 0 || !isWord(term)) return;
    if (!isWord(terms[index - 1])) runs.push([]);
    runs.at(-1).push(term);
  });
  return runs;
}

/** Returns the first and last index of the words of `run` that show it to be an exercise. */
function findCore(run, text) {
  const [mention] = recognizeExercise(sliceText(text, run)).mentions;
  if (!mention) {
    const index = run.findIndex((word) => MOVEMENT_WORDS.has(word.value));
    return index < 0 ? null : [index, index];
  }
  const start = run[0].start + mention.offset;
  const end = start + mention.matchedText.length;
  return [run.findIndex((word) => word.end > start), run.findLastIndex((word) => word.start < end)];
}

function createName(words, text, certainty) {
  const { entry, mentions } = recognizeExercise(sliceText(text, words));
  return {
    terms: words,
    certainty: entry ? 'known' : certainty,
    entry: entry ?? chooseHeadMention(mentions, sliceText(text, words)),
  };
}

/** The last movement before any preposition decides: "bench dips", "dips on bench". */
function chooseHeadMention(mentions, nameText) {
  const prepositionOffset = nameText.search(/ (?:on|with|off|from|in|or|using) |\//i);
  const leading = mentions.filter(
    ({ offset }) => prepositionOffset < 0 || offset < prepositionOffset,
  );
  return leading.at(-1) ?? mentions[0] ?? null;
}

/** Cuts the name out of a run of words: "then do some goblet squats nice and slow". */
export function extractName(wholeRun, text) {
  const run = trimTerms(wholeRun, isEdge);
  if (!run.some(isContentWord)) return null;
  if (recognizeExercise(sliceText(text, wholeRun)).entry) return createName(wholeRun, text);
  if (recognizeExercise(sliceText(text, run)).entry) return createName(run, text);
  const core = findCore(run, text);
  const seedIndex = run.findIndex((word) => isContentWord(word) && !isProse(word));
  let [firstIndex, lastIndex] = core ?? [seedIndex, seedIndex];
  if (firstIndex < 0) return null;
  while (firstIndex > 0 && !isProse(run[firstIndex - 1])) firstIndex -= 1;
  while (lastIndex + 1 < run.length && mayFollowName(run[lastIndex + 1])) lastIndex += 1;
  const endsInPurpose = /^(warm up|cool down|finisher)$/.test(run[lastIndex].value);
  if (endsInPurpose && core?.[1] === lastIndex - 1) lastIndex -= 1;
  if (run[firstIndex].value === 'hold' && firstIndex < lastIndex) firstIndex += 1;
  const words = trimTerms(run.slice(firstIndex, lastIndex + 1), isEdge);
  const isNameWord = (word) =>
    isContentWord(word) &&
    !/^\d/.test(word.value) &&
    (!isStructural(word) || word.value === 'warm up');
  if (!words.some(isNameWord)) return null;
  return createName(words, text, core ? 'likely' : 'unknown');
}

/** Extends `name` over a number that the catalogue knows as part of it: "180 jump squat". */
function includeLeadingNumber(name, terms, text) {
  const previous = terms[terms.indexOf(name.terms[0]) - 1];
  if (!isQuantity(previous) || previous.unit || previous.amount.min < MIN_NUMBER_IN_NAME)
    return name;
  const extended = createName([previous, ...name.terms], text, 'unknown');
  return extended.certainty === 'known' ? extended : name;
}

/** Extends `name` over a variant that follows it: "Row (cable)", "Curl - EZ bar". */
export function includeVariant(name, terms) {
  const openIndex = terms.indexOf(name.terms.at(-1)) + 1;
  const opener = terms[openIndex];
  if (opener?.type !== 'open' && opener?.value !== '-' && opener?.value !== ',') return name;
  let endIndex = openIndex + 1;
  while (isWord(terms[endIndex]) || (opener.type === 'open' && terms[endIndex]?.value === ','))
    endIndex += 1;
  const words = terms.slice(openIndex + 1, endIndex);
  const variantCount = words.filter(({ value }) => VARIANT_WORDS.has(value)).length;
  const isVariant =
    words.length <= MAX_VARIANT_WORDS && variantCount > 0 && 3 * variantCount >= words.length;
  if (opener.type === 'open') {
    if (terms[endIndex]?.type !== 'close') return name;
    endIndex += 1;
  }
  return !isVariant || words.some(isProse)
    ? name
    : { ...name, terms: [...name.terms, ...terms.slice(openIndex, endIndex)] };
}

/** In "Cardio: 20 min bike" or "Quads - leg press", the first words label the name after them. */
function isLabel(name, laterName, terms) {
  const nextIndex = terms.indexOf(name.terms.at(-1)) + 1;
  const between = terms.slice(nextIndex, terms.indexOf(laterName.terms[0]));
  if (rankHeading(name.terms) !== null)
    return name.certainty === 'unknown' || !isQuantity(between[0]);
  if (name.certainty !== 'unknown') return false;
  if (!between.some(isQuantity)) return true;
  // "Finisher: 50 burpees" and "Round it off with 3 sets of dips".
  const leadsToValues = between[0].value === ':' || between[0].value === 'with';
  return (leadsToValues && isQuantity(between.at(-1))) || between.at(-1).value === 'of';
}

/**
 * Finds the exercise that a clause names: `{ terms, certainty, entry }` or null. `certainty` is
 * `known` (in the catalogue), `likely` (holds a known movement) or `unknown`.
 */
export function findName(terms, text) {
  let chosen = null;
  for (const run of listWordRuns(terms)) {
    const name = extractName(run, text);
    if (!name) continue;
    if (!chosen || (name.certainty !== 'unknown' && isLabel(chosen, name, terms))) chosen = name;
    if (chosen.certainty !== 'unknown' && rankHeading(chosen.terms) === null) break;
  }
  return chosen && includeLeadingNumber(chosen, terms, text);
}
