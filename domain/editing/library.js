import { formatCount } from '../format.js';
import { hasUnresolvedFlags, isWorkoutDay, listDays, listSlots } from '../programs.js';

/** Returns what the library lists and searches, which is a small part of a Program. */
export function summarizeProgram(program) {
  return {
    id: program.id,
    title: program.title,
    updatedAt: program.updatedAt,
    weekCount: program.weeks.length,
    workoutCount: listDays(program).filter(isWorkoutDay).length,
    exerciseNames: [...new Set(listSlots(program).map(({ name }) => name))],
    needsReview: hasUnresolvedFlags(program),
  };
}

export function formatProgramSize({ weekCount, workoutCount }) {
  const lengthText = weekCount === 1 ? 'Repeats weekly' : formatCount(weekCount, 'week');
  return `${lengthText} · ${formatCount(workoutCount, 'workout')}`;
}

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether each word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesQuery(texts, query) {
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
