import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseProgramText } from '../../../functions/src/parser/index.js';
import { assertFields, listSlots, parseSlots, pluckField, testReadings } from './helpers.js';

const KG_PER_LB = 0.45359237;

describe('sets and reps', () => {
  testReadings({
    'Squat 3x5': { name: 'Squat', sets: 3, repsMin: 5, repsMax: 5 },
    'Squat 3 × 8–12': { sets: 3, repsMin: 8, repsMax: 12 },
    'Squat 3-4 6-8': { sets: 3, repsMax: 8, notes: '3-4 sets' },
    'Squat 2 - 3 x 10': { sets: 2, loadKg: null },
    'Squat 3*5': { sets: 3, repsMin: 5 },
    '4x6 front squat': { name: 'front squat', sets: 4, repsMin: 6 },
    'Leg curl: 3 sets of 10 to 12': { sets: 3, repsMin: 10, repsMax: 12 },
    'Leg curl 12 reps x 3 sets': { sets: 3, repsMin: 12 },
    'Leg curl, three sets of twelve': { sets: 3, repsMin: 12 },
    'Leg curl Sets: 3 Reps: 12': { name: 'Leg curl', sets: 3, repsMin: 12 },
    'Leg curl R: 10 S: 3 W: 14kg': { sets: 3, repsMin: 10, loadKg: 14, restSeconds: null },
    'Finish with 100 crunches': { repsMin: 100, loadKg: null },
    '100 push ups (4x25)': { sets: 4, repsMin: 25, loadKg: null },
    'Pull ups 8/10/13': { sets: 3, repsMin: 8 },
    '25 burpees': { sets: 1, repsMin: 25, kind: 'bodyweight' },
    'Chin ups 3xAMRAP': { sets: 3, toFailure: true },
    'Push ups 2 sets to failure': { sets: 2, toFailure: true },
    'Split squat 3x8 each leg': { repsMin: 8, perSide: true },
    'Side lunge 3x8 e/s': { repsMin: 8, perSide: true },
  });
});

describe('loads', () => {
  testReadings({
    'Bench 4x6 @ 72.5kg': { sets: 4, repsMin: 6, loadKg: 72.5, loadUnit: 'kg' },
    'Bench 4x6 72,5 kg': { loadKg: 72.5 },
    'Bench 80kg 4x6': { sets: 4, repsMin: 6, loadKg: 80 },
    'Bench 4x6x80': { sets: 4, repsMin: 6, loadKg: 80 },
    'Bench 80x6x4': { sets: 4, repsMin: 6, loadKg: 80 },
    'Bench 4x(6x80)': { sets: 4, repsMin: 6, loadKg: 80 },
    'DB press 3x10 2x22.5': { sets: 3, repsMin: 10, loadKg: 22.5 },
    'Bench 100x3': { sets: 1, repsMin: 3, loadKg: 100 },
    'Bench 4x6 185lbs': { loadKg: 185 * KG_PER_LB, loadUnit: 'lb' },
    'Bench 4x6 185#': { loadUnit: 'lb' },
    'Bench 5x3 @ 85%': { percentOfMax: 85, loadKg: null },
    'Dips 3x8 BW': { kind: 'bodyweight', loadKg: null },
    'Dips 3x8 +15kg': { kind: 'weighted', loadKg: 15 },
  });

  test('a load without a unit takes the unit option', () => {
    const [slot] = listSlots(parseProgramText('Bench 4x6 @ 185', { unit: 'lb' }));
    assertFields(slot, { loadKg: 185 * KG_PER_LB, loadUnit: 'lb' });
  });

  test('a load range keeps its text in the notes', () => {
    assert.match(parseSlots('Goblet squat 3x10 16-20kg')[0].notes, /16-20kg/);
  });
});

