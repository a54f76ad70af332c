import { listSessionExercises } from '../sessions.js';
import { METRICS } from './metrics.js';
import { listExerciseSets } from './records.js';
import { getExerciseUnit } from './sessionUnits.js';

/** Lists `{ key, name, unit, lastDate }` for each exercise in `sessions`, which are newest first. */
export function listLoggedExercises(sessions, units) {
  const exercisesByKey = new Map();
  for (const session of sessions) {
    for (const exercise of listSessionExercises(session)) {
      const { key, name, sets } = exercise;
      if (sets.length === 0 || exercisesByKey.has(key)) continue;
      const unit = getExerciseUnit(session, exercise, units);
      exercisesByKey.set(key, { key, name, unit, lastDate: session.date });
    }
  }
  return [...exercisesByKey.values()];
}

/** Returns `{ metric, points, bestPoint }` for each metric with data. A date has one point. */
export function buildExerciseSeries(sessions, exerciseKey) {
  const setsByDate = new Map();
  for (const session of sessions) {
    const sets = listExerciseSets(session, exerciseKey);
    setsByDate.set(session.date, [...(setsByDate.get(session.date) ?? []), ...sets]);
  }
  const dates = [...setsByDate.keys()].sort();
  return METRICS.flatMap((metric) => {
    const points = dates
      .map((date) => ({ date, value: metric.measure(setsByDate.get(date)) }))
      .filter(({ value }) => value > 0);
    if (points.length === 0) return [];
    const bestPoint = points.reduce((best, point) => (point.value > best.value ? point : best));
    return [{ metric, points, bestPoint }];
  });
}
