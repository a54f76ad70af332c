import { get } from 'react-hook-form';

const COUNTED_KINDS = ['weighted', 'bodyweight'];

/** The numeric fields of a set's target. `kinds` are the exercise kinds that always show one. */
export const TARGET_FIELDS = [
  { path: 'repsMin', label: 'Reps', inputMode: 'numeric', kinds: COUNTED_KINDS },
  { path: 'repsMax', label: 'Max reps', inputMode: 'numeric', kinds: COUNTED_KINDS },
  { path: 'seconds', label: 'Seconds', inputMode: 'numeric', kinds: ['timed'] },
  { path: 'load.text', label: 'Load', inputMode: 'decimal', kinds: ['weighted'], hasUnit: true },
  { path: 'distanceM', label: 'Metres', inputMode: 'decimal', kinds: ['timed'] },
  { path: 'percentOfMax', label: '% of max', inputMode: 'decimal', kinds: [] },
  { path: 'rpe', label: 'RPE', inputMode: 'decimal', kinds: [] },
];

/** Returns the fields of `kind`, plus each field that has a value, so that none is hidden. */
export function selectTargetFields({ kind, targets }) {
  return TARGET_FIELDS.filter(
    ({ path, kinds }) => kinds.includes(kind) || targets.some((target) => get(target, path) !== ''),
  );
}
