import { getSum } from '../statistics.js';
import { getLexicon } from './lexicon.js';
import { getNumberCost, IMPLAUSIBLE_COST, isUnit } from './numberCosts.js';

const KNOWN_WORD_COST = 1.5;
const SHORT_WORD_COST = 2.5;
const SINGLE_LETTER_COST = 4;
const UNKNOWN_LETTER_COST = 0.3;
const PUNCTUATION_COST = 2;
const ODD_SPACING_COST = 1;

/** A digit that ends a word, or an "x" spaced on one side only: "dip5 x20" has both. */
const ODD_SPACING = /(?<=[a-z]{2})\d|(?<=\d) x\d|(?<=\d)x \d/g;

/** Splits lower-case `text` into words, numbers and single symbols. */
export function tokenize(text) {
  return text.match(/[a-z]+|\d+(?:[.,]\d{1,2}(?![\d,]))?|\S/g) ?? [];
}

export function isNumber(token = '') {
  return /^\d/.test(token);
}

export function isWord(token = '') {
  return /^[a-z]/.test(token);
}

function getWordCost(tokens, index) {
  const [previous, word, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const { words, pairs } = getLexicon();
  if (isNumber(previous) && isUnit(word)) return 0;
  if (pairs.has(`${previous === '-' ? tokens[index - 2] : previous} ${word}`)) return 0;
  if (word === 'x' && isNumber(next)) return KNOWN_WORD_COST;
  if (word.length === 1) return SINGLE_LETTER_COST;
  if (words.has(word)) return word.length === 2 ? SHORT_WORD_COST : KNOWN_WORD_COST;
  return IMPLAUSIBLE_COST + UNKNOWN_LETTER_COST * word.length;
}

function getSymbolCost(tokens, index) {
  const [previous, symbol, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (symbol === '@' && isNumber(next)) return 0;
  if (isNumber(previous) && (isUnit(symbol) || (index === 1 && /[.)]/.test(symbol)))) return 0;
  if (symbol === '-') return PUNCTUATION_COST / 4;
  return /[.,:;/()+&@'!?=]/.test(symbol) ? PUNCTUATION_COST : IMPLAUSIBLE_COST;
}

/** Returns how unexpected the token at `index` is in a workout program, as a negative log prior. */
export function getTokenCost(tokens, index) {
  if (isNumber(tokens[index])) return getNumberCost(tokens, index);
  return isWord(tokens[index]) ? getWordCost(tokens, index) : getSymbolCost(tokens, index);
}

/** Returns the log prior of a whole line. */
export function scoreLine(text) {
  const tokens = tokenize(text);
  const spacingCost = ODD_SPACING_COST * (text.match(ODD_SPACING)?.length ?? 0);
  return -spacingCost - getSum(tokens.map((_, index) => getTokenCost(tokens, index)));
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
