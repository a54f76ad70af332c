import { randomUUID } from 'node:crypto';
import { listDays, listSlots, validateProgram } from '@chalkpost/domain/programs';

export const createId = randomUUID;

export function buildSlot(name, fields) {
  return { id: createId(), name, kind: 'weighted', sets: 3, repsMin: 5, repsMax: 5, ...fields };
}

export function buildDay(name, slots, fields) {
  return { id: createId(), name, slots, ...fields };
}

/** Each argument is the days of one week. */
export function buildProgram(...daysByWeek) {
  const weeks = daysByWeek.map((days) => ({ id: createId(), days }));
  return { ...validateProgram({ title: 'Block', weeks }), id: createId() };
}

export function listIds(program) {
  return [...program.weeks, ...listDays(program), ...listSlots(program)].map(({ id }) => id);
}
