import { RANGES } from '@chalkpost/domain/limits';
import { convertToKg } from '@chalkpost/domain/units';
import { DOUBTS } from '../doubts.js';
import { auditGroups } from './audit.js';
import { hasVolume } from './groups.js';
import { getAmount } from './items.js';

const LIST_ROLES = ['reps', 'seconds', 'meters', 'load', 'percent', 'rpe'];
const MIN_LIKELY_HOLD_SECONDS = 15;
const MIN_LIKELY_STRETCH_REPS = 4;
const MIN_LIKELY_METERS = 100;

/** A load written once, before or after all the groups of a line, serves each of them. */
function shareLoad(groups) {
  const loaded = groups.filter((group) => group.load || group.percent);
  const [{ load, reps } = {}] = loaded;
  if (
    groups.length === 1 ||
    loaded.length !== 1 ||
    !load ||
    !reps ||
    reps.isChained !== Boolean(loaded[0].sets)
  )
    return;
  const isLeading = loaded[0] === groups[0] && load.startsLine;
  const isTrailing =
    loaded[0] === groups.at(-1) &&
    !load.isChained &&
    !groups.some(
      (group, index) => group.rpe || (index > 0 && (group.sets ?? group.reps)?.startsLine),
    );
  if (isLeading || isTrailing) groups.forEach((group) => (group.load = load));
}

/** Two numbers for more than two sets are a range ("3x8/10") or the two sides ("3x10/10"). */
function collapsePair(group, traits) {
  const { reps, sets } = group;
  if (reps?.amounts.length !== 2 || reps.listJoiner === ',') return;
  if (reps.amounts.some(({ min, max }) => max > min)) return;
  const [first, second] = reps.amounts.map(({ min }) => min);
  const isPerSide =
    first === second &&
    reps.listJoiner !== '-' &&
    (sets
      ? getAmount(sets) !== 2 || traits.isUnilateral
      : traits.isUnilateral || reps.isBeforeName);
  const isRange = sets && getAmount(sets) !== 2 && reps.listJoiner !== '+' && second !== null;
  if (!isPerSide && !isRange) return;
  group.isPerSide = first === second;
  group.reps = {
    ...reps,
    amounts: [{ min: Math.min(first, second), max: Math.max(first, second) }],
  };
}

/** "Plank 3x30" is seconds and "Run 6x400" is metres, though neither has a unit. */
function applyImpliedUnit(group, traits, doubts) {
  const { reps } = group;
  if (!reps || reps.unit || reps.label || !(traits.isHold || traits.isCardio)) return;
  const amount = getAmount(reps);
  if (traits.isHold && amount >= MIN_LIKELY_HOLD_SECONDS && !reps.isBeforeName) {
    Object.assign(group, { seconds: reps, reps: undefined });
  } else if (traits.isCardio && amount >= MIN_LIKELY_METERS) {
    Object.assign(group, { meters: reps, reps: undefined });
  } else if (
    traits.isMeasuredInMinutes &&
    !(traits.isStretch && amount >= MIN_LIKELY_STRETCH_REPS)
  ) {
    doubts.push(DOUBTS.missingTimeUnit);
  }
}

function createTarget(group, setIndex, defaultUnit) {
  const pick = (item) => item?.amounts[Math.min(setIndex, item.amounts.length - 1)];
  const scale = (item) => (item ? pick(item).min * item.factor : null);
  const reps = pick(group.reps);
  const load = scale(group.load);
  return {
    repsMin: reps?.min ?? null,
    repsMax: reps?.max ?? null,
    loadKg: load ? convertToKg(load, getLoadUnit(group.load, defaultUnit)) : null,
    seconds: group.seconds ? Math.round(scale(group.seconds)) : null,
    distanceM: scale(group.meters),
    percentOfMax: scale(group.percent),
    rpe: scale(group.rpe),
    toFailure: Boolean(reps?.toFailure),
  };
}

export function getLoadUnit(item, defaultUnit) {
  return item.unit === 'kg' || item.unit === 'lb' ? item.unit : defaultUnit;
}

function countSets(group, doubts) {
  const lengths = LIST_ROLES.map((role) => group[role]?.amounts.length ?? 1);
  const writtenCount = group.sets ? getAmount(group.sets) : null;
  const { load } = group;
  // "95/65 lb" offers a heavier and a lighter option; it does not list two sets.
  const offersLoads =
    load?.amounts.length === 2 && load.listJoiner === '/' && lengths[0] !== 2 && writtenCount !== 2;
  if (offersLoads) {
    doubts.push(DOUBTS.loadOptions);
    group.load = { ...load, amounts: [load.amounts[0]] };
    return countSets(group, doubts);
  }
  const listLength = Math.max(...lengths);
  const fitsRange =
    group.sets && listLength >= writtenCount && listLength <= group.sets.amounts[0].max;
  const isMismatched =
    lengths.some((length) => length > 1 && length !== listLength) ||
    (group.sets && !fitsRange) ||
    group.sets?.amounts.length > 1;
  if (listLength > 1 ? isMismatched : group.sets?.amounts.length > 1)
    doubts.push(DOUBTS.listLength);
  return listLength > 1 ? listLength : (writtenCount ?? 1);
}

/**
 * Expands groups into one target a set. Returns `{ targets, setCount, doubts }`. A set count over
 * the limit is reported as written, but no more targets than the limit allows are built.
 */
export function expandGroups(groups, traits, defaultUnit) {
  const doubts = [];
  const targets = [];
  let setCount = 0;
  shareLoad(groups);
  doubts.push(...auditGroups(groups, traits));
  for (const group of groups) {
    collapsePair(group, traits);
    applyImpliedUnit(group, traits, doubts);
    if (!hasVolume(group))
      doubts.push(Object.keys(group).length > 0 ? DOUBTS.missingReps : DOUBTS.missingPrescription);
    const groupCount = countSets(group, doubts);
    setCount += groupCount;
    for (
      let index = 0;
      index < Math.max(groupCount, 1) && targets.length < RANGES.sets.max;
      index += 1
    ) {
      targets.push(createTarget(group, index, defaultUnit));
    }
  }
  return { targets, setCount, doubts };
}
