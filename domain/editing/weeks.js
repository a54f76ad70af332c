// Each edit returns a new program that shares its unchanged weeks with the old one.
import { DEFAULT_DELOAD_FACTOR } from '../limits.js';
import { copyWeek } from './copies.js';
import { insertAfterId, moveById, removeById, replaceById } from './lists.js';

/** Returns a week with one empty day. */
export function createWeek(createId) {
  const day = { id: createId(), name: 'Day 1', weekday: null, isRest: false, notes: null };
  return {
    id: createId(),
    isDeload: false,
    deloadFactor: DEFAULT_DELOAD_FACTOR,
    notes: null,
    days: [{ ...day, slots: [] }],
  };
}

export function updateWeek(program, weekId, changes) {
  const weeks = replaceById(program.weeks, weekId, (week) => ({ ...week, ...changes }));
  return { ...program, weeks };
}

export function addWeek(program, createId) {
  return { ...program, weeks: [...program.weeks, createWeek(createId)] };
}

export function removeWeek(program, weekId) {
  return { ...program, weeks: removeById(program.weeks, weekId) };
}

export function moveWeek(program, weekId, offset) {
  return { ...program, weeks: moveById(program.weeks, weekId, offset) };
}

export function duplicateWeek(program, weekId, createId) {
  const weeks = insertAfterId(program.weeks, weekId, (week) => [copyWeek(week, createId)]);
  return { ...program, weeks };
}
