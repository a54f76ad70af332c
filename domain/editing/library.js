import { formatCount, getFirstName } from '../format.js';
import { MAX_TITLE_LENGTH } from '../limits.js';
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

/** Adds the client's first name to `title`, unless the result would be too long to store. */
export function formatClientCopyTitle(title, clientName) {
  const copyTitle = `${title} (${getFirstName(clientName)})`;
  return copyTitle.length > MAX_TITLE_LENGTH ? title : copyTitle;
}
