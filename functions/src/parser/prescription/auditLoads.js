// The words around a weight may show that it is not the load to put on.
import { isQuantity, takeUntil } from '../terms.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet, hasAnyOf, isOneOf } from '../wordSet.js';
import { getAmount, isList } from './roles.js';

const MAX_NEARBY_TERMS = 4;
const MIN_MACHINE_LOAD = 5;
const MIN_BARBELL_LOAD = 7;
const ASSISTANCE_WORDS = createWordSet('assist assisted assistance help support counterweight');
const CHANGE_PREFIXES = createWordSet('up down off minus less by another extra ↑ ↓');
const CHANGE_SUFFIXES = createWordSet('jumps increments increase under below above');
const SETTING_WORDS = createWordSet('seat pin pins plate height angle incline no p');

/** "+5kg", "up 5kg", "75% of 140kg", "20kg each side" and a barbell of "2" are part of a load. */
function isRelative({ load, percent, sets }, { before, after }, traits) {
  if (isOneOf(before[0], CHANGE_PREFIXES) || isOneOf(after[0], CHANGE_SUFFIXES)) return true;
  if (percent && hasAnyOf(before, 'of max')) return true;
  if (sets && !load.startsLine && hasAnyOf(before, 'warm_up')) return true;
  if (load.link === 'plus') return traits.isBarbell || (traits.isMachine && traits.isWeighted);
  if (!(traits.isBarbell || traits.isMachine) || traits.isUnilateral) return false;
  const minLoad = traits.isBarbell ? MIN_BARBELL_LOAD : MIN_MACHINE_LOAD;
  return (
    (load.unit === null && getAmount(load) < minLoad) ||
    (hasAnyOf(after, 'perSide end plates') &&
      traits.pattern !== 'olympic' &&
      !hasAnyOf(after, 'in')) ||
    (hasAnyOf(after, 'bar') && hasAnyOf(after, '+ plus not without excluding'))
  );
}

/** The bare numbers of "3x10 seat at 12" and "3x8-12 (12, 11, 9)" may be a setting or the reps done. */
function mayBeOtherNumber({ load, reps }, { before }, traits) {
  if (load.unit || load.label) return false;
  if (hasAnyOf(before, SETTING_WORDS) || load.nextValue === 'incline') return true;
  if (!isList(load)) return traits.usesBox && traits.isBodyweight;
  const isFalling = load.amounts.at(-1).min <= getAmount(load);
  return !load.link && isFalling && Math.abs(getAmount(load) - reps?.amounts[0].max) <= 2;
}

/** Returns the warning about the load of `group`, or null. */
export function auditLoad(group, traits) {
  const { load } = group;
  if (!load || !(getAmount(load) > 0)) return null;
  const { lineTerms, terms } = load;
  const [startIndex, endIndex] = [lineTerms.indexOf(terms[0]), lineTerms.indexOf(terms.at(-1)) + 1];
  const isBoundary = (term) =>
    isQuantity(term) || isOneOf(term, ', ; |') || traits.nameTerms.includes(term);
  const [before, after] = [
    lineTerms.slice(Math.max(startIndex - MAX_NEARBY_TERMS, 0), startIndex).reverse(),
    lineTerms.slice(endIndex, endIndex + MAX_NEARBY_TERMS),
  ].map((side) => takeUntil(side, isBoundary));
  const isNegative =
    isOneOf(before[0], '-') && load.isTight && (traits.isBodyweight || isOneOf(before[1], '( @'));
  const isBand = traits.isBodyweight && load.nextValue === 'band';
  if (traits.isAssisted || isBand || hasAnyOf([...before, ...after], ASSISTANCE_WORDS))
    return WARNINGS.assistance;
  if (isNegative) return traits.isWeighted ? WARNINGS.relativeLoad : WARNINGS.assistance;
  if (isRelative(group, { before, after }, traits)) return WARNINGS.relativeLoad;
  return mayBeOtherNumber(group, { before }, traits) ? WARNINGS.loneNumber : null;
}
