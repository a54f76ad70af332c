// A cost is a negative log prior: 0 for what trainers write most, and about 2.3 more for each
// tenfold drop in how often they write it.

const LOAD_UNIT = /^(kgs?|lbs?|kilos?|pounds?|#)$/;
const SECONDS_UNIT = /^(s|secs?|seconds?)$/;
const MEASURE_UNIT = /^(m|mins?|minutes?|k|km|miles?|yds?|hrs?|cals?|%)$/;
const SET_WORD = /^(x|sets?|rounds?|rds)$/;
const REP_WORD = /^(reps?|rm)$/;
const ORDINAL_WORD = /^(day|weeks?|wk|block|phase|rpe|rir|[a-ew])$/;
const TEMPO = /^[1-5][0-3]{3}$/;
const CLOCK_TIME = /^\d{1,2} : [0-5]\d($| [^\dx])/;
const COMMON_REPS = new Set([3, 4, 5, 6, 8, 10, 12, 15, 20]);

/** From this cost up, a token is more likely misread than written that way. */
export const IMPLAUSIBLE_COST = 5;

/** Returns whether `token` gives a meaning to the number before it. */
export function isUnit(token = '') {
  return [LOAD_UNIT, SECONDS_UNIT, MEASURE_UNIT, SET_WORD, REP_WORD].some((pattern) =>
    pattern.test(token),
  );
}

/** Returns whether the token at `index` is the stop or bracket of "1. Squat" or "1) Squat". */
export function isListMarker(tokens, index) {
  return index === 1 && /^\d+[.)][a-z]/.test(tokens.slice(0, 3).join(''));
}

function isClockTime(tokens, startIndex) {
  return startIndex >= 0 && CLOCK_TIME.test(tokens.slice(startIndex, startIndex + 4).join(' '));
}

function getLoadCost(value) {
  if (value > 700) return 9;
  const sizeCost = value > 405 ? 3 : 0;
  if (value % 2.5 === 0) return sizeCost + 0.3;
  if (Number.isInteger(value)) return value <= 50 ? 1 + (value % 2) / 2 : sizeCost + 3.5;
  return value % 0.5 === 0 || value % 1.25 === 0 ? 4 : 6;
}

function getSetCost(value) {
  if (!Number.isInteger(value) || value < 1 || value > 12) return 3 + getLoadCost(value);
  if (value >= 2 && value <= 5) return 0;
  return value <= 6 ? 0.8 : 2;
}

function getRepCost(value) {
  if (!Number.isInteger(value) || value < 1) return 7;
  if (COMMON_REPS.has(value)) return 0;
  // Singles are rare, and a lone 1 is often a "12" whose second digit was skipped.
  if (value === 1) return 2.5;
  if (value <= 16) return 1;
  if (value % 5 === 0) return value <= 30 ? 1.5 : value <= 100 ? 3 : 6;
  return value <= 30 ? 2.5 : 6;
}

function getBareCost(value) {
  return Math.min(getRepCost(value), getLoadCost(value));
}

function getMeasureCost(value) {
  if (value > 100) return value <= 10_000 && (value % 30 === 0 || value % 50 === 0) ? 0 : 6;
  if (value % 5 === 0) return 0;
  return value <= 12 ? 1.5 : 3.5;
}

/** "3x1s" and "@ 5s" are a misread 15 and 55, and "3x8 70s" most likely a misread load. */
function getSecondsCost(value, previous) {
  if ((previous === 'x' || previous === '@') && value < 10) return IMPLAUSIBLE_COST;
  return getMeasureCost(value) + (/^[\d@]/.test(previous) ? 3.5 : 0);
}

/** Returns the cost of the number at `index` of `tokens`, in the role that its neighbours give. */
export function getNumberCost(tokens, index) {
  const [previous = '', token, next = ''] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const value = Number(token.replace(',', '.'));
  const earlierValue = Number(tokens[index - 2]);

  if (previous === 'tempo') return 1;
  if (isClockTime(tokens, index) || isClockTime(tokens, index - 2)) return 0;
  if (token === '0' && (previous === '-' || next === '-')) return 2;
  if (/^0\d*$/.test(token)) return 8;
  // "5x55kg" is valid, but is more often "5x5 5kg" with its space omitted.
  if (LOAD_UNIT.test(next)) return getLoadCost(value) + (previous === 'x' ? 3 : 0);
  if (SECONDS_UNIT.test(next)) return getSecondsCost(value, previous);
  if (MEASURE_UNIT.test(next)) return getMeasureCost(value);
  if (previous !== 'x' && TEMPO.test(token)) return 4;
  if (previous === '@') return getLoadCost(value);
  if (previous === 'x' && tokens[index - 3] === 'x') return getBareCost(value);
  if (previous === 'x' || previous === 'of' || REP_WORD.test(next)) return getRepCost(value);
  if (SET_WORD.test(next)) return getSetCost(value);
  if (previous === '-' && tokens[index - 3] === 'x' && next !== '-') {
    const isUsualRange = value > earlierValue && value <= 2 * earlierValue + 1;
    return isUsualRange ? getRepCost(value) : IMPLAUSIBLE_COST;
  }
  if (previous === '-' && earlierValue > 0) return getRepCost(value);
  if (value <= 12 && (ORDINAL_WORD.test(previous) || isListMarker(tokens, index + 1))) return 0;
  return (/^[:,/|(]?$/.test(previous) ? 1 : 2.5) + getBareCost(value);
}
