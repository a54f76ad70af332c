import { getAmount } from './items.js';

const MAX_MINUTES = 90;
const MAX_REST_MINUTES = 15;
const MAX_STEPS_AS_REPS = 100;

const ROLES_BY_LABEL = {
  sets: 'sets',
  rounds: 'sets',
  reps: 'reps',
  load: 'load',
  rest: 'rest',
  duration: 'seconds',
  distance: 'meters',
  rpe: 'rpe',
  rir: 'rir',
  interval: 'interval',
  cap: 'remark',
};
const ROLES_BY_UNIT = {
  sets: 'sets',
  rounds: 'sets',
  times: 'sets',
  reps: 'reps',
  count: 'reps',
  repMax: 'reps',
  kg: 'load',
  lb: 'load',
  bodyweight: 'load',
  emptyBar: 'load',
  dumbbells: 'load',
  percent: 'percent',
  seconds: 'seconds',
  meters: 'meters',
};

/** "50s" is a pair of dumbbells in "with the 50s", "50s x 10" and "50s each hand". */
function isDumbbellPair(item, next, traits) {
  if (item.spelling !== 's' || item.label || traits.isHold || traits.isCardio) return false;
  if (item.link === 'with' || item.nextValue === 'perHand') return !item.isCue;
  const isMultiplied = next && !next.unit && !item.isChained && getAmount(next) >= 5;
  return traits.isDumbbell && (item.link === 'at' || isMultiplied);
}

/** "20m" is minutes in "20m walk" and "rest 2m", and metres in "3x20m" and "400m run". */
function isMinutes(item, traits) {
  if (item.label) return item.label !== 'distance';
  const limit = item.isChained ? 5 : MAX_MINUTES;
  return traits.isMeasuredInMinutes && getAmount(item) <= limit && getAmount(item) !== 50;
}

function resolveUnit(item, next, traits) {
  if (item.spelling === 's' && next?.spelling === 'r') return { unit: 'sets' };
  if (isDumbbellPair(item, next, traits)) return { unit: 'dumbbells' };
  if (item.unit === 'm')
    return isMinutes(item, traits) ? { unit: 'seconds', factor: 60 } : { unit: 'meters' };
  if (item.unit === 'k') {
    return traits.isWeighted && getAmount(item) > 10
      ? { unit: 'kg' }
      : { unit: 'meters', factor: 1000 };
  }
  if (
    item.spelling === "'" &&
    !item.label &&
    !traits.isMeasuredInMinutes &&
    getAmount(item) >= 25
  ) {
    return { unit: 'meters', factor: 0.3048 };
  }
  return null;
}

function isRemark(item, traits) {
  const isBoxHeight =
    /^("|'')$/.test(item.spelling) && traits.usesBox && !item.label && !item.isChained;
  const isInches = item.nextValue === 'in' && !item.unit && traits.usesBox && !item.isChained;
  const isStepCount =
    item.nextValue === 'steps' || (item.unit === 'count' && getAmount(item) > MAX_STEPS_AS_REPS);
  const isPace =
    traits.isCardio && ((item.spelling === ':' && item.link === 'at') || item.unit === 'percent');
  const isRecoveryDistance =
    item.label === 'rest' && item.spelling === 'm' && getAmount(item) > MAX_REST_MINUTES;
  const isSideWork =
    /^(warm up|drop|ramp|feeder|extra|more)$/.test(item.qualifier) ||
    (item.isBracketed && item.previousValue === 'warm up');
  const isIncrement =
    item.link === 'plus' && /^(per|each|every|a|or|\/|next|when|if|weekly)$/.test(item.nextValue);
  const isBodyweightAsLoad =
    item.unit === 'bodyweight' && traits.isBarbell && (item.link === 'at' || item.link === 'times');
  return (
    isIncrement ||
    isBodyweightAsLoad ||
    isRecoveryDistance ||
    isSideWork ||
    isBoxHeight ||
    isInches ||
    isStepCount ||
    isPace ||
    item.nextValue === 'kph'
  );
}

/** Gives a role to each item whose label or unit states it. */
export function assignWrittenRoles(items, traits) {
  items.forEach((item, index) => {
    Object.assign(item, resolveUnit(item, items[index + 1], traits));
    const isPercentBase = item.unit === 'repMax' && items[index - 1]?.unit === 'percent';
    if (isPercentBase && getAmount(item) === 1) item.role = 'implied';
    else if (
      isPercentBase ||
      isRemark(item, traits) ||
      (item.isChained && items[index - 1].role === 'remark')
    )
      item.role = 'remark';
    else item.role = ROLES_BY_LABEL[item.label] ?? ROLES_BY_UNIT[item.unit] ?? null;
  });
  // "10 times" is the reps unless something else is.
  const counted = items.find(({ unit }) => unit === 'times');
  const isRepeated = items.some(
    (item) =>
      item.role === null ||
      (isVolumeRole(item.role) &&
        !item.isCue &&
        !(item.label === 'duration' && getAmount(item) * item.factor <= 5)),
  );
  if (counted && !isRepeated && (getAmount(counted) > 6 || items.length > 1) && traits.isNamed)
    counted.role = 'reps';
}

export function isVolumeRole(role) {
  return role === 'reps' || role === 'seconds' || role === 'meters';
}

export function isLoadRole(role) {
  return role === 'load' || role === 'percent';
}
