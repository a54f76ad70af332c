import { groupBy } from '../../reading/arrays.js';
import { addWarning } from '../statements.js';
import { getSkeleton } from '../values.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet } from '../wordSet.js';
import { auditLoad } from './auditLoads.js';
import { auditRoles } from './auditRoles.js';
import { getAmount, getVolumeItem, listGroupItems } from './roles.js';

const MIN_LIKELY_PERCENT = 30;
const NOTATION_WARNINGS = new Set(
  [...createWordSet('setsOrReps setsOrLoad loneNumber missingReps relativeLoad partialLoad')].map(
    (key) => WARNINGS[key],
  ),
);

/** "-10%" and "50% BW" are not shares of a one-rep max. */
function hasRelativePercent({ percent }) {
  return percent && (getAmount(percent) < MIN_LIKELY_PERCENT || percent.nextValue === 'bodyweight');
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
    ...groups.map((group) => auditLoad(group, traits)),
    groups.some(hasRelativePercent) && WARNINGS.relativeLoad,
    traits.isWeighted &&
      groups.some(({ load }) => load) &&
      groups.some(lacksLoad) &&
      WARNINGS.partialLoad,
    ...auditRoles(groups, traits, conventions),
  ].filter(Boolean);
}
