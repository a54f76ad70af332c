import { getDeloadLoadKg } from '../deload.js';
import { listSessionExercises } from '../sessions.js';
import { mapSetFields } from './setValues.js';
import { getEffectiveTarget, getTargetValues } from './targets.js';

/** Adds `occurrenceKey`, which tells a day's top set from its back-off sets of the same lift. */
export function listExerciseOccurrences(session) {
  const countsByKey = new Map();
  return listSessionExercises(session).map((exercise) => {
    countsByKey.set(exercise.key, (countsByKey.get(exercise.key) ?? 0) + 1);
    return { ...exercise, occurrenceKey: `${exercise.key}#${countsByKey.get(exercise.key)}` };
  });
}

export function listPrefillSessions(sessions, openSessionId) {
  return sessions.filter(({ id, isDeload }) => !isDeload && id !== openSessionId);
}

/**
 * Maps each occurrence key to its logged exercises, each with `date`. `history` and the results
 * are newest first.
 */
export function indexPerformances(history) {
  const performancesByKey = new Map();
  for (const session of history) {
    for (const exercise of listExerciseOccurrences(session)) {
      if (exercise.sets.length === 0) continue;
      const performances = performancesByKey.get(exercise.occurrenceKey) ?? [];
      performances.push({ ...exercise, date: session.date });
      performancesByKey.set(exercise.occurrenceKey, performances);
    }
  }
  return performancesByKey;
}

/** Lists those of `exerciseKeys` that no finished, normal session of `sessions` can prefill. */
export function listKeysWithoutHistory(exerciseKeys, sessions) {
  const knownKeys = new Set(
    sessions
      .filter(({ isDeload, completedAt }) => !isDeload && completedAt !== null)
      .flatMap((session) => session.exerciseKeys),
  );
  return [...new Set(exerciseKeys)].filter((key) => !knownKeys.has(key));
}

/** Lists the fields that a set is counted in, even while they are blank. */
export function listPrimaryFields(kind, target) {
  const targetValues = getTargetValues(target);
  const fields = ['reps', 'seconds', 'distanceM'].filter((field) => targetValues[field] !== null);
  if (fields.length === 0) fields.push(kind === 'timed' ? 'seconds' : 'reps');
  return kind === 'weighted' ? [...fields, 'loadKg'] : fields;
}

/** Returns the latest log in `performances` for `setIndex`, or else the target, after any deload. */
export function getPrefill({ deload, exercise, setIndex, performances, unit }) {
  const target = getEffectiveTarget({ deload, exercise, setIndex, unit });
  const targetValues = getTargetValues(target);
  const lastSet = performances.flatMap(({ sets }) => sets).find((set) => set.setIndex === setIndex);
  if (!lastSet) return targetValues;

  // Last time's 30 seconds of an exercise say nothing about today's 10 reps of it.
  const carriedFields = [...listPrimaryFields(exercise.kind, target), 'loadKg'];
  const values = mapSetFields((field) =>
    carriedFields.includes(field) ? (lastSet[field] ?? targetValues[field]) : null,
  );
  if (!deload.isDeload || lastSet.loadKg === null) return values;
  return { ...values, loadKg: getDeloadLoadKg(lastSet.loadKg, deload.deloadFactor, unit) };
}
