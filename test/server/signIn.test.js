import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, mock, test } from 'node:test';
import { MS_PER_DAY, MS_PER_HOUR } from '@chalkpost/domain/dates';
import { auth, firestore } from '../../dev/admin.js';
import { callAs, getOutcome, getSortedOutcomes } from './support/calls.js';
import { NOW, requestCode, signIn, verifyCode } from './support/signIn.js';
import { createEmail, listData, readData, seedLinkedUsers, seedUser } from './support/users.js';

const CODE_REFUSAL = { reason: 'invalid-code', message: "Code didn't work" };

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function guessWrongly(email, code, count) {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await assert.rejects(verifyCode(email, getWrongCode(code)), CODE_REFUSAL);
  }
}

describe('requestCode', () => {
  test('stores neither the code nor the address', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const storedText = JSON.stringify(await listData(firestore.collection('signInCodes')));
    assert.doesNotMatch(storedText, new RegExp(`"${code}"|${email}`));
  });

  test('gives a known and an unknown address the same reply', async () => {
    const knownEmail = createEmail();
    await signIn(knownEmail);
    const getResponse = (email) =>
      callAs(null, 'requestCode', { email }, { services: { mail: { send: mock.fn() } } });

    assert.deepEqual(await getResponse(knownEmail), await getResponse(createEmail()));
  });

  for (const email of [
    'a@example.com\nBcc: b@example.com',
    'a@example.com, b@example.com',
    'a@example.com\n',
    'a',
    '',
  ]) {
    test(`refuses the address ${JSON.stringify(email)}`, async () => {
      await assert.rejects(requestCode(email), { reason: 'invalid-input' });
    });
  }

  test('limits the mail to one address per hour', async () => {
    const email = createEmail();
    for (let count = 0; count < 6; count += 1) await requestCode(email);

    assert.equal(await getOutcome(requestCode(email)), 'rate-limited');
    assert.equal(await getOutcome(requestCode(email, { now: NOW + MS_PER_HOUR })), 'accepted');
  });

  test('limits the mail that one caller requests', async () => {
    const options = { callerAddress: randomUUID(), services: { hourlyMailsPerCaller: 2 } };
    await requestCode(createEmail(), options);
    await requestCode(createEmail(), options);

    await assert.rejects(requestCode(createEmail(), options), { reason: 'rate-limited' });
  });

  test('can be retried after a mail outage, however often it failed', async () => {
    const email = createEmail();
    const mail = { send: () => Promise.reject(new Error('Connection refused')) };
    for (let count = 0; count < 7; count += 1) {
      await assert.rejects(requestCode(email, { services: { mail } }), {
        reason: 'mail-unavailable',
      });
    }

    assert.equal(await getOutcome(signIn(email)), 'accepted');
  });
});

describe('verifyCode', () => {
  test('creates an account with no role', async () => {
    const email = createEmail();
    const userId = await signIn(email);

    assert.deepEqual(await readData(`accounts/${userId}`), {
      email,
      role: null,
      createdAt: NOW,
      formatVersion: 1,
    });
  });

  test('gives one account whatever the case and surrounding spaces', async () => {
    const email = createEmail();

    assert.equal(await signIn(`  ${email.toUpperCase()} `), await signIn(email));
  });

  test('does not adopt an Auth user that somebody else registered with the address', async () => {
    const email = createEmail();
    const { uid } = await auth.createUser({ email, password: 'chosen-by-another' });

    assert.notEqual(await signIn(email), uid);
  });

  test('refuses an address that requested no code', async () => {
    await assert.rejects(verifyCode(createEmail(), '123456'), CODE_REFUSAL);
  });

  test('refuses a code after ten minutes', async () => {
    const email = createEmail();

    await assert.rejects(verifyCode(email, await requestCode(email), NOW + 600_000), CODE_REFUSAL);
  });

  test('accepts a code once, also from concurrent callers', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const outcomes = await getSortedOutcomes([verifyCode(email, code), verifyCode(email, code)]);
    assert.deepEqual(outcomes, ['accepted', 'invalid-code']);
  });

  test('refuses a superseded code', async () => {
    const email = createEmail();
    const firstCode = await requestCode(email);
    await requestCode(email);

    await assert.rejects(verifyCode(email, firstCode), CODE_REFUSAL);
  });

  for (const [wrongCount, expected] of [
    [4, 'accepted'],
    [5, 'invalid-code'],
  ]) {
    test(`answers ${expected} to the right code after ${wrongCount} wrong ones`, async () => {
      const email = createEmail();
      const code = await requestCode(email);
      await guessWrongly(email, code, wrongCount);

      assert.equal(await getOutcome(verifyCode(email, code)), expected);
    });
  }

  test('voids the code when 50 wrong guesses arrive at once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: 50 }, () => guessWrongly(email, code, 1)));

    await assert.rejects(verifyCode(email, code), CODE_REFUSAL);
  });

  test('keeps a daily budget of failures across new codes', async () => {
    const email = createEmail();
    for (let count = 0; count < 3; count += 1)
      await guessWrongly(email, await requestCode(email), 5);

    await assert.rejects(signIn(email), { ...CODE_REFUSAL, detail: /tomorrow/ });
  });
});

describe('createTrainer', () => {
  const input = { displayName: ' Tara ', timeZone: 'Europe/Oslo' };

  test('starts a 14-day trial with 10 seats', async () => {
    const userId = await seedUser();
    await callAs(userId, 'createTrainer', { ...input, plan: 'growth' }, { now: NOW });

    const { role, plan, trialEndsAt, clientLimit } = await readData(`accounts/${userId}`);
    assert.deepEqual(
      [role, plan, trialEndsAt, clientLimit],
      ['trainer', 'trial', NOW + 14 * MS_PER_DAY, 10],
    );
  });

  test('does not restart the trial when repeated', async () => {
    const { trainerId } = await seedLinkedUsers({ trialEndsAt: 1 });
    await callAs(trainerId, 'createTrainer', input);

    assert.equal((await readData(`accounts/${trainerId}`)).trialEndsAt, 1);
  });

  test('refuses an unknown time zone', async () => {
    const call = callAs(await seedUser(), 'createTrainer', { ...input, timeZone: 'Mars/Olympus' });

    await assert.rejects(call, { reason: 'invalid-input' });
  });
});
