import { groupBy } from '../../reading/arrays.js';
import { addWarning } from '../statements.js';
import { getSkeleton } from '../values.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet } from '../wordSet.js';
import { auditRoles } from './auditRoles.js';
import { getAmount, getVolumeItem, listGroupItems } from './roles.js';

const MIN_LIKELY_PERCENT = 30;
const MIN_MACHINE_LOAD = 5;
const MIN_BARBELL_LOAD = 7;
const NOTATION_WARNINGS = new Set(
  [...createWordSet('setsOrReps setsOrLoad loneNumber missingReps relativeLoad partialLoad')].map(
    (key) => WARNINGS[key],
  ),
);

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

/** "+5kg", "20kg each side", "-10%" and a barbell of "2" are relative to a load that is not given. */
function isRelative({ load, percent }, traits) {
  if (percent && getAmount(percent) < MIN_LIKELY_PERCENT) return true;
  if (load?.link === 'plus') return traits.isBarbell;
  const takesPlates = (traits.isBarbell || traits.isMachine) && !traits.isUnilateral;
  const isTooLight =
    load?.unit === null &&
    getAmount(load) > 0 &&
    getAmount(load) < (traits.isBarbell ? MIN_BARBELL_LOAD : MIN_MACHINE_LOAD);
  const isPerSide = load?.nextValue === 'perSide' && traits.pattern !== 'olympic';
  return takesPlates && (isPerSide || isTooLight);
}

function lacksLoad({ reps, load, percent, rpe }) {
  return !(load ?? percent ?? rpe) && reps !== null && getAmount(reps) !== null;
}

/** A notation has one meaning in a text, so if most of its uses are flagged, all of them are. */
export function spreadWarnings(prescriptions) {
  const isUnsure = ({ warnings }) => warnings.some((warning) => NOTATION_WARNINGS.has(warning));
  if (![...prescriptions.values()].some(isUnsure)) return;
  const getNotation = ({ parts }) => parts.map(({ terms }) => getSkeleton(terms)).join();
  for (const exercises of groupBy(prescriptions.keys(), getNotation).values()) {
    const alike = exercises.map((exercise) => prescriptions.get(exercise));
    const sure = alike.filter(({ warnings }) => warnings.length === 0);
    if (alike.filter(isUnsure).length >= Math.max(2, sure.length))
      addWarning(sure, WARNINGS.unsureNotation);
  }
}

/** Returns the warnings that show only when all the groups of an exercise are seen together. */
export function auditGroups(groups, traits, conventions) {
  const incomplete = groups.find((group) => !getVolumeItem(group));
  return [
    incomplete &&
      (listGroupItems(incomplete).length > 0 ? WARNINGS.missingReps : WARNINGS.missingPrescription),
    groups.some(({ reps }) => reps) &&
      groups.some(({ seconds, meters }) => seconds ?? meters) &&
      WARNINGS.mixedVolumes,
    groups.some((group) => mayBeAssistance(group, traits)) && WARNINGS.assistance,
    groups.some((group) => isRelative(group, traits)) && WARNINGS.relativeLoad,
    traits.isWeighted &&
      groups.some(({ load }) => load) &&
      groups.some(lacksLoad) &&
      WARNINGS.partialLoad,
    ...auditRoles(groups, traits, conventions),
  ].filter(Boolean);
}
