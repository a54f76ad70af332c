import { getExerciseKey } from '@chalkpost/domain/exercises';
import { formatCount, formatDuration } from '@chalkpost/domain/format';
import { convertFromKg, formatLoad } from '@chalkpost/domain/units';
import { formatExerciseName } from './exercises.js';

const LIGHT_LOAD_KG = 10;
const REDUCTION_FRACTION = 0.1;
const UNLOADED_REDUCTION_FACTOR = 0.75;
const REP_INCREMENT = 2;
const SECONDS_INCREMENT = 10;

function getLoadIncrement(loadKg, unit) {
  const isLight = loadKg < LIGHT_LOAD_KG;
  if (unit === 'lb') return isLight ? 2.5 : 5;
  if (isLight) return 1;
  // Plates come in steps of 2.5 kg; dumbbells and kettlebells in steps of 2 kg.
  return loadKg % 2.5 === 0 ? 2.5 : 2;
}

function describeLoadedSet({ loadKg, reps }, unit) {
  const increment = getLoadIncrement(loadKg, unit);
  const load = convertFromKg(loadKg, unit);
  const decrement = increment * Math.max(1, Math.round((load * REDUCTION_FRACTION) / increment));
  const formatValue = (value) => `${Number(value.toFixed(2))} ${unit}`;
  return {
    last: reps ? `${formatLoad(loadKg, unit)} for ${reps}` : formatLoad(loadKg, unit),
    harder: formatValue(load + increment),
    easier: load > decrement ? formatValue(load - decrement) : 'no added weight',
  };
}

function describeUnloadedSet({ reps, seconds }) {
  const [amount, increment, formatAmount] = seconds
    ? [seconds, SECONDS_INCREMENT, formatDuration]
    : [reps, REP_INCREMENT, (count) => formatCount(count, 'rep')];
  return {
    last: formatAmount(amount),
    harder: formatAmount(amount + increment),
    easier:
      amount > 1
        ? formatAmount(Math.floor(amount * UNLOADED_REDUCTION_FACTOR))
        : 'an assisted version',
  };
}

function getTopSet(sets) {
  const [topSet] = sets
    .filter(({ loadKg, seconds, reps }) => loadKg || seconds || reps)
    .sort(
      (first, second) =>
        (second.loadKg ?? 0) - (first.loadKg ?? 0) ||
        (second.seconds ?? second.reps) - (first.seconds ?? first.reps),
    );
  return topSet;
}

function findRelevantLog(logs, exercise, statedLoad) {
  if (exercise) {
    return logs.find(({ name }) => getExerciseKey(name) === getExerciseKey(exercise.name));
  }
  if (statedLoad) {
    return logs.find(({ sets, unit }) =>
      sets.some(({ loadKg }) => formatLoad(loadKg, unit ?? 'kg') === statedLoad),
    );
  }
  return logs.find(({ kind }) => kind === 'weighted') ?? logs[0];
}

/**
 * Returns `{ label, last, harder, easier }`: the top set last logged for the exercise in question,
 * and one step up and down from it. Deload logs are skipped. Returns null without a matching log.
 */
export function getLoadSteps(recentExercises, exercise, statedLoad) {
  const logs = recentExercises.filter(({ isDeload, sets }) => !isDeload && getTopSet(sets ?? []));
  const log = findRelevantLog(logs, exercise, statedLoad);
  if (!log) return null;
  const topSet = getTopSet(log.sets);
  const steps = topSet.loadKg
    ? describeLoadedSet(topSet, log.unit ?? 'kg')
    : describeUnloadedSet(topSet);
  return { label: formatExerciseName(log.name), ...steps };
}
