import { splitBefore } from '../../reading/arrays.js';
import { readExtraDuration } from './durations.js';
import { getAmount, MAX_LIKELY_SETS, MAX_USUAL_SETS } from './items.js';
import { readProduct } from './productRoles.js';
import { readSingle } from './singleRoles.js';
import { isLoadRole, isVolumeRole } from './writtenRoles.js';

// A group is a run of like sets. It maps each of these roles to the item that fills it.
const GROUP_ROLES = new Set(['sets', 'reps', 'seconds', 'meters', 'load', 'percent', 'rpe']);

export const hasVolume = (group) => Boolean(group.reps ?? group.seconds ?? group.meters);

const isCountedLoad = (chain) => chain.length === 2 && isLoadRole(chain[1].role) && !chain[0].role;
const isLoggedSet = (chain) =>
  chain.length > 1 &&
  chain.some(
    (item) =>
      isLoadRole(item.role) ||
      (!item.role &&
        (getAmount(item) > (item.isChained ? 50 : 20) || !Number.isInteger(getAmount(item)))),
  );

const CHAIN_TESTS = {
  hasOtherLoad: (chain) =>
    chain.length <= 2 &&
    (isCountedLoad(chain) ||
      (chain.length === 1 &&
        (isLoadRole(chain[0].role) ||
          (chain[0].link === 'at' && !chain[0].role && getAmount(chain[0]) > 10)))),
  hasOtherSets: (chain) =>
    chain.some(({ role }) => role === 'sets') || (chain.length > 1 && !isLoggedSet(chain)),
  hasOtherVolume: (chain) =>
    chain.length > 1
      ? !isCountedLoad(chain)
      : (isVolumeRole(chain[0].role) && !chain[0].isWeak && !chain[0].isCue) ||
        (!chain[0].role && !chain[0].link && !chain[0].isMultiplier),
  hasOtherReps: (chain) =>
    chain.some(({ role }) => role === 'reps') ||
    (chain.length > 1 &&
      !chain.at(-1).role &&
      !isVolumeRole(chain[0].role) &&
      chain[0].role !== 'rest'),
  hasOtherCountedLoad: isCountedLoad,
  hasLoggedSets: (chain) =>
    isLoggedSet(chain) ||
    (chain.length === 2 &&
      !chain[0].role &&
      getAmount(chain[0]) > MAX_LIKELY_SETS &&
      getAmount(chain[1]) > MAX_USUAL_SETS),
};

/** Returns a function that tells what the chains other than one of them hold. */
function surveyChains(chains) {
  const matches = Object.entries(CHAIN_TESTS).map(([fact, test]) => [fact, chains.filter(test)]);
  return (chain) => {
    const facts = {};
    for (const [fact, matching] of matches)
      facts[fact] = matching.length > 1 || (matching.length === 1 && matching[0] !== chain);
    return facts;
  };
}

/** Reinterprets a lone value that would otherwise repeat what its group already has. */
function settleRepeatedRole(item, { group, traits, nextChain, hasOtherVolume, hasOtherReps }) {
  const isFailure = item.role === 'reps' && getAmount(item) === null;
  if (
    isFailure &&
    (hasVolume(group) || hasOtherReps) &&
    (!item.startsLine || item.isBeforeName || item.isLastSet)
  ) {
    const isPlain = !item.isWeak && !item.isBracketed && item.joiner === ' ';
    if (item.isLastSet) return { role: 'lastSetToFailure' };
    return { role: isPlain && group.reps ? 'toFailure' : 'remark' };
  }
  if (item.unit === 'repMax' && hasOtherVolume) return { role: 'remark' };
  if (
    item.role === 'seconds' &&
    group.reps &&
    !group.sets &&
    traits.isHold &&
    getAmount(group.reps) <= 10
  ) {
    Object.assign(group, { sets: group.reps, reps: undefined });
  }
  const startsNextSet = item.startsLine && group[item.role];
  if (
    item.role === 'seconds' &&
    (hasVolume(group) || (hasOtherReps && !traits.isHold)) &&
    !startsNextSet
  )
    return readExtraDuration(item, group, traits);
  const isTaken = group[item.role] || (isVolumeRole(item.role) && hasVolume(group));
  const leadsNextGroup =
    item.role === 'load' &&
    nextChain?.length > 1 &&
    !nextChain[0].startsLine &&
    !isLoggedSet(nextChain) &&
    hasVolume(group);
  return isTaken && !leadsNextGroup && (item.isWeak || item.isBracketed)
    ? { role: 'remark' }
    : { role: item.role };
}

