// What sending a program would do to a client's `schedules`.
import { addDays, getDateInZone } from '../dates.js';
import { createSchedule, getProgramEndDate, getScheduleOn, listWorkouts } from '../schedule.js';

function getClientToday(link, now) {
  return getDateInZone(now, link.summary.timeZone);
}

function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Lists the schedules that are served on `date` or start after it. */
function listSchedulesFrom(schedules, date) {
  const servedSchedule = getScheduleOn(schedules, date);
  return schedules.filter((schedule) => schedule === servedSchedule || schedule.startDate > date);
}

/** Maps the id of each running or queued program of a client to its latest start date. */
export function getLiveStartDates(link, now) {
  const schedules = listSchedulesFrom(link.schedules, getClientToday(link, now));
  return new Map(schedules.map(({ programId, startDate }) => [programId, startDate]));
}

/**
 * Returns the start date that keeps a client's schedule of `program`. It is null if they are not
 * on it, or if the edited program would already have ended when counted from that date.
 */
export function getKeptStartDate(link, program, now) {
  const startDate = getLiveStartDates(link, now).get(program.id);
  if (!startDate) return null;
  const endDate = getProgramEndDate({ startDate, weekCount: program.weeks.length });
  return endDate && endDate < getClientToday(link, now) ? null : startDate;
}

/**
 * Returns `{ isUpdate, isRestart, replacedTitles }`. An update keeps the client's schedule and its
 * marks; a restart gives a program that they are on another start date.
 */
export function getSendEffect(link, { programId, startDate }, now) {
  const today = getClientToday(link, now);
  const affectedSchedules = listSchedulesFrom(link.schedules, getLaterDate(startDate, today));
  const ownSchedules = affectedSchedules.filter((schedule) => schedule.programId === programId);
  const isUpdate = ownSchedules.some((schedule) => schedule.startDate === startDate);
  const otherTitles = affectedSchedules
    .filter((schedule) => schedule.programId !== programId)
    .map(({ title }) => title);
  return {
    isUpdate,
    isRestart: ownSchedules.length > 0 && !isUpdate,
    replacedTitles: isUpdate ? [] : [...new Set(otherTitles)],
  };
}

/** Returns `{ workouts, endDate }`: the first `count` workouts that are not before `today`. */
export function previewSchedule(program, { startDate, today, count }) {
  const schedule = createSchedule({ weeks: program.weeks, startDate });
  const endDate = getProgramEndDate(schedule);
  const fromDate = getLaterDate(startDate, today);
  const workouts = listWorkouts([schedule], fromDate, endDate ?? addDays(fromDate, count * 7));
  return { workouts: workouts.slice(0, count), endDate };
}
