import { DOUBTS } from '../doubts.js';
import { getAmount } from './items.js';

const MIN_LIKELY_PERCENT = 30;

const hasIntensity = ({ load, percent, rpe }) => Boolean(load ?? percent ?? rpe);

/** Returns the doubts that show only when all the groups of an exercise are seen together. */
export function auditGroups(groups, traits) {
  const doubts = [];
  if (groups.some(({ reps }) => reps) && groups.some(({ seconds, meters }) => seconds ?? meters)) {
    doubts.push(DOUBTS.mixedVolumes);
  }
  if (traits.isAssisted && groups.some(({ load }) => load && getAmount(load) > 0)) {
    doubts.push(DOUBTS.assistance);
  }
  // "+5kg", "20kg each side" and "-10%" are relative to a load that is not given.
  const isRelativeLoad = ({ load }) =>
    load &&
    ((load.link === 'plus' && traits.isBarbell) ||
      (load.nextValue === 'perSide' &&
        (traits.isBarbell || traits.isMachine) &&
        !traits.isOlympic &&
        !traits.isUnilateral));
  const isRelativePercent = ({ percent }) => percent && getAmount(percent) < MIN_LIKELY_PERCENT;
  if (groups.some(isRelativeLoad) || groups.some(isRelativePercent))
    doubts.push(DOUBTS.relativeLoad);
  const lacksLoad = (group) => !hasIntensity(group) && group.reps && getAmount(group.reps) !== null;
  if (traits.isWeighted && groups.some(({ load }) => load) && groups.some(lacksLoad)) {
    doubts.push(DOUBTS.partialLoad);
  }
  const isLoneNumber = (group) =>
    Object.keys(group).length === 1 &&
    group.reps?.amounts.length === 1 &&
    !group.reps.unit &&
    !group.reps.link &&
    !group.reps.label;
  const isStray = (group, index) =>
    isLoneNumber(group) &&
    group.reps.previousValue !== 'top set' &&
    groups[index + 1] &&
    !Object.values(groups[index + 1]).some((item) => item?.startsLine);
  if (groups.some(isStray)) doubts.push(DOUBTS.setsOrReps);
  return doubts;
}
