import { RANGES } from '@chalkpost/domain/limits';
import { isWeight } from '../values.js';
import { createWordMap, createWordSet, hasAnyOf } from '../wordSet.js';
import { getAmount, isVolumeRole } from './roles.js';
import { MAX_USUAL_SETS } from './thresholds.js';

const MAX_MINUTES = 90;
const MAX_MINUTES_PER_SET = 5;
const MAX_REST_MINUTES = 15;
const MAX_KILOMETERS_OF_A_LIFT = 10;
const MAX_SQUEEZE_SECONDS = 5;
const MIN_FEET = 25;
const MIN_METERS = 3;
const MIN_REPS_AFTER_DUMBBELLS = 5;
const POOL_LENGTH_METERS = 50;

const ROLES_BY_LABEL = createWordMap({
  sets: 'sets rounds',
  reps: 'reps',
  load: 'load',
  rest: 'rest',
  seconds: 'duration',
  meters: 'distance',
  rpe: 'rpe',
  rir: 'rir',
  interval: 'interval',
  remark: 'cap',
});
const ROLES_BY_UNIT = createWordMap({
  sets: 'sets rounds times',
  reps: 'reps count repMax',
  load: 'kg lb bodyweight emptyBar dumbbells',
  percent: 'percent',
  seconds: 'seconds',
  meters: 'meters',
});
const SIDE_WORK_QUALIFIERS = createWordSet('warm_up drop ramp feeder lighter extra more');
const INCREMENT_WORDS = createWordSet('per each every a or / next when if weekly');

/** "50s" is a pair of dumbbells in "with the 50s", "50s x 10" and "50s each hand". */
function isDumbbellPair(item, next, traits) {
  if (item.label || traits.isHold || traits.isCardio) return false;
  if (item.link === 'with' || item.nextValue === 'perHand') return !item.isCue;
  const precedesReps =
    next?.unit === null && !item.isChained && getAmount(next) >= MIN_REPS_AFTER_DUMBBELLS;
  if (traits.isWeighted && item.followsName && next?.joiner === ' ' && next.nextValue === 'x')
    return true;
  return (
    traits.isDumbbell &&
    (item.link === 'at' || next?.link === 'for' || next?.nextValue === 'of' || precedesReps)
  );
}

/** "20m" is minutes in "20m walk" and "rest 2m", and metres in "3x20m" and "400m run". */
function isMinutes(item, traits) {
  if (item.label) return item.label !== 'distance';
  const amount = getAmount(item);
  if (amount < MIN_METERS) return true;
  return (
    traits.isMeasuredInMinutes &&
    amount <= (item.isChained ? MAX_MINUTES_PER_SET : MAX_MINUTES) &&
    amount !== POOL_LENGTH_METERS
  );
}

/** "50'" is feet in "50' duck walk" and "carry 4x100'", and minutes in "bike 50'". */
function isFeet(item, traits) {
  if (isMinutes(item, traits) || (traits.isMeasuredInMinutes && traits.isExactEntry)) return false;
  return getAmount(item) >= MIN_FEET;
}

/** Returns the `{ unit, factor }` that an ambiguous unit stands for here, or null. */
function resolveShortUnit(item, next, traits) {
  switch (item.spelling) {
    case 's':
      if (next?.spelling === 'r') return { unit: 'sets' };
      return isDumbbellPair(item, next, traits) ? { unit: 'dumbbells' } : null;
    case 'laps':
    case 'lengths':
      return next?.link === 'of' ? { unit: 'sets' } : null;
    case 'm':
      return isMinutes(item, traits) ? { unit: 'seconds', factor: 60 } : { unit: 'meters' };
    case 'k':
      return !traits.isCardio && getAmount(item) > MAX_KILOMETERS_OF_A_LIFT
        ? { unit: 'kg' }
        : { unit: 'meters', factor: 1000 };
    case "'":
      return isFeet(item, traits) ? { unit: 'meters', factor: 0.3048 } : null;
    default:
      return null;
  }
}

function isBoxHeight(item, traits) {
  const isInches =
    item.spelling === '"' || item.spelling === "''" || (item.nextValue === 'in' && !item.unit);
  return traits.usesBox && isInches && !item.label && !item.isChained;
}

function isPace(item, traits, previous) {
  const isSplit = previous?.spelling === ':' && item.joiner === '/' && item.unit === 'meters';
  if (isSplit || item.nextValue === 'kph') return true;
  return (
    traits.isCardio && ((item.spelling === ':' && item.link === 'at') || item.unit === 'percent')
  );
}

/** "Warm-up sets: 2" and "warm up: 2 sets" give no reps to log. */
function countsWarmUpSets({ label, unit, gap, nextValue }) {
  const isOnlyCount = label === 'sets' || (unit === 'sets' && nextValue === undefined);
  return isOnlyCount && hasAnyOf(gap.slice(-2), 'warm_up');
}

function isSqueeze(item) {
  return (
    (item.isCue || item.label === 'duration') &&
    getAmount(item) * item.factor <= MAX_SQUEEZE_SECONDS
  );
}

