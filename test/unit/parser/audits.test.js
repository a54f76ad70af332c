import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FLAG_CONFIDENCE_THRESHOLD } from '@chalkpost/domain/limits';
import { createUnexplainedWarning, WARNINGS } from '../../../functions/src/parser/warnings.js';
import { assertFields, listDays, parseLines, parseSlots, pluckField } from './helpers.js';

const LIST_LINES = ['Squat 3x5', 'Bench 3x8', 'Row 3x10'];

const reportLineInList = (text) => parseLines(...LIST_LINES, text).lines[LIST_LINES.length];

function testFlagsInList(warningsByText) {
  for (const [text, { reason }] of Object.entries(warningsByText)) {
    test(text, () => assertFields(reportLineInList(text), { role: 'flagged', reason }));
  }
}

test('every warning has a confidence below the threshold', () => {
  const confidences = pluckField(Object.values(WARNINGS), 'confidence');
  assert.ok(Math.max(...confidences) < FLAG_CONFIDENCE_THRESHOLD);
});

describe('an exercise that may be a remark is flagged', () => {
  testFlagsInList({
    'Example: bench 3x8': WARNINGS.maybeComment,
    'Strong lifters often favour dips 4x6': WARNINGS.maybeComment,
    'Veterans: 4x12': WARNINGS.unknownName,
    'Leg curl 9 min': WARNINGS.maybeComment,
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
    'shoulders - go by feel': WARNINGS.vague,
    'Calves: any machine that is free': WARNINGS.vague,
    'Extras - shrugs, face pulls, abs': WARNINGS.vague,
    'HIIT 8 rounds 40/20': WARNINGS.maybeComment,
    Shins: WARNINGS.unknownName,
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
    'Curl 3x6 @ 5': WARNINGS.loadOrEffort,
    'Shrugs 25': WARNINGS.loneNumber,
    'Curl 15 20': WARNINGS.loneNumber,
    'Curl 10x3x20': WARNINGS.setsOrReps,
    'Curl 8x10, 5x12': WARNINGS.setsOrReps,
    'Deadlift 3x8 → 4x6': WARNINGS.furtherSets,
    'Dips 2x12 (3x30)': WARNINGS.furtherSets,
    'Deadlift 3x6 2': WARNINGS.relativeLoad,
    'DB press 10x50s': WARNINGS.loadOrTime,
    'Pull ups 3x8 (-20kg)': WARNINGS.assistance,
  });

  test('ten sets of three curls need the rest of the text to agree', () => {
    assert.deepEqual(parseSlots('Curls 10x3')[0].reasons, [WARNINGS.setsOrReps.reason]);
  });
});

describe('a number that reaches no field is flagged', () => {
  testFlagsInList({
    'Deadlift 3x5 try 100': createUnexplainedWarning('100'),
    'Deadlift 3x8 (last set 6 reps)': createUnexplainedWarning('6 reps'),
    'Deadlift 3x8 pausa 90s': createUnexplainedWarning('90s'),
  });

  const { nearbyNumbers, maybeInRounds, sharedLoad, furtherSets } = WARNINGS;
  const warningsByText = {
    'Deadlift 3x5\nMaybe you go with 90kg here': nearbyNumbers,
    'Use 16kg for these and keep a nice steady pace the whole way through with good form\nKB swing 3x10\nGoblet squat 3x10':
      nearbyNumbers,
    '3 rounds\n10 squats\n10 dips\n\n10 lunges\n10 crunches': maybeInRounds,
    '3 rounds (16kg):\n10 push ups\n15 swings': sharedLoad,
    'Easy: 2 rounds, hard: 5 rounds\n10 squats\n10 dips': furtherSets,
  };
  for (const [text, { reason }] of Object.entries(warningsByText)) {
    test(JSON.stringify(text), () => assert.deepEqual(parseSlots(text).at(-1).reasons, [reason]));
  }
});

describe('a line that could lose a value or an exercise is flagged', () => {
  testFlagsInList({
    'Drop catches 3x6': WARNINGS.unknownName,
    '10 chest presses (12s)': WARNINGS.loadOrTime,
  });
});
