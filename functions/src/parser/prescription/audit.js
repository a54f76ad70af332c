import { DOUBTS } from '../doubts.js';
import { createWordSet } from '../wordSet.js';
import {
  getAmount,
  getVolumeItem,
  isList,
  isRange,
  listGroupItems,
  MAX_LIKELY_REPS,
  MAX_USUAL_SETS,
} from './roles.js';

const MIN_LIKELY_PERCENT = 30;
const MIN_HEAVY_LOAD = 5;
const MAX_LIFT_SECONDS = 180;
const ADDING_VALUES = createWordSet(', ; + and plus then back_off drop_set');

function mayBeAssistance({ load }, traits) {
  if (load === null || !(getAmount(load) > 0)) return false;
  const isNegative = traits.isBodyweight && load.previousValue === '-' && load.isTight;
  return (
    traits.isAssisted ||
    isNegative ||
    /^assist/.test(load.nextValue) ||
    /^assist/.test(load.previousValue)
  );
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

/** The number of "shrugs 3" may be the sets, and that of "shrugs 25" the load. */
function isLoneNumber([group, ...otherGroups], traits, conventions) {
  const { reps } = group;
  // The load of "curl 15 20" could as well be its reps.
  const mayBeReps = (item) =>
    item === reps ||
    (item.role === 'load' &&
      !item.unit &&
      item.joiner === ' ' &&
      getAmount(item) <= MAX_LIKELY_REPS);
  if (!reps || otherGroups.length > 0 || !listGroupItems(group).every(mayBeReps)) return false;
  const isBare = !reps.unit && !reps.label && !reps.link && !reps.isBeforeName && !isList(reps);
  const isUnusual = getAmount(reps) < MAX_USUAL_SETS || (conventions.isDetailed && !isRange(reps));
  return isBare && traits.isWeighted && isUnusual;
}

/** "3x8 → 4x6" and "(4x8-12): 4x10" may replace the first sets instead of adding to them. */
function mayReplaceSets({ sets, reps, load, percent, rpe }, previous) {
  if (!sets?.terms || sets.startsLine) return false;
  if (reps?.isBracketed && !sets.isBracketed) return true;
  if (sets.isBracketed && previous.sets && !previous.sets.isBracketed) return true;
  const isAdded =
    ADDING_VALUES.has(sets.previousValue) || (sets.joiner === ' ' && getAmount(sets) === 1);
  return !(load ?? percent ?? rpe) && !isAdded && previous.sets && getAmount(previous.sets) > 2;
}

const hasManyUnloadedSets = (group) =>
  group.sets !== null && getAmount(group.sets) > MAX_USUAL_SETS && lacksLoad(group);

/** Values that are possible but rare: a barbell of 2 kg, or "30s squats x 10" as ten sets. */
function auditSizes({ sets, seconds, load }, traits) {
  const isHeavyLift = traits.isBarbell || traits.isMachine;
  if (isHeavyLift && load && !load.unit && getAmount(load) > 0 && getAmount(load) < MIN_HEAVY_LOAD)
    return DOUBTS.relativeLoad;
  const isLift =
    traits.isWeighted && !traits.isCardio && traits.pattern !== 'carry' && !traits.mayBeMachineRow;
  if (isLift && seconds && getAmount(seconds) * seconds.factor > MAX_LIFT_SECONDS)
    return DOUBTS.maybeComment;
  if (!sets || getAmount(sets) <= MAX_USUAL_SETS || traits.isCardio) return null;
  if (traits.isWeighted && traits.isDumbbell && seconds?.spelling === 's' && seconds.isChained)
    return DOUBTS.loadOrTime;
  const isMultiplier = sets.unit
    ? sets.unit === 'times' && !seconds
    : sets.link === 'times' && !sets.isChained;
  return isMultiplier ? DOUBTS.setsOrReps : null;
}

/** Returns the doubts that show only when all the groups of an exercise are seen together. */
export function auditGroups(groups, traits, conventions) {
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
    isLoneNumber(groups, traits, conventions) && DOUBTS.loneNumber,
    groups.slice(1).some((group, index) => mayReplaceSets(group, groups[index])) &&
      DOUBTS.furtherSets,
    ...groups.map((group) => auditSizes(group, traits)),
    groups.length > 1 && groups.some(hasManyUnloadedSets) && DOUBTS.setsOrReps,
    mayNameDumbbells(groups[0], traits) && DOUBTS.loadOrTime,
  ].filter(Boolean);
}
