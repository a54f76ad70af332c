import { DOUBTS } from '../doubts.js';
import { hasVolume } from './groups.js';
import { getAmount } from './items.js';

const SECONDS_PER_MINUTE = 60;

const createCount = (count) => ({ amounts: [{ min: count, max: count }] });
const toSeconds = (item) =>
  getAmount(item) * (item.unit === 'seconds' ? item.factor : SECONDS_PER_MINUTE);

/** An EMOM of 10 minutes is 10 sets, shared among the members if they take turns. */
function countIntervals(block, { groups: [group], items }) {
  if (group.sets) return getAmount(group.sets);
  const duration = group.seconds ?? group.reps ?? group.meters;
  if (!duration) return null;
  const interval = items.find(({ role }) => role === 'interval');
  const count = toSeconds(duration) / (interval ? toSeconds(interval) : SECONDS_PER_MINUTE);
  return count / (block.takesTurns ? block.memberCount : 1);
}

/** Fills the gaps of an exercise's `groups` from the block that it belongs to. Returns doubts. */
export function applyBlockDefaults(groups, block, blockDraft) {
  const [group] = groups;
  const [blockGroup] = blockDraft.groups;
  if (groups.length > 1) return [];
  if (block.isTimeCapped) return group.sets ? [] : [DOUBTS.openRounds];
  if (block.isInterval) {
    const count = countIntervals(block, blockDraft);
    if (group.sets || group.reps?.amounts.length > 1) return [];
    if (!Number.isInteger(count)) return [DOUBTS.openRounds];
    group.sets = createCount(count);
    return [];
  }
  if (!hasVolume(group)) Object.assign(group, { ...blockGroup, ...group });
  const listsSets = group.reps?.amounts.length > 2;
  if (blockGroup.sets && !listsSets) group.sets ??= blockGroup.sets;
  return [];
}
