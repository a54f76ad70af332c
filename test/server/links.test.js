import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { firestore } from '../../dev/admin.js';
import {
  acceptInvite,
  callAs,
  createInvite,
  getOutcome,
  getSortedOutcomes,
  sendProgram,
} from './support/calls.js';
import { readData, seedLinkedUsers, seedTrainer, seedUser } from './support/users.js';

const NOW = Date.now();
const INVITE_EXPIRY = NOW + 7 * MS_PER_DAY;

async function seedInvite(trainerFields) {
  const trainerId = await seedTrainer(trainerFields);
  return { trainerId, ...(await createInvite(trainerId, { now: NOW })) };
}

describe('createInvite', () => {
  test('makes a 6-character code without look-alike characters', async () => {
    assert.match((await seedInvite()).code, /^[^01IOL\Wa-z]{6}$/);
  });

  test('returns the same invite to a repeated request', async () => {
    const trainerId = await seedTrainer({ clientLimit: 1 });
    const requestInvite = () => callAs(trainerId, 'createInvite', { requestId: 'request1' });

    assert.deepEqual(await requestInvite(), await requestInvite());
  });

  test('stores who the invite is for', async () => {
    const input = { requestId: 'request1', label: ' Robin ' };
    const { code } = await callAs(await seedTrainer(), 'createInvite', input);

    assert.equal((await readData(`invites/${code}`)).label, 'Robin');
  });

  test('counts a client as a seat', async () => {
    const { trainerId } = await seedLinkedUsers({ clientLimit: 1 });

    await assert.rejects(createInvite(trainerId), { reason: 'client-limit' });
  });

  test('counts an open invite as a seat for seven days', async () => {
    const { trainerId } = await seedInvite({ clientLimit: 1 });

    assert.equal(
      await getOutcome(createInvite(trainerId, { now: INVITE_EXPIRY - 1 })),
      'client-limit',
    );
    assert.equal(await getOutcome(createInvite(trainerId, { now: INVITE_EXPIRY })), 'accepted');
  });

  test('gives the last seat to one of two concurrent requests', async () => {
    const { trainerId } = await seedLinkedUsers({ clientLimit: 2 });

    const outcomes = await getSortedOutcomes([createInvite(trainerId), createInvite(trainerId)]);
    assert.deepEqual(outcomes, ['accepted', 'client-limit']);
  });

  test('refuses a trainer whose trial has ended', async () => {
    await assert.rejects(seedInvite({ trialEndsAt: NOW }), { reason: 'plan-expired' });
  });
});

describe('revokeInvite', () => {
  test('makes the code unusable', async () => {
    const { trainerId, code } = await seedInvite();
    await callAs(trainerId, 'revokeInvite', { code });

    await assert.rejects(acceptInvite(await seedUser(), code), { reason: 'invalid-invite' });
  });

  test("leaves another trainer's invite in place", async () => {
    const { trainerId, code } = await seedInvite();
    await callAs(await seedTrainer(), 'revokeInvite', { code });

    assert.equal((await readData(`invites/${code}`)).trainerId, trainerId);
  });
});

describe('acceptInvite', () => {
  test('links the caller to the trainer, given the code in any case', async () => {
    const { trainerId, code } = await seedInvite();
    const clientId = await seedUser();
    await acceptInvite(clientId, code.toLowerCase());

    const { role, linkId } = await readData(`accounts/${clientId}`);
    const link = await readData(`links/${linkId}`);
    assert.deepEqual(
      [role, link.trainerId, link.trainerName, link.clientName, link.summary.timeZone],
      ['client', trainerId, 'Tara Trainer', 'Cleo Client', 'Europe/Oslo'],
    );
  });

  test('returns the same link to a retry', async () => {
    const { code } = await seedInvite();
    const clientId = await seedUser();

    assert.deepEqual(await acceptInvite(clientId, code), await acceptInvite(clientId, code));
  });

  test('refuses an expired code that is still stored', async () => {
    const { code } = await seedInvite();

    await assert.rejects(acceptInvite(await seedUser(), code, { now: INVITE_EXPIRY }), {
      reason: 'invalid-invite',
    });
  });

  test('gives one code to one of two concurrent callers', async () => {
    const { code } = await seedInvite();
    const userIds = [await seedUser(), await seedUser()];

    const outcomes = await getSortedOutcomes(userIds.map((userId) => acceptInvite(userId, code)));
    assert.deepEqual(outcomes, ['accepted', 'invalid-invite']);
  });

  test('gives the last seat after a downgrade to one of two invited callers', async () => {
    const { trainerId, code } = await seedInvite();
    const codes = [code, (await createInvite(trainerId)).code];
    const userIds = [await seedUser(), await seedUser()];
    await firestore.doc(`accounts/${trainerId}`).update({ clientLimit: 1 });

    const outcomes = await getSortedOutcomes(
      userIds.map((userId, index) => acceptInvite(userId, codes[index])),
    );
    assert.deepEqual(outcomes, ['accepted', 'trainer-full']);
  });

  test('refuses even the right code after ten wrong guesses', async () => {
    const { code } = await seedInvite();
    const userId = await seedUser();
    for (let count = 0; count < 10; count += 1) {
      await assert.rejects(acceptInvite(userId, '000000', { now: NOW }), {
        reason: 'invalid-invite',
      });
    }

    await assert.rejects(acceptInvite(userId, code, { now: NOW }), { reason: 'rate-limited' });
  });
});

describe('endLink', () => {
  test('clears the schedules and the summary', async () => {
    const users = await seedLinkedUsers();
    await sendProgram(users);
    await callAs(users.trainerId, 'endLink', { linkId: users.linkId }, { now: NOW });

    const { status, endedAt, schedules, summary } = await readData(`links/${users.linkId}`);
    assert.deepEqual([status, endedAt, schedules, summary], ['removed', NOW, [], null]);
  });

  test('frees the seat', async () => {
    const { trainerId, clientId, linkId } = await seedLinkedUsers({ clientLimit: 1 });
    await callAs(clientId, 'endLink', { linkId });

    assert.equal(await getOutcome(createInvite(trainerId)), 'accepted');
  });

  test("does not touch the client's next link when repeated", async () => {
    const { trainerId, clientId, linkId } = await seedLinkedUsers();
    await callAs(trainerId, 'endLink', { linkId });
    const nextLink = await acceptInvite(clientId, (await seedInvite()).code);
    await callAs(trainerId, 'endLink', { linkId });

    assert.equal((await readData(`accounts/${clientId}`)).linkId, nextLink.linkId);
  });
});
