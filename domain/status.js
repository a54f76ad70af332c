// A "completion" is `{ workoutKey, scheduledDate, completedAt }` of a finished WorkoutSession.
import { addDays, getDateInZone, getWeekStart } from './dates.js';
import { getActiveSchedule, listUpcomingWorkouts, listWorkouts } from './schedule.js';

export const STATUS_LABELS = {
  trainedToday: 'Trained today',
  onTrack: 'On track',
  behind: 'Behind',
  noProgram: 'No program',
};

/**
 * Lists the workouts of a date range, each with `mark`: 'done', 'missed', 'upcoming', or
 * 'unfinished' if its key is in `calendar.openKeys`.
 */
export function listMarkedWorkouts(calendar, fromDate, toDate) {
  const { schedules, completions, openKeys = [], today } = calendar;
  const workouts = listWorkouts(schedules, fromDate, toDate);
  const completedKeys = new Set(completions.map(({ workoutKey }) => workoutKey));

  // A backdated program must not turn days that were trained under its predecessor into misses.
  const nearbyWorkouts = listWorkouts(schedules, addDays(fromDate, -6), addDays(toDate, 6));
  const scheduledKeys = new Set(nearbyWorkouts.map(({ key }) => key));
  const supersededDates = new Set(
    completions
      .filter(({ workoutKey }) => !scheduledKeys.has(workoutKey))
      .map(({ scheduledDate }) => scheduledDate),
  );

  function getMark({ key, date }) {
    if (completedKeys.has(key)) return 'done';
    if (openKeys.includes(key)) return 'unfinished';
    if (date >= today) return 'upcoming';
    return supersededDates.has(date) ? 'done' : 'missed';
  }
  return workouts
    .map((workout) => ({ ...workout, mark: getMark(workout) }))
    .filter(({ mark, date, plannedOn }) => mark === 'done' || date >= plannedOn);
}

/** Lists the workout keys of the `sessions` that are not finished. */
export function listOpenKeys(sessions) {
  return sessions
    .filter(({ completedAt }) => completedAt === null)
    .map(({ workoutKey }) => workoutKey);
}

/** Like listMarkedWorkouts, from whole `sessions`. Each workout also has its `session`, or null. */
export function listLoggedWorkouts({ schedules, sessions, today }, fromDate, toDate) {
  const completions = sessions.filter(({ completedAt }) => completedAt !== null);
  const calendar = { schedules, completions, openKeys: listOpenKeys(sessions), today };
  return listMarkedWorkouts(calendar, fromDate, toDate).map((workout) => ({
    ...workout,
    session: sessions.find(({ workoutKey }) => workoutKey === workout.key) ?? null,
  }));
}

/** Returns the first workout after `today` that is not done, or null. */
export function findNextWorkout({ schedules, completions, today }) {
  const completedKeys = new Set(completions.map(({ workoutKey }) => workoutKey));
  return listUpcomingWorkouts(schedules, today).find(({ key }) => !completedKeys.has(key)) ?? null;
}

export function getLastTrainedDate(completions, timeZone) {
  if (completions.length === 0) return null;
  return getDateInZone(Math.max(...completions.map(({ completedAt }) => completedAt)), timeZone);
}

/** Returns a key of STATUS_LABELS. */
export function getClientStatus({ schedules, completions, timeZone }, now) {
  const today = getDateInZone(now, timeZone);
  if (!getActiveSchedule(schedules, today)) return 'noProgram';

  if (getLastTrainedDate(completions, timeZone) === today) return 'trainedToday';

  const workouts = listMarkedWorkouts(
    { schedules, completions, today },
    getWeekStart(today),
    today,
  );
  const getDates = (mark) => workouts.filter((item) => item.mark === mark).map(({ date }) => date);
  const doneDates = getDates('done');
  const missedDates = new Set(getDates('missed').filter((date) => !doneDates.includes(date)));
  return missedDates.size >= 2 ? 'behind' : 'onTrack';
}
