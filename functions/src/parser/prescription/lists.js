import { getAmount, MAX_LIKELY_REPS, MAX_LIKELY_SETS, MAX_USUAL_SETS } from './items.js';

const MAX_NEIGHBOUR_RATIO = 2.5;
const LOAD_UNITS = new Set(['kg', 'lb', 'percent']);

function getRatio(first, second) {
  const [low, high] = [getAmount(first), getAmount(second)].sort((a, b) => a - b);
  return low === null || high === null ? 1 : high / low;
}

function areAlike(first, second) {
  const areReps = Math.max(getAmount(first), getAmount(second)) <= MAX_LIKELY_REPS;
  return areReps || getRatio(first, second) <= MAX_NEIGHBOUR_RATIO;
}

/** In "40/50/60kg" the unit serves the whole list; in "3x10, 12kg" it starts a new value. */
function mayEndListWithUnit(run, item) {
  if (item.unit === 'reps') return getAmount(item) !== null || item.joiner !== ' ';
  if (!LOAD_UNITS.has(item.unit) && !['seconds', 'meters', 'm'].includes(item.unit)) return false;
  if (item.joiner === ' ' || (run[0].isChained && run.length === 1)) return false;
  if (run[0].link === 'at' || !LOAD_UNITS.has(item.unit)) return run.length > 1 || item.isTight;
  if (run.length === 1) return item.isTight;
  const isRising = (first, second) => getAmount(second) > getAmount(first);
  return (
    getRatio(run.at(-1), item) < 1.7 &&
    (isRising(run[0], run.at(-1)) ||
      !isRising(run.at(-1), item) ||
      getAmount(run[0]) > MAX_LIKELY_REPS)
  );
}

function continuesRun(run, item, following) {
  const [first, second] = run;
  const last = run.at(-1);
  if (!item.joiner || item.label || ['sets', 'rounds', 'times', 'bodyweight'].includes(first.unit))
    return false;
  if (second && item.joiner !== second.joiner && item.joiner !== 'and') return false;
  // "3x10, 3x8" and "12@180, 10@230" are separate groups of sets.
  const startsProduct = following?.isChained || item.isMultiplier;
  if (
    startsProduct &&
    (first.link ||
      (!item.isTight && (run.length === 1 || getRatio(last, item) > MAX_NEIGHBOUR_RATIO)))
  )
    return false;
  if (following?.link === 'at' && first.link === 'at') return false;
  if (getAmount(item) === 0) return false;
  if (item.joiner === '+' && (!item.isTight || item.unit)) return false;
  if (last.unit)
    return (
      item.unit === last.unit &&
      item.factor === last.factor &&
      item.joiner !== ' ' &&
      !following?.isChained
    );
  if (item.unit) return mayEndListWithUnit(run, item);
  const changesSpacing = second && item.isTight !== second.isTight;
  if (changesSpacing) return getRatio(last, item) < 1.7;
  return (item.isTight && !first.label) || areAlike(last, item);
}

/** Two numbers in a row are more often two values ("3x10, 135") than a list. */
function isList(run, previous) {
  const { joiner, isTight } = run[1];
  const setCount = run[0].isChained || previous?.unit === 'sets' ? getAmount(previous) : null;
  const isColumnLike =
    joiner === ' ' || joiner === '|' || (joiner !== ',' && joiner !== '>' && !isTight);
  const startsWithSets =
    !previous &&
    getAmount(run[0]) <= MAX_USUAL_SETS &&
    run.length <= 3 &&
    (getAmount(run[1]) > getAmount(run[0]) * 1.5 || run[1].amounts[0].max > getAmount(run[1]));
  if (
    startsWithSets &&
    (isColumnLike || !isTight || run.length === 2 || getAmount(run[2]) > MAX_LIKELY_REPS)
  )
    return false;
  if (run.length > 2)
    return !(
      isColumnLike &&
      run[0].isChained &&
      setCount !== run.length &&
      setCount <= MAX_LIKELY_SETS
    );
  if (run[0].isChained && setCount <= MAX_LIKELY_SETS && !LOAD_UNITS.has(previous.unit)) {
    const isClose = getRatio(run[0], run[1]) <= 2;
    return isClose && !isColumnLike && (setCount === 2 || (isTight && joiner !== ','));
  }
  return !isColumnLike && areAlike(run[0], run[1]);
}

/** Merges "12/10/8", "15, 15, 12" and "40-50-60kg" into one item with several amounts. */
export function mergeLists(items) {
  const merged = [];
  for (let index = 0; index < items.length; index += 1) {
    const run = [items[index]];
    while (
      index + run.length < items.length &&
      continuesRun(run, items[index + run.length], items[index + run.length + 1])
    ) {
      run.push(items[index + run.length]);
    }
    if (run.length === 1 || !isList(run, merged.at(-1))) {
      merged.push(items[index]);
      continue;
    }
    const { unit, factor, spelling, nextValue, isMultiplier } = run.at(-1);
    merged.push({
      ...run[0],
      unit,
      factor,
      spelling,
      nextValue,
      isMultiplier,
      terms: run.flatMap((item) => item.terms),
      amounts: run.flatMap((item) => item.amounts),
      listJoiner: run[1].joiner,
    });
    index += run.length - 1;
  }
  return merged;
}
