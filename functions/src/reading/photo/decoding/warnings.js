import { findExercise, findExerciseMentions } from '@chalkpost/domain/exercises';
import { hasPrescription } from '../../outline/labels.js';
import { createCheckReason, FAINT_NUMBER, HARD_TO_READ } from '../reasons.js';
import { findMaximum, getSum } from '../statistics.js';
import { decodeGreedily, listLikeliestCharacters } from './ctc.js';
import { getTokenCost, isNumber, isWord, LABEL_COST, tokenize } from './languageModel.js';
import { getLexicon } from './lexicon.js';
import { IMPLAUSIBLE_COST, isListMarker, isUnit } from './numberCosts.js';

// `maxRivalShare` is the share of the posterior that readings with other numbers may hold. One
// view is judged strictly, because its warning only leads to a second view.
const SINGLE_VIEW_LIMITS = { maxRivalShare: 0.05, minDigitProbability: 0.85 };
const MULTI_VIEW_LIMITS = { maxRivalShare: 0.15, minDigitProbability: 0.6 };
const MAX_QUOTED_WORD_COUNT = 3;
const MIN_LOG_LIKELIHOOD_PER_CHARACTER = -0.4;
const END_FRAME_COUNT = 11;
const LOOK_ALIKE_IN_WORD = /(?<=[a-wyz])[01](?=[aeiouy])/gi; // "Cab1e f1y"

/** Returns each number of `text` with the initial of its unit, so "60 lb" equals "60lbs". */
function listQuantities(text) {
  const tokens = tokenize(text);
  return tokens.flatMap((number, index) => {
    const unit = isUnit(tokens[index + 1]) ? tokens[index + 1][0] : '';
    const isQuantity = isNumber(number) && !isListMarker(tokens, index + 1);
    return isQuantity ? [{ number, key: number.replace(',', '.') + unit }] : [];
  });
}

function getSignature({ text }) {
  return String(listQuantities(text).map(({ key }) => key));
}

/** Returns a likely enough candidate whose numbers differ from the best one's, if there is one. */
function findRival(candidates, maxShare) {
  const [best] = candidates;
  const signature = getSignature(best);
  const rivals = candidates.filter((candidate) => getSignature(candidate) !== signature);
  const getMass = (group) => getSum(group.map(({ score }) => Math.exp(score - best.score)));

  if (getMass(rivals) > maxShare * getMass(candidates)) return rivals[0];

  const viewWinners = best.logLikelihoods.map((_, viewIndex) =>
    findMaximum(candidates, (item) => item.logPrior + item.logLikelihoods[viewIndex]),
  );
  // The prior may repair a malformed reading, but may not quietly overrule a well-formed one.
  const literal = findMaximum(candidates, (item) => getSum(item.logLikelihoods));
  const contenders = findMalformedText(literal.text) ? viewWinners : [...viewWinners, literal];
  return contenders.find((contender) => rivals.includes(contender));
}

function hasFaintDigit(frames, minProbability) {
  const text = decodeGreedily(frames).replace(LOOK_ALIKE_IN_WORD, '_');
  return listLikeliestCharacters(frames).some(
    ([, probability], index) => isNumber(text[index]) && probability < minProbability,
  );
}

/** A box ends close to its ink, so a long blank run at either end is a skipped word or number. */
function hasUnreadEnd(frames) {
  const ends = [frames.slice(0, END_FRAME_COUNT), frames.slice(-END_FRAME_COUNT)];
  return ends.some((endFrames) => !decodeGreedily(endFrames).trim());
}

/** Returns why the first of the ranked `candidates` may be misread, or null. */
export function findWarning(candidates, views) {
  const limits = views.length > 1 ? MULTI_VIEW_LIMITS : SINGLE_VIEW_LIMITS;
  const [{ text, logLikelihoods }] = candidates;
  if (Math.max(...logLikelihoods) < MIN_LOG_LIKELIHOOD_PER_CHARACTER * (text.length + 4)) {
    return HARD_TO_READ;
  }
  const hasNumber = /\d/.test(text);
  if (hasNumber ? views.every(hasUnreadEnd) : views.some(hasUnreadEnd)) return HARD_TO_READ;
  const rival = findRival(candidates, limits.maxRivalShare);
  if (!rival) {
    const isFaint = views.every((frames) => hasFaintDigit(frames, limits.minDigitProbability));
    return isFaint && hasNumber ? FAINT_NUMBER : null;
  }
  const rivalQuantities = listQuantities(rival.text);
  const disputed = listQuantities(text).find(
    ({ key }, index) => key !== rivalQuantities[index]?.key,
  );
  return disputed ? createCheckReason(disputed.number) : HARD_TO_READ;
}

function isMalformed(token, index, tokens) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (isNumber(token)) return getTokenCost(tokens, index) >= IMPLAUSIBLE_COST;
  if (token === 'x' || token === '@') return !isNumber(next) && !getLexicon().wordCosts.has(next);
  const isLabel = index === 0 && token.length === 1;
  const isSymbolAfterUnit = !isWord(token) && isUnit(previous);
  const isBesideNumber =
    isSymbolAfterUnit || (isNumber(previous) && index > 1) || (isNumber(next) && token.length < 3);
  const isStrayLetter =
    isWord(token) && token.length === 1 && getTokenCost(tokens, index) > LABEL_COST;
  return (
    isBesideNumber && !isLabel && (isStrayLetter || getTokenCost(tokens, index) >= IMPLAUSIBLE_COST)
  );
}

/** Returns the part of `text` that breaks the prescription grammar, such as "3x" or "8250kg". */
export function findMalformedText(text) {
  const words = text.split(' ');
  const wordsByToken = words.flatMap((word) => tokenize(word.toLowerCase()).map(() => word));
  return wordsByToken[tokenize(text.toLowerCase()).findIndex(isMalformed)] ?? null;
}

/** Returns the suspect words of a line whose exercise name is partly or wholly unknown, or null. */
export function findUnknownName(text) {
  const isKnown = (word) => getLexicon().wordCosts.has(word.toLowerCase());
  const [mention] = findExerciseMentions(text);
  if (mention) {
    // A misread modifier turns "Inverted row" into another exercise.
    const modifiers = text.slice(0, mention.offset).match(/[a-z]{3,}/gi) ?? [];
    return modifiers.find((word) => !isKnown(word)) ?? null;
  }
  const words = (text.match(/[a-z]{2,}/gi) ?? []).filter((word) => !isUnit(word.toLowerCase()));
  if (findExercise(words.join(' '))) return null;
  // Without numbers it is a note, unless no word is known, as in a misread day heading.
  if (!/\d/.test(text) && words.some(isKnown)) return null;
  const suspects = hasPrescription(text) ? words : words.filter((word) => !isKnown(word));
  return suspects.slice(0, MAX_QUOTED_WORD_COUNT).join(' ') || null;
}
