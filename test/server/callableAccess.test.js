import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { firestore } from '../../dev/admin.js';
import { CALLABLES } from '../../functions/src/callables/definitions.js';
import { callAs, getOutcome } from './support/calls.js';
import { buildProgram, MONDAY } from './support/documents.js';
import { ACTOR_NAMES, buildLinkedUsers, createActor } from './support/actors.js';
import { createEmail, seedTrainer } from './support/users.js';

const WITHOUT_ACCOUNT = ['signedOut', 'deletedClient', 'deletedTrainer'];
const CLIENTS = ['client', 'fellowClient', 'formerClient'];
const TRAINERS = ['trainer', 'stranger', 'formerTrainer', 'newTrainer'];
const ACCOUNTS = [...CLIENTS, ...TRAINERS, 'withoutRole'];
const PROFILE = { displayName: 'Sam', timeZone: 'UTC' };
const SERVICES = { mail: { send: async () => {} } };

/**
 * For each callable: its input, and the actors by outcome. An actor who is not listed must get
 * `signed-out` without an account and `forbidden` with one.
 */
const EXPECTED_ACCESS = {
  requestCode: [() => ({ email: createEmail() }), { accepted: ACTOR_NAMES }],
  verifyCode: [() => ({ email: createEmail(), code: '000000' }), { 'invalid-code': ACTOR_NAMES }],
  createTrainer: [() => PROFILE, { accepted: [...TRAINERS, 'withoutRole'] }],
  acceptInvite: [
    () => ({ ...PROFILE, code: '000000' }),
    { 'invalid-invite': ['withoutRole'], 'already-linked': CLIENTS },
  ],
  createInvite: [() => ({ requestId: 'request1' }), { accepted: TRAINERS }],
  revokeInvite: [() => ({ code: '000000' }), { accepted: TRAINERS }],
  endLink: [
    ({ linkId }) => ({ linkId }),
    { accepted: ['client', 'trainer', 'formerClient', 'formerTrainer'] },
  ],
  parseProgram: [() => ({ text: 'Squat 3x5' }), { accepted: TRAINERS }],
  extractFile: [
    () => ({ fileName: 'plan.txt', base64: btoa('Squat 3x5') }),
    { accepted: TRAINERS },
  ],
  readPhoto: [() => ({ base64: btoa('not an image') }), { 'unreadable-file': TRAINERS }],
  sendProgram: [
    ({ linkId }) => ({
      requestId: 'request1',
      programId: 'program1',
      linkIds: [linkId],
      startDate: MONDAY,
    }),
    {
      accepted: ['trainer'],
      'link-ended': ['formerTrainer'],
      'program-not-found': ['stranger', 'newTrainer'],
    },
  ],
  draftReply: [
    ({ linkId }) => ({ threadId: linkId }),
    { accepted: ['trainer'], 'link-ended': ['formerTrainer'] },
  ],
  registerPushToken: [() => ({ token: randomUUID(), platform: 'ios' }), { accepted: ACCOUNTS }],
  unregisterPushToken: [() => ({ token: randomUUID() }), { accepted: ACCOUNTS }],
  verifyPurchase: [() => ({ receipt: 'receipt' }), { 'billing-unavailable': TRAINERS }],
  deleteAccount: [() => null, { accepted: ACCOUNTS }],
};

function getExpectedOutcome(actorsByOutcome, actorName) {
  const listedOutcome = Object.keys(actorsByOutcome).find((outcome) =>
    actorsByOutcome[outcome].includes(actorName),
  );
  return listedOutcome ?? (WITHOUT_ACCOUNT.includes(actorName) ? 'signed-out' : 'forbidden');
}

async function seedActor(actorName) {
  const actor = createActor(actorName, randomUUID());
  const documentsByPath = {
    ...buildLinkedUsers(actor.ids),
    [`users/${actor.ids.trainerId}/programs/program1`]: buildProgram(),
    ...actor.changes,
  };
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data) batch.create(firestore.doc(path), data);
  }
  await batch.commit();
  return actor;
}

async function tryCall(actorName, name, buildInput) {
  const { userId, ids } = await seedActor(actorName);
  const call = callAs(userId, name, buildInput(ids), { services: SERVICES });
  const outcome = await getOutcome(call);
  if (outcome !== 'accepted') return outcome;
  // sendProgram reports a refused link in its result.
  return (await call).results?.[0].refusal?.reason ?? outcome;
}

for (const name of Object.keys(CALLABLES)) {
  const [buildInput, actorsByOutcome] = EXPECTED_ACCESS[name];

  describe(name, () => {
    for (const actorName of ACTOR_NAMES) {
      const expected = getExpectedOutcome(actorsByOutcome, actorName);

      test(`${actorName}: ${expected}`, async () => {
        assert.equal(await tryCall(actorName, name, buildInput), expected);
      });
    }

    const validInput = buildInput({ linkId: 'link1' });
    for (const field of Object.keys(validInput ?? {})) {
      test(`refuses an object as ${field}`, async () => {
        const call = callAs(await seedTrainer(), name, { ...validInput, [field]: {} });

        await assert.rejects(call, { reason: 'invalid-input' });
      });
    }
  });
}

test('an id that holds a path is refused', async () => {
  const call = callAs(await seedTrainer(), 'endLink', { linkId: 'link1/messages/message1' });

  await assert.rejects(call, { reason: 'invalid-input' });
});
