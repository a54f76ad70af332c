import { RANGES } from '@chalkpost/domain/limits';
import { DOUBTS } from '../doubts.js';
import { getAmount, MAX_LIKELY_REPS, MAX_LIKELY_SETS, MAX_USUAL_SETS } from './items.js';
import { isLoadRole, isVolumeRole } from './writtenRoles.js';

const MIN_LIKELY_RPE = 5;

const read = (role, doubt = null) => ({ roles: [role], doubt });

/** "@8" is an RPE where 8 could not be the load. */
function readAfterAt(item, { group, traits, hasOtherLoad, conventions }) {
  const isRating = item.amounts.every(
    ({ min, max }) => min >= MIN_LIKELY_RPE && max <= RANGES.rpe.max,
  );
  if (traits.isCardio || item.isMultiplier) return read('remark');
  if (!isRating) return read('load');
  if (group.load || group.percent || traits.isBarbell || (hasOtherLoad && !item.isBeforeName))
    return read('rpe');
  if (conventions.ratesEffortWithAt)
    return read('rpe', conventions.loadsWithAt ? DOUBTS.loadOrEffort : null);
  return read('load', traits.isDumbbell || conventions.loadsWithAt ? null : DOUBTS.loadOrEffort);
}

/** "x3" or "3x": the sets if something else gives the reps, and otherwise the reps. */
function readMultiplier(
  item,
  { group, traits, hasOtherVolume, hasOtherSets, hasOtherLoad, hasLoggedSets },
) {
  const amount = getAmount(item);
  if (item.amounts.length > 1 || (hasLoggedSets && !group.reps && !item.isMultiplier))
    return read('reps');
  if (
    group.reps?.link === 'times' &&
    !group.reps.isChained &&
    !item.isBracketed &&
    item.joiner !== ' '
  )
    return read('reps');
  if (!traits.isNamed) return read(amount <= MAX_LIKELY_SETS ? 'sets' : 'reps');
  const followsProduct = group.reps && !group.sets && (item.isBracketed || !item.startsLine);
  if ((hasOtherVolume && !hasOtherSets) || followsProduct) {
    return read(amount > RANGES.sets.max && traits.isWeighted && !hasOtherLoad ? 'load' : 'sets');
  }
  return read(
    item.isMultiplier && !item.isBeforeName && amount <= 5 && !hasOtherSets && !hasOtherLoad
      ? 'sets'
      : 'reps',
  );
}

function readBeforeAnyVolume(
  item,
  { group, traits, conventions, nextChain, hasOtherSets, hasOtherLoad },
) {
  const amount = getAmount(item);
  const isSingle = item.amounts.length === 1;
  const [next] = nextChain ?? [];
  if (next && !next.startsLine && (item.isWeak || (item.isBracketed && group.load)))
    return read('remark');
  if (
    nextChain?.length > 1 &&
    !isLoadRole(next.role) &&
    next.link !== 'at' &&
    !isLoadRole(nextChain[1].role)
  ) {
    if (item.isBeforeName && amount <= 15 && isSingle) return read('implied');
    if (item.previousValue === 'top set' || next.previousValue === 'then') return read('reps');
    if (!hasOtherLoad && (amount > 15 || traits.isWeighted)) return read('load');
  }
  const precedesReps =
    next &&
    !next.startsLine &&
    !next.link &&
    !next.isWeak &&
    (next.role === 'reps' || (!next.role && getAmount(next) <= MAX_LIKELY_REPS));
  if (
    precedesReps &&
    !item.isBeforeName &&
    !hasOtherLoad &&
    !group.load &&
    (amount > MAX_LIKELY_REPS || (item.isBracketed && amount > MAX_USUAL_SETS && !next.joiner))
  )
    return read('load');
  const precedesVolume =
    nextChain?.length === 1 &&
    !next.link &&
    !next.isWeak &&
    next.isBracketed === item.isBracketed &&
    (!next.role || isVolumeRole(next.role));
  if (precedesVolume && isSingle && !item.isBeforeName) {
    const staysOnLine = !next.startsLine || amount <= 5;
    if (amount <= MAX_USUAL_SETS && !hasOtherSets && !group.sets && staysOnLine)
      return read('sets');
    if (
      !hasOtherLoad &&
      !group.load &&
      traits.isWeighted &&
      !next.startsLine &&
      (amount > MAX_LIKELY_REPS || next.role === 'reps' || next.amounts.length > 1)
    )
      return read('load');
  }
  const isHeavy =
    amount > (conventions.isLoadFirst ? MAX_LIKELY_SETS : MAX_LIKELY_REPS) &&
    isSingle &&
    traits.isWeighted &&
    !item.isBeforeName &&
    !hasOtherSets;
  return read(
    (isHeavy || !Number.isInteger(amount)) && !hasOtherLoad && !group.load ? 'load' : 'reps',
  );
}

function readAfterVolume(item, { group, traits, nextChain, hasOtherSets }) {
  const [next] = nextChain ?? [];
  const precedesLoad = next && !next.startsLine && (next.link === 'at' || isLoadRole(next.role));
  if (item.followsWords || (item.isWeak && (group.load || item.isBracketed || item.joiner !== ' ')))
    return read('remark');
  if ((group.load || group.percent || group.rpe) && precedesLoad) return read('reps');
  if (item.startsLine && group.reps?.startsLine && !group.sets) return read('reps');
  if (group.load) return read(next && !next.startsLine && !next.link ? 'load' : 'unexplained');
  if (item.isBeforeName) return read(hasOtherSets ? 'unexplained' : 'reps');

  // "3x20 (10 each side)" restates the reps.
  if (
    /^(perSide|each)$/.test(item.nextValue) &&
    group.reps &&
    getAmount(group.reps) === 2 * getAmount(item)
  )
    return read('remark');
  if (item.nextValue === 'total') return read('remark');
  if (item.link === 'of' || item.link === 'for') return read('unexplained');
  const restatesReps =
    item.amounts.length > 1 &&
    (getAmount(item) <= 4 || (item.isBracketed && getAmount(item) <= 15));
  return read(
    traits.isCardio || traits.isHold || traits.isBodyweight || restatesReps
      ? 'unexplained'
      : 'load',
  );
}

/** Decides the role of a bare number that is in no product. Returns `{ roles, doubt }`. */
export function readSingle(item, context) {
  if (item.role) return { roles: [], doubt: null };
  if (item.link === 'at') return readAfterAt(item, context);
  if (item.link === 'with' || (item.link === 'plus' && !item.isBeforeName))
    return read(item.isWeak ? 'remark' : 'load');
  if (item.link === 'times' || item.isMultiplier) return readMultiplier(item, context);
  const { reps, seconds, meters } = context.group;
  return reps || seconds || meters
    ? readAfterVolume(item, context)
    : readBeforeAnyVolume(item, context);
}
