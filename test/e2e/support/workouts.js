import { addDays, toDateString } from '@chalkpost/domain/dates';
import { buildProgram, seedAssignment } from '../../../dev/seed/programs.js';
import { listAssignedWorkouts, seedSessions } from '../../../dev/seed/sessions.js';
import { getButton } from './locators.js';

/** Assigns a weekly workout of `exerciseLines` that falls on today. */
export function seedTodayWorkout(client, exerciseLines, weekFields) {
  const program = buildProgram(`Day 1\n${exerciseLines}`);
  Object.assign(program.weeks[0], weekFields);
  return seedAssignment(client, program, toDateString(new Date()));
}

/** Logs `exerciseLines` as prescribed for `weekCount` weeks, the last of them `weeksAgo`. */
export async function seedPastWorkouts(
  client,
  exerciseLines,
  { weekCount = 1, weeksAgo = 1 } = {},
) {
  const lastDate = addDays(toDateString(new Date()), -7 * weeksAgo);
  const startDate = addDays(lastDate, -7 * (weekCount - 1));
  const assignment = await seedAssignment(
    client,
    buildProgram(`Day 1\n${exerciseLines}`),
    startDate,
  );
  return seedSessions(client, assignment, listAssignedWorkouts(assignment, startDate, lastDate));
}

export async function startWorkout(openApp, client, options) {
  const page = await openApp(client, options);
  await getButton(page, 'Start').click();
  return page;
}

/** `name` is any part of a label such as "Squat set 1: 5 reps, 100 kg". */
export function getSetCheckbox(page, name) {
  return page.getByRole('checkbox', { name });
}

export function getSetLog(page, name) {
  return page.getByRole('group', { name });
}
