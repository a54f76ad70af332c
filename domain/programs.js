import { MAX_PROGRAM_BYTES } from './limits.js';
import { RefusalError } from './refusal.js';
import { programSchema } from './schemas/program.js';

export function listDays(program) {
  return program.weeks.flatMap((week) => week.days);
}

export function listSlots(program) {
  return listDays(program).flatMap((day) => day.slots);
}

/** Returns `{ week, day }` for `dayId`, or null. */
export function findDay(program, dayId) {
  for (const week of program.weeks) {
    const day = week.days.find(({ id }) => id === dayId);
    if (day) return { week, day };
  }
  return null;
}

/** A day with only notes is a workout too, since an accepted line is kept as a note. */
export function isWorkoutDay(day) {
  return !day.isRest && (day.slots.length > 0 || Boolean(day.notes));
}

export function hasUnresolvedFlags(program) {
  return (
    program.flaggedLines.length > 0 ||
    listSlots(program).some((slot) => slot.reviewState === 'flagged')
  );
}

function describeIssueLocation(program, [, weekIndex, , dayIndex, , slotIndex]) {
  const week = program.weeks?.[weekIndex];
  const day = week?.days?.[dayIndex];
  const slot = day?.slots?.[slotIndex];
  return [week && `Week ${weekIndex + 1}`, day?.name, slot?.name].filter(Boolean).join(', ');
}

export function assertProgramSize(program) {
  if (new TextEncoder().encode(JSON.stringify(program)).length > MAX_PROGRAM_BYTES) {
    throw new RefusalError(
      'program-too-large',
      'This program is too large to store',
      'Split it into blocks of fewer weeks. Your draft is kept.',
    );
  }
}

/** Returns the content of `program` in its stored form, or throws a RefusalError. */
export function validateProgram(program) {
  const { data, error } = programSchema.safeParse(program);
  if (error) {
    const [{ message, path }] = error.issues;
    throw new RefusalError('invalid-program', message, describeIssueLocation(program, path));
  }
  assertProgramSize(data);
  return data;
}
