import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields, parseSlots, pluckField } from './helpers.js';

const FIRST_LIST = '10 push ups\n15 squats';
const SECOND_LIST = '20 sit ups\n12 lunges';

function testSetCounts(title, text, expectedSetCounts) {
  test(title, () => {
    const slots = parseSlots(text);
    assert.deepEqual(pluckField(slots, 'sets'), expectedSetCounts);
    assert.deepEqual(pluckField(slots, 'reasons').flat(), []);
  });
}

function testFlaggedNames(title, text, expectedNames) {
  test(title, () => {
    const flaggedSlots = parseSlots(text).filter(({ reviewState }) => reviewState === 'flagged');
    assert.deepEqual(pluckField(flaggedSlots, 'name'), expectedNames);
  });
}

describe('a count reaches its whole list', () => {
  testSetCounts('"3x" above reps is no wrapped line', `3x\n${FIRST_LIST}`, [3, 3]);
  testSetCounts('a title with a multiplier', `Finisher x3\n${FIRST_LIST}`, [3, 3]);
  testSetCounts(
    'a count below each of two lists',
    `${FIRST_LIST}\n3 rounds\n${SECOND_LIST}\n4 rounds`,
    [3, 3, 4, 4],
  );
  testSetCounts(
    'minutes of cardio inside a circuit',
    '4 rounds\n10 burpees\n5 min bike\n20 squats',
    [4, 4, 4],
  );
  testSetCounts(
    'a list that wraps after a comma',
    '3 rounds: 10 burpees, 20 squats,\n30 sit ups',
    [3, 3, 3],
  );
  testSetCounts(
    'work time and rounds on two lines',
    '40 sec work, 20 sec rest\n3 rounds\nBurpees\nHigh knees',
    [3, 3],
  );
  testSetCounts('a ladder for time', '21-15-9 reps for time of:\nThrusters\nPull ups', [3, 3]);
  testSetCounts(
    'a rule for all circuits',
    `All circuits x3\n\nUpper\n${FIRST_LIST}\n\nCore\n${SECOND_LIST}`,
    [3, 3, 3, 3],
  );
  testSetCounts(
    'numbered minutes of an EMOM',
    'EMOM 12\n1. 10 burpees\n2. 15 squats\n3. rest',
    [4, 4],
  );
});

describe('a count reaches no further than its list', () => {
  testSetCounts('a closing exercise', `3 rounds\n${FIRST_LIST}\nRun 2km to finish`, [3, 3, 1]);
  testSetCounts(
    'a transition line',
    `3 rounds\n${FIRST_LIST}\nAfter that\n${SECOND_LIST}`,
    [3, 3, 1, 1],
  );
  testSetCounts('a warm-up above the list', `10 min jog\n${FIRST_LIST}\n3 rounds`, [1, 3, 3]);
  testSetCounts(
    'a cool-down below a general rule',
    `3 sets of each exercise\n${FIRST_LIST}\n\nCool down\n30s hamstring stretch`,
    [3, 3, 1],
  );
});

describe('an unsure scope is flagged', () => {
  testFlaggedNames('a superset partner without sets', 'A1 Bench 4x8\nA2 Dips x10', ['Dips']);
  testFlaggedNames('"1x10" within rounds', '3 rounds\n1x10 squats\n1x12 lunges', [
    'squats',
    'lunges',
  ]);
  testFlaggedNames('a time in place of rounds', `20 minutes of:\n${FIRST_LIST}`, [
    'push ups',
    'squats',
  ]);
  testFlaggedNames(
    'rounds below the last of two sections',
    `Upper\n${FIRST_LIST}\n\nCore\n${SECOND_LIST}\n\n3 rounds`,
    ['push ups', 'squats'],
  );
  testFlaggedNames(
    'one load below several lifts',
    'Curl 3x10\nPush ups 3x10\nShrug 3x10\nUse 10kg dumbbells',
    ['Curl', 'Shrug'],
  );
  testFlaggedNames('sets for two levels', 'Goblet squat\nBeginner: 2x8\nAdvanced: 4x8', [
    'Goblet squat',
  ]);
});

describe('lines beside a name', () => {
  testSetCounts('sets stand above each name', '3x10\nSquat\n4x8\nBench', [3, 4]);
  testSetCounts('each bodyweight set counts', 'Dips\nbw x 10\nbw x 10', [2]);
  testSetCounts(
    'muscles stand between a name and its sets',
    'Goblet squat\nQuads, glutes\n3 sets of 10',
    [3],
  );

  test('a step that starts with a movement is no exercise', () => {
    const slots = parseSlots('### Chest press', '- Press arms forward', '- 12 reps');
    assert.deepEqual(pluckField(slots, 'name'), ['Chest press']);
  });

  test('a name between sets and a load is an exercise of its own', () => {
    const slots = parseSlots('Squat', '2x5 100kg', '2x10 Neck 10kg');
    assert.deepEqual(pluckField(slots, 'name'), ['Squat', 'Neck']);
  });
});

describe('a table that lost its delimiters', () => {
  const expectedFields = { name: 'Squat', sets: 3, repsMin: 5, restSeconds: 120, loadKg: null };
  const tablesByTitle = {
    'has a unit in a header': 'Exercise Sets Reps Rest (sec)\nSquat 3 5 120',
    'has a notes column': 'Exercise Sets Reps Rest Notes\nSquat 3 5 120 go deep',
    'has a heading above a row': 'Exercise Sets Reps Rest\nLegs\nSquat 3 5 120',
    'has no header for the names': 'Reps Sets Rest\nSquat 5 3 120',
    'has the names in a later column': 'Reps - Sets - Exercise - Rest\n5 - 3 - Squat - 120',
    'is drawn with box characters': '│ Exercise │ Reps │ Sets │ Rest │\n│ Squat │ 5 │ 3 │ 120 │',
  };
  for (const [title, text] of Object.entries(tablesByTitle))
    test(title, () => assertFields(parseSlots(text)[0], expectedFields));
});
