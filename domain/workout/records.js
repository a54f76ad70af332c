import { listLoggedSets, listSessionExercises } from '../sessions.js';
import { METRICS } from './metrics.js';
import { VALUE_TOLERANCE } from './setValues.js';

const RECORD_METRICS = METRICS.filter(({ hasRecord }) => hasRecord);

export function listExerciseSets(session, exerciseKey) {
  return listLoggedSets(session).filter(
    ({ slotId }) => session.exercises[slotId]?.key === exerciseKey,
  );
}

/** Lists each metric in which an exercise of `session` exceeds the earlier sessions of `history`. */
function listImprovements(session, history) {
  const earlierSessions = history.filter(({ startedAt }) => startedAt < session.startedAt);
  return listSessionExercises(session).flatMap((exercise) => {
    const sets = listExerciseSets(session, exercise.key);
    const earlierSets = earlierSessions.flatMap((other) => listExerciseSets(other, exercise.key));
    return RECORD_METRICS.map((metric) => ({
      exercise,
      metric,
      value: metric.measure(sets),
      previousValue: metric.measure(earlierSets),
    })).filter(({ value, previousValue }) => value > previousValue + VALUE_TOLERANCE);
  });
}

/** Lists the exercise keys for which `partialHistory` does not already rule out a record. */
export function listRecordCandidateKeys(session, partialHistory) {
  const keys = listImprovements(session, partialHistory).map(({ exercise }) => exercise.key);
  return [...new Set(keys)].sort();
}

/**
 * Lists at most one `{ exercise, metric, value, previousValue }` for each exercise of `session`.
 * `history` must hold every session of the candidate exercises. A first attempt is no record.
 */
export function findRecords(session, history) {
  const records = listImprovements(session, history).filter(
    ({ previousValue }) => previousValue > 0,
  );
  return records.filter(
    (record) => records.find(({ exercise }) => exercise.key === record.exercise.key) === record,
  );
}
