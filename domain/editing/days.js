import { WEEKDAY_NAMES } from '../dates.js';
import { findDay } from '../programs.js';
import { copyDay } from './copies.js';
import { insertAfterId, moveById, removeById, replaceById } from './lists.js';
import { updateWeek } from './weeks.js';

const WEEKDAY_PATTERN = new RegExp(`\\b(${WEEKDAY_NAMES.join('|')})\\b`, 'i');

function editSiblingDays(program, dayId, getNextDays) {
  const { week } = findDay(program, dayId);
  return updateWeek(program, week.id, { days: getNextDays(week.days) });
}

export function updateDay(program, dayId, changes) {
  return editSiblingDays(program, dayId, (days) =>
    replaceById(days, dayId, (day) => ({ ...day, ...changes })),
  );
}

/** Appends `day`, which has an `id` and `slots`, to a week. */
export function addDay(program, weekId, day) {
  const { days } = program.weeks.find(({ id }) => id === weekId);
  return updateWeek(program, weekId, { days: [...days, day] });
}

export function removeDay(program, dayId) {
  return editSiblingDays(program, dayId, (days) => removeById(days, dayId));
}

export function moveDay(program, dayId, offset) {
  return editSiblingDays(program, dayId, (days) => moveById(days, dayId, offset));
}

export function moveDayToWeek(program, dayId, weekId) {
  return addDay(removeDay(program, dayId), weekId, findDay(program, dayId).day);
}

export function duplicateDay(program, dayId, createId) {
  return editSiblingDays(program, dayId, (days) =>
    insertAfterId(days, dayId, (day) => [copyDay(day, createId)]),
  );
}

/** Returns the name of a day that moves to `weekday`. A weekday in the name follows the move. */
export function getNameForWeekday(name, weekday) {
  return weekday ? name.replace(WEEKDAY_PATTERN, WEEKDAY_NAMES[weekday - 1]) : name;
}
