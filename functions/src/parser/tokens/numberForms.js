import { createTerm } from './lexer.js';
import {
  DESCRIPTIVE_LABELS,
  DESCRIPTIVE_UNITS,
  FREQUENCY_WORDS,
  SETTING_LABELS,
  UNITS,
} from './units.js';

const FRACTIONS = new Set(['1/2', '1/4', '3/4', '1/3']);
const DECIMAL_ENDINGS = new Set(['5', '25', '75', '50']);

// Each reader looks at the number at `index`, and returns [type, value, token count] or null.

/** Joins the values of `count` tokens that have no space between them, or returns ''. */
function joinTight(tokens, index, count) {
  let text = tokens[index].value;
  for (let offset = 1; offset < count; offset += 1) {
    const token = tokens[index + offset];
    if (!token || token.isSpaced) return '';
    text += token.value;
  }
  return text;
}

/** "42,5 kg" and "8,000", as opposed to the list "5,5,4". */
function readCommaNumber(tokens, index) {
  if (tokens[index + 1]?.value !== ',' || tokens[index + 2]?.type !== 'number') return null;
  if (!joinTight(tokens, index, 3)) return null;
  const [whole, , fraction, next, afterNext] = tokens.slice(index, index + 5);
  if (whole.value.length <= 2 && /^\d00$/.test(fraction.value) && Number(whole.value) <= 30) {
    return ['number', whole.value + fraction.value, 3];
  }
  const followsListItem = tokens[index - 1]?.value === ',' && !whole.isSpaced;
  const precedesListItem =
    next?.value === ',' && afterNext?.type === 'number' && !afterNext.isSpaced;
  if (followsListItem || precedesListItem) return null;
  const isMeasured = !['sets', 'reps', undefined].includes(UNITS.get(next?.value)?.unit);
  const isRepPair = tokens[index - 1]?.type === 'times' && Number(whole.value) <= 12;
  const isDecimal = DECIMAL_ENDINGS.has(fraction.value)
    ? isMeasured || (!isRepPair && whole.value !== fraction.value && fraction.value !== '50')
    : isMeasured && fraction.value.length === 1;
  return isDecimal ? ['number', `${whole.value}.${fraction.value}`, 3] : null;
}

/** "1/2 mile" is a number, while "1/2 kneeling", "1 1/4 squat" and "90/90" belong to a name. */
function readFraction(tokens, index) {
  const wholeCount = tokens[index].value === '1' && tokens[index + 1]?.type === 'number' ? 1 : 0;
  if (index === 0 && /^90[-/]90s$/.test(joinTight(tokens, index, 4)))
    return ['word', 'ninety-nineties', 4];
  if (index === 0 && joinTight(tokens, index, 3) === '90-90') return ['word', '90/90', 3];
  if (tokens[index + wholeCount + 1]?.value !== '/') return null;
  const text = joinTight(tokens, index + wholeCount, 3);
  const next = tokens[index + wholeCount + 3];
  if (index === 0 && joinTight(tokens, index, 5) === '5/3/1') return ['word', '5/3/1', 5];
  if (next?.value === '/' || tokens[index - 1]?.value === '/') return null;
  if (DESCRIPTIVE_UNITS.has(next?.value) && wholeCount === 0) return ['word', text, 4];
  if (text === '90/90' && wholeCount === 0) return ['word', text, 3];
  if (!FRACTIONS.has(text) || next?.type !== 'word') return null;
  if (!UNITS.has(next.value)) return ['word', text, wholeCount + 3];
  return ['number', String(wholeCount + text[0] / text[2]), wholeCount + 3];
}

/** "3010", "@ 31X1" and "tempo 3-1-X-0". */
function readTempo(tokens, index) {
  let count = 1;
  const isTempoPart = (token) => token && !token.isSpaced && /^[\dx:/.-]+$/.test(token.value);
  while (count < 8 && isTempoPart(tokens[index + count])) count += 1;
  if (tokens[index + count - 1].type === 'separator') count -= 1;
  const text = joinTight(tokens, index, count);
  if (!/^\d(?:[:/.-]?[\dx]){2,3}$/.test(text)) return null;
  const previous = tokens[tokens[index - 1]?.value === ':' ? index - 2 : index - 1]?.value;
  const next = tokens[index + count]?.value;
  if (UNITS.has(next) || next === 'x') return null;
  const isLabelled = previous === 'tempo' || (next === 'tempo' && !/^\dx\d+$/.test(text));
  const isCode =
    /^[1-6][0-3](?:[1-3][0-3]|x0)$/.test(text) ||
    (/^[1-6](?:[-/][0-4x]){2,3}$/.test(text) && /[0x]/.test(text)) ||
    (previous === '@' && /^[1-5][0-3]x[12]$/.test(text));
  return isLabelled || isCode ? ['tempo', text.toUpperCase(), count] : null;
}

