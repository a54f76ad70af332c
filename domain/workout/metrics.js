import { formatCount, formatDistance, formatDuration } from '../format.js';
import { convertFromKg, formatLoad } from '../units.js';

/** Epley's formula overestimates beyond this many reps. */
const MAX_ESTIMATE_REPS = 12;
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

function getMax(sets, getValue) {
  return Math.max(0, ...sets.map((set) => getValue(set) ?? 0));
}

function getSum(sets, getValue) {
  return sets.reduce((sum, set) => sum + (getValue(set) ?? 0), 0);
}

function estimateOneRepMaxKg({ loadKg, reps }) {
  if (!loadKg || !reps || reps > MAX_ESTIMATE_REPS) return null;
  return reps === 1 ? loadKg : loadKg * (1 + reps / 30);
}

const getUnloadedReps = ({ loadKg, reps }) => (loadKg ? null : reps);
const formatReps = (reps) => formatCount(reps, 'rep');

export function getVolumeKg(sets) {
  return getSum(sets, ({ loadKg, reps }) => (loadKg ?? 0) * (reps ?? 0));
}

/** Formats a volume in `unit`, without the unit's name. */
export function formatVolume(volumeKg, unit) {
  return INTEGER_FORMAT.format(convertFromKg(volumeKg, unit));
}

/**
 * What can be charted for an exercise. `measure(sets)` is 0 where a metric does not apply.
 * A set that breaks several records is reported under the first.
 */
export const METRICS = [
  {
    id: 'load',
    label: 'Best load',
    hasRecord: true,
    measure: (sets) => getMax(sets, ({ loadKg }) => loadKg),
    format: formatLoad,
  },
  {
    id: 'volume',
    label: 'Volume',
    measure: getVolumeKg,
    format: (volumeKg, unit) => `${formatVolume(volumeKg, unit)} ${unit}`,
  },
  {
    id: 'oneRepMax',
    label: 'Est. 1RM',
    hasRecord: true,
    measure: (sets) => getMax(sets, estimateOneRepMaxKg),
    format: (loadKg, unit) => `${Math.round(convertFromKg(loadKg, unit) * 10) / 10} ${unit}`,
  },
  {
    id: 'reps',
    label: 'Most reps',
    hasRecord: true,
    measure: (sets) => getMax(sets, getUnloadedReps),
    format: formatReps,
  },
  {
    id: 'totalReps',
    label: 'Total reps',
    measure: (sets) => getSum(sets, getUnloadedReps),
    format: formatReps,
  },
  {
    id: 'distance',
    label: 'Longest distance',
    hasRecord: true,
    measure: (sets) => getMax(sets, ({ distanceM }) => distanceM),
    format: formatDistance,
  },
  {
    id: 'seconds',
    label: 'Longest time',
    hasRecord: true,
    // Taking longer over a distance is no improvement.
    measure: (sets) => getMax(sets, ({ seconds, distanceM }) => (distanceM ? null : seconds)),
    format: formatDuration,
  },
];
