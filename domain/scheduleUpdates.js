// How a sent program changes the `schedules` of a link.
import { addDays } from './dates.js';

/** Bounds the size of a link document. Logs outlive their schedule. */
const SCHEDULE_RETENTION_DAYS = 120;

/** Stamps `plannedOn` on the workouts that an edit added or moved; they were not due before it. */
function reviseSchedule(previousSchedule, nextSchedule, today) {
  const previousById = new Map(previousSchedule.workouts.map((item) => [item.dayId, item]));
  const workouts = nextSchedule.workouts.map((workout) => {
    const previous = previousById.get(workout.dayId);
    return previous?.offset === workout.offset
      ? { ...previous, ...workout }
      : { ...workout, plannedOn: today };
  });
  return { ...nextSchedule, workouts, isEdit: true };
}

/** A copy that was made for one client has another `programId`, but the same `dayIds`. */
export function isScheduleOf(schedule, programId, dayIds) {
  return (
    schedule.programId === programId || schedule.workouts.some(({ dayId }) => dayIds.has(dayId))
  );
}

/** Returns the schedule that `nextSchedule` edits: the one with the same program and start date. */
export function findEditedSchedule(schedules, nextSchedule) {
  const { programId, startDate, workouts } = nextSchedule;
  const dayIds = new Set(workouts.map(({ dayId }) => dayId));
  return schedules.find(
    (item) => item.startDate === startDate && isScheduleOf(item, programId, dayIds),
  );
}

/**
 * Adds `nextSchedule`. Earlier schedules are served until it starts. Later ones are dropped, unless
 * it is an edit and they have not started.
 */
export function appendSchedule(schedules, nextSchedule, today) {
  const { startDate } = nextSchedule;
  const edited = findEditedSchedule(schedules, nextSchedule);
  const earlierSchedules = schedules.filter((item) => item.startDate < startDate);
  const queuedSchedules = schedules.filter(
    (item) => item.startDate > startDate && item.startDate > today,
  );
  const laterSchedules = edited
    ? [reviseSchedule(edited, nextSchedule, today), ...queuedSchedules]
    : [nextSchedule];

  const oldestDate = addDays(today, -SCHEDULE_RETENTION_DAYS);
  return [...earlierSchedules, ...laterSchedules]
    .map((schedule, index, all) => ({ ...schedule, replacedOn: all[index + 1]?.startDate ?? null }))
    .filter(({ replacedOn }) => replacedOn === null || replacedOn > oldestDate);
}