/** "3x a week", "2 times daily". */
function readFrequency(tokens, index) {
  const offset = tokens[index + 1]?.value === '-' && tokens[index + 2]?.type === 'number' ? 3 : 1;
  const multiplier = tokens[index + offset];
  if (multiplier?.type !== 'times' && multiplier?.value !== 'times') return null;
  const linkCount = ['a', 'per', '/', 'each'].includes(tokens[index + offset + 1]?.value) ? 1 : 0;
  const count = offset + linkCount + 2;
  return FREQUENCY_WORDS.has(tokens[index + count - 1]?.value)
    ? ['word', 'frequency', count]
    : null;
}

/** A number that describes rather than prescribes: "1-arm row", "45°", "level 6", "21s". */
function readDescriptiveNumber(tokens, index) {
  const { value } = tokens[index];
  const hasDash = tokens[index + 1]?.value === '-' && !tokens[index + 1].isSpaced;
  const rangeCount = hasDash && tokens[index + 2]?.type === 'number' ? 3 : 1;
  const unitOffset = rangeCount === 1 && hasDash ? 2 : rangeCount;
  const next = tokens[index + unitOffset];
  const previous = tokens[tokens[index - 1]?.value === ':' ? index - 2 : index - 1];
  if (previous?.type === 'times') return null;
  const isLimbCount =
    (value === '1' || (value === '2' && hasDash)) && /^(arm|leg|hand)/.test(next?.value);
  const isTwentyOnes = value === '21' && next?.value === 's';
  const isOneAndAHalfReps = value === '1.5' && /^reps?$/.test(next?.value);
  const isPlateExercise = next?.value === 'plate' && Number(value) > 4;
  if (
    isLimbCount ||
    isTwentyOnes ||
    isOneAndAHalfReps ||
    (DESCRIPTIVE_UNITS.has(next?.value) && !isPlateExercise)
  ) {
    return ['word', value + next.value, unitOffset + 1];
  }
  if (next?.type === 'times' || (UNITS.has(next?.value) && next.value !== '%')) return null;
  // "Incline" also ends names such as "DB incline", so there it must follow another number.
  const isInclineSetting =
    previous?.value === 'incline' && tokens.findIndex(({ type }) => type === 'number') < index;
  const isBenchAngle =
    /^(in|de)cline$/.test(previous?.value) &&
    /^(15|30|45|60)$/.test(value) &&
    /^(db|dumbbell|bb|barbell|bench|press|smith)$/.test(next?.value);
  if (isBenchAngle) return ['word', value, 1];
  const isPoundSign = previous?.value === '#' && tokens[index].isSpaced;
  const isLabelled = DESCRIPTIVE_LABELS.has(previous?.value) && !isPoundSign;
  const isSetting = isInclineSetting || SETTING_LABELS.has(previous?.value);
  if (isSetting && previous === tokens[index - 1]) return ['setting', previous.value, rangeCount];
  return isSetting || isLabelled ? ['word', value, rangeCount] : null;
}

/** The "1" of "Set 1:" or "Min 1 -" numbers a line and prescribes nothing. */
function isLineOrdinal(tokens, index) {
  if (
    !/^(?:sets?|round|min|minute|exercise|station|circuit|superset)$/.test(tokens[index - 1]?.value)
  ) {
    return false;
  }
  const next = tokens[index + 1];
  if (tokens[index - 2]?.type === 'number' || UNITS.has(next?.value)) return false;
  if (next?.type === 'times' && (!next.isSpaced || tokens[index + 2]?.isSpaced)) return false;
  return tokens[index - 1].value !== 'sets' || next?.value === ':';
}

const READERS = [readCommaNumber, readFraction, readTempo, readFrequency, readDescriptiveNumber];

function readNumberForm(tokens, index) {
  const { type } = tokens[index];
  if (type === 'clock' && /^[ap]m$/.test(tokens[index + 1]?.value))
    return ['word', 'time of day', 2];
  if (type !== 'number') return null;
  for (const read of READERS) {
    const form = read(tokens, index);
    if (form) return form;
  }
  return null;
}

/** Resolves the numbers that are not plain amounts: decimals, tempos and parts of names. */
export function resolveNumberForms(tokens) {
  const terms = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (token.type === 'number' && isLineOrdinal(tokens, index)) {
      const label = terms.pop();
      const isGroupLabel = label.value === 'circuit' || label.value === 'superset';
      terms.push(createTerm(isGroupLabel ? 'word' : 'ordinal', label.value, label, token));
      continue;
    }
    const [type, value, count] = readNumberForm(tokens, index) ?? [];
    const firstToken = type === 'setting' ? terms.pop() : token;
    terms.push(type ? createTerm(type, value, firstToken, tokens[index + count - 1]) : token);
    if (type) index += count - 1;
  }
  return terms;
}
