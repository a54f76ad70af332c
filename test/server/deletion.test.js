import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { firestore } from '../../dev/admin.js';
import { resumeDeletions } from '../../functions/src/accounts/deleteAccount.js';
import { DELETION_STEPS } from '../../functions/src/accounts/deletionSteps.js';
import { acceptInvite, callAs, createInvite, getOutcome } from './support/calls.js';
import { buildSession } from './support/documents.js';
import { seedUsersWithHistory } from './support/history.js';
import { assertNothingRemains, findPathsMentioning, scanDatabase } from './support/scanDatabase.js';
import { listData, readData, seedLinkedUsers, seedTrainer } from './support/users.js';

for (const idField of ['clientId', 'trainerId']) {
  test(`no document mentions a deleted ${idField}`, async () => {
    const users = await seedUsersWithHistory();
    assert.ok(findPathsMentioning(users[idField], await scanDatabase(users)).length > 10);

    await callAs(users[idField], 'deleteAccount');

    await assertNothingRemains(users[idField], await scanDatabase(users));
  });
}

test('resumeDeletions finishes a deletion in which a step failed', async () => {
  const users = await seedUsersWithHistory();
  const failStep = () => Promise.reject(new Error('Firestore is unavailable'));
  mock.method(DELETION_STEPS, 'anonymizeLinks', failStep, { times: 1 });
  await callAs(users.clientId, 'deleteAccount');
  assert.ok(await readData(`deletionJobs/${users.clientId}`));

  await resumeDeletions();

  await assertNothingRemains(users.clientId, await scanDatabase(users));
});

test("a deleted trainer's client keeps their history and their own messages", async () => {
  const { trainerId, clientId, linkId } = await seedUsersWithHistory();
  await callAs(trainerId, 'deleteAccount');

  const messages = await listData(firestore.collection(`links/${linkId}/messages`));
  assert.deepEqual(
    messages.map(({ senderId }) => senderId),
    [clientId],
  );
  assert.deepEqual(await readData(`users/${clientId}/sessions/session1`), buildSession(linkId));
});

test("a deleted trainer's client can join another trainer", async () => {
  const { trainerId, clientId } = await seedLinkedUsers();
  await callAs(trainerId, 'deleteAccount');
  const { code } = await createInvite(await seedTrainer());

  assert.equal(await getOutcome(acceptInvite(clientId, code)), 'accepted');
});

test('a deleted client frees the seat', async () => {
  const { trainerId, clientId } = await seedLinkedUsers({ clientLimit: 1 });
  await callAs(clientId, 'deleteAccount');

  assert.equal(await getOutcome(createInvite(trainerId)), 'accepted');
});

test('nothing remains of a link after both parties are deleted at once', async () => {
  const users = await seedUsersWithHistory();
  await Promise.all([
    callAs(users.trainerId, 'deleteAccount'),
    callAs(users.clientId, 'deleteAccount'),
  ]);

  assert.deepEqual(findPathsMentioning(users.linkId, await scanDatabase(users)), []);
});