/** "165kg (364lb)" and "100kg/220lb" give one load in two units. */
function dropConvertedLoads(items) {
  return items.filter((item, index) => {
    const previous = items[index - 1];
    const isConversion =
      item.role === 'load' &&
      previous?.role === 'load' &&
      !item.startsLine &&
      [item.unit, previous.unit].sort().join() === 'kg,lb';
    const pounds =
      isConversion &&
      getAmount(item.unit === 'lb' ? item : previous) /
        getAmount(item.unit === 'lb' ? previous : item);
    if (!(pounds > 2 && pounds < 2.4)) return true;
    item.role = 'implied';
    return false;
  });
}

/** "Row 5x10" above five lines of sets sums them up; it is not five sets more. */
function dropSummary(groups) {
  const [first, ...others] = groups;
  const isOneSetALine = (group) =>
    !group.sets && Object.values(group).some((item) => item?.startsLine);
  const countsSets =
    first.sets &&
    getAmount(first.sets) === others.length &&
    others.length > 1 &&
    others.every(isOneSetALine);
  const [{ sets, reps } = {}] = others;
  const totalsReps =
    !first.sets &&
    first.reps &&
    sets &&
    reps &&
    getAmount(first.reps) === getAmount(sets) * getAmount(reps) &&
    getAmount(sets) > 1 &&
    sets.isBracketed;
  if (first.load || !(countsSets || totalsReps)) return groups;
  Object.values(first)
    .filter(Boolean)
    .forEach((item) => (item.role = 'remark'));
  return others;
}

/** Gives every item its role and sorts the items into groups of like sets. */
export function buildGroups(items, traits, conventions) {
  const chains = splitBefore(
    dropConvertedLoads(items).filter(({ role }) => role !== 'remark' && role !== 'implied'),
    (item, _, chain) =>
      !item.isChained || Boolean(item.role && chain.some(({ role }) => role === item.role)),
  );
  const describeOthers = surveyChains(chains);
  const groups = [{}];
  const doubts = [];
  chains.forEach((chain, index) => {
    const group = groups.at(-1);
    const [first] = chain;
    if (
      chain.length > 1 &&
      !first.role &&
      /^(at|with|plus)$/.test(first.link) &&
      !isCountedLoad(chain) &&
      (first.link !== 'plus' || first.joiner !== '+')
    )
      first.role = 'load';
    const context = Object.assign(describeOthers(chain), {
      group,
      traits,
      conventions,
      nextChain: chains[index + 1],
      followsBareReps:
        hasVolume(group) && !group.sets && !group.load && !group.percent && !first.startsLine,
    });
    // Further sets inside a remark, as in "(superset with curls 2x15)", are not this exercise's.
    if (
      chain.length > 1 &&
      first.followsWords &&
      hasVolume(group) &&
      !first.startsLine &&
      !isCountedLoad(chain) &&
      !first.role
    ) {
      chain.forEach((item) => (item.role = first.isBracketed ? 'remark' : 'unexplained'));
    }
    const reading = chain.length > 1 ? readProduct(chain, context) : readSingle(first, context);
    reading.roles.forEach((role, position) => (chain[position].role ??= role));
    const settled = chain.length === 1 ? settleRepeatedRole(first, context) : {};
    if (settled.role) first.role = settled.role;
    doubts.push(reading.doubt ?? settled.doubt);

    const members = chain.filter(({ role }) => GROUP_ROLES.has(role));
    const repeatsRole = members.some(
      ({ role }) => group[role] || (isVolumeRole(role) && hasVolume(group)),
    );
    if (repeatsRole) groups.push({});
    for (const item of members) {
      if (groups.at(-1)[item.role]) groups.push({});
      if (item.role === 'seconds' && groups.at(-1).reps) item.role = 'remark';
      else groups.at(-1)[item.role] = item;
    }
  });
  return { groups: dropSummary(groups), doubts: doubts.filter(Boolean) };
}
