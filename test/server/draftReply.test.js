import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firestore } from '../../dev/admin.js';
import { listUnansweredMessages, loadReplyContext } from '../../functions/src/chat/replyContext.js';
import { getLinkRef, readDocument } from '../../functions/src/database.js';
import { callAs, sendProgram } from './support/calls.js';
import { buildSession, MONDAY, MONDAY_NOON } from './support/documents.js';
import { seedMessages } from './support/messages.js';
import { listData, seedLinkedUsers } from './support/users.js';

function seedSession(clientId, linkId, fields) {
  return firestore.collection(`users/${clientId}/sessions`).add(buildSession(linkId, fields));
}

async function loadContext(linkId) {
  return loadReplyContext(await readDocument(getLinkRef(linkId)), MONDAY_NOON);
}

test('drafts a reply and sends nothing', async () => {
  const { trainerId, clientId, linkId } = await seedLinkedUsers();
  await seedMessages(linkId, [[clientId, 'knee hurts on lunges']]);

  const { draft } = await callAs(trainerId, 'draftReply', { threadId: linkId });

  assert.match(draft, /knee/);
  assert.equal((await listData(firestore.collection(`links/${linkId}/messages`))).length, 1);
});

test("reads the client's messages since the trainer's last one, oldest first", async () => {
  const { trainerId, clientId, linkId } = await seedLinkedUsers();
  await seedMessages(linkId, [
    [clientId, 'Answered'],
    [trainerId, 'Answer'],
    [clientId, 'First'],
    [clientId, 'Second'],
  ]);

  assert.deepEqual(await listUnansweredMessages({ id: linkId, trainerId }), ['First', 'Second']);
});

test('the context holds the program, the logged sets and the next workout', async () => {
  const users = await seedLinkedUsers();
  await sendProgram(users);
  await seedSession(users.clientId, users.linkId);

  const sets = [{ reps: 5, loadKg: 102.5, seconds: null, distanceM: null }];
  assert.deepEqual(await loadContext(users.linkId), {
    clientName: 'Cleo Client',
    today: MONDAY,
    programExercises: [{ name: 'Squat', kind: 'weighted' }],
    recentExercises: [
      { name: 'Squat', kind: 'weighted', unit: 'kg', date: MONDAY, isDeload: false, sets },
    ],
    nextWorkout: { name: 'Legs', date: MONDAY },
  });
});

test('the context lists the newest session first', async () => {
  const { clientId, linkId } = await seedLinkedUsers();
  await seedSession(clientId, linkId, { date: '2026-02-23', startedAt: 1 });
  await seedSession(clientId, linkId);

  const { recentExercises } = await loadContext(linkId);
  assert.deepEqual(
    recentExercises.map(({ date }) => date),
    [MONDAY, '2026-02-23'],
  );
});

test('the context holds nothing that was logged under an earlier link', async () => {
  const { clientId, linkId } = await seedLinkedUsers();
  await seedSession(clientId, 'earlier-link');

  assert.deepEqual((await loadContext(linkId)).recentExercises, []);
});

test('the context omits a malformed exercise and keeps the others', async () => {
  const { clientId, linkId } = await seedLinkedUsers();
  await seedSession(clientId, linkId, { exercises: { slot1: { name: 7, target: null } } });
  await seedSession(clientId, linkId);

  const { recentExercises } = await loadContext(linkId);
  assert.deepEqual(
    recentExercises.map(({ name }) => name),
    ['Squat'],
  );
});
