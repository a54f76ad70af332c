import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, countDaysBetween, getWeekday } from '@chalkpost/domain/dates';
import {
  getActiveSchedule,
  getDayOffsets,
  getNearestScheduledDate,
  getRestDayNotes,
  listWorkouts,
} from '@chalkpost/domain/schedule';
import { appendSchedule } from '@chalkpost/domain/scheduleUpdates';
import fc from 'fast-check';
import { buildDay, buildMonWedFri, buildSchedule, MONDAY } from './fixtures.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };
const dateArbitrary = fc.integer({ min: 0, max: 800 }).map((offset) => addDays(MONDAY, offset));
const weeksArbitrary = fc
  .array(fc.array(fc.option(fc.integer({ min: 1, max: 7 })), { minLength: 1, maxLength: 9 }), {
    minLength: 2,
    maxLength: 6,
  })
  .map((weeks) =>
    weeks.map((weekdays, week) =>
      weekdays.map((weekday, day) => buildDay(`${week}-${day}`, weekday)),
    ),
  );

test('a midweek start keeps weekdays and skips no workout', () => {
  const workouts = listWorkouts([buildMonWedFri('2027-03-04')], MONDAY, '2027-03-10');
  assert.deepEqual(
    workouts.map(({ dayId, date }) => [dayId, date]),
    [
      ['fri', '2027-03-05'],
      ['mon', '2027-03-08'],
      ['wed', '2027-03-10'],
    ],
  );
});

test('unnamed days begin on the start date and spread over the week', () => {
  assert.deepEqual(getDayOffsets([buildDay('a'), buildDay('b'), buildDay('c')], MONDAY), [0, 2, 4]);
});

test('unnamed days with a written rest day run in sequence', () => {
  const days = [buildDay('a'), buildDay('rest', null, { isRest: true }), buildDay('b')];
  assert.deepEqual(getDayOffsets(days, MONDAY), [0, 1, 2]);
});

test('an unnamed day avoids the named ones', () => {
  assert.deepEqual(getDayOffsets([buildDay('mon', 1), buildDay('extra')], MONDAY), [0, 1]);
});

test('a one-week program repeats', () => {
  assert.equal(listWorkouts([buildMonWedFri()], '2028-03-06', '2028-03-12').length, 3);
});

test('a longer program completes after its last week', () => {
  const schedules = [buildSchedule([[buildDay('a')], [buildDay('b')]], MONDAY)];
  assert.equal(getActiveSchedule(schedules, '2027-03-14'), schedules[0]);
  assert.equal(getActiveSchedule(schedules, '2027-03-15'), null);
});

test('a replaced program is served until its successor starts', () => {
  const nextSchedule = buildMonWedFri('2027-03-08', 'next');
  const schedules = appendSchedule([buildMonWedFri(MONDAY, 'old')], nextSchedule, '2027-03-05');
  const workouts = listWorkouts(schedules, '2027-03-05', '2027-03-08');
  assert.deepEqual(
    workouts.map(({ assignmentId }) => assignmentId),
    ['old', 'next'],
  );
});

test('an edit on the same start date keeps the workout keys', () => {
  const listKeys = (schedules) =>
    listWorkouts(schedules, MONDAY, '2027-03-21').map(({ key }) => key);
  const original = [buildMonWedFri(MONDAY, 'original')];
  const edited = appendSchedule(original, buildMonWedFri(MONDAY, 'edit'), '2027-03-10');
  assert.deepEqual(listKeys(edited), listKeys(original));
});

test('every day is scheduled once, in its own week and on its own weekday', () => {
  fc.assert(
    fc.property(weeksArbitrary, dateArbitrary, (weeks, startDate) => {
      const workouts = listWorkouts([buildSchedule(weeks, startDate)], '2020-01-01', '2040-01-01');
      assert.equal(workouts.length, weeks.flat().length);
      for (const { dayId, date } of workouts) {
        const weekIndex = Math.floor(countDaysBetween(startDate, date) / 7);
        const { weekday } = weeks[weekIndex].find(({ id }) => id === dayId);
        assert.equal(getWeekday(date), weekday ?? getWeekday(date));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('no date is served by two assignments, in whatever order they start', () => {
  fc.assert(
    fc.property(fc.array(dateArbitrary, { minLength: 2, maxLength: 5 }), (startDates) => {
      const schedules = startDates.reduce(
        (previous, startDate) => appendSchedule(previous, buildMonWedFri(startDate), MONDAY),
        [],
      );
      const dates = listWorkouts(schedules, MONDAY, addDays(MONDAY, 820)).map(({ date }) => date);
      assert.equal(new Set(dates).size, dates.length);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test('an edit of the running program keeps the queued one', () => {
  const queued = { ...buildMonWedFri('2027-03-08', 'queued'), programId: 'other' };
  const schedules = appendSchedule(
    [buildMonWedFri(), queued],
    buildMonWedFri(MONDAY, 'edit'),
    '2027-03-06',
  );
  assert.deepEqual(
    schedules.map(({ assignmentId }) => assignmentId),
    ['edit', 'queued'],
  );
});

test("a rest day's notes show on its weekday, in every repeat", () => {
  const days = [buildDay('mon', 1), buildDay('tue', 2, { isRest: true, notes: 'Foam roll' })];
  const assignment = { weeks: [{ days }], startDate: MONDAY };
  const notes = ['2027-03-09', '2027-03-10'].map((date) => getRestDayNotes(assignment, date));
  assert.deepEqual(notes, ['Foam roll', '']);
});

test("the nearest scheduled date lies within the program's dates", () => {
  const schedules = [buildSchedule([[buildDay('a')], [buildDay('b')]], MONDAY)];
  const dates = ['2027-02-01', '2027-03-03', '2027-04-01'];
  assert.deepEqual(
    dates.map((date) => getNearestScheduledDate(schedules, date)),
    [MONDAY, '2027-03-03', '2027-03-14'],
  );
});
