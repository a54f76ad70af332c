import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FLAG_CONFIDENCE_THRESHOLD } from '@chalkpost/domain/limits';
import { createUnexplainedDoubt, DOUBTS } from '../../../functions/src/parser/doubts.js';
import { assertFields, listDays, parseLines, parseSlots, pluckField } from './helpers.js';

const LIST_LINES = ['Squat 3x5', 'Bench 3x8', 'Row 3x10'];

const reportLineInList = (text) => parseLines(...LIST_LINES, text).lines[LIST_LINES.length];

function testFlagsInList(doubtsByText) {
  for (const [text, { reason }] of Object.entries(doubtsByText)) {
    test(text, () => assertFields(reportLineInList(text), { role: 'flagged', reason }));
  }
}

test('every doubt has a confidence below the threshold', () => {
  const confidences = pluckField(Object.values(DOUBTS), 'confidence');
  assert.ok(Math.max(...confidences) < FLAG_CONFIDENCE_THRESHOLD);
});

describe('an exercise that may be a remark is flagged', () => {
  testFlagsInList({
    'Example: bench 3x8': DOUBTS.maybeComment,
    'Strong lifters often favour dips 4x6': DOUBTS.maybeComment,
    'Veterans: 4x12': DOUBTS.unknownName,
    'Leg curl 9 min': DOUBTS.maybeComment,
  });

  test('an unknown name that is written like its neighbours is not', () => {
    assert.equal(reportLineInList('Zorblax 3x10').role, 'slot');
  });

  test('a title with sets and reps opens no day', () => {
    assert.equal(listDays(parseLines('Ironclad 5x5', '', 'Monday', ...LIST_LINES)).length, 1);
  });
});

describe('a note that may be work is flagged', () => {
  testFlagsInList({
    'shoulders - go by feel': DOUBTS.vague,
    'Calves: any machine that is free': DOUBTS.vague,
    'Extras - shrugs, face pulls, abs': DOUBTS.vague,
    'HIIT 8 rounds 40/20': DOUBTS.maybeComment,
    Shins: DOUBTS.unknownName,
  });

  test('its words are reported as an unread part', () => {
    const { unreadParts } = reportLineInList('shoulders - go by feel');
    assert.deepEqual(pluckField(unreadParts, 'text'), ['shoulders - go by feel']);
  });

  test('a cue that mentions equipment is not', () => {
    assert.equal(reportLineInList('Sit on a bench and curl the weight up.').role, 'note');
  });
});

describe('a rare reading of the numbers is flagged', () => {
  testFlagsInList({
    'Curl 3x6 @ 5': DOUBTS.loadOrEffort,
    'Shrugs 25': DOUBTS.loneNumber,
    'Curl 15 20': DOUBTS.loneNumber,
    'Curl 10x3x20': DOUBTS.setsOrReps,
    'Curl 8x10, 5x12': DOUBTS.setsOrReps,
    'Deadlift 3x8 → 4x6': DOUBTS.furtherSets,
    'Dips 2x12 (3x30)': DOUBTS.furtherSets,
    'Deadlift 3x6 2': DOUBTS.relativeLoad,
    'DB press 10x50s': DOUBTS.loadOrTime,
    'Pull ups 3x8 (-20kg)': DOUBTS.assistance,
  });

  test('ten sets of three curls need the rest of the text to agree', () => {
    assert.deepEqual(parseSlots('Curls 10x3')[0].reasons, [DOUBTS.setsOrReps.reason]);
  });
});

describe('a number that reaches no field is flagged', () => {
  testFlagsInList({
    'Deadlift 3x5 try 100': createUnexplainedDoubt('100'),
    'Deadlift 3x8 (last set 6 reps)': createUnexplainedDoubt('6 reps'),
    'Deadlift 3x8 pausa 90s': createUnexplainedDoubt('90s'),
  });

  const { nearbyNumbers, maybeInRounds, sharedLoad, furtherSets } = DOUBTS;
  const doubtsByText = {
    '10 squats\n10 dips\nRepeat 2 more times': nearbyNumbers,
    'Deadlift 3x5\nMaybe you go with 90kg here': nearbyNumbers,
    '3 rounds\n10 squats\n10 dips\n\n10 lunges\n10 crunches': maybeInRounds,
    '3 rounds (16kg):\n10 push ups\n15 swings': sharedLoad,
    'Easy: 2 rounds, hard: 5 rounds\n10 squats\n10 dips': furtherSets,
  };
  for (const [text, { reason }] of Object.entries(doubtsByText)) {
    test(JSON.stringify(text), () => assert.deepEqual(parseSlots(text).at(-1).reasons, [reason]));
  }
});
