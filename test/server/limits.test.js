import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { MAX_IMPORT_CHARACTERS } from '@chalkpost/domain/limits';
import { firestore } from '../../dev/admin.js';
import { CALLABLES } from '../../functions/src/callables/definitions.js';
import { consumeQuota } from '../../functions/src/rateLimits.js';
import { callAs, getOutcome } from './support/calls.js';
import { seedTrainer } from './support/users.js';

const NOW = Date.now();

test('concurrent callers cannot exceed a quota', async () => {
  const quota = { name: 'test', subject: randomUUID(), limit: 5, windowMs: MS_PER_DAY };

  const results = await Promise.all(Array.from({ length: 50 }, () => consumeQuota(quota, NOW)));

  assert.ok(results.filter(Boolean).length <= quota.limit);
});

for (const name of ['extractFile', 'readPhoto']) {
  test(`${name} is refused from its daily limit until the next day`, async () => {
    const trainerId = await seedTrainer();
    const readEmptyFile = (now) =>
      getOutcome(callAs(trainerId, name, { fileName: 'plan.txt', base64: '' }, { now }));
    await readEmptyFile(NOW);
    const counters = await firestore
      .collection('rateLimits')
      .where('subject', '==', trainerId)
      .get();
    await counters.docs[0].ref.update({ count: CALLABLES[name].dailyLimit });

    assert.equal(await readEmptyFile(NOW), 'rate-limited');
    assert.equal(await readEmptyFile(NOW + MS_PER_DAY), 'unreadable-file');
  });
}

test('parseProgram refuses text above MAX_IMPORT_CHARACTERS', async () => {
  const text = 'x'.repeat(MAX_IMPORT_CHARACTERS + 1);

  await assert.rejects(callAs(await seedTrainer(), 'parseProgram', { text }), {
    reason: 'text-too-long',
  });
});
