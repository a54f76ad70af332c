import { DOUBTS } from '../doubts.js';
import { getAmount, getVolumeItem, isList, listGroupItems } from './roles.js';

const MIN_LIKELY_PERCENT = 30;

function mayBeAssistance({ load }, traits) {
  if (load === null || !(getAmount(load) > 0)) return false;
  return traits.isAssisted || /^assist/.test(load.nextValue) || /^assist/.test(load.previousValue);
}

/** "+5kg", "20kg each side" and "-10%" are relative to a load that is not given. */
function isRelative({ load, percent }, traits) {
  if (percent && getAmount(percent) < MIN_LIKELY_PERCENT) return true;
  if (load?.link === 'plus') return traits.isBarbell;
  const takesPlates =
    (traits.isBarbell || traits.isMachine) && traits.pattern !== 'olympic' && !traits.isUnilateral;
  return takesPlates && load?.nextValue === 'perSide';
}

function lacksLoad({ reps, load, percent, rpe }) {
  return !(load ?? percent ?? rpe) && reps !== null && getAmount(reps) !== null;
}

/** A number by itself before further sets on the same line is unlikely to be a set. */
function isStrayNumber(group, nextGroup) {
  const { reps } = group;
  if (!nextGroup || !reps || listGroupItems(group).length > 1) return false;
  const isBare =
    !reps.unit && !reps.link && !reps.label && !isList(reps) && reps.previousValue !== 'top set';
  return isBare && !listGroupItems(nextGroup).some((item) => item.startsLine);
}

/** "DB lunge 35s" with no sets may name the dumbbells rather than a time. */
function mayNameDumbbells({ seconds, sets, load }, traits) {
  return (
    traits.isDumbbell &&
    traits.isWeighted &&
    traits.pattern !== 'carry' &&
    seconds?.spelling === 's' &&
    !seconds.isBeforeName &&
    !sets &&
    !load
  );
}

/** Returns the doubts that show only when all the groups of an exercise are seen together. */
export function auditGroups(groups, traits) {
  const incomplete = groups.find((group) => !getVolumeItem(group));
  return [
    incomplete &&
      (listGroupItems(incomplete).length > 0 ? DOUBTS.missingReps : DOUBTS.missingPrescription),
    groups.some(({ reps }) => reps) &&
      groups.some(({ seconds, meters }) => seconds ?? meters) &&
      DOUBTS.mixedVolumes,
    groups.some((group) => mayBeAssistance(group, traits)) && DOUBTS.assistance,
    groups.some((group) => isRelative(group, traits)) && DOUBTS.relativeLoad,
    traits.isWeighted &&
      groups.some(({ load }) => load) &&
      groups.some(lacksLoad) &&
      DOUBTS.partialLoad,
    groups.some((group, index) => isStrayNumber(group, groups[index + 1])) && DOUBTS.setsOrReps,
    mayNameDumbbells(groups[0], traits) && DOUBTS.loadOrTime,
  ].filter(Boolean);
}
