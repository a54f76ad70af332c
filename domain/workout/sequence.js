// A "block" is a list of exercise plans that are done in rotation: one exercise, or a superset.
import { splitBySuperset } from '../editing/supersets.js';
import { listRemainingRows } from './exercisePlans.js';

export const DEFAULT_REST_SECONDS = 90;

export function groupIntoBlocks(plans) {
  return splitBySuperset(plans, (plan) => plan.target);
}

function findNextInBlock(block) {
  const getNextSetIndex = (plan) => listRemainingRows(plan)[0].setIndex;
  return block
    .filter((plan) => listRemainingRows(plan).length > 0)
    .sort(
      (left, right) => getNextSetIndex(left) - getNextSetIndex(right) || left.order - right.order,
    )[0];
}

/** Returns the slot id of the exercise to do next, counting on from the last set logged, or null. */
export function findCurrentSlotId(blocks) {
  const loggedTimes = blocks.map((block) =>
    Math.max(0, ...block.flatMap(({ sets }) => sets.map(({ loggedAt }) => loggedAt))),
  );
  const startIndex = loggedTimes.indexOf(Math.max(...loggedTimes));
  const orderedBlocks = [...blocks.slice(startIndex), ...blocks.slice(0, startIndex)];
  return orderedBlocks.map(findNextInBlock).find(Boolean)?.slotId ?? null;
}

/** The rest after a set: as prescribed, or else none within a superset's round and 90 s after. */
export function getRestSeconds(plans, plan, setIndex) {
  if (plan.target.restSeconds !== null) return plan.target.restSeconds;
  const isRoundUnfinished = groupIntoBlocks(plans)
    .find((block) => block.includes(plan))
    .filter((other) => other !== plan)
    .some((other) => listRemainingRows(other).some((row) => row.setIndex === setIndex));
  return isRoundUnfinished ? 0 : DEFAULT_REST_SECONDS;
}
