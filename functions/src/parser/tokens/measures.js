// A measure is one number with its unit: `{ number, unitInfo, lastIndex }`.
import { isNumber, isTimes, isWord } from '../terms.js';
import { isOneOf } from '../wordSet.js';
import { UNITS } from './units.js';

const NO_UNIT = { unit: null, factor: 1, spelling: null };
const CLOCK_UNIT = { unit: 'seconds', factor: 1, spelling: ':' };

export const isNumeric = (token) => isNumber(token) || token?.type === 'clock';

/** "2 light sets", "3 drop sets of", and the sets of "3 singles". */
function findQualifiedUnit(tokens, index) {
  const [word, next] = [tokens[index], tokens[index + 1]];
  if (!isWord(word) || isTimes(tokens[index - 2])) return null;
  const qualify = (spelling, lastIndex) => ({
    unitInfo: { ...UNITS.get(spelling), qualifier: word.value },
    lastIndex,
  });
  if (isOneOf(word, 'singles doubles triples'))
    return { unitInfo: UNITS.get('sets'), lastIndex: index - 1 };
  if (isOneOf(word, 'drop_set top_set back_off') && isOneOf(next, 'of x'))
    return qualify('sets', index);
  const isAdjective =
    isOneOf(next, 'set sets reps') && !isOneOf(word, 'for of and or between all the to');
  return isAdjective ? qualify(next.value, index + 1) : null;
}

/** In "Sets: 3 Reps: 8", the word after the 3 labels the next number. */
function labelsNextNumber(tokens, numberIndex, unitIndex) {
  if (unitIndex + 1 === tokens.length || !isOneOf(tokens[unitIndex], 'sets reps time rounds'))
    return false;
  const labelIndex = numberIndex - (isOneOf(tokens[numberIndex - 1], ': =') ? 2 : 1);
  const label = tokens[labelIndex];
  return isOneOf(label, 'sets reps weight load') && !isNumeric(tokens[labelIndex - 1]);
}

function findUnit(tokens, numberIndex) {
  const isLinked = isOneOf(tokens[numberIndex + 1], '- +');
  if (isLinked && tokens[numberIndex + 1].isSpaced) return null;
  const index = numberIndex + (isLinked ? 2 : 1);
  const [token, next] = [tokens[index], tokens[index + 1]];
  const unitInfo = token && token.type !== 'ordinal' && UNITS.get(token.value);
  if (!unitInfo) return findQualifiedUnit(tokens, index);
  if (token.value === "'" && next?.value === 's')
    return { unitInfo: UNITS.get("'s"), lastIndex: index + 1 };
  const isBodyPart =
    isOneOf(token, 'feet foot') &&
    isOneOf(next, 'elevated up on flat together high low wide close apart');
  const isLoneLetter = token.value === 'r' && token.isSpaced;
  if (isBodyPart || isLoneLetter || labelsNextNumber(tokens, numberIndex, index)) return null;
  return { unitInfo, lastIndex: index };
}

/** Adds the smaller part of "1 min 15 sec", "1'30" or "1m30s". */
function addTimeRemainder(measure, tokens) {
  const { factor, unit } = measure.unitInfo;
  const remainder = tokens[measure.lastIndex + 1];
  const isMinutesOrHours = unit === 'm' || (unit === 'seconds' && factor > 1);
  if (!isMinutesOrHours || !isNumber(remainder) || Number(remainder.value) >= 60) return measure;
  const secondsPerUnit = unit === 'm' ? 60 : factor;
  const remainderUnit = UNITS.get(tokens[measure.lastIndex + 2]?.value);
  const hasUnit = remainderUnit?.unit === 'seconds' && remainderUnit.factor === secondsPerUnit / 60;
  if (!hasUnit && (remainder.isSpaced || unit === 'm')) return measure;
  const lastIndex = measure.lastIndex + (hasUnit ? 2 : 1);
  if (remainder.isSpaced && isOneOf(tokens[lastIndex + 1], 'rest off')) return measure;
  const number = Math.round((measure.number + Number(remainder.value) / 60) * secondsPerUnit);
  return { number, unitInfo: CLOCK_UNIT, lastIndex };
}

export function readMeasure(tokens, index) {
  const { type, value } = tokens[index];
  const { unitInfo, lastIndex } = findUnit(tokens, index) ?? {
    unitInfo: NO_UNIT,
    lastIndex: index,
  };
  if (type === 'number')
    return addTimeRemainder({ number: Number(value), unitInfo, lastIndex }, tokens);
  const number = value.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return {
    number,
    unitInfo: CLOCK_UNIT,
    lastIndex: unitInfo.unit === 'seconds' ? lastIndex : index,
  };
}
