import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDays, parseLines, parseSlots, testReadings } from './helpers.js';

const parseInList = (text) => parseLines('Squat 3x5', text, 'Row 3x10');

describe('a number in a remark changes no field', () => {
  testReadings({
    'Leg press 3x10, seat at 4': { loadKg: null },
    'Lunges 3x10 with 2 dumbbells': { loadKg: null },
    'Bench 3x6 at 5 lb more than before': { loadKg: null },
    'Dips 3x8, working towards 3x15': { sets: 3, repsMin: 8 },
    'Bench\n3x8 @ 60\nLast week: 3x8 @ 55': { sets: 3, loadKg: 60 },
    'Push ups\n4x20\nTotal: 80 reps': { sets: 4 },
  });
});

describe('a number beside words keeps its role', () => {
  testReadings({
    'Pulldown 3x10 (Start: 35kg)': { loadKg: 35 },
    'Finish with 5 x 200m on the rower': { sets: 5, loadKg: null },
    'Cleans x8 x8 x8': { sets: 3, repsMin: 8 },
    'Shrugs 8 - 10 x 4': { sets: 4, repsMin: 8, repsMax: 10 },
    'Swings x20 (24)': { repsMin: 20, loadKg: 24 },
    'Squat 3x8 @ 8 RPE 7': { loadKg: 8, rpe: 7 },
    'Squat\n1: 80 kg x 5\n2: 80 kg x 5': { sets: 2, repsMin: 5 },
    'Squat\nSet 1: 5 @ 60%\nSets 2-4: 3 @ 80%': { sets: 4 },
    'Bench 2 sets - 10 reps @ 30kg, 8 reps @ 35kg': { sets: 2 },
  });

  test('a bare load takes the unit of the other sets', () => {
    const [{ setTargets }] = parseSlots('Row 100 lb x 8, 100 x 6');
    assert.equal(setTargets[1].loadKg, setTargets[0].loadKg);
  });
});

describe('a name is kept whole', () => {
  testReadings({
    'C.G. bench 3x8': { name: 'C.G. bench' },
    '3x5 press / bench': { name: 'press / bench' },
    '3x10 drop squats': { name: 'drop squats' },
    '12x one arm row': { name: 'one arm row' },
    '2 hand swing: 15 reps': { name: '2 hand swing' },
    '20 min incline walk 3.5mph': { name: 'incline walk' },
  });

  test('a word of advice hides no name in a list of like lines', () => {
    const [{ slots }] = listDays(parseInList('Goal post raises 3x10'));
    assert.equal(slots[1].name, 'Goal post raises');
  });
});

describe('a line that may hide work or a value is flagged', () => {
  const texts = [
    'Bench 5x3 at 90% or 140',
    'Thrusters 95/65',
    'Lunges 3x12 | superset with 100 steps',
    'Flyes 4 sets 8 reps with wibbles 4 sets 8 reps',
    'Dips 3x8, abs',
    'Cable wall',
    '20 pull ups (sets of 5)',
  ];
  for (const text of texts)
    test(text, () => assert.equal(parseInList(text).lines[1].role, 'flagged'));
});

test('a notation that is mostly flagged is flagged in every use', () => {
  const [slot] = parseSlots('Deadlift x 4', 'Shrugs x 3', 'Curls x 3');
  assert.equal(slot.reviewState, 'flagged');
});

describe('a line labelled "Note:"', () => {
  test('opens no day', () => {
    assert.equal(listDays(parseInList('Note: Sun 25 Feb is a test')).length, 1);
  });

  test('is stored without its label', () => {
    assert.equal(listDays(parseInList('Note: stay tall'))[0].slots[0].notes, 'stay tall');
  });
});
