import { UNITS } from './units.js';

const NO_UNIT = { unit: null, factor: 1, spelling: null };
const CLOCK_UNIT = { unit: 'seconds', factor: 1, spelling: ':' };
const REP_NOUNS = { single: 1, singles: 1, double: 2, doubles: 2, triple: 3, triples: 3 };

const isNumeric = (token) => token?.type === 'number' || token?.type === 'clock';
const isLoadUnit = (unit) => unit === 'kg' || unit === 'lb';

/** An amount from `min` to `max`, in `unit` once multiplied by `factor`. */
function createQuantity({ min, max, toFailure = false }, unitInfo, firstToken, lastToken) {
  return {
    type: 'quantity',
    value: toFailure && min === null ? firstToken.value : '',
    start: firstToken.start,
    end: lastToken.end,
    isSpaced: firstToken.isSpaced,
    amount: { min, max, toFailure },
    unit: unitInfo.unit,
    factor: unitInfo.factor,
    spelling: unitInfo.spelling,
    qualifier: unitInfo.qualifier ?? null,
    label: null,
    evidence: 'strong',
  };
}

/** "2 light sets", "8 slow reps", and the sets of "3 singles". */
function findQualifiedUnit(tokens, index) {
  if (tokens[index]?.type !== 'word' || tokens[index - 2]?.type === 'times') return null;
  if (/^(singles|doubles|triples)$/.test(tokens[index].value))
    return { unitInfo: UNITS.get('sets'), index: index - 1 };
  const unit = tokens[index + 1]?.value;
  if (
    /^(drop set|top set|back off)$/.test(tokens[index].value) &&
    (unit === 'of' || unit === 'x')
  ) {
    return { unitInfo: { ...UNITS.get('sets'), qualifier: tokens[index].value }, index };
  }
  const isQualified =
    /^(sets?|reps)$/.test(unit) &&
    !/^(for|of|and|or|between|all|the|to)$/.test(tokens[index].value);
  return isQualified
    ? { unitInfo: { ...UNITS.get(unit), qualifier: tokens[index].value }, index: index + 1 }
    : null;
}

function findUnit(tokens, numberIndex) {
  const isLinked = ['-', '+'].includes(tokens[numberIndex + 1]?.value);
  if (isLinked && tokens[numberIndex + 1].isSpaced) return null;
  const index = numberIndex + (isLinked ? 2 : 1);
  const unitInfo = tokens[index]?.type === 'ordinal' ? null : UNITS.get(tokens[index]?.value);
  if (!unitInfo) return findQualifiedUnit(tokens, index);
  if (unitInfo.spelling === "'" && tokens[index + 1]?.value === 's')
    return { unitInfo: UNITS.get("'s"), index: index + 1 };
  if (unitInfo.spelling === 'r' && tokens[index].isSpaced) return null;
  // In "Sets: 3 Reps: 8" and "sets 3 reps 8", each word labels the number after it.
  const labelIndex = numberIndex - ([':', '='].includes(tokens[numberIndex - 1]?.value) ? 2 : 1);
  const followsLabel =
    /^(sets|reps|weight|load)$/.test(tokens[labelIndex]?.value) &&
    !isNumeric(tokens[labelIndex - 1]);
  const isNextLabel =
    /^(sets|reps|time|rounds)$/.test(unitInfo.spelling) && index + 1 < tokens.length;
  if (followsLabel && isNextLabel && unitInfo.spelling !== tokens[labelIndex].value) return null;
  const isBodyPart =
    /^(feet|foot)$/.test(unitInfo.spelling) &&
    /^(elevated|up|on|flat|together)$/.test(tokens[index + 1]?.value);
  return isBodyPart ? null : { unitInfo, index };
}

/** Adds the smaller part of "1 min 15 sec", "1'30" or "1m30s". */
function addTimeRemainder(measure, tokens) {
  const { factor, unit, spelling } = measure.unitInfo;
  const remainder = tokens[measure.lastIndex + 1];
  const largeFactor = unit === 'm' ? 60 : factor;
  const isLargeTimeUnit = unit === 'm' || (unit === 'seconds' && factor > 1);
  if (!isLargeTimeUnit || remainder?.type !== 'number' || remainder.value >= 60) return measure;
  const remainderUnit = UNITS.get(tokens[measure.lastIndex + 2]?.value);
  const hasUnit = remainderUnit?.unit === 'seconds' && remainderUnit.factor === largeFactor / 60;
  if (!hasUnit && (remainder.isSpaced || spelling === 'm')) return measure;
  const lastIndex = measure.lastIndex + (hasUnit ? 2 : 1);
  if (remainder.isSpaced && /^(rest|off)$/.test(tokens[lastIndex + 1]?.value)) return measure;
  const number = (measure.number + remainder.value / 60) * largeFactor;
  return { number: Math.round(number), unitInfo: CLOCK_UNIT, lastIndex };
}

