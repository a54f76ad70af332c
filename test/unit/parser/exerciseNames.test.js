import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseLines, parseSlots, testReadings } from './helpers.js';

const formatSlot = ({ name, sets, repsMin }) => `${name} ${sets}x${repsMin}`;

function testLineRoles(expectedRole, texts) {
  for (const text of texts) {
    test(JSON.stringify(text), () => {
      const { lines } = parseLines('Leg press 3x10', text, 'Leg curl 3x12');
      assert.equal(lines[1].role, expectedRole);
    });
  }
}

describe('words that lead up to a name are left out of it', () => {
  testReadings({
    'Hop on the bike for 10 minutes': { name: 'bike', seconds: 600 },
    'Smash out 30 squats': { name: 'squats', repsMin: 30 },
    'Before squats do 2x15 glute bridges': { name: 'glute bridges', sets: 2 },
    'Swap lunges for step ups 3x10': { name: 'step ups' },
    "Then we've got lat pulldowns 3x12": { name: 'lat pulldowns' },
    'Squat pattern: Goblet squat 3x8': { name: 'Goblet squat' },
    'Buy in: 800m run': { name: 'run', distanceM: 800 },
    'Cardio (bike) 20 min': { name: 'bike', seconds: 1200 },
  });
});

describe('a name ends before a cue', () => {
  testReadings({
    '20 min bike at an easy pace': { name: 'bike' },
    '3x12 rows pulling elbows back': { name: 'rows' },
    '10 min jog to loosen up': { name: 'jog' },
  });

  test('the cue is kept in the notes', () => {
    const [slot] = parseSlots('20 min bike at an easy pace');
    assert.match(slot.notes, /easy pace/);
  });
});

describe('a name keeps the words of its variant', () => {
  testReadings({
    'Push ups on your knees 3x10': { name: 'Push ups on your knees' },
    '5x2 snatch from the hang': { name: 'snatch from the hang' },
    '12 single arm (SA) swings': { name: 'single arm (SA) swings' },
    'Super slow squats 3x10': { name: 'Super slow squats' },
    'Pull-up progression: 3x5': { name: 'Pull-up progression' },
    '360 breathing 3x10': { name: '360 breathing', sets: 3 },
  });
});

describe('a line is split where its next exercise starts', () => {
  const expectedSlotsByText = {
    '10 squats - 12 lunges': ['squats 1x10', 'lunges 1x12'],
    '10 squats, 15 flappers': ['squats 1x10', 'flappers 1x15'],
    'Burpees x5 Flappers x10': ['Burpees 1x5', 'Flappers 1x10'],
    'Curls 3x10 also dips 3x12': ['Curls 3x10', 'dips 3x12'],
    'Curls 3x10 light and dips 3x12': ['Curls 3x10', 'dips 3x12'],
    'Station 1: Squats 12 reps Station 2: 10 push ups': ['Squats 1x12', 'push ups 1x10'],
  };
  for (const [text, expected] of Object.entries(expectedSlotsByText)) {
    test(JSON.stringify(text), () => {
      assert.deepEqual(parseSlots(text).map(formatSlot), expected);
    });
  }
});

describe('a request for work without numbers is flagged', () => {
  testLineRoles('flagged', ['finish with arms', 'go for a run', 'your physio exercises']);
});

describe('a cue that starts like a request stays a note', () => {
  testLineRoles('note', ['Then squeeze your glutes', 'Do it like a deadlift', 'Finish strong']);
});

describe('an exercise that is ruled out or left open is flagged', () => {
  testLineRoles('flagged', [
    'no deadlifts 3x5 this week',
    "Don't do the 3x10 lunges",
    'either 20 min bike or 15 min row',
  ]);
});

describe('an exercise inside a remark is flagged', () => {
  testLineRoles('flagged', [
    'Squats 5x5 with 10 pull ups between sets',
    "When you're done, 10 min bike",
  ]);
});

describe('an exercise well after a mention of the past is flagged', () => {
  testLineRoles('flagged', ['like last time but the weights go up: deadlift 3x5 105']);
});

test('a long sentence that ends in "to" does not absorb the exercise below it', () => {
  const sentence = "We ran out of time today, so here is what we didn't get round to";
  assert.equal(parseLines(sentence, 'reverse lunge 3x10').lines[1].role, 'slot');
});
