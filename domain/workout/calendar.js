// A "calendar" is `{ schedules, completions, today }`, as domain/status.js takes it, plus
// `linkId` and `openKeys`, the keys of the workouts that are started and not finished.
import { addDays, getWeekStart } from '../dates.js';
import { findNextWorkout, listMarkedWorkouts, listOpenKeys } from '../status.js';

/** How many completions a link's summary holds. */
export const SUMMARY_COMPLETION_COUNT = 30;
const MISSED_DAY_COUNT = 6;

/** Adds the completions in `sessions` that the link's summary does not have yet. */
export function buildCalendar(link, sessions, today) {
  const completions = [...(link.summary?.completions ?? [])];
  const linkSessions = sessions.filter(({ linkId }) => linkId === link.id);
  for (const { workoutKey, scheduledDate, completedAt } of linkSessions) {
    const isListed = completions.some((completion) => completion.workoutKey === workoutKey);
    if (isListed || completedAt === null) continue;
    completions.push({ workoutKey, scheduledDate, completedAt });
  }
  const openKeys = listOpenKeys(linkSessions);
  return { linkId: link.id, schedules: link.schedules, completions, openKeys, today };
}

/** Lists the marked workouts from Monday to Sunday of the week of `date`. */
export function listWeekWorkouts(calendar, date) {
  const weekStart = getWeekStart(date);
  return listMarkedWorkouts(calendar, weekStart, addDays(weekStart, 6));
}

/** Lists the workouts of the last few days that were missed or left unfinished. */
export function listMissedWorkouts(calendar) {
  const { today } = calendar;
  return listMarkedWorkouts(calendar, addDays(today, -MISSED_DAY_COUNT), today).filter(
    ({ mark, date }) => mark !== 'done' && date < today,
  );
}

/** Lists the workouts that the client may start within a week, the likeliest first. */
export function listLikelyWorkouts(calendar) {
  const { today } = calendar;
  const upcomingWorkouts = listMarkedWorkouts(calendar, today, addDays(today, 6)).filter(
    ({ mark }) => mark !== 'done',
  );
  return [
    ...upcomingWorkouts.filter(({ date }) => date === today),
    findNextWorkout(calendar),
    ...listMissedWorkouts(calendar).reverse(),
    ...upcomingWorkouts,
  ].filter(Boolean);
}

/**
 * Counts the consecutive weeks with a completion, up to this week or the last. `isLowerBound` is
 * true if the streak reaches the oldest completion and older ones may have been dropped.
 */
export function getWeekStreak({ completions, today }) {
  const weekStarts = new Set(
    completions.map(({ scheduledDate }) =>
      getWeekStart(scheduledDate < today ? scheduledDate : today),
    ),
  );
  const thisWeekStart = getWeekStart(today);
  const lastWeekStart = weekStarts.has(thisWeekStart) ? thisWeekStart : addDays(thisWeekStart, -7);
  let weekCount = 0;
  while (weekStarts.has(addDays(lastWeekStart, -7 * weekCount))) weekCount += 1;
  const isTruncated = completions.length >= SUMMARY_COMPLETION_COUNT;
  return { weekCount, isLowerBound: isTruncated && weekCount === weekStarts.size };
}
