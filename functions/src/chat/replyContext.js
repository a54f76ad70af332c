import { addDays, getDateInZone } from '@chalkpost/domain/dates';
import { listSlots } from '@chalkpost/domain/programs';
import { getScheduleOn } from '@chalkpost/domain/schedule';
import { sanitizeSession } from '@chalkpost/domain/schemas/storedLogs';
import { listSessionExercises } from '@chalkpost/domain/sessions';
import { findNextWorkout } from '@chalkpost/domain/status';
import { convertFromKg } from '@chalkpost/domain/units';
import { getExerciseUnit } from '@chalkpost/domain/workout/sessionUnits';
import { getLinkRef, getProfileRef, listDocuments, readDocument } from '../database.js';
import { buildNewestMessagesQuery, buildNewestSessionsQuery } from '../queries.js';

const RECENT_SESSION_COUNT = 12;
const MAX_UNANSWERED_MESSAGES = 50;

/** Lists the bodies of the client's messages since the trainer's last one, oldest first. */
export async function listUnansweredMessages(link) {
  const newestFirst = await listDocuments(
    buildNewestMessagesQuery(link.id, MAX_UNANSWERED_MESSAGES),
  );
  const messages = newestFirst.toReversed();
  const lastReplyIndex = messages.findLastIndex(({ senderId }) => senderId === link.trainerId);
  return messages.slice(lastReplyIndex + 1).map(({ body }) => body);
}

async function listProgramExercises(link, today) {
  const schedule = getScheduleOn(link.schedules, today) ?? link.schedules.at(-1);
  if (!schedule) return [];
  const assignment = await readDocument(
    getLinkRef(link.id).collection('assignments').doc(schedule.assignmentId),
  );
  const exercisesByName = new Map(
    listSlots(assignment).map(({ name, kind }) => [name, { name, kind }]),
  );
  return [...exercisesByName.values()];
}

/** The server does not know the client's locale, but a load typed in kg has at most two decimals. */
function inferTypedUnit(sets) {
  return sets.some(({ loadKg }) => loadKg && convertFromKg(loadKg, 'kg') !== loadKg) ? 'lb' : 'kg';
}

function listLoggedExercises(session, preferredUnit) {
  return listSessionExercises(session)
    .filter(({ sets }) => sets.length > 0)
    .map((exercise) => ({
      name: exercise.name,
      kind: exercise.kind,
      unit: getExerciseUnit(session, exercise, {
        preferredUnit,
        defaultUnit: inferTypedUnit(exercise.sets),
      }),
      date: session.date,
      isDeload: session.isDeload,
      sets: exercise.sets.map(({ reps, loadKg, seconds, distanceM }) => ({
        reps,
        loadKg,
        seconds,
        distanceM,
      })),
    }));
}

/** Collects the facts that a draft may quote. It reads no health data, check-in or earlier link. */
export async function loadReplyContext(link, now) {
  const { schedules, summary } = link;
  const today = getDateInZone(now, summary.timeZone);
  const [programExercises, sessions, client] = await Promise.all([
    listProgramExercises(link, today),
    listDocuments(buildNewestSessionsQuery(link.clientId, link.id, RECENT_SESSION_COUNT)),
    readDocument(getProfileRef(link.clientId)),
  ]);
  // Counted from yesterday, so that today's workout is next until it is done.
  const workout = findNextWorkout({
    schedules,
    completions: summary.completions,
    today: addDays(today, -1),
  });
  return {
    clientName: link.clientName,
    today,
    programExercises,
    recentExercises: sessions
      .map(sanitizeSession)
      .flatMap((session) => listLoggedExercises(session, client.unit)),
    nextWorkout: workout && { name: workout.name, date: workout.date },
  };
}