function readMeasure(tokens, index) {
  const { type, value } = tokens[index];
  const found = findUnit(tokens, index);
  if (type === 'clock') {
    const number = value.split(':').reduce((total, part) => total * 60 + Number(part), 0);
    const lastIndex = found?.unitInfo.unit === 'seconds' ? found.index : index;
    return { number, unitInfo: CLOCK_UNIT, lastIndex };
  }
  if (!found) return { number: Number(value), unitInfo: NO_UNIT, lastIndex: index };
  const measure = { number: Number(value), unitInfo: found.unitInfo, lastIndex: found.index };
  return addTimeRemainder(measure, tokens);
}

/** Tells "8-12" from the list "10-8-6" and from the columns of "4 x 15 - 16kg". */
function isRange(tokens, index, low, high) {
  const link = tokens[low.lastIndex + 1];
  const [lowUnit, highUnit] = [low.unitInfo, high.unitInfo];
  if (lowUnit.unit && lowUnit.unit !== highUnit.unit) return false;
  const ratio = (high.number / low.number) * (lowUnit.unit ? highUnit.factor / lowUnit.factor : 1);
  if (!(ratio > 1)) return false;
  if (link.type === 'word') return true;
  const continuesList = (dash, number) =>
    dash?.value === '-' && dash.isSpaced === link.isSpaced && isNumeric(number);
  const after = tokens[high.lastIndex + 1];
  const followsTimes = tokens[index - 1]?.type === 'times';
  const isColumnAfterSets = tokens[index - 3]?.type === 'times' && highUnit.unit !== null;
  if (continuesList(tokens[index - 1], tokens[index - 2]) && !isColumnAfterSets) {
    return false;
  }
  if (!highUnit.unit && continuesList(after, tokens[high.lastIndex + 2])) {
    return followsTimes && isLoadUnit(UNITS.get(tokens[high.lastIndex + 3]?.value)?.unit);
  }
  const isVolume = followsTimes || tokens[index - 1]?.value === 'of';
  if (isVolume && !lowUnit.unit) {
    if (isLoadUnit(highUnit.unit) || highUnit.unit === 'percent') return false;
    if (highUnit.unit === 'seconds')
      return ratio <= 3 && (!link.isSpaced || after?.value !== 'rest');
    return ratio <= (link.isSpaced ? 2.5 : 5);
  }
  return !link.isSpaced || (ratio <= 2.5 && after?.type !== 'times');
}

function readAmount(tokens, index) {
  const low = readMeasure(tokens, index);
  const hasLink = ['-', 'to', 'or', '~'].includes(tokens[low.lastIndex + 1]?.value);
  const candidate =
    hasLink && isNumeric(tokens[low.lastIndex + 2]) && readMeasure(tokens, low.lastIndex + 2);
  const high = candidate && isRange(tokens, index, low, candidate) ? candidate : low;
  const scale = low.unitInfo.unit ? low.unitInfo.factor / high.unitInfo.factor : 1;
  const plusIndex = high === low ? index + 1 : low.lastIndex + 3;
  const toFailure =
    tokens[plusIndex]?.value === '+' &&
    !tokens[plusIndex].isSpaced &&
    !(isNumeric(tokens[plusIndex + 1]) && !tokens[plusIndex + 1].isSpaced);
  const lastIndex = Math.max(high.lastIndex, toFailure ? plusIndex : 0);
  const amount = { min: low.number * scale, max: high.number, toFailure };
  return {
    term: createQuantity(amount, high.unitInfo, tokens[index], tokens[lastIndex]),
    lastIndex,
  };
}

function isFailure(tokens, index) {
  const { type, value } = tokens[index];
  if (type === 'failure') return true;
  const previous = tokens[index - 1];
  const followsSets =
    previous?.type === 'times' ||
    (previous?.value === 'of' && /^sets?$/.test(tokens[index - 2]?.value));
  if (value === 'burnout')
    return tokens
      .slice(Math.max(index - 3, 0), index)
      .some((token) => token.type === 'times' || token.value === 'sets');
  if (value === 'f' || value === 'fail' || value === 'max effort') return followsSets;
  if (value !== 'max') return false;
  const isOneRepMax = ['of', 'your', 'my', '%'].includes(previous?.value);
  return (
    followsSets ||
    (!isOneRepMax && !isNumeric(tokens[index + 1]) && tokens[index + 1]?.value !== ':')
  );
}

/** "3 singles" and "for a double", but not "10 single leg squats". */
function readRepNoun(tokens, index) {
  const { value } = tokens[index];
  if (!Object.hasOwn(REP_NOUNS, value)) return null;
  const next = tokens[index + 1];
  const startsName = next?.type === 'word' && !['at', 'with', 'for', 'of'].includes(next.value);
  return startsName || index === 0 ? null : { min: REP_NOUNS[value], max: REP_NOUNS[value] };
}

/** Merges each number with its range and unit into a quantity. Words for reps become one too. */
export function readQuantities(tokens) {
  const terms = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (isNumeric(token)) {
      const { term, lastIndex } = readAmount(tokens, index);
      terms.push(term);
      index = lastIndex;
      continue;
    }
    const amount = isFailure(tokens, index)
      ? { min: null, max: null, toFailure: true }
      : readRepNoun(tokens, index);
    terms.push(amount ? createQuantity(amount, UNITS.get('reps'), token, token) : token);
  }
  return terms;
}
