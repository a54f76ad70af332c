// What sending a program would do to a client's `schedules`.
import { addDays, getDateInZone } from '../dates.js';
import { listDays } from '../programs.js';
import {
  createSchedule,
  getActiveSchedule,
  getProgramEndDate,
  hasCompleted,
  listLiveSchedules,
  listWorkouts,
} from '../schedule.js';
import { isScheduleOf } from '../scheduleUpdates.js';

export function getClientToday(link, now) {
  return getDateInZone(now, link.summary.timeZone);
}

function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

function createProgramMatcher(program) {
  const dayIds = new Set(listDays(program).map(({ id }) => id));
  return (schedule) => isScheduleOf(schedule, program.id, dayIds);
}

/** Maps the id of each running or queued program of a client to its latest start date. */
export function getLiveStartDates(link, now) {
  const schedules = listLiveSchedules(link.schedules, getClientToday(link, now));
  return new Map(schedules.map(({ programId, startDate }) => [programId, startDate]));
}

/**
 * Returns the start date that keeps a client's schedule of `program`, or of their own copy of it.
 * It is null if they are on neither, or if `program` would have ended when counted from that date.
 * If the program is both running and queued, it is `editedStartDate`, or else the earliest.
 */
export function getKeptStartDate(link, program, now, editedStartDate) {
  const today = getClientToday(link, now);
  const startDates = listLiveSchedules(link.schedules, today)
    .filter(createProgramMatcher(program))
    .map(({ startDate }) => startDate)
    .filter((startDate) => !hasCompleted({ startDate, weekCount: program.weeks.length }, today));
  return startDates.includes(editedStartDate) ? editedStartDate : (startDates[0] ?? null);
}

/** Returns the day after the active programs of `links` end, or null unless they end together. */
export function getFollowOnDate(links, now) {
  const endDates = links
    .map((link) => getActiveSchedule(link.schedules, getClientToday(link, now)))
    .filter(Boolean)
    .map(getProgramEndDate);
  const [endDate, ...otherEndDates] = new Set(endDates);
  return endDate && otherEndDates.length === 0 ? addDays(endDate, 1) : null;
}

/**
 * Returns `{ isUpdate, isRestart, replacedTitles }`. An update keeps the client's schedule and its
 * marks; a restart gives a program that they are on another start date.
 */
export function getSendEffect(link, { program, startDate }, now) {
  const effectiveDate = getLaterDate(startDate, getClientToday(link, now));
  const liveSchedules = listLiveSchedules(link.schedules, effectiveDate);
  const isOwnSchedule = createProgramMatcher(program);
  const editedSchedule = link.schedules.find(
    (schedule) => schedule.startDate === startDate && isOwnSchedule(schedule),
  );
  const isUpdate = liveSchedules.includes(editedSchedule);
  // An edit keeps the programs that are queued after it.
  const replacedTitles = liveSchedules
    .filter((schedule) => !editedSchedule || schedule.startDate <= effectiveDate)
    .filter((schedule) => schedule.programId !== program.id)
    .map(({ title }) => title);
  return {
    isUpdate,
    isRestart: !isUpdate && liveSchedules.some(isOwnSchedule),
    replacedTitles: [...new Set(replacedTitles)],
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
