import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import { firestore } from '../../../dev/admin.js';
import * as triggers from '../../../functions/src/links/triggers.js';
import { buildCheckIn, buildReadCursor, buildSession, MONDAY_NOON } from '../support/documents.js';
import { seedMessages } from '../support/messages.js';
import { readData, seedClient, seedLinkedUsers } from '../support/users.js';
import { forEachInterruption } from './environment.js';

async function readSummary({ linkId }) {
  return (await readData(`links/${linkId}`)).summary;
}

// Each `seed…Event` function stores a document and returns a function that delivers its event.

async function seedMessageEvent({ clientId, linkId }, push = null) {
  await seedMessages(linkId, [[clientId, 'Hello']]);
  const change = {
    params: { linkId, messageId: crypto.randomUUID() },
    after: { senderId: clientId },
  };
  return () => triggers.handleMessageCreate(change, { push });
}

async function seedCheckInEvent({ clientId, linkId }, push = null) {
  const after = buildCheckIn(linkId);
  const { id } = await firestore.collection(`users/${clientId}/checkIns`).add(after);
  const change = { params: { userId: clientId, checkInId: id }, after };
  return () => triggers.handleCheckInWrite(change, { push });
}

async function seedFinishEvent({ clientId, linkId }) {
  const after = buildSession(linkId, { completedAt: MONDAY_NOON });
  await firestore.collection(`users/${clientId}/sessions`).add(after);
  return () => triggers.handleSessionWrite({ after });
}

const SUMMARY_CASES = [
  ['message', seedMessageEvent, (summary) => summary.unreadCounts.trainer, 1],
  ['check-in', seedCheckInEvent, (summary) => summary.lastCheckIn.isWaiting, true],
  ['finished workout', seedFinishEvent, (summary) => summary.completions.length, 1],
];

const PUSH_CASES = [
  ['message', seedMessageEvent],
  ['check-in', seedCheckInEvent],
];

describe('after an interrupted event is retried', () => {
  for (const [name, seedEvent, getValue, expected] of SUMMARY_CASES) {
    test(`the summary holds the ${name}`, () =>
      forEachInterruption(async (interruptHandler) => {
        const users = await seedLinkedUsers();
        const deliverEvent = await seedEvent(users);
        await interruptHandler(deliverEvent);
        await deliverEvent();

        assert.equal(getValue(await readSummary(users)), expected);
      }));
  }

  for (const [name, seedEvent] of PUSH_CASES) {
    test(`the ${name} is pushed once`, () =>
      forEachInterruption(async (interruptHandler) => {
        const push = { send: mock.fn() };
        const deliverEvent = await seedEvent(await seedLinkedUsers(), push);
        await interruptHandler(deliverEvent);
        await deliverEvent();

        assert.equal(push.send.mock.callCount(), 1);
      }));
  }

  test('both cursors of a read are applied', () =>
    forEachInterruption(async (interruptHandler) => {
      const users = await seedLinkedUsers();
      const { trainerId, linkId } = users;
      const earlierEvents = [await seedMessageEvent(users), await seedCheckInEvent(users)];
      for (const deliverEvent of earlierEvents) await deliverEvent();
      const after = buildReadCursor({ messageCursor: MONDAY_NOON, checkInCursor: MONDAY_NOON });
      await firestore.doc(`links/${linkId}/reads/${trainerId}`).set(after);
      const deliverEvent = () => triggers.handleReadCursorWrite({ params: { linkId }, after });
      await interruptHandler(deliverEvent);
      await deliverEvent();

      const { unreadCounts, lastCheckIn } = await readSummary(users);
      assert.deepEqual([unreadCounts.trainer, lastCheckIn.isWaiting], [0, false]);
    }));

  test("every link has the trainer's new name", () =>
    forEachInterruption(async (interruptHandler) => {
      const { trainerId, linkId } = await seedLinkedUsers();
      const linkIds = [linkId, (await seedClient(trainerId)).linkId];
      const after = { displayName: 'Tara Renamed' };
      await firestore.doc(`users/${trainerId}`).update(after);
      const change = { params: { userId: trainerId }, after };
      await interruptHandler(() => triggers.handleProfileUpdate(change));
      await triggers.handleProfileUpdate(change);

      for (const id of linkIds) {
        assert.equal((await readData(`links/${id}`)).trainerName, after.displayName);
      }
    }));
});

test('an event that is delivered twice at once is pushed once', async () => {
  const push = { send: mock.fn() };
  const deliverEvent = await seedMessageEvent(await seedLinkedUsers(), push);
  await Promise.all([deliverEvent(), deliverEvent()]);

  assert.equal(push.send.mock.callCount(), 1);
});

test('each message of a thread has its own push', async () => {
  const users = await seedLinkedUsers();
  const push = { send: mock.fn() };
  const events = [await seedMessageEvent(users, push), await seedMessageEvent(users, push)];
  for (const deliverEvent of events) await deliverEvent();

  assert.equal(push.send.mock.callCount(), 2);
});

describe('after an event is lost', () => {
  test('the next message corrects the unread count', async () => {
    const users = await seedLinkedUsers();
    await seedMessageEvent(users);
    const deliverEvent = await seedMessageEvent(users);
    await deliverEvent();

    assert.equal((await readSummary(users)).unreadCounts.trainer, 2);
  });

  test('the next finished workout corrects the completions', async () => {
    const users = await seedLinkedUsers();
    await seedFinishEvent(users);
    const deliverEvent = await seedFinishEvent(users);
    await deliverEvent();

    assert.equal((await readSummary(users)).completions.length, 2);
  });
});
