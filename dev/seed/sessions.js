import { toDateObject } from '@chalkpost/domain/dates';
import { getSetTargets } from '@chalkpost/domain/format';
import { findDay } from '@chalkpost/domain/programs';
import { createSchedule, listWorkouts } from '@chalkpost/domain/schedule';
import { createSession, getSetKey } from '@chalkpost/domain/sessions';
import { seedDocuments } from './documents.js';

const END_HOUR = 18;
const DURATION_MS = 52 * 60_000;

export function listAssignedWorkouts(assignment, fromDate, toDate) {
  return listWorkouts([createSchedule(assignment)], fromDate, toDate);
}

/** Builds a finished session whose sets match their targets, except for `getOverrides`. */
function buildCompletedSession({ linkId, assignment, workout, getOverrides }) {
  const { week, day } = findDay(assignment, workout.dayId);
  const completedAt = Math.min(Date.now(), toDateObject(workout.date).setHours(END_HOUR));
  const now = completedAt - DURATION_MS;
  const session = createSession({ linkId, workout, assignment, today: workout.date, now });

  const sets = day.slots.flatMap((slot) =>
    getSetTargets(slot)
      .slice(0, session.exercises[slot.id].setCount)
      .map((target, setIndex) => ({
        slotId: slot.id,
        setIndex,
        reps: target.repsMin,
        loadKg: target.loadKg,
        seconds: target.seconds,
        distanceM: target.distanceM,
        isRemoved: false,
        loggedAt: completedAt,
        updatedAt: completedAt,
        ...getOverrides?.({ workout, week, slot, setIndex }),
      })),
  );
  return {
    ...session,
    completedAt,
    updatedAt: completedAt,
    exerciseKeys: [...new Set(Object.values(session.exercises).map(({ key }) => key))],
    sets: Object.fromEntries(sets.map((set) => [getSetKey(set.slotId, set.setIndex), set])),
  };
}

export async function seedSessions(client, assignment, workouts, getOverrides) {
  const sessions = workouts.map((workout) =>
    buildCompletedSession({ linkId: client.linkId, assignment, workout, getOverrides }),
  );
  await seedDocuments(
    sessions.map((session) => [`users/${client.id}/sessions/${session.id}`, session]),
  );
  return sessions;
}
