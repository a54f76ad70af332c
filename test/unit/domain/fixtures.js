import { createSchedule } from '@chalkpost/domain/schedule';

export const MONDAY = '2027-03-01';

/** `weekday` is 1 to 7, or null for an unnamed day. */
export function buildDay(id, weekday = null, fields = {}) {
  return { id, name: id, weekday, isRest: false, notes: null, slots: [{}], ...fields };
}

/** `weeks` holds each week's days. */
export function buildSchedule(weeks, startDate, id = 'assignment') {
  return createSchedule({ id, weeks: weeks.map((days) => ({ days })), startDate });
}

export function buildMonWedFri(startDate = MONDAY, id = 'assignment') {
  return buildSchedule(
    [[buildDay('mon', 1), buildDay('wed', 3), buildDay('fri', 5)]],
    startDate,
    id,
  );
}

export function buildCompletion(workout, completedAt = Date.parse(`${workout.date}T12:00Z`)) {
  return { workoutKey: workout.key, scheduledDate: workout.date, completedAt };
}
