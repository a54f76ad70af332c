import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDays, parseLines } from './helpers.js';

const LIST = 'Squat 3x5\nBench 3x8\nRow 3x10';

function testDayCounts(cases) {
  for (const [name, expectedCount, ...lines] of cases)
    test(name, () => assert.equal(listDays(parseLines(...lines)).length, expectedCount));
}

describe('a heading starts a day', () => {
  testDayCounts([
    ['in any words, if it has peers', 2, '## Iron Hour', 'Go hard.', LIST, '## Slow Burn', LIST],
    ['in square brackets', 2, '[Workout A]', LIST, '', '[Workout B]', LIST],
    ['as a letter with any title', 2, 'A: grinding', LIST, '', 'B: springy', LIST],
    ['as a two-letter weekday', 2, 'Mo', LIST, 'Fr', LIST],
    ['as a date with a short year', 2, '9/10/15', LIST, '', '9/11/15', LIST],
    ['under a dated week', 2, 'Week 1 (w/c 4 Jan)', 'Legs', LIST, 'Push', LIST],
    ['for each abbreviated weekday', 3, 'Tues., Thurs. and Sat.:', LIST],
    ['as an initial and a number', 2, 'D1) Legs', LIST, 'D2) Push', LIST],
    ['before an equals sign', 2, 'Push 1 = bench 3x8, dips 3x10', 'Pull 1 = row 3x8, curl 3x10'],
    ['before a pointing emoji', 2, 'Push 👉 bench 3x8, dips 3x10', 'Pull 👉 row 3x8, curl 3x10'],
    ['as a dotted date', 2, '2026.03.02', LIST, '2026.03.04', LIST],
  ]);
});

describe('a heading starts no day', () => {
  testDayCounts([
    ['if it is smaller than the days', 2, '## Push', LIST, '**Arms**', LIST, '## Pull', LIST],
    ['if every day has it', 2, '# Push', LIST, '# Core', LIST, '# Pull', LIST, '# Core', LIST],
    ['if it is the title of the text', 2, '# Winter plan', '## Chest', LIST, '## Back', LIST],
    ['above best lifts', 1, 'Stats:', 'Squat 140kg x 3', '', 'Day 1', LIST],
    ['within a summary of the schedule', 1, 'Day 1', LIST, '', 'Order: gym, Wed pool, Fri track'],
    ['within small talk', 1, "Hi! gym's shut weds so I moved things about", 'Tues', LIST],
    ['within a rest day', 1, 'Wednesday: recovery', '- Cardio: jog 30 min'],
  ]);
});

describe('a week that only says "as above" with a change', () => {
  const program = parseLines('Week 1', LIST, 'Week 2', 'As above but heavier');

  test('is a copy of the week before', () => assert.equal(program.weeks.length, 2));

  test('is flagged', () => assert.equal(program.lines[4].role, 'flagged'));
});
