import { addDays, toDateObject } from '@chalkpost/domain/dates';
import { createSchedule, listWorkouts } from '@chalkpost/domain/schedule';
import { createSession } from '@chalkpost/domain/sessions';
import { createFinishChange, createSetChange } from '@chalkpost/domain/workout/changes';
import { mergeSessionVersions } from '@chalkpost/domain/workout/merge';
import { buildProgram } from './buildProgram.js';

const DURATION_MS = 50 * 60_000;

/** Logs the first set of each exercise. Only a workout before `today` is finished. */
function buildSession({ linkId, assignment, workout, today, now }) {
  const isFinished = workout.date < today;
  const startedAt = isFinished ? toDateObject(workout.date).setHours(12) : now - DURATION_MS;
  const session = createSession({
    linkId,
    workout,
    assignment,
    today: workout.date,
    now: startedAt,
  });
  const changes = Object.entries(session.exercises).map(([slotId, { target }]) => {
    const values = { reps: target.repsMin, loadKg: target.loadKg, seconds: target.seconds };
    return createSetChange(session, { slotId, setIndex: 0, values, unit: 'kg' }, startedAt + 1);
  });
  if (isFinished) changes.push(createFinishChange(session, startedAt + DURATION_MS));
  return mergeSessionVersions([session, ...changes.map(({ patch }) => patch)]);
}

/** A program in its third week: two finished sessions, and today's in progress. */
export function buildTraining({ linkId, today, now }) {
  const program = buildProgram(today, now);
  const startDate = addDays(today, -14);
  const { title, notes, weeks } = program;
  const assignment = {
    id: 'assignment',
    programId: program.id,
    title,
    notes,
    weeks,
    startDate,
    status: 'active',
    sentAt: toDateObject(startDate).getTime(),
  };
  const schedules = [createSchedule(assignment)];
  const sessions = listWorkouts(schedules, startDate, today).map((workout) =>
    buildSession({ linkId, assignment, workout, today, now }),
  );
  return { program, assignment, schedules, sessions };
}
