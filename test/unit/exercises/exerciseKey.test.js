import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getExerciseKey } from '@chalkpost/domain/exercises';
import fc from 'fast-check';

const SAME_EXERCISES = [
  ['Bench press', 'BENCH'],
  ['Pull-up', 'pullups'],
  ['DB row', 'Dumbbell rows'],
  ['OHP', 'Overhead press'],
  ['Zorblax pull', 'zorblax pulls'],
  ['Жим лёжа', 'жим лёжа'],
];
const DIFFERENT_EXERCISES = [
  ['Bench press', 'DB bench press'],
  ['Bench press', 'Incline bench press'],
  ['Squat', 'Paused squat'],
  ['Hip abduction', 'Hip adduction'],
  ['Жим лёжа', 'Присед'],
];

for (const [first, second] of SAME_EXERCISES) {
  test(`"${first}" and "${second}" share a key`, () => {
    assert.equal(getExerciseKey(first), getExerciseKey(second));
  });
}

for (const [first, second] of DIFFERENT_EXERCISES) {
  test(`"${first}" and "${second}" have different keys`, () => {
    assert.notEqual(getExerciseKey(first), getExerciseKey(second));
  });
}

test('the key of any name is a valid document id and field name', () => {
  const nameArbitrary = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  const property = fc.property(nameArbitrary, (name) =>
    assert.match(getExerciseKey(name), /^[^/.]{1,120}$/),
  );
  fc.assert(property, { seed: 20270108, numRuns: 300 });
});

// Sessions store these keys, so a catalogue change that alters one splits a client's history.
const STORED_KEYS = {
  Squats: 'back-squat',
  Wattbike: 'wattbike',
  'Aussie row': 'aussie-barbell-row',
  'DB scarecrow': 'dumbbell-scarecrow',
};

for (const [name, expectedKey] of Object.entries(STORED_KEYS)) {
  test(`"${name}" keeps its stored key`, () => {
    assert.equal(getExerciseKey(name), expectedKey);
  });
}
