import { RANGES } from '@chalkpost/domain/limits';
import { DOUBTS } from '../doubts.js';
import { getAmount, MAX_LIKELY_REPS, MAX_LIKELY_SETS, MAX_USUAL_SETS } from './items.js';
import { isLoadRole, isVolumeRole } from './writtenRoles.js';

// A product is a chain of values such as "3x10", "315 for 5" or "100x5x3". Each function returns
// `{ roles, doubt }`, with a role for each factor.

const read = (roles, doubt = null) => ({ roles: roles.split(' '), doubt });
const isList = (item) => item.amounts.length > 1;
const isRange = ({ amounts: [amount] }) => amount.max > amount.min;
const exceedsSetCount = (item) =>
  getAmount(item) > RANGES.sets.max || !Number.isInteger(getAmount(item));

function readBarePair([first, second], context) {
  const { traits, conventions, group, hasLoggedSets } = context;
  const hasOtherLoad = context.hasOtherLoad || Boolean(group.load && !group.reps);
  const [left, right] = [getAmount(first), getAmount(second)];
  if (second.link === 'of') return read('sets reps');
  if (second.link === 'for') return read('load reps');
  if (
    left === 2 &&
    traits.isDumbbell &&
    group.sets &&
    !group.load &&
    (first.joiner === ' ' || !Number.isInteger(right))
  ) {
    return read('implied load', Number.isInteger(right) ? DOUBTS.setsOrLoad : null);
  }
  const mayBeSets =
    right <= MAX_USUAL_SETS && !isList(second) && !isRange(second) && !second.amounts[0].toFailure;
  if (exceedsSetCount(first)) {
    if (hasOtherLoad) return read(conventions.isRepsFirst && mayBeSets ? 'reps sets' : 'sets reps');
    const isUnloaded = traits.isBodyweight || traits.isHold || (!traits.isWeighted && left <= 50);
    if (isUnloaded && mayBeSets && !hasLoggedSets && !conventions.isLoadFirst)
      return read('reps sets');
    if (conventions.isRepsFirst && mayBeSets && left <= MAX_LIKELY_REPS) return read('reps sets');
    return read('load reps');
  }
  if (isList(first)) return read(mayBeSets ? 'reps sets' : 'load reps');
  if (left === 0 && (conventions.isLoadFirst || hasLoggedSets || isList(second)))
    return read('load reps');
  if (first.link === 'times' && mayBeSets && left > right) return read('reps sets');
  if (
    !hasOtherLoad &&
    left > MAX_USUAL_SETS &&
    right <= RANGES.sets.max &&
    (hasLoggedSets || (conventions.isLoadFirst && traits.isWeighted))
  ) {
    return read('load reps');
  }
  const endsInLoad = right > (hasLoggedSets ? RANGES.sets.max : 50) || !Number.isInteger(right);
  if (endsInLoad && traits.isWeighted && !hasOtherLoad) {
    return read('reps load', hasLoggedSets || left > MAX_USUAL_SETS ? null : DOUBTS.setsOrReps);
  }
  if (mayBeSets && left > right && (conventions.isRepsFirst || (isRange(first) && left >= 6)))
    return read('reps sets');
  if (left <= MAX_LIKELY_SETS) return read('sets reps');
  const isSpeedWork = traits.isBarbell && right <= 3 && left <= 12;
  if (mayBeSets && isSpeedWork)
    return read(right < 3 ? 'sets reps' : 'reps sets', DOUBTS.setsOrReps);
  if (mayBeSets) return read('reps sets');
  return traits.isWeighted && !hasOtherLoad
    ? read('load reps', DOUBTS.setsOrLoad)
    : read('sets reps', DOUBTS.setsOrReps);
}

/** "2x20kg" beside a rep scheme is two dumbbells; "5x100kg" alone is five reps. */
function readCountBeforeLoad(
  count,
  { hasOtherVolume, hasLoggedSets, hasOtherSets, hasOtherCountedLoad },
) {
  if (hasOtherCountedLoad && !hasOtherSets) return read('reps load');
  if (!hasOtherVolume) {
    const isAmbiguous =
      !hasLoggedSets && !hasOtherSets && getAmount(count) > 1 && getAmount(count) < 5;
    return read('reps load', isAmbiguous ? DOUBTS.setsOrReps : null);
  }
  if (getAmount(count) <= 2) return read('implied load');
  return read(hasOtherSets ? 'reps load' : 'sets load');
}

