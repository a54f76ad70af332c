import assert from 'node:assert/strict';
import { before, describe, mock, test } from 'node:test';
import { auth, firestore } from '../../dev/admin.js';
import { resumeDeletions } from '../../functions/src/accounts/deleteAccount.js';
import { DELETION_STEPS } from '../../functions/src/accounts/deletionSteps.js';
import { acceptInvite, callAs, createInvite, getOutcome } from './support/calls.js';
import { buildSession } from './support/documents.js';
import { seedUsersWithHistory } from './support/history.js';
import { listData, readData, seedLinkedUsers, seedTrainer } from './support/users.js';

/** Reads every root collection of the product, and every one under the given users and links. */
async function scanDatabase(...linkedUsers) {
  const parents = linkedUsers
    .flatMap(({ trainerId, clientId, linkId }) => [
      `users/${trainerId}`,
      `users/${clientId}`,
      `links/${linkId}`,
    ])
    .map((path) => firestore.doc(path));
  const collections = await Promise.all(
    [firestore, ...parents].map((parent) => parent.listCollections()),
  );
  const productCollections = collections.flat().filter(({ id }) => !id.startsWith('dev'));
  const snapshots = await Promise.all(productCollections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() }));
}

function findPathsMentioning(text, documents) {
  return documents
    .filter((document) => JSON.stringify(document).includes(text))
    .map(({ path }) => path);
}

async function assertNothingRemains(userId, documents) {
  assert.deepEqual(findPathsMentioning(userId, documents), []);
  await assert.rejects(auth.getUser(userId), { code: 'auth/user-not-found' });
}

for (const idField of ['clientId', 'trainerId']) {
  test(`no document mentions a deleted ${idField}`, async () => {
    const users = await seedUsersWithHistory();
    assert.ok(findPathsMentioning(users[idField], await scanDatabase(users)).length > 10);

    await callAs(users[idField], 'deleteAccount');

    await assertNothingRemains(users[idField], await scanDatabase(users));
  });
}

describe('resumeDeletions finishes a deletion that failed', () => {
  const stepNames = Object.keys(DELETION_STEPS);
  const usersByStep = {};
  let remainingDocuments;

  before(async () => {
    for (const stepName of stepNames) {
      usersByStep[stepName] = await seedUsersWithHistory();
      const { clientId } = usersByStep[stepName];
      mock.method(DELETION_STEPS, stepName, () => Promise.reject(new Error('Interrupted')), {
        times: 1,
      });
      await callAs(clientId, 'deleteAccount');
      assert.ok(await readData(`deletionJobs/${clientId}`));
    }
    await resumeDeletions();
    remainingDocuments = await scanDatabase(...Object.values(usersByStep));
  });

  for (const stepName of stepNames) {
    test(`at ${stepName}`, () =>
      assertNothingRemains(usersByStep[stepName].clientId, remainingDocuments));
  }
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
