import { formatCount } from '../format.js';
import { isWorkoutDay, listDays, listSlots } from '../programs.js';

/** Returns what the library lists and searches, which is a small part of a Program. */
export function summarizeProgram(program) {
  return {
    id: program.id,
    title: program.title,
    updatedAt: program.updatedAt,
    weekCount: program.weeks.length,
    workoutCount: listDays(program).filter(isWorkoutDay).length,
    exerciseNames: [...new Set(listSlots(program).map(({ name }) => name))],
  };
}

export function formatProgramSize({ weekCount, workoutCount }) {
  const lengthText = weekCount === 1 ? 'Repeats weekly' : formatCount(weekCount, 'week');
  return `${lengthText} · ${formatCount(workoutCount, 'workout')}`;
}
