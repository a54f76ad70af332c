import { resolveDayReferences } from './dayReferences.js';
import { demoteEmptyHeaders } from './headers.js';
import { buildOutline } from './outline.js';
import { expandWeeks } from './weeks.js';

/** Stage 5: returns `{ weeks, notes, unclear }`, with every repeated day and week written out. */
export function buildSchedule(statements) {
  const outline = buildOutline(demoteEmptyHeaders(statements));
  for (const week of outline.weeks) {
    for (const day of week.days) {
      const sharedRest = day.sharedRest ?? week.sharedRest ?? outline.sharedRest;
      day.exercises.forEach((exercise) => (exercise.sharedRest = sharedRest));
    }
  }
  resolveDayReferences(outline);
  const weeks = expandWeeks(outline);
  return { weeks, notes: outline.notes, unclear: outline.unclear };
}
