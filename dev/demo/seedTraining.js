import { addDays, getWeekday, getWeekStart } from '@chalkpost/domain/dates';
import { seedAssignment } from '../seed/programs.js';
import { listAssignedWorkouts, seedSessions } from '../seed/sessions.js';
import { buildDemoProgram } from './programs.js';

export const HISTORY_WEEK_COUNT = 8;
const WEEKLY_GAIN = 0.025;

/** Values rise to the prescribed ones, and the third set falls a rep short every third week. */
function getHistoricValues({ workout, slot, setIndex }) {
  const scale = 1 - WEEKLY_GAIN * (HISTORY_WEEK_COUNT - workout.weekIndex);
  const scaleToStep = (value, step) => value && Math.round((value * scale) / step) * step;
  const missedRepCount = setIndex >= 2 && workout.weekIndex % 3 === 1 ? 1 : 0;
  const reps = slot.loadKg ? slot.repsMin : scaleToStep(slot.repsMin, 1);
  return {
    reps: reps && reps - missedRepCount,
    loadKg: scaleToStep(slot.loadKg, slot.loadKg % 2.5 === 0 ? 2.5 : 2),
    seconds: scaleToStep(slot.seconds, 5),
  };
}

export async function seedTraining(client, today) {
  if (client.status === 'noProgram') return;
  const weekStart = getWeekStart(today);
  // Behind takes two missed days of this week, so it shows from Wednesday on.
  const weekdays =
    client.status === 'behind'
      ? [1, 2, 5]
      : [0, 2, 4].map((offset) => getWeekday(addDays(today, offset)));
  const lastTrainedDate = {
    trainedToday: today,
    onTrack: addDays(today, -1),
    behind: addDays(weekStart, -7),
  }[client.status];

  const startDate = addDays(weekStart, -7 * HISTORY_WEEK_COUNT);
  const program = buildDemoProgram(client.status, weekdays);
  const assignment = await seedAssignment(client, program, startDate);
  const workouts = listAssignedWorkouts(assignment, startDate, lastTrainedDate);
  await seedSessions(client, assignment, workouts, getHistoricValues);
}