// Values with a unit that a slot has no field for.
const REMARK_TESTS = [
  isBoxHeight,
  isPace,
  // "Dips 4x12 (60% of max)" is a share of reps.
  (item, traits) => item.unit === 'percent' && item.isBracketed && traits.isBodyweight,
  // "300 calories"
  (item) => item.unit === 'count' && getAmount(item) > RANGES.reps.max,
  // "400m recovery"
  (item) => item.label === 'rest' && item.spelling === 'm' && getAmount(item) > MAX_REST_MINUTES,
  // "Squat with 4 sec negatives"
  (item, traits) =>
    isSqueeze(item) &&
    item.unit === 'seconds' &&
    !item.isChained &&
    !item.label &&
    traits.isWeighted &&
    !traits.isHold,
  // "2 warm-up sets", "(warm up 2x5)"
  (item) =>
    SIDE_WORK_QUALIFIERS.has(item.qualifier) ||
    (item.isBracketed && item.previousValue === 'warm up') ||
    countsWarmUpSets(item),
  // "3x5 (1RM 140kg)"
  (item, _, previous) =>
    previous?.unit === 'repMax' && previous.previousValue === '(' && previous.nextValue !== ')',
  // "+2.5kg a week"
  (item) => item.link === 'plus' && INCREMENT_WORDS.has(item.nextValue),
  // "Squat 5 x bodyweight" is a barbell as heavy as the client.
  (item, traits) =>
    item.unit === 'bodyweight' &&
    traits.isBarbell &&
    (item.link === 'times' ||
      (item.previousValue === 'at' && traits.suitsLowReps && traits.pattern !== 'squat')),
];

/** The "two" of "3x10 with two 20kg dumbbells". */
function countsDumbbells(item, next) {
  if (getAmount(item) !== 2 || item.unit || item.label || item.isChained) return false;
  return isWeight(next) && next.joiner === ' ' && /^(?:dbs|kbs|.*bells)$/.test(next.nextValue);
}

function getWrittenRole(item, previous, next, traits) {
  // The label of "Weight: 2x16kg" is about the second number.
  if (item.label === 'load' && next?.isChained && isWeight(next)) return 'implied';
  if (countsDumbbells(item, next)) return 'implied';
  if (item.unit === 'repMax' && previous?.unit === 'percent')
    return getAmount(item) === 1 ? 'implied' : 'remark';
  // "Plank 3x30s, build up to 60s" sets a goal, where a loaded lift would add a heavier set.
  const isGoal =
    Boolean(previous?.isChained) && item.previousValue === 'work up' && !traits.isBarbell;
  if (isGoal || (item.isChained && previous.role === 'remark')) return 'remark';
  if (REMARK_TESTS.some((isRemark) => isRemark(item, traits, previous))) return 'remark';
  return ROLES_BY_LABEL.get(item.label) ?? ROLES_BY_UNIT.get(item.unit) ?? null;
}

function mayBeVolume(item) {
  return item.role === null || (isVolumeRole(item.role) && !isSqueeze(item));
}

/** Above a list, "45/15s" or "45 on, 15 off" is the time of work and of rest. */
export function markWorkAndRest(items) {
  const bareWork = items.find(
    ({ unit, nextValue }, index) =>
      !unit && nextValue === 'on' && items[index + 1]?.label === 'rest',
  );
  if (bareWork) bareWork.unit = 'seconds';
  const index = items.findLastIndex(({ joiner, unit }) => joiner === '/' && unit === 'seconds');
  const [work, rest] = [items[index - 1], items[index]];
  if (!rest?.isTight || work.joiner === '/' || ![null, 'seconds'].includes(work.unit)) return;
  if (!work.unit) Object.assign(work, { unit: rest.unit, factor: rest.factor });
  rest.label = 'rest';
}

/** Gives a role to each item whose label or unit states it. */
export function assignWrittenRoles(items, traits) {
  items.forEach((item, index) => {
    const shortUnit = resolveShortUnit(item, items[index + 1], traits);
    if (shortUnit) Object.assign(item, shortUnit);
    const previous = index > 0 ? items[index - 1] : undefined;
    item.role = getWrittenRole(item, previous, items[index + 1], traits);
  });
  // The "reps" of "plank 3 reps of 30s" and "sprint 30m x 4 reps" are sets.
  const reps = items.length === 2 && items.find(({ spelling }) => spelling === 'reps');
  const isMeasured = reps && items.some(({ role }) => role === 'seconds' || role === 'meters');
  if (isMeasured && getAmount(reps) && (traits.isHold || traits.isCardio)) reps.role = 'sets';
  // "Repeat 10 times" gives the reps unless something else does and nothing gives the sets.
  const count = traits.isNamed && items.find(({ unit }) => unit === 'times');
  if (!count) return;
  const standsAlone =
    !items.some(mayBeVolume) && (getAmount(count) > MAX_USUAL_SETS || items.length > 1);
  if (standsAlone || items.some(({ unit }) => unit === 'sets')) count.role = 'reps';
}
