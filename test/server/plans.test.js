import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { firestore } from '../../dev/admin.js';
import { PROJECT_ID } from '../../dev/emulators.js';
import { devStoreBilling } from '../../dev/functions/standIns.js';
import {
  callAs,
  createInvite,
  getOutcome,
  getSortedOutcomes,
  sendProgram,
} from './support/calls.js';
import { createEmail, readData, seedLinkedUsers, seedTrainer, seedUser } from './support/users.js';

const EXPIRES_AT = Date.now() + 30 * MS_PER_DAY;
const WITH_STORE = { services: { billing: devStoreBilling } };
const AFTER_EXPIRY = { ...WITH_STORE, now: EXPIRES_AT };

async function seedReceipt(fields) {
  const receipt = randomUUID();
  await firestore
    .doc(`devReceipts/${receipt}`)
    .set({ planId: 'growth', expiresAt: EXPIRES_AT, willRenew: true, ...fields });
  return receipt;
}

function verifyPurchase(trainerId, receipt, options = WITH_STORE) {
  return callAs(trainerId, 'verifyPurchase', { receipt }, options);
}

async function seedSubscriber() {
  const users = await seedLinkedUsers();
  const receipt = await seedReceipt();
  await verifyPurchase(users.trainerId, receipt);
  return { ...users, receipt };
}

describe('verifyPurchase', () => {
  test('grants the plan that the store confirms', async () => {
    const { trainerId } = await seedSubscriber();

    const { plan, clientLimit, planExpiresAt, willRenew } = await readData(`accounts/${trainerId}`);
    assert.deepEqual(
      [plan, clientLimit, planExpiresAt, willRenew],
      ['growth', 50, EXPIRES_AT, true],
    );
  });

  const FAILURES = [
    ['no billing is handed in', 'billing-unavailable', null],
    ['the store does not know the receipt', 'invalid-receipt', devStoreBilling],
    [
      'the store is down',
      'store-unavailable',
      { verifyReceipt: () => Promise.reject(new Error('Timeout')) },
    ],
    [
      'the answer is malformed',
      'store-unavailable',
      { verifyReceipt: () => ({ planId: 'growth' }) },
    ],
  ];

  for (const [description, reason, billing] of FAILURES) {
    test(`changes nothing when ${description}`, async () => {
      const trainerId = await seedTrainer();
      const account = await readData(`accounts/${trainerId}`);

      await assert.rejects(verifyPurchase(trainerId, 'receipt', { services: { billing } }), {
        reason,
      });
      assert.deepEqual(await readData(`accounts/${trainerId}`), account);
    });
  }

  test('lets one receipt serve one of two concurrent accounts', async () => {
    const receipt = await seedReceipt();
    const trainerIds = [await seedTrainer(), await seedTrainer()];

    const outcomes = await getSortedOutcomes(trainerIds.map((id) => verifyPurchase(id, receipt)));
    assert.deepEqual(outcomes, ['accepted', 'receipt-in-use']);
  });

  test('records a cancellation and keeps the plan', async () => {
    const { trainerId, receipt } = await seedSubscriber();
    await firestore.doc(`devReceipts/${receipt}`).update({ willRenew: false });

    assert.deepEqual(await verifyPurchase(trainerId, receipt), { plan: 'growth' });
    assert.equal((await readData(`accounts/${trainerId}`)).willRenew, false);
  });

  test('records an early expiry', async () => {
    const { trainerId, receipt } = await seedSubscriber();
    await firestore.doc(`devReceipts/${receipt}`).update({ expiresAt: Date.now() });

    assert.deepEqual(await verifyPurchase(trainerId, receipt), { plan: 'expired' });
  });

  test('keeps the current plan when a stale receipt is restored', async () => {
    const { trainerId } = await seedSubscriber();
    const staleReceipt = await seedReceipt({ planId: 'starter', expiresAt: EXPIRES_AT - 1 });

    assert.deepEqual(await verifyPurchase(trainerId, staleReceipt), { plan: 'growth' });
  });
});

describe('a lapsed plan', () => {
  const ACTIONS = {
    sendProgram: (users) => sendProgram(users, AFTER_EXPIRY),
    createInvite: ({ trainerId }) => createInvite(trainerId, AFTER_EXPIRY),
  };

  for (const [name, runAction] of Object.entries(ACTIONS)) {
    test(`refuses ${name}`, async () => {
      await assert.rejects(runAction(await seedSubscriber()), { reason: 'plan-expired' });
    });

    test(`allows ${name} if the store has renewed it`, async () => {
      const subscriber = await seedSubscriber();
      await firestore
        .doc(`devReceipts/${subscriber.receipt}`)
        .update({ expiresAt: EXPIRES_AT + 30 * MS_PER_DAY });

      assert.equal(await getOutcome(runAction(subscriber)), 'accepted');
    });
  }
});

describe('scripts/setPlan.js', () => {
  const scriptPath = fileURLToPath(new URL('../../scripts/setPlan.js', import.meta.url));

  // The child inherits the emulator addresses that dev/admin.js put in the environment.
  function runSetPlan(email, ...options) {
    return promisify(execFile)(process.execPath, [
      scriptPath,
      '--project',
      PROJECT_ID,
      '--email',
      email,
      ...options,
    ]);
  }

  test('grants a plan through the given date', async () => {
    const email = createEmail();
    const trainerId = await seedTrainer({ email });
    await runSetPlan(email, '--plan', 'growth', '--until', '2099-01-31');

    const { plan, clientLimit, planExpiresAt } = await readData(`accounts/${trainerId}`);
    assert.deepEqual([plan, clientLimit, planExpiresAt], ['growth', 50, Date.parse('2099-02-01')]);
  });

  test('refuses an account that is not a trainer', async () => {
    const email = createEmail();
    await seedUser({ email, role: 'client' });

    await assert.rejects(runSetPlan(email, '--plan', 'growth'), { code: 1, stderr: /No trainer/ });
  });
});
