import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import { firestore } from '../../dev/admin.js';
import { refreshLink } from '../../functions/src/links/refreshLink.js';
import {
  handleCheckInWrite,
  handleProfileUpdate,
  handleSessionWrite,
} from '../../functions/src/links/triggers.js';
import { callAs } from './support/calls.js';
import {
  buildCheckIn,
  buildReadCursor,
  buildSession,
  MONDAY,
  MONDAY_NOON,
  WORKOUT_KEY,
} from './support/documents.js';
import { seedMessages } from './support/messages.js';
import { listData, readData, seedLinkedUsers } from './support/users.js';
import { waitUntilEqual } from './support/waitUntil.js';

function waitForLinkField(linkId, fieldPath, expected) {
  return waitUntilEqual(
    async () => (await firestore.doc(`links/${linkId}`).get()).get(fieldPath),
    expected,
  );
}

function waitForPush(userId, expected) {
  const query = firestore
    .collection('devPushes')
    .where('userId', '==', userId)
    .select('title', 'body', 'data');
  return waitUntilEqual(() => listData(query), [expected]);
}

describe('in the Functions emulator', () => {
  test('completions follow a session that is finished and then deleted', async () => {
    const { clientId, linkId } = await seedLinkedUsers();
    const sessionRef = await firestore
      .collection(`users/${clientId}/sessions`)
      .add(buildSession(linkId));

    await sessionRef.update({ completedAt: MONDAY_NOON });
    await waitForLinkField(linkId, 'summary.completions', [
      { workoutKey: WORKOUT_KEY, scheduledDate: MONDAY, completedAt: MONDAY_NOON },
    ]);

    await sessionRef.delete();
    await waitForLinkField(linkId, 'summary.completions', []);
  });

  test('unread counts follow the messages and the read cursor', async () => {
    const { trainerId, clientId, linkId } = await seedLinkedUsers();

    await seedMessages(linkId, [
      [clientId, 'One'],
      [trainerId, 'Two'],
      [clientId, 'Three'],
    ]);
    await waitForLinkField(linkId, 'summary.unreadCounts', { trainer: 2, client: 1 });

    await firestore
      .doc(`links/${linkId}/reads/${trainerId}`)
      .set(buildReadCursor({ messageCursor: MONDAY_NOON }));
    await waitForLinkField(linkId, 'summary.unreadCounts', { trainer: 1, client: 1 });
  });

  test('a long message is previewed in whole characters', async () => {
    const { clientId, linkId } = await seedLinkedUsers();
    await seedMessages(linkId, [[clientId, `x${'💪'.repeat(200)}`]]);

    await waitForLinkField(linkId, 'summary.lastMessage', {
      senderId: clientId,
      preview: `x${'💪'.repeat(119)}`,
      sentAt: MONDAY_NOON,
    });
  });

  test('a message is pushed to the other party without its body', async () => {
    const { trainerId, clientId, linkId } = await seedLinkedUsers();
    await seedMessages(linkId, [[clientId, 'My knee hurts']]);

    await waitForPush(trainerId, {
      title: 'New message',
      body: 'Cleo Client sent you a message.',
      data: { kind: 'message', linkId },
    });
  });

  test('a check-in is pushed to the trainer without its content', async () => {
    const { trainerId, clientId, linkId } = await seedLinkedUsers();
    await firestore.collection(`users/${clientId}/checkIns`).add(buildCheckIn(linkId));

    await waitForPush(trainerId, {
      title: 'New check-in',
      body: 'Cleo Client sent a check-in.',
      data: { kind: 'checkIn', linkId },
    });
  });

  test('a check-in is waiting until the trainer reads it', async () => {
    const { trainerId, clientId, linkId } = await seedLinkedUsers();

    await firestore.collection(`users/${clientId}/checkIns`).add(buildCheckIn(linkId));
    await waitForLinkField(linkId, 'summary.lastCheckIn.isWaiting', true);

    await firestore
      .doc(`links/${linkId}/reads/${trainerId}`)
      .set(buildReadCursor({ checkInCursor: MONDAY_NOON }));
    await waitForLinkField(linkId, 'summary.lastCheckIn.isWaiting', false);
  });

  const PROFILE_CHANGES = [
    ['trainerId', 'displayName', 'trainerName', 'Tara Renamed'],
    ['clientId', 'displayName', 'clientName', 'Cleo Renamed'],
    ['clientId', 'timeZone', 'summary.timeZone', 'Asia/Tokyo'],
  ];

  for (const [idField, profileField, linkField, value] of PROFILE_CHANGES) {
    test(`${linkField} follows the profile`, async () => {
      const users = await seedLinkedUsers();
      await firestore.doc(`users/${users[idField]}`).update({ [profileField]: value });

      await waitForLinkField(users.linkId, linkField, value);
    });
  }
});

// These assert that something does not happen, so they call the handlers and await them.
describe('called directly', () => {
  test('logging a set does not write the link', async () => {
    const { linkId } = await seedLinkedUsers();
    const link = await readData(`links/${linkId}`);
    await handleSessionWrite({ after: buildSession(linkId) });

    assert.deepEqual(await readData(`links/${linkId}`), link);
  });

  test('a late event does not restore the summary of an ended link', async () => {
    const { clientId, linkId } = await seedLinkedUsers();
    await callAs(clientId, 'endLink', { linkId });
    await handleSessionWrite({ after: buildSession(linkId, { completedAt: MONDAY_NOON }) });

    assert.equal((await readData(`links/${linkId}`)).summary, null);
  });

  test('an unknown time zone does not reach the roster', async () => {
    const { clientId, linkId } = await seedLinkedUsers();
    const after = { timeZone: 'Mars/Olympus' };
    await firestore.doc(`users/${clientId}`).update(after);
    await handleProfileUpdate({ params: { userId: clientId }, before: { timeZone: 'UTC' }, after });

    assert.equal((await readData(`links/${linkId}`)).summary.timeZone, 'UTC');
  });

  test("a check-in stamped with another client's link sends no push", async () => {
    const { linkId } = await seedLinkedUsers();
    const push = { send: mock.fn() };
    await handleCheckInWrite(
      { params: { userId: 'stranger' }, after: buildCheckIn(linkId) },
      { push },
    );

    assert.equal(push.send.mock.callCount(), 0);
  });

  test('a result that another write has made stale is computed again', async () => {
    const { linkId } = await seedLinkedUsers();
    const computeFields = mock.fn(() => ({ clientName: 'Current' }));
    computeFields.mock.mockImplementationOnce(async () => {
      await refreshLink(linkId, () => ({}));
      return { clientName: 'Stale' };
    });
    await refreshLink(linkId, computeFields);

    assert.equal((await readData(`links/${linkId}`)).clientName, 'Current');
  });
});
