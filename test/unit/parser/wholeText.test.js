import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertFields,
  listDays,
  parseLines,
  parseSlots,
  pluckField,
  testReadings,
} from './helpers.js';

function testSetCounts(expectedCountsByText) {
  for (const [text, expectedCounts] of Object.entries(expectedCountsByText)) {
    test(JSON.stringify(text), () =>
      assert.deepEqual(pluckField(parseSlots(text), 'sets'), expectedCounts),
    );
  }
}

function listDayLengths(...lines) {
  return listDays(parseLines(...lines)).map(({ slots }) => slots.length);
}

describe('the order of numbers', () => {
  test('a log that ends its sets in loads does so for light loads too', () => {
    const slots = parseSlots('Leg press 10x120, 8x140', 'Curl 8x10, 6x12');
    assert.deepEqual(pluckField(slots[1].setTargets, 'loadKg'), [10, 12]);
  });

  test('such a log may still give sets and reps', () => {
    const slots = parseSlots('Leg press 10x120, 8x140', 'Squat 3x10, 1x20');
    assertFields(slots[1], { sets: 4, loadKg: null });
  });

  test('one odd line does not outvote the others', () => {
    const [slot] = parseSlots('Bench 8x3', 'Row 10x3', 'Curl 12x2', 'Deadlift 100x3');
    assertFields(slot, { sets: 3, repsMin: 8, loadKg: null });
  });

  testReadings({ 'Written as weight x sets x reps\nSquat 100x5x3': { sets: 5, repsMin: 3 } });
});

describe('a rule for all exercises', () => {
  testSetCounts({
    'Do 3 sets of each exercise.\nMon\n12 squats\nFri\n10 dips\nWalk 20 min': [3, 3, 1],
    'Chest\nBench\nFlyes\nAll 3x10\n\nBack\nRows\nPulldown\nAll 4x8': [3, 3, 4, 4],
    'Bench\nRow\n\nEvery exercise was done for 4x8, and when that is easy I add weight.': [4, 4],
    'Morning Jo, I hope you slept well! Today do 2 sets of each:\n12 squats\n10 dips': [2, 2],
    'Everything 10 x 3\nBench\nRow': [3, 3],
  });
});

describe('the end of a circuit', () => {
  testSetCounts({
    '4 rounds\n10 squats\n10 dips\nThen 10 min walk': [4, 4, 1],
    '3 rounds\n1. 10 squats\nSit back.\n2. 10 dips': [3, 3],
    '3 rounds:\n10 squats\n10 dips\nFor time:\n30 burpees': [3, 3, 1],
    '2 rounds\nRound 1\n10 squats\n5 dips\nRound 2\n8 squats\n4 dips': [1, 1, 1, 1],
  });
});

describe('the details under a name', () => {
  testReadings({
    '**Goblet squat**\n- Target: legs.\n- Sets: 3 sets of 10': { name: 'Goblet squat', sets: 3 },
    'Heel raise\nInstructions\nRise slowly.\nPerform 2 sets of 12 reps.': { sets: 2, repsMin: 12 },
    'Deadlift\nwarm up: 60 x 8\nthe real thing: 100 x 3': { name: 'Deadlift', sets: 2 },
    'Bench\nWorking sets\n1. 60 x 10 good\n2. 65 x 8 slow': { name: 'Bench', sets: 2 },
    '- Russian twist 2x12\n  - Suggested: 5 kg dumbbell or ruck': { loadKg: 5 },
    'Bench: 3 sets\n- 12 reps\n- 10 reps\n- 8 reps': { sets: 3 },
    "Squats\nLower and stand. That's 1 rep. Do 12 reps.": { sets: 1, repsMin: 12 },
  });

  test('an unknown name is an exercise if it is written like a known one', () => {
    const text = '## Squat\nStand tall.\n3x10\n## Frog rocker\nKneel down.\n2x15';
    assert.deepEqual(pluckField(parseSlots(text), 'name'), ['Squat', 'Frog rocker']);
  });
});

describe('the pattern of headings', () => {
  const list = 'Squat 3x5\nBench 3x5\nRow 3x8';

  test('styled names with a number are days', () => {
    assert.deepEqual(listDayLengths('**Press1**', list, '', '**Squat1**', list), [3, 3]);
  });

  test('titles that end in the same word are days', () => {
    assert.deepEqual(listDayLengths('Home workout', list, 'Gym workout', list), [3, 3]);
  });

  test('a title above a section is a day if the first day began that way', () => {
    assert.deepEqual(listDayLengths('Push', 'Chest', list, '', 'Mix', 'Back', list), [3, 3]);
  });

  test('headings over very short lists are parts of one workout', () => {
    const text = '## Ankles\nCalf raise 2x20\n## Knees\nWall sit 2x30s\n## Shoulders\nHalo 2x8';
    assert.deepEqual(listDayLengths(text), [3]);
  });

  test('push and pull are parts of a full body workout', () => {
    assert.deepEqual(listDayLengths('Full body workout', 'Push', list, 'Pull', list), [6]);
  });

  test('an overview is merged with the days that it sums up', () => {
    const overview = 'Mon: strength 45 min\nTue: rest';
    assert.deepEqual(listDayLengths(overview, '', 'Monday', list, 'Tuesday: rest'), [3, 0]);
  });

  test('a day and month alone on a line start a day', () => {
    assert.deepEqual(listDayLengths('14.04', list, '16.04', list), [3, 3]);
  });
});
