import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FLAG_CONFIDENCE_THRESHOLD } from '@chalkpost/domain/limits';
import { WARNINGS } from '../../../functions/src/parser/warnings.js';
import { parseProgramText } from '../../../functions/src/parser/index.js';
import { assertFields, listSlots, parseLines, parseSlots, pluckField } from './helpers.js';

test('every line gets a role', () => {
  const { lines } = parseLines('Monday', 'Squat 3x5', 'Keep your chest up', '', 'the usual abs');
  assert.deepEqual(pluckField(lines, 'role'), ['header', 'slot', 'note', 'blank', 'flagged']);
});

test('a line of only markup is not reported as blank', () => {
  assert.equal(parseLines('Squat 3x5', '<div class="break"></div>').lines[1].role, 'header');
});

describe('the title', () => {
  test('is a short first line', () => {
    assert.equal(parseLines('Spring block', '', 'Mon', 'Squat 3x5').title, 'Spring block');
  });

  test('falls back to the titles of the days', () => {
    assert.equal(parseLines('Push', 'Bench 3x5', 'Pull', 'Row 3x8').title, 'Push / Pull');
  });

  test('counts the days that have no titles', () => {
    assert.equal(parseLines('Mon: bench 3x5', 'Thu: row 3x8').title, '2-day program');
  });
});

describe('notes', () => {
  test('a greeting is a note of the program', () => {
    const { notes, lines } = parseLines('Hey Sam, here is your plan!', 'Mon', 'Squat 3x5');
    assert.equal(notes, 'Hey Sam, here is your plan!');
    assertFields(lines[0], { role: 'note', weekIndex: null, dayIndex: null, slotIndexes: [] });
  });

  test('cues below an exercise are joined into its notes', () => {
    const [slot] = parseSlots('Squat 3x5', 'Keep your chest up', 'Breathe out', 'Bench 3x5');
    assert.equal(slot.notes, 'Keep your chest up\nBreathe out');
  });

  test('a note line points to the slot that carries it', () => {
    const { lines } = parseLines('Row 3x8', 'Squat 3x5', 'Keep your chest up', 'Bench 3x5');
    assertFields(lines[2], { weekIndex: 0, dayIndex: 0, slotIndexes: [1] });
  });

  for (const advice of ['Add 2.5kg when you hit 3x12', 'Sleep 8 hours', 'Goal: 10 pull ups']) {
    test(`"${advice}" is a note, not an exercise`, () => {
      assert.equal(parseLines('Squat 3x5', advice).lines[1].role, 'note');
    });
  }
});

describe('flags', () => {
  const warningsByText = {
    'Face pulls': WARNINGS.missingPrescription,
    'Face pulls 3 sets': WARNINGS.missingReps,
    'Face pulls x3': WARNINGS.missingReps,
    'Pull ups 3x5 with 15kg assistance': WARNINGS.assistance,
    '3x10 @ 40kg': WARNINGS.missingName,
    'that shoulder thing from last week': WARNINGS.vague,
    'Leg press 3x10 120kg?': WARNINGS.questionMark,
    '21 thrusters (43/30kg)': WARNINGS.loadOptions,
    'Friday: same as Tuesday': WARNINGS.unknownReference,
  };
  for (const [text, { reason }] of Object.entries(warningsByText)) {
    test(text, () => assertFields(parseLines(text).lines[0], { role: 'flagged', reason }));
  }

  test('a flagged slot has a confidence below the threshold', () => {
    const [slot] = parseSlots('Face pulls');
    assert.equal(slot.reviewState, 'flagged');
    assert.ok(slot.confidence < FLAG_CONFIDENCE_THRESHOLD);
  });

  test('a flagged line points to its best guess', () => {
    const { lines } = parseLines('Mon', 'Squat 3x5', 'Tue', 'Row 3x8', 'Face pulls');
    assertFields(lines[4], { weekIndex: 0, dayIndex: 1, slotIndexes: [1] });
  });

  test('the vague end of a line is reported as an unread part', () => {
    const [line] = parseLines('Curls 3x12, then the usual abs').lines;
    assert.deepEqual(pluckField(line.unreadParts, 'text'), ['then the usual abs']);
  });

  test('an uncertain line is flagged with its reason and keeps its best guess', () => {
    const uncertainLines = [{ number: 1, reason: 'The photo is blurred here.' }];
    const program = parseProgramText('Squat 3x5', { uncertainLines });
    assertFields(program.lines[0], { role: 'flagged', reason: 'The photo is blurred here.' });
    assertFields(listSlots(program)[0], { sets: 3, reviewState: 'flagged' });
  });
});