function readHalfWrittenPair([first, second], context) {
  const bare = first.role ? second : first;
  const writtenRole = first.role ?? second.role;
  const amount = getAmount(bare);
  const assign = (role) =>
    read(bare === first ? `${role} ${writtenRole}` : `${writtenRole} ${role}`);
  if (isLoadRole(writtenRole)) {
    if (bare === first) return readCountBeforeLoad(first, context);
    return assign(context.followsBareReps && amount <= MAX_LIKELY_SETS ? 'sets' : 'reps');
  }
  if (writtenRole === 'sets') {
    return assign(
      bare === first && amount > MAX_LIKELY_REPS && context.traits.isWeighted ? 'load' : 'reps',
    );
  }
  if (!isVolumeRole(writtenRole)) return assign(context.hasOtherVolume ? 'sets' : 'reps');
  const maxSets =
    writtenRole === 'reps' && context.traits.isWeighted ? MAX_LIKELY_SETS : RANGES.sets.max;
  const isLoad =
    (amount > maxSets || !Number.isInteger(amount)) &&
    !context.hasOtherLoad &&
    !context.traits.isCardio;
  return assign(isLoad ? 'load' : 'sets');
}

/** After a load the custom is reps, then sets ("100x5x3"), unless the sizes say otherwise. */
function readCountsAfterLoad([load, first, second], { conventions }) {
  const [left, right] = [getAmount(first), getAmount(second)];
  const isSchemeOfItsOwn = first.link === 'for' || (!first.isTight && second.isTight);
  if (left > MAX_LIKELY_SETS) return read('load reps sets');
  if (isSchemeOfItsOwn || isRange(second) || isList(second)) return read('load sets reps');
  if (right > MAX_USUAL_SETS && right > left && load.role !== 'percent')
    return read('load sets reps');
  if (conventions.isSetsAfterLoad && left <= MAX_USUAL_SETS) return read('load sets reps');
  const isAmbiguous =
    left < right && right >= 5 && load.role !== 'percent' && !conventions.isRepsAfterLoad;
  return isAmbiguous ? read('load sets reps', DOUBTS.setsOrReps) : read('load reps sets');
}

function findLoadIndex(chain) {
  const writtenIndex = chain.findIndex(({ role }) => isLoadRole(role));
  if (writtenIndex >= 0) return writtenIndex;
  const amounts = chain.map((item) => (item.role ? -1 : getAmount(item)));
  const largest = Math.max(...amounts);
  const fractionIndex = amounts.findIndex((amount) => !Number.isInteger(amount));
  if (fractionIndex >= 0) return fractionIndex;
  if (largest > MAX_LIKELY_REPS || amounts.includes(-1)) return amounts.lastIndexOf(largest);
  return amounts[0] <= MAX_USUAL_SETS ? 2 : 0;
}

function readTriple(chain, context) {
  const [first, second, third] = chain.map(getAmount);
  if (
    !chain.some(({ role }) => role) &&
    first <= 15 &&
    first > second &&
    second > third &&
    third > 5
  ) {
    return read('reps reps reps');
  }
  if (chain[2].role === 'seconds' && !chain.some(({ role }) => isLoadRole(role)))
    return read('sets reps seconds');
  const loadIndex = findLoadIndex(chain);
  const counts = chain.filter((_, index) => index !== loadIndex);
  if (loadIndex === 0 && !counts[0].role && !counts[1].role)
    return readCountsAfterLoad(chain, context);
  const [left, right] = counts.map(getAmount);
  const looksRepsFirst =
    right <= MAX_USUAL_SETS &&
    left > right &&
    (left > MAX_LIKELY_SETS || loadIndex === 1 || context.conventions.isRepsFirst);
  const isRepsFirst =
    counts[0].role || counts[1].role
      ? isVolumeRole(counts[0].role) || counts[1].role === 'sets'
      : looksRepsFirst;
  const roles = isRepsFirst ? ['reps', 'sets'] : ['sets', 'reps'];
  roles.splice(loadIndex, 0, 'load');
  return { roles, doubt: null };
}

/** Decides the role of each bare factor of `chain` from the sizes and the exercise. */
export function readProduct(chain, context) {
  if (chain.every(({ role }) => role)) return { roles: [], doubt: null };
  if (
    chain.length > 2 &&
    chain[1].role === 'load' &&
    getAmount(chain[0]) === 2 &&
    chain.slice(1).every(({ role }) => role) &&
    chain.some(({ role }) => role === 'sets')
  )
    return read('implied');
  if (chain.length === 3) return readTriple(chain, context);
  if (chain.length > 3) {
    const roles = chain.map((item, index) =>
      index === 0 && exceedsSetCount(item) ? 'load' : 'reps',
    );
    return {
      roles,
      doubt:
        chain[0].role === 'load' || getAmount(chain[0]) > MAX_LIKELY_REPS
          ? null
          : DOUBTS.setsOrReps,
    };
  }
  return chain.some(({ role }) => role)
    ? readHalfWrittenPair(chain, context)
    : readBarePair(chain, context);
}
