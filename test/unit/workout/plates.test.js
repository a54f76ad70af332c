import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePlates, isBarbellLift } from '@chalkpost/domain/workout/plates';

test('102.5 kg takes 25, 15 and 1.25 on each side', () => {
  assert.deepEqual(calculatePlates(102.5, 20, 'kg'), { plates: [25, 15, 1.25], remainder: 0 });
});

test('233 lb reports the 3 lb that plates cannot make', () => {
  assert.deepEqual(calculatePlates(233, 45, 'lb'), { plates: [45, 45, 2.5], remainder: 3 });
});

test('a load below the bar has a negative remainder', () => {
  assert.deepEqual(calculatePlates(15, 20, 'kg'), { plates: [], remainder: -5 });
});

test('only barbell lifts have plates', () => {
  const names = ['Squat', 'DB bench', 'Plank', 'Barbell zombie complex'];
  assert.deepEqual(names.filter(isBarbellLift), ['Squat', 'Barbell zombie complex']);
});
