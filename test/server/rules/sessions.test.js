import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_SETS_PER_WRITE, RANGES } from '@chalkpost/domain/limits';
import { dateSchema } from '@chalkpost/domain/schemas/fields';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { buildLinkedUsers, createIds } from '../support/actors.js';
import { buildSetChanges, buildSetLog, MONDAY_NOON } from '../support/documents.js';
import { describeDocuments } from './documentKinds.js';
import { getDatabase, isAllowed, seedDocuments } from './environment.js';

const ids = createIds('sessions');
const { session } = describeDocuments(ids);
const sessionRef = doc(getDatabase(ids.clientId), session.path);

function tryMerge(fields) {
  return isAllowed(setDoc(sessionRef, fields, { merge: true }));
}

function buildFullSetLogs(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSetLog(index + 1, { seconds: 30, distanceM: 20 }),
  );
}

beforeEach(() => seedDocuments({ ...buildLinkedUsers(ids), [session.path]: session.data }));

test('a set from a second device merges with the stored ones', async () => {
  await tryMerge(buildSetChanges(buildSetLog(1)));

  const { sets } = (await getDoc(sessionRef)).data();
  assert.deepEqual(Object.keys(sets).sort(), ['slot1_0', 'slot1_1']);
});

test('the largest valid write stays within the expression limit of the rules', async () => {
  const header = { notes: 'Warm up', comment: 'Felt good', completedAt: MONDAY_NOON };
  const setChanges = buildSetChanges(...buildFullSetLogs(MAX_SETS_PER_WRITE));
  const leapDates = { date: '2028-02-29', scheduledDate: '2028-02-29' };

  assert.equal(await tryMerge({ ...header, ...leapDates, ...setChanges }), true);
});

test('a write of more than MAX_SETS_PER_WRITE sets is denied', async () => {
  assert.equal(await tryMerge(buildSetChanges(...buildFullSetLogs(MAX_SETS_PER_WRITE + 1))), false);
});

test('a set that changedSetKeys does not name is denied', async () => {
  assert.equal(await tryMerge({ ...buildSetChanges(buildSetLog(1)), changedSetKeys: [] }), false);
});

test('an invalid set is denied in the last position of a write', async () => {
  const setLogs = [...buildFullSetLogs(MAX_SETS_PER_WRITE - 1), buildSetLog(9, { reps: -1 })];

  assert.equal(await tryMerge(buildSetChanges(...setLogs)), false);
});

test('an empty map cannot wipe the stored sets', async () => {
  assert.equal(await tryMerge({ sets: {}, changedSetKeys: ['slot1_0'] }), false);
});

test('an older edit of a set cannot replace a newer one', async () => {
  const olderEdit = buildSetLog(0, { reps: 3, updatedAt: MONDAY_NOON - 1 });

  assert.equal(await tryMerge(buildSetChanges(olderEdit)), false);
});

test('an older header cannot replace a newer one', async () => {
  assert.equal(await tryMerge({ comment: 'Stale', updatedAt: MONDAY_NOON - 1 }), false);
});

test('a replayed write is allowed', async () => {
  assert.equal(await tryMerge(session.data), true);
});

test('a set with an extra field is denied', async () => {
  assert.equal(await tryMerge(buildSetChanges(buildSetLog(1, { extra: true }))), false);
});

test("a log is saved while the trainer's plan is expired", async () => {
  await seedDocuments({ [`accounts/${ids.trainerId}`]: { role: 'trainer', plan: 'expired' } });

  assert.equal(await tryMerge(buildSetChanges(buildSetLog(1))), true);
});

test('setIndex must be that of one of the allowed sets', async () => {
  const allowedIndexes = [];
  for (const setIndex of [-1, 0, RANGES.sets.max - 1, RANGES.sets.max]) {
    if (await tryMerge(buildSetChanges(buildSetLog(setIndex)))) allowedIndexes.push(setIndex);
  }

  assert.deepEqual(allowedIndexes, [0, RANGES.sets.max - 1]);
});

test('the rules and the domain agree on the last days of each month', async () => {
  const months = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
  const dates = [
    ...['2026-02-28', '2026-02-29', '2028-02-29', '2032-02-29', '2100-02-29'],
    ...months.flatMap((month) => [`2026-${month}-30`, `2026-${month}-31`]),
  ];
  const allowedDates = [];
  for (const date of dates) if (await tryMerge({ date })) allowedDates.push(date);

  assert.deepEqual(
    allowedDates,
    dates.filter((date) => dateSchema.safeParse(date).success),
  );
});

for (const field of ['reps', 'loadKg', 'seconds', 'distanceM']) {
  const { min, max } = RANGES[field];

  test(`${field} of a set must be a number from ${min} to ${max}`, async () => {
    const allowedValues = [];
    for (const value of [min - 1, min, max, max + 1, NaN, String(max)]) {
      if (await tryMerge(buildSetChanges(buildSetLog(1, { [field]: value }))))
        allowedValues.push(value);
    }

    assert.deepEqual(allowedValues, [min, max]);
  });
}
