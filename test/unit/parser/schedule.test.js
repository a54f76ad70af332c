import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_DAY_NAME_LENGTH } from '@chalkpost/domain/limits';
import { assertFields, listDays, listSlots, parseLines, pluckField } from './helpers.js';

const parseDays = (...lines) => listDays(parseLines(...lines));

describe('days', () => {
  test('exercises without a heading form one day with no weekday', () => {
    assert.deepEqual(pluckField(parseDays('Squat 3x5', 'Bench 3x5'), 'weekday'), [null]);
  });

  test('a weekday starts a day, alone or before its exercises', () => {
    const days = parseDays('Monday', 'Squat 3x5', 'Thurs: bench 3x5');
    assert.deepEqual(pluckField(days, 'weekday'), [1, 4]);
  });

  test('workout names start days', () => {
    const days = parseDays('Push', 'Bench 3x5', '', 'Pull', 'Row 3x8');
    assert.deepEqual(pluckField(days, 'name'), ['Push', 'Pull']);
  });

  test('a warm-up or finisher heading stays within its day', () => {
    const days = parseDays('Day 1', 'Warm up', 'Bike 5 min', 'Finisher', '20 burpees');
    assert.equal(days.length, 1);
  });

  test('a rest day is marked', () => {
    const days = parseDays('Mon: squat 3x5', 'Tue: off');
    assert.deepEqual(pluckField(days, 'isRest'), [false, true]);
  });

  test('"Mon/Thu" gives two days built from the same lines', () => {
    const slots = listSlots(parseLines('Mon/Thu', 'Squat 3x5'));
    assert.deepEqual(pluckField(slots, 'lineNumbers'), [[2], [2]]);
  });

  test('"same as Monday" copies that day', () => {
    const days = parseDays('Mon', 'Squat 3x5', 'Wed', 'Bench 3x5', 'Fri: same as Monday');
    assert.deepEqual(pluckField(days[2].slots, 'name'), ['Squat']);
  });

  test('a weekday in a sentence starts no day', () => {
    assert.equal(parseDays('Squat 3x5', 'Text me on Friday if it hurts', 'Bench 3x5').length, 1);
  });

  test('the overflow of a long day name goes to its notes', () => {
    const [day] = parseDays('Day 1 - Lower body strength with extra hamstring emphasis', 'RDL 3x8');
    assert.ok(day.name.length <= MAX_DAY_NAME_LENGTH);
    assert.match(day.notes, /emphasis/);
  });
});

describe('weeks', () => {
  test('a range of weeks repeats its days', () => {
    const slots = listSlots(parseLines('Weeks 1-3', 'Squat 3x8', 'Week 4', 'Squat 3x5'));
    assert.deepEqual(pluckField(slots, 'repsMin'), [8, 8, 8, 5]);
  });

  test('weeks listed under an exercise give its sets for each week', () => {
    const { weeks } = parseLines('Squat', 'Week 1: 3x10', 'Week 2: 4x8');
    assert.deepEqual(
      weeks.map(({ days }) => days[0].slots[0].sets),
      [3, 4],
    );
  });

  test('"same as last week" copies the same weekday', () => {
    const lines = ['Week 1', 'Mon: squat 3x5', 'Fri: row 3x8', 'Week 2', 'Mon: same as last week'];
    assert.deepEqual(pluckField(parseDays(...lines)[2].slots, 'name'), ['squat']);
  });

  test('"Day 8" starts the second week', () => {
    const lines = Array.from({ length: 8 }, (_, index) => `Day ${index + 1}: squat 3x5`);
    assert.deepEqual(
      parseLines(...lines).weeks.map(({ days }) => days.length),
      [7, 1],
    );
  });

  test('a deload keeps its written factor', () => {
    const { weeks } = parseLines('Week 1', 'Squat 3x5', 'Week 2 deload 70%');
    assertFields(weeks[1], { isDeload: true, deloadFactor: 0.7 });
  });

  test('a deload without a written factor has no deloadFactor', () => {
    const { weeks } = parseLines('Week 1', 'Squat 3x5', 'Week 2 (deload)', 'Squat 2x5');
    assert.deepEqual(Object.keys(weeks[1]), ['isDeload', 'notes', 'days']);
  });
});
