import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields, parseSlots, pluckField, testReadings } from './helpers.js';

describe('one exercise over several lines', () => {
  testReadings({
    'Bench press\n4x8 @ 60kg': { sets: 4, loadKg: 60, lineNumbers: [1, 2] },
    'Bench press\nSets: 4\nReps: 8\nRest: 90s': { sets: 4, repsMin: 8, restSeconds: 90 },
    'Bench Press (Barbell)\nSet 1: 60 kg × 8\nSet 2: 60 kg × 8': {
      sets: 2,
      repsMin: 8,
      loadKg: 60,
    },
    'Bench\n60x8\n70x6\n80x4': { sets: 3, line: 1 },
  });
});

describe('pasted decoration', () => {
  const expectedFields = { name: 'Squat', sets: 3, repsMin: 5 };
  testReadings({
    '[14/03/2026, 09:12] Coach Jo: Squat 3x5': expectedFields,
    '> Squat 3x5': expectedFields,
    '- [ ] **Squat** 3x5': expectedFields,
    '2) Squat 3x5': expectedFields,
    '💪 Squat 3x5': expectedFields,
    'Squat\u00a0３x５': expectedFields,
  });
});

describe('tables', () => {
  const expectedFields = { name: 'Squat', sets: 3, repsMin: 5, loadKg: 100 };
  testReadings({
    'Exercise\tSets\tReps\tWeight\nSquat\t3\t5\t100': expectedFields,
    'Exercise,Reps,Sets,Kg\nSquat,5,3,100': expectedFields,
    'Exercise - Reps - Sets - Kg\nSquat - 5 - 3 - 100': expectedFields,
    'Exercise,Reps,Sets,Kg\nMonday\nSquat,5,3,100': expectedFields,
    '| Exercise | Load | Sets | Reps |\n|---|---|---|---|\n| Squat | 100 | 3 | 5 |': expectedFields,
  });
});

describe('several exercises on a line', () => {
  for (const text of ['squat 3x5, bench 4x8', 'squat 3x5 then bench 4x8', 'squat 3x5 bench 4x8']) {
    test(text, () => assert.deepEqual(pluckField(parseSlots(text), 'sets'), [3, 4]));
  }

  test('"each" gives one prescription to every name', () => {
    assert.deepEqual(pluckField(parseSlots('Curls, pushdowns 3x12 each'), 'repsMin'), [12, 12]);
  });

  test('the jog between intervals is not another exercise', () => {
    assert.equal(parseSlots('Run 6x400m, 200m jog').length, 1);
  });
});

describe('supersets and circuits', () => {
  test('lettered labels form groups', () => {
    const slots = parseSlots('A1 Bench 3x8', 'A2 Row 3x8', 'B1 Curl 3x12', 'B2 Dips 3x12');
    assert.deepEqual(pluckField(slots, 'group'), ['A', 'A', 'B', 'B']);
  });

  test('"ss" pairs two exercises and no others', () => {
    const slots = parseSlots('Curl 3x12 ss pushdown 3x12', 'Plank 3x30s');
    assert.deepEqual(pluckField(slots, 'group'), ['A', 'A', null]);
  });

  test('rounds above a list are the sets of its members', () => {
    const slots = parseSlots('4 rounds:', '10 push ups', '15 squats', '', 'Run 2km');
    assert.deepEqual(pluckField(slots, 'sets'), [4, 4, 1]);
  });

  test('"repeat" below a list points back to it', () => {
    const slots = parseSlots('10 push ups', '15 squats', 'Repeat 3 times');
    assert.deepEqual(pluckField(slots, 'sets'), [3, 3]);
  });

  test('a rest between rounds serves only its circuit', () => {
    const slots = parseSlots(
      '3 rounds',
      '10 dips',
      '15 squats',
      'Rest 1 min between rounds',
      '',
      'Row 3x8',
    );
    assert.deepEqual(pluckField(slots, 'restSeconds'), [60, 60, null]);
  });

  test('a time cap is kept as a note, not read as a set to failure', () => {
    const [slot] = parseSlots('12 min AMRAP', '5 pull ups', '10 push ups');
    assertFields(slot, { repsMin: 5, toFailure: false, notes: '12 min AMRAP' });
  });

  test('a prescription for all exercises serves a list of names', () => {
    const slots = parseSlots('All exercises 3x10', 'Leg press', 'Leg curl');
    assert.deepEqual(pluckField(slots, 'repsMin'), [10, 10]);
  });
});
