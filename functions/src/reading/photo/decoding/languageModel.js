import { getSum } from '../statistics.js';
import { getLexicon } from './lexicon.js';
import { getNumberCost, IMPLAUSIBLE_COST, isListMarker, isUnit } from './numberCosts.js';

export const LABEL_COST = 1;
const SHORT_WORD_COST = 1;
const SINGLE_LETTER_COST = 4;
const UNKNOWN_LETTER_COST = 0.4;
const PUNCTUATION_COST = 2;
const KNOWN_NAME_BONUS = 2.5;
const NAME_BEFORE_NUMBER = /[a-z][a-z -]*[a-z](?= ?\d)/;
const NUMBER_SUFFIX = /^(st|nd|rd|th|am|pm)$/;
const ORDER_LABEL = /^([a-h] [1-4.)]|\d [a-d]) ([.):-]|[a-z]{2})/;
const LABELLED_WORD = /^(day|week|block|phase|workout|session|plan)$/;

/** Spellings that are typical of a program (negative costs) or of a misreading. */
const PATTERN_COSTS = [
  [/(?<!\d)\d ?x ?\d/, -1], // "3x8"
  [/\((?:kg|lb|sec|min)s?\)/, -5], // "weight (lb)"
  [/(?<=[a-z]{2})\d/g, 1], // "dip5"
  [/\b\d(?!kg|lb|se[ct]|min|rep|rds|cal)[a-wyz]{3}/g, 3], // "5low"
  [/(?<=\d)(?: x|x )\d/g, 1], // "5 x20"
  [/(?<=\d)(?:[a-wyz]+| [a-wyz])\d/g, 3], // "65k9", "4x10 s5kg"
  [/^day(?![a-z]| ?\d| [a-e]\b)/g, 2.5], // "day - pull"
  [/(?<=\d ?)(?:k\b|#)/g, 2.5], // "40k"
  [/(?<=[a-z] )(?:kg|lb|sec)s?\b/g, 3], // "4s sec"
  [/\((?!.*\))/g, 3], // "(30kg"
  [/^[^(]{4,}\)/g, 3], // "weight 1lb)"
  [/(?<=\S)\||\|(?=\S)/g, 3], // "|0kg"
  [/[-.,:]$/g, 1],
];

/** Splits lower-case `text` into words, numbers and single symbols. */
export function tokenize(text) {
  return text.match(/[a-z]+|\d+(?:\.\d{1,2}(?!\d)|,\d{1,2}(?= ?kg))?|\S/g) ?? [];
}

export function isNumber(token = '') {
  return /^\d/.test(token);
}

export function isWord(token = '') {
  return /^[a-z]/.test(token);
}

function getWordCost(tokens, index) {
  const [previous, word, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const { wordCosts, pairs } = getLexicon();
  if (word === 'x' && !next) return IMPLAUSIBLE_COST;
  if (isNumber(previous) && isUnit(word)) return 0;
  if (pairs.has(`${previous === '-' ? tokens[index - 2] : previous} ${word}`)) return 0;
  if (word === 'x' && isNumber(next)) return isUnit(previous) ? 0 : PUNCTUATION_COST;
  if (isNumber(previous) && NUMBER_SUFFIX.test(word)) return PUNCTUATION_COST;
  if (word.length === 1) {
    const startsName = pairs.has(`${word} ${next === '-' ? tokens[index + 2] : next}`);
    const isOrderLabel = index <= 1 && ORDER_LABEL.test(tokens.slice(0, 3).join(' '));
    const isPerSide = [tokens.slice(index, index + 3), tokens.slice(index - 2, index + 1)].some(
      (part) => part.join('') === 'e/s',
    );
    const isLabel =
      startsName || isOrderLabel || isPerSide || (LABELLED_WORD.test(previous) && word <= 'e');
    return isLabel ? LABEL_COST : SINGLE_LETTER_COST;
  }
  if (wordCosts.has(word)) return wordCosts.get(word) + (word.length === 2 ? SHORT_WORD_COST : 0);
  return IMPLAUSIBLE_COST + UNKNOWN_LETTER_COST * word.length;
}

function getSymbolCost(tokens, index) {
  const [previous, symbol, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (symbol === '@' && isNumber(next)) return 0;
  if (isListMarker(tokens, index) || (isNumber(previous) && isUnit(symbol))) return 0;
  if (symbol === '@' && !next) return IMPLAUSIBLE_COST;
  const isJoiningNumbers = /[:/,*]/.test(symbol) && isNumber(previous) && isNumber(next);
  if (symbol === '-' || isJoiningNumbers) return PUNCTUATION_COST / 4;
  return /[.,:;/()[\]+&@'"!=*~|]/.test(symbol) ? PUNCTUATION_COST : IMPLAUSIBLE_COST;
}

/** Returns how unexpected the token at `index` is in a workout program, as a negative log prior. */
export function getTokenCost(tokens, index) {
  if (isNumber(tokens[index])) return getNumberCost(tokens, index);
  return isWord(tokens[index]) ? getWordCost(tokens, index) : getSymbolCost(tokens, index);
}

/** Returns the log prior of a whole line. */
export function scoreLine(text) {
  const tokens = tokenize(text);
  const patternCosts = PATTERN_COSTS.map(
    ([pattern, cost]) => cost * (text.match(pattern)?.length ?? 0),
  );
  const tokenCosts = tokens.map((_, index) => getTokenCost(tokens, index));
  const name = NAME_BEFORE_NUMBER.exec(text)?.[0].replace(/[ -]/g, '');
  const bonus = getLexicon().names.has(name) ? KNOWN_NAME_BONUS : 0;
  return bonus - getSum(patternCosts) - getSum(tokenCosts);
}

/** Returns the log prior of the start of a line, leaving out tokens whose role is still open. */
export function scorePrefix(text) {
  const tokens = tokenize(text);
  let settledCount = tokens.length;
  const isWordOpen = !text.endsWith(' ') && getLexicon().prefixes.has(tokens.at(-1));
  if (isWordOpen || /\d[.,]$/.test(text)) settledCount -= 1;
  if (isNumber(tokens[settledCount - 1])) settledCount -= 1;
  return -getSum(tokens.slice(0, settledCount).map((_, index) => getTokenCost(tokens, index)));
}
