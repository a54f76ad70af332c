import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listWorkouts } from '@chalkpost/domain/schedule';
import { appendSchedule } from '@chalkpost/domain/scheduleUpdates';
import { findNextWorkout, getClientStatus, listLoggedWorkouts } from '@chalkpost/domain/status';
import fc from 'fast-check';
import { buildCompletion, buildDay, buildMonWedFri, buildSchedule, MONDAY } from './fixtures.js';

const THURSDAY_NOON = Date.parse('2027-03-04T12:00Z');
const MS_PER_MINUTE = 60_000;
const schedules = [buildMonWedFri()];
const [mondayWorkout, wednesdayWorkout, fridayWorkout] = listWorkouts(
  schedules,
  MONDAY,
  '2027-03-07',
);

function getStatus(fields, now = THURSDAY_NOON) {
  return getClientStatus({ schedules, completions: [], timeZone: 'UTC', ...fields }, now);
}

test('two missed days of this week are Behind', () => {
  assert.equal(getStatus({}), 'behind');
});

test('one missed day is On track', () => {
  assert.equal(getStatus({ completions: [buildCompletion(mondayWorkout)] }), 'onTrack');
});

test('a workout done on another day clears its own', () => {
  const completions = [buildCompletion(wednesdayWorkout, Date.parse('2027-03-02T12:00Z'))];
  assert.equal(getStatus({ completions }), 'onTrack');
});

test('Trained today comes before Behind', () => {
  const completions = [buildCompletion(fridayWorkout, THURSDAY_NOON)];
  assert.equal(getStatus({ completions }), 'trainedToday');
});

test('No program comes before Trained today', () => {
  const completions = [buildCompletion(fridayWorkout, THURSDAY_NOON)];
  assert.equal(getStatus({ schedules: [], completions }), 'noProgram');
});

test('days before the start are not missed', () => {
  assert.equal(getStatus({ schedules: [buildMonWedFri('2027-03-04')] }), 'onTrack');
});

test('a backdated replacement does not turn trained days into misses', () => {
  const replacement = buildSchedule([[buildDay('newMon', 1), buildDay('newWed', 3)]], MONDAY);
  const completions = [buildCompletion(mondayWorkout), buildCompletion(wednesdayWorkout)];
  assert.equal(getStatus({ schedules: [replacement], completions }), 'onTrack');
});

test('days that an edit adds are not missed before the edit', () => {
  const original = [buildSchedule([[buildDay('fri', 5)]], MONDAY)];
  const edited = appendSchedule(original, buildMonWedFri(), '2027-03-04');
  assert.equal(getStatus({ schedules: edited }), 'onTrack');
});

test('an edit keeps the days that were already missed', () => {
  const edited = appendSchedule(schedules, buildMonWedFri(), '2027-03-04');
  assert.equal(getStatus({ schedules: edited }), 'behind');
});

test('the next workout skips one that was done early', () => {
  const completions = [buildCompletion(wednesdayWorkout)];
  assert.deepEqual(findNextWorkout({ schedules, completions, today: MONDAY }), fridayWorkout);
});

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 400 };
const CLOCK_CHANGE_DATES = ['2027-03-14', '2027-03-28', '2027-04-04', '2027-09-05', '2027-10-31'];
const zoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const timeArbitrary = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGE_DATES), fc.integer({ min: -6000, max: 6000 }))
  .map(([date, minutes]) => Date.parse(date) + minutes * MS_PER_MINUTE);

function formatInZone(time, timeZone, options) {
  return new Date(time).toLocaleDateString('en-US', { timeZone, ...options });
}

test("with nothing logged, Behind lasts from the client's Thursday to their Sunday", () => {
  fc.assert(
    fc.property(zoneArbitrary, timeArbitrary, (timeZone, now) => {
      const weekday = formatInZone(now, timeZone, { weekday: 'short' });
      const expected = ['Thu', 'Fri', 'Sat', 'Sun'].includes(weekday) ? 'behind' : 'onTrack';
      assert.equal(getStatus({ timeZone }, now), expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test("Trained today ends at the client's own midnight", () => {
  fc.assert(
    fc.property(zoneArbitrary, timeArbitrary, fc.nat(1600), (timeZone, now, minutesAgo) => {
      const completedAt = now - minutesAgo * MS_PER_MINUTE;
      const completions = [buildCompletion(mondayWorkout, completedAt)];
      const isSameDate = formatInZone(now, timeZone) === formatInZone(completedAt, timeZone);
      assert.equal(getStatus({ timeZone, completions }, now) === 'trainedToday', isSameDate);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a workout with a started session is unfinished, not missed', () => {
  const sessions = [buildCompletion(mondayWorkout), buildCompletion(wednesdayWorkout, null)];
  const workouts = listLoggedWorkouts(
    { schedules, sessions, today: '2027-03-06' },
    MONDAY,
    '2027-03-07',
  );
  assert.deepEqual(
    workouts.map(({ mark }) => mark),
    ['done', 'unfinished', 'missed'],
  );
});