describe('time and distance', () => {
  testReadings({
    'Plank 3x45s': { kind: 'timed', sets: 3, seconds: 45, repsMin: null },
    'Wall sit 2 x 1:30': { sets: 2, seconds: 90 },
    '20 min bike': { sets: 1, seconds: 1200 },
    'Row 5x500m': { sets: 5, distanceM: 500 },
    'Calf stretch 30 sec hold, repeat 3 times': { sets: 3, seconds: 30 },
    'Plank, 3 holds of 30 seconds': { sets: 3, seconds: 30 },
    'Sled push 40m x 60kg (x3)': { sets: 3, distanceM: 40 },
    'Run 5k': { distanceM: 5000 },
    "Farmer's carry 3x40m 24kg": { distanceM: 40, loadKg: 24 },
  });
});

describe('effort, tempo and rest', () => {
  testReadings({
    'Deadlift 3x3 RPE 8.5': { rpe: 8.5, loadKg: null },
    'Deadlift 3x3 140kg @8': { rpe: 8, loadKg: 140 },
    'Hack squat 3x10 2 RIR': { rir: 2 },
    'Hack squat 3x10 tempo 3010': { tempo: '3010', loadKg: null },
    'Hack squat 3x10, rest 90s': { restSeconds: 90, seconds: null },
    'Hack squat 3x10 (2 min rest)': { restSeconds: 120 },
  });
});

describe('sets that differ', () => {
  const listTargets = (text, field) => pluckField(parseSlots(text)[0].setTargets, field);

  test('a list of reps gives one set each', () => {
    assert.deepEqual(listTargets('Leg press 12/10/8', 'repsMin'), [12, 10, 8]);
  });

  test('a list of loads pairs with a list of reps', () => {
    assert.deepEqual(listTargets('Leg press 12,10,8 @ 100/120/140', 'loadKg'), [100, 120, 140]);
  });

  test('back-off sets follow the top set', () => {
    assert.deepEqual(listTargets('Squat 1x3 @ 140 then 2x5 @ 120', 'loadKg'), [140, 120, 120]);
  });

  test('equal sets have no setTargets', () => {
    assert.equal(parseSlots('Leg press 10, 10, 10')[0].setTargets, null);
  });
});

describe('numbers that prescribe nothing', () => {
  testReadings({
    '45 degree back extension 3x12': { name: '45 degree back extension', sets: 3, repsMin: 12 },
    '1 arm row 3x10': { name: '1 arm row', sets: 3 },
    '90/90 hip switch 2x8': { name: '90/90 hip switch', sets: 2, repsMin: 8 },
    'RDL 3x8, 3 sec down': { repsMin: 8, seconds: null, notes: '3 sec down' },
    'RDL 3x8 60kg (was 55kg last time)': { loadKg: 60 },
    'Plank 3x30s, build up to 60s': { sets: 3, seconds: 30, notes: 'build up to 60s' },
    'Bench 3x8 (-10% from top set)': { percentOfMax: null, notes: '-10% from top set' },
    'Curl 3x8 (Volume: 300)': { loadKg: null, notes: 'Volume: 300' },
    'Treadmill 15 min at 8% incline': { seconds: 900, percentOfMax: null },
  });
});

describe('names', () => {
  testReadings({
    'Zorblax pull 3x10': { name: 'Zorblax pull' },
    'Жим лёжа 3x8': { name: 'Жим лёжа', sets: 3 },
    'Clean and press 5x3': { name: 'Clean and press' },
    'Row (cable) 3x10': { name: 'Row (cable)' },
    'then do goblet squats 3x10 nice and slow': { name: 'goblet squats' },
    'Hip thrust 3x10 https://example.com/hips': { demoUrl: 'https://example.com/hips' },
  });
});

describe('words and signs around the numbers', () => {
  testReadings({
    'Bench @ 5x5': { sets: 5, repsMin: 5, loadKg: null },
    'Row 3x8-10 tempo 3010': { repsMax: 10, tempo: '3010' },
    'Dips 6x5 - total of 30 reps': { sets: 6, repsMin: 5 },
    'Squat stays at 60kg, 3x5': { name: 'Squat', loadKg: 60 },
    'Squats 3x12 (no weights)': { kind: 'bodyweight' },
  });
});
