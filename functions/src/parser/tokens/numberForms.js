import { createTerm, isNumber } from '../terms.js';
import { isOneOf } from '../wordSet.js';
import { readCommaNumber, readFraction, readImpliedCount, readTempo } from './compoundNumbers.js';
import {
  readFrequency,
  readLineOrdinal,
  readNumberAfterWord,
  readNumberBeforeWord,
  readNumericName,
  readScaleOrDate,
} from './descriptiveNumbers.js';

const READERS = [
  readImpliedCount,
  readLineOrdinal,
  readCommaNumber,
  readNumericName,
  readFraction,
  readTempo,
  readScaleOrDate,
  readFrequency,
  readNumberBeforeWord,
  readNumberAfterWord,
];

function readNumberForm(tokens, index) {
  if (tokens[index].type === 'clock' && isOneOf(tokens[index + 1], 'am pm')) {
    return { type: 'word', value: 'time of day', length: 2 };
  }
  if (!isNumber(tokens[index])) return null;
  for (const readForm of READERS) {
    const form = readForm(tokens, index);
    if (form) return form;
  }
  return null;
}

/** Resolves the numbers that are not plain amounts: decimals, tempos and parts of names. */
export function resolveNumberForms(tokens) {
  const terms = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const form = readNumberForm(tokens, index);
    if (form) {
      const first = form.includesLabel ? terms.pop() : tokens[index];
      index += form.length - 1;
      terms.push(createTerm(form.type, form.value, first, tokens[index]));
    } else {
      terms.push(tokens[index]);
    }
  }
  return terms;
}
