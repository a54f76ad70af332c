import { addDays, countDaysBetween, getWeekday } from './dates.js';
import { isWorkoutDay } from './programs.js';

const WEEK_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** Returns each day's offset (0 to 6) from the first date of its program week. */
export function getDayOffsets(days, startDate) {
  const startWeekday = getWeekday(startDate);
  const namedOffsets = days.map(({ weekday }) => weekday && (weekday - startWeekday + 7) % 7);
  const unnamedDays = days.filter(({ weekday }) => !weekday);
  const freeOffsets = WEEK_OFFSETS.filter((offset) => !namedOffsets.includes(offset));
  const candidates = freeOffsets.length > 0 ? freeOffsets : WEEK_OFFSETS;

  // A trainer who wrote rest days has already chosen the spacing.
  const evenStep = candidates.length / unnamedDays.length;
  const step = unnamedDays.some((day) => day.isRest) ? Math.min(1, evenStep) : evenStep;
  return days.map(
    (day, index) => namedOffsets[index] ?? candidates[Math.floor(unnamedDays.indexOf(day) * step)],
  );
}

/** Returns what the trainer wrote on the rest days that fall on `date`, or ''. */
export function getRestDayNotes({ weeks, startDate }, date) {
  const offset = countDaysBetween(startDate, date);
  if (offset < 0) return '';
  const { days } = weeks[Math.floor(offset / 7) % weeks.length];
  const dayOffsets = getDayOffsets(days, startDate);
  return days
    .filter((day, index) => day.isRest && day.notes && dayOffsets[index] === offset % 7)
    .map((day) => day.notes)
    .join('\n');
}

/** Builds the calendar of an Assignment, which the link stores so that status needs no program. */
export function createSchedule({ id, programId, title, weeks, startDate, sentAt }) {
  const workouts = weeks.flatMap(({ days }, weekIndex) => {
    const offsets = getDayOffsets(days, startDate);
    return days.flatMap((day, dayIndex) =>
      isWorkoutDay(day)
        ? [{ dayId: day.id, name: day.name, offset: weekIndex * 7 + offsets[dayIndex] }]
        : [],
    );
  });
  return {
    assignmentId: id,
    programId,
    title,
    startDate,
    replacedOn: null,
    sentAt,
    weekCount: weeks.length,
    workouts: workouts.sort((left, right) => left.offset - right.offset),
  };
}

/** Returns the last date of a program, or null for a one-week program, which repeats. */
export function getProgramEndDate({ startDate, weekCount }) {
  return weekCount > 1 ? addDays(startDate, weekCount * 7 - 1) : null;
}

/** Returns the week of a program in which `date` falls, from 0. It is negative before the start. */
export function getProgramWeekIndex({ startDate }, date) {
  return Math.floor(countDaysBetween(startDate, date) / 7);
}

/** Returns the index in a program's `weeks` for `date`. It is 0 before the start. */
export function getWrittenWeekIndex(schedule, date) {
  return Math.max(0, getProgramWeekIndex(schedule, date)) % schedule.weekCount;
}

export function hasCompleted(schedule, date) {
  const endDate = getProgramEndDate(schedule);
  return endDate !== null && endDate < date;
}

/** Returns the schedule of the active Assignment, which may start after `today`, or null. */
export function getActiveSchedule(schedules, today) {
  const schedule = schedules.at(-1);
  return schedule && !hasCompleted(schedule, today) ? schedule : null;
}

/** Returns the schedule that is served on `date`, or null. */
export function getScheduleOn(schedules, date) {
  const schedule = schedules.findLast(({ startDate }) => startDate <= date);
  return schedule && !hasCompleted(schedule, date) ? schedule : null;
}

/** Lists the schedule that is served on `date`, if any, and those that are queued after it. */
export function listLiveSchedules(schedules, date) {
  const servedSchedule = getScheduleOn(schedules, date);
  return schedules.filter((schedule) => schedule === servedSchedule || schedule.startDate > date);
}

/** Returns `date`, or the first or last date of `schedules` if it lies before or after them. */
export function getNearestScheduledDate(schedules, date) {
  const lastSchedule = schedules.at(-1);
  if (date < schedules[0].startDate) return schedules[0].startDate;
  return hasCompleted(lastSchedule, date) ? getProgramEndDate(lastSchedule) : date;
}

function listScheduleWorkouts(schedule, fromDate, toDate) {
  const { assignmentId, startDate, replacedOn, weekCount } = schedule;
  const lastDate = replacedOn && replacedOn <= toDate ? addDays(replacedOn, -1) : toDate;
  if (lastDate < fromDate) return [];
  const firstOffset = Math.max(0, countDaysBetween(startDate, fromDate));
  const lastOffset = countDaysBetween(startDate, lastDate);
  const isRepeating = weekCount === 1;
  const firstCycle = isRepeating ? Math.floor(firstOffset / 7) : 0;
  const lastCycle = isRepeating ? Math.floor(lastOffset / 7) : 0;

  const workouts = [];
  for (let cycle = firstCycle; cycle <= lastCycle; cycle += 1) {
    for (const { dayId, name, offset: cycleOffset, plannedOn = startDate } of schedule.workouts) {
      const offset = cycle * 7 + cycleOffset;
      if (offset < firstOffset || offset > lastOffset) continue;
      const weekIndex = Math.floor(offset / 7);
      // The key omits the assignment id, so completion marks survive a re-sent edit.
      const key = `${addDays(startDate, weekIndex * 7)}_${dayId}`;
      const date = addDays(startDate, offset);
      workouts.push({ key, date, weekIndex, assignmentId, dayId, name, plannedOn });
    }
  }
  return workouts;
}

/** Lists the workouts of an inclusive date range. */
export function listWorkouts(schedules, fromDate, toDate) {
  return schedules.flatMap((schedule) => listScheduleWorkouts(schedule, fromDate, toDate));
}

/** Lists the workouts after `date`, far enough ahead to reach a program that has not started. */
export function listUpcomingWorkouts(schedules, date) {
  const lastStartDate = schedules.at(-1)?.startDate ?? date;
  const horizonDate = addDays(lastStartDate > date ? lastStartDate : date, 28);
  return listWorkouts(schedules, addDays(date, 1), horizonDate);
}
