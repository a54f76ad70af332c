import { MS_PER_DAY, toDateString } from '@chalkpost/domain/dates';
import { buildTrackingEntries, toEntries } from './buildTracking.js';
import { buildTraining } from './buildTraining.js';

export const TRAINER_NAME = 'Bartholomew Featherstonehaugh-Cholmondeley';
export const CLIENT_NAME = 'Wilhelmina Oyelaran-Vanderschuuren';
export const MESSAGE_TEXT = 'My knee hurts on lunges';

function buildLink({ trainer, client, inviteCode, now }, { schedules, sessions }) {
  const completions = sessions
    .filter(({ completedAt }) => completedAt !== null)
    .map(({ workoutKey, scheduledDate, completedAt }) => ({
      workoutKey,
      scheduledDate,
      completedAt,
    }))
    .reverse();
  return {
    id: client.linkId,
    trainerId: trainer.id,
    clientId: client.id,
    trainerName: TRAINER_NAME,
    clientName: CLIENT_NAME,
    inviteCode,
    status: 'active',
    createdAt: now - 30 * MS_PER_DAY,
    endedAt: null,
    revision: 0,
    schedules,
    summary: {
      timeZone: client.timeZone,
      completions,
      unreadCounts: { trainer: 1, client: 1 },
      lastMessage: { senderId: client.id, preview: MESSAGE_TEXT, sentAt: now },
      lastCheckIn: null,
    },
  };
}

function buildEndedLink(link, now) {
  return {
    ...link,
    id: `${link.id}ended`,
    status: 'removed',
    endedAt: now - 60 * MS_PER_DAY,
    schedules: [],
    summary: null,
  };
}

/**
 * Returns data that fills every screen of `trainer` and `client`, with long names throughout:
 * `entries` as `[path, fields]`, the thread's `messages`, and the `params` of screenCases.js.
 */
export function buildScenario(options) {
  const { trainer, client, inviteCode, thumbnail, now } = options;
  const { linkId } = client;
  const context = { clientId: client.id, linkId, today: toDateString(now), now, thumbnail };
  const training = buildTraining(context);
  const { program, assignment, sessions } = training;
  const link = buildLink(options, training);
  const invite = { trainerId: trainer.id, createdAt: now, expiresAt: now + MS_PER_DAY };

  return {
    entries: [
      [`invites/${inviteCode}`, invite],
      ...toEntries('links', [link, buildEndedLink(link, now)]),
      ...toEntries(`links/${linkId}/assignments`, [assignment]),
      ...toEntries(`users/${trainer.id}/programs`, [program]),
      ...toEntries(`users/${client.id}/sessions`, sessions),
      ...buildTrackingEntries(context),
    ],
    messages: [
      {
        senderId: trainer.id,
        body: 'Watch https://example.com/videos/rear-foot-elevated-split-squat first',
        sentAt: now - MS_PER_DAY,
      },
      { senderId: client.id, body: MESSAGE_TEXT, sentAt: now },
    ],
    params: {
      linkId,
      programId: program.id,
      finishedSessionId: sessions.at(-2).id,
      openSessionId: sessions.at(-1).id,
    },
  };
}
