import { resolveDayReferences } from './dayReferences.js';
import { expandWeeks } from './expandWeeks.js';
import { demoteEmptyHeaders } from './headers.js';
import { buildOutline } from './outline.js';

/** "Rest 90s between all sets" is the default of each exercise of its day, week or program. */
function shareRestTimes(outline) {
  for (const week of outline.weeks) {
    for (const day of week.days) {
      const sharedRest = day.sharedRest ?? week.sharedRest ?? outline.sharedRest;
      for (const exercise of day.exercises) exercise.sharedRest ??= sharedRest;
    }
  }
}

/** Stage 6: sorts the statements into weeks and days, with every repeated one written out. */
export function buildSchedule(statements) {
  const outline = buildOutline(demoteEmptyHeaders(statements));
  shareRestTimes(outline);
  resolveDayReferences(outline.weeks);
  const { weeks, isTruncated } = expandWeeks(outline);
  return { weeks, isTruncated, notes: outline.notes, unclear: outline.unclear };
}
