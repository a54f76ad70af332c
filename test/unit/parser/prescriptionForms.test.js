import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createUnexplainedWarning, WARNINGS } from '../../../functions/src/parser/warnings.js';
import { assertFields, parseSlots, testReadings } from './helpers.js';

/** Declares a test for each of `texts`: its last slot is flagged with `warning`. */
function testWarning(warning, texts) {
  for (const text of texts) {
    test(JSON.stringify(text), () => {
      assert.deepEqual(parseSlots(text).at(-1).reasons, [warning.reason]);
    });
  }
}

describe('loads', () => {
  testReadings({
    'Squat 3x10 weight (lbs): 135': { loadUnit: 'lb' },
    'DB press 3x10 with two 20kg dumbbells': { sets: 3, loadKg: 20 },
    'Curl 3x12 twelve and a half kilos': { loadKg: 12.5 },
    'Curl 3x12 12 1/2 kg': { loadKg: 12.5 },
    'Squat 3x5 one hundred and ten kilos': { loadKg: 110 },
    'Squat 3x5 @ 75% (1RM 140kg)': { percentOfMax: 75, loadKg: null },
    'Lat pulldown 3x10 seat at 12': { loadKg: null },
    'Chin ups 4x5 with an extra 10kg': { loadKg: 10 },
    'Lat pull down 25kg 3x12': { loadKg: 25 },
    'Squat 3x5 100kg below parallel': { loadKg: 100 },
  });
});

describe('effort and tempo', () => {
  testReadings({
    'DB row 3x10 RPE <8': { rpe: 8, loadKg: null },
    'Squat 2x5 RPE 8/10': { rpe: 8, setTargets: null },
    'Deadlift 100x5@8x3': { sets: 3, repsMin: 5, loadKg: 100, rpe: 8 },
    'DB row 3x10, 2 reps shy of failure': { repsMin: 10, rir: 2 },
    'Squat 3x5 (3-1-1)': { tempo: '3-1-1' },
    'Deadlift 3-1-1': { sets: 3, tempo: null },
  });
});

describe('rest times', () => {
  const expected = { restSeconds: 90, loadKg: null };
  testReadings({
    'Squat 3x5 :90 of rest': expected,
    'Squat 3x5 rest 1 min 30': expected,
    'Squat 3x5 rest 1.30 min': expected,
    'Squat 3x5 1 min 30 sec rest': expected,
    'Squat 3x5 rest a minute and a half': expected,
    'Squat 3x5 90/120s rest': expected,
    'Squat 3x5 rest (sec): 90': expected,
    'Plank 3 x 1 min 30 sec rest': { seconds: 60, restSeconds: 30 },
  });
});

describe('sets, reps, times and distances', () => {
  testReadings({
    'Squat 3/4 sets of 10': { sets: 3, repsMin: 10 },
    'Squat 3 sets of between 8 and 12 reps': { repsMin: 8, repsMax: 12 },
    'Squat sets-3 reps-12': { sets: 3, repsMin: 12, loadKg: null },
    'Plank 3 reps of 30 seconds': { sets: 3, seconds: 30 },
    'Burpees 3x10 or 30s': { repsMin: 10, seconds: null },
    'Squat\nSets and reps: 3 sets of 10': { sets: 3, repsMin: 10 },
    'Snatch 70%/3 x 4': { sets: 4, repsMin: 3, percentOfMax: 70 },
    'V sits 3x15': { repsMin: 15, seconds: null },
    'Bike 1:00 hr': { seconds: 3600 },
    'Rower 1,250m': { distanceM: 1250 },
    'Rower 4x500m @ 1:50/500m': { sets: 4, distanceM: 500 },
    "50' duck walk": { distanceM: 15.24, seconds: null },
    "Bike 50'": { seconds: 3000 },
  });
});

test('the number after "Odd:" in an EMOM is the reps', () => {
  const [slot] = parseSlots('EMOM 12', 'Odd: 10 burpees', 'Even: 15 swings');
  assertFields(slot, { repsMin: 10, reviewState: 'ok' });
});

describe('a weight that may not be the whole load is flagged', () => {
  testWarning(WARNINGS.relativeLoad, [
    'Bench 3x10 up 5 lbs',
    'Bench 3x10 20kg on each side',
    'Bench 3x10 25 lb plates',
    'Squat 3x10 60kg + bar',
    'Squat 3x10 bar and 20kg',
    'DB press 3x10 +2kg',
    'Squat 3x5 @ 75% of 140kg',
    'Leg press 3x10 +10kg',
    'Leg press 3x10 (-10kg)',
    'Deadlift 3x5 (warm up with 60kg)',
    'Goblet squat 3x12 (20kg last week)',
  ]);
});

describe('a weight that may be assistance is flagged', () => {
  testWarning(WARNINGS.assistance, ['Pull ups 3x5 30kg of assistance', 'Dips 3x5 with 20kg band']);
});

describe('a bare number with a rare reading is flagged', () => {
  testWarning(WARNINGS.loneNumber, [
    'Calf raise 3 x 15 - 30',
    'Curl 3x10(12)',
    'Curl 3x8-12 (12, 11, 9)',
    'Box jumps 3x5 @ 24',
    'Squat 5/5 100kg',
    'Push ups 3-15',
  ]);
});

describe('reps that may be divided among the sets are flagged', () => {
  testWarning(WARNINGS.furtherSets, [
    'Pull ups 30 reps across 5 sets',
    'Squat a few sets of 10',
    'Squat 3x2+2+2 100kg',
  ]);
});

describe('a third factor that may be no load is flagged', () => {
  testWarning(WARNINGS.setsOrReps, ['Sprints 2x4x30m', 'Lunges 3x2x10']);
});

describe('a number that fits no field is flagged', () => {
  testWarning(createUnexplainedWarning('45'), ['Curl 3x12 45p', 'Leg press 45 3x12 120kg']);
});

describe('a small number after "@" on a barbell lift', () => {
  testWarning(WARNINGS.loadOrEffort, ['Squat 3x5 @ 100kg\nGood morning 3x6 @ 5']);

  test('is an RPE where "@" mostly gives one', () => {
    const slots = parseSlots('Squat 3x5 @ 8', 'Leg press 3x10 @ 100kg', 'Bench 3x6 @ 7');
    assertFields(slots.at(-1), { rpe: 7, reviewState: 'ok' });
  });
});
