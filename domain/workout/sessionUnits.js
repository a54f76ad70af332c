// "Units" are the reader's `{ preferredUnit, defaultUnit }`.
import { getDisplayUnit } from '../units.js';

/** The unit of a session's totals: that of its first exercise with a written load. */
export function getSessionUnit(session, { preferredUnit, defaultUnit }) {
  const [firstExercise] = Object.values(session.exercises)
    .filter(({ target }) => target.loadUnit)
    .sort((left, right) => left.order - right.order);
  return getDisplayUnit(preferredUnit, firstExercise?.target.loadUnit ?? defaultUnit);
}

export function getExerciseUnit(session, exercise, units) {
  return getDisplayUnit(
    units.preferredUnit,
    exercise.target.loadUnit ?? getSessionUnit(session, units),
  );
}
