import { formatLoad } from './units.js';

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

export function formatDuration(seconds) {
  if (seconds < 120) return `${seconds} s`;
  const minutesText = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutesText : `${minutesText} ${seconds % 60} s`;
}

export function formatDistance(meters) {
  return meters >= 1000 ? `${Math.round(meters / 10) / 100} km` : `${Math.round(meters)} m`;
}

function formatReps({ repsMin, repsMax, toFailure }) {
  if (repsMin == null) return toFailure ? 'max' : null;
  const range = repsMax != null && repsMax !== repsMin ? `${repsMin}–${repsMax}` : `${repsMin}`;
  if (toFailure) return `${range}+ reps`;
  return range === '1' ? '1 rep' : `${range} reps`;
}

/** Formats the target of one set, for example "8–12 reps · 60 kg · RPE 8". */
export function formatSetTarget(target, unit) {
  return [
    formatReps(target),
    target.seconds != null && formatDuration(target.seconds),
    target.distanceM != null && formatDistance(target.distanceM),
    target.loadKg != null && formatLoad(target.loadKg, unit),
    target.percentOfMax != null && `${target.percentOfMax}%`,
    target.rpe != null && `RPE ${target.rpe}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns one target for each set of `slot`. */
export function getSetTargets(slot) {
  return slot.setTargets?.length ? slot.setTargets : Array(slot.sets).fill(slot);
}

/** Returns one line for each run of equal sets, for example ["3 sets × 5 reps · 100 kg"]. */
export function formatPrescription(slot, unit) {
  const runs = [];
  for (const target of getSetTargets(slot)) {
    const text = formatSetTarget(target, unit);
    if (runs.at(-1)?.text === text) runs.at(-1).setCount += 1;
    else runs.push({ text, setCount: 1 });
  }
  return runs.map(({ text, setCount }) =>
    [formatCount(setCount, 'set'), text].filter(Boolean).join(' × '),
  );
}

/** Returns the labels that apply to every set of `slot`. */
export function formatModifiers(slot) {
  return [
    slot.perSide && 'Each side',
    slot.rir != null && `${slot.rir} RIR`,
    slot.tempo && `Tempo ${slot.tempo}`,
    slot.restSeconds != null && `Rest ${formatDuration(slot.restSeconds)}`,
  ].filter(Boolean);
}

/** Formats a SetLog, for example "5 × 100 kg", "12 reps" or "45 s". */
export function formatSetLog({ reps, loadKg, seconds, distanceM }, unit) {
  const loadText = loadKg ? formatLoad(loadKg, unit) : null;
  const parts = [
    seconds != null && formatDuration(seconds),
    distanceM != null && formatDistance(distanceM),
  ];
  if (reps == null) parts.push(loadText);
  else parts.unshift(loadText ? `${reps} × ${loadText}` : formatCount(reps, 'rep'));
  return parts.filter(Boolean).join(' · ') || 'Done';
}
