import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSetInputSchema,
  formatSetInput,
  stepSetInput,
} from '@chalkpost/domain/workout/setValues';
import { buildPlans, buildSession, PUSH_UP, SQUAT } from './builders.js';

function parseInput(fields, unit = 'kg') {
  return createSetInputSchema(unit).safeParse({
    reps: '',
    seconds: '',
    distanceM: '',
    loadKg: '',
    ...fields,
  });
}

for (const text of ['62,5', '62.5']) {
  test(`"${text}" logs 62.5`, () => {
    assert.equal(parseInput({ loadKg: text }).data.loadKg, 62.5);
  });
}

test('233 lb reopens as 233', () => {
  assert.equal(formatSetInput(parseInput({ loadKg: '233' }, 'lb').data, 'lb').loadKg, '233');
});

for (const [field, text, expectedMessage] of [
  ['loadKg', '501', 'Load must be 0–500 kg'],
  ['loadKg', 'heavy', 'Load must be 0–500 kg'],
  ['reps', '0', 'Reps must be 1–100'],
  ['reps', '5.5', 'Reps must be a whole number'],
  ['seconds', '3601', 'Seconds must be 1–3600'],
]) {
  test(`"${text}" is refused at the field ${field}`, () => {
    const [{ path, message }] = parseInput({ [field]: text }).error.issues;
    assert.deepEqual({ path, message }, { path: [field], message: expectedMessage });
  });
}

test('a load steps by 2.5 kg or 5 lb', () => {
  const stepLoad = (unit) => stepSetInput({ field: 'loadKg', text: '62,5', direction: 1, unit });
  assert.deepEqual([stepLoad('kg'), stepLoad('lb')], ['65', '67.5']);
});

test('a step out of range is unavailable', () => {
  assert.equal(stepSetInput({ field: 'loadKg', text: '499', direction: 1, unit: 'kg' }), null);
});

test("an exercise without a written load takes the workout's unit", () => {
  const plans = buildPlans(buildSession({ slots: [PUSH_UP, { ...SQUAT, loadUnit: 'lb' }] }));
  assert.equal(plans[0].unit, 'lb');
});

test("the reader's preferred unit overrides the written one", () => {
  const units = { preferredUnit: 'lb', defaultUnit: 'lb' };
  assert.equal(buildPlans(buildSession(), { units })[0].unit, 'lb');
});
