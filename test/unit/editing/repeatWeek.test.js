import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRepeatFormSchema, repeatWeek } from '@chalkpost/domain/editing/repeatWeek';
import { listSlots, validateProgram } from '@chalkpost/domain/programs';
import { convertFromKg, convertToKg } from '@chalkpost/domain/units';
import { buildDay, buildProgram, buildSlot, createId, listIds } from './support.js';

const FORM_VALUES = { repeatCount: '3', step: '2.5', sign: 1, unit: 'kg' };

function repeatSlot(slotFields, formValues) {
  const program = buildProgram([buildDay('Lower', [buildSlot('Squat', slotFields)])]);
  const options = createRepeatFormSchema(1).parse({ ...FORM_VALUES, ...formValues });
  return validateProgram(repeatWeek(program, program.weeks[0].id, options, createId));
}

const listLoads = (targets) => targets.map(({ loadKg }) => loadKg);

test('each copy is one step heavier than the one before', () => {
  assert.deepEqual(listLoads(listSlots(repeatSlot({ loadKg: 100 }))), [100, 102.5, 105, 107.5]);
});

test('steps in pounds can reach exactly zero', () => {
  const program = repeatSlot(
    { loadKg: convertToKg(15, 'lb') },
    { step: '5', sign: -1, unit: 'lb' },
  );
  const pounds = listLoads(listSlots(program)).map((loadKg) => convertFromKg(loadKg, 'lb'));
  assert.equal(pounds.join(), '15,10,5,0');
});

test('each per-set target takes the step', () => {
  const program = repeatSlot({ sets: 2, setTargets: [{ loadKg: 60 }, { loadKg: 80 }] });
  assert.deepEqual(listLoads(listSlots(program)[1].setTargets), [62.5, 82.5]);
});

test('an exercise without a load gets none', () => {
  assert.deepEqual(listLoads(listSlots(repeatSlot({}))), [null, null, null, null]);
});

test('each copy has its own ids', () => {
  assert.equal(new Set(listIds(repeatSlot({}))).size, 12);
});

for (const [loadKg, sign] of [
  [497, 1],
  [3, -1],
]) {
  test(`a step that takes ${loadKg} kg out of range is refused with its location`, () => {
    assert.throws(() => repeatSlot({ loadKg }, { sign }), {
      message: 'Load must be 0–500 kg',
      detail: 'Week 3, Lower, Squat',
    });
  });
}

test('the form refuses more weeks than a program can have', () => {
  const { error } = createRepeatFormSchema(50).safeParse(FORM_VALUES);
  assert.equal(error.issues[0].message, 'Weeks to add must be 1–2');
});
