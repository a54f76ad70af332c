import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auth, firestore } from '../../../dev/admin.js';
import { resumeDeletions } from '../../../functions/src/accounts/deleteAccount.js';
import { callAs, getOutcome } from '../support/calls.js';
import { seedUsersWithHistory } from '../support/history.js';
import { assertNothingRemains, scanDatabase } from '../support/scanDatabase.js';
import { requestCode, signIn, verifyCode } from '../support/signIn.js';
import { createEmail } from '../support/users.js';
import { forEachInterruption } from './environment.js';

test('after an interrupted sign-up, a new code signs in to the only account', () =>
  forEachInterruption(async (interruptHandler) => {
    const email = createEmail();
    const code = await requestCode(email);
    await interruptHandler(() => verifyCode(email, code));
    const userId = await signIn(email);

    const { docs } = await firestore.collection('accounts').where('email', '==', email).get();
    assert.deepEqual(
      docs.map(({ id }) => id),
      [userId],
    );
    assert.equal((await auth.getUserByEmail(email)).uid, userId);
  }));

test('an interrupted deletion is finished by a second call or by resumeDeletions', () =>
  forEachInterruption(async (interruptHandler) => {
    const users = await seedUsersWithHistory();
    await interruptHandler(() => callAs(users.trainerId, 'deleteAccount'));
    const outcome = await getOutcome(callAs(users.trainerId, 'deleteAccount'));
    if (outcome === 'signed-out') await resumeDeletions();

    await assertNothingRemains(users.trainerId, await scanDatabase(users));
  }));
