import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getFollowOnDate,
  getKeptStartDate,
  getSendEffect,
  previewSchedule,
} from '@chalkpost/domain/editing/assignPreview';
import { copyProgram } from '@chalkpost/domain/editing/copies';
import { duplicateWeek } from '@chalkpost/domain/editing/weeks';
import { createSchedule } from '@chalkpost/domain/schedule';
import { appendSchedule } from '@chalkpost/domain/scheduleUpdates';
import { buildDay, buildProgram, buildSlot, createId } from './support.js';

const TODAY = '2027-01-08';
const NOW = Date.parse(`${TODAY}T12:00:00Z`);

const weekly = buildProgram([
  buildDay('Lower', [buildSlot('Squat')], { weekday: 1 }),
  buildDay('Upper', [buildSlot('Bench')], { weekday: 5 }),
]);
const twoWeeks = duplicateWeek(weekly, weekly.weeks[0].id, createId);
const other = { ...copyProgram(twoWeeks, createId), id: 'other', title: 'Other' };

/** Each of `sends` is `[program, startDate]`. */
function buildLink(sends, timeZone = 'UTC') {
  const schedules = sends
    .map(([program, startDate]) => createSchedule({ ...program, programId: program.id, startDate }))
    .reduce((previous, schedule) => appendSchedule(previous, schedule, TODAY), []);
  return { schedules, summary: { timeZone } };
}

function getEffect(sends, startDate) {
  return getSendEffect(buildLink(sends), { program: weekly, startDate }, NOW);
}

test('a client on the program keeps their start date', () => {
  assert.equal(getKeptStartDate(buildLink([[weekly, '2026-11-02']]), weekly, NOW), '2026-11-02');
});

test('a start date is not kept if the edited program would be over', () => {
  assert.equal(getKeptStartDate(buildLink([[weekly, '2026-11-02']]), twoWeeks, NOW), null);
});

test('a start date is not kept once another program has begun', () => {
  const link = buildLink([
    [weekly, '2026-11-02'],
    [other, '2027-01-04'],
  ]);
  assert.equal(getKeptStartDate(link, weekly, NOW), null);
});

test("a program ends at midnight in the client's time zone", () => {
  const startDates = ['UTC', 'Pacific/Auckland'].map((timeZone) =>
    getKeptStartDate(buildLink([[twoWeeks, '2026-12-26']], timeZone), twoWeeks, NOW),
  );
  assert.deepEqual(startDates, ['2026-12-26', null]);
});

test('the same start date is an update', () => {
  const expected = { isUpdate: true, isRestart: false, replacedTitles: [] };
  assert.deepEqual(getEffect([[weekly, '2027-01-04']], '2027-01-04'), expected);
});

test('another start date is a restart', () => {
  assert.equal(getEffect([[weekly, '2027-01-04']], TODAY).isRestart, true);
});

test('an update replaces no queued program', () => {
  const sends = [
    [weekly, '2027-01-04'],
    [other, '2027-01-11'],
  ];
  assert.deepEqual(getEffect(sends, '2027-01-04').replacedTitles, []);
});

test('a return to an earlier program and start date replaces no queued program', () => {
  const queued = { ...copyProgram(weekly, createId), id: 'queued', title: 'Queued' };
  const sends = [
    [weekly, '2026-12-07'],
    [other, '2027-01-04'],
    [queued, '2027-01-18'],
  ];
  assert.deepEqual(getEffect(sends, '2026-12-07').replacedTitles, ['Other']);
});

test('a new program reports the queued program that it replaces', () => {
  assert.deepEqual(getEffect([[other, '2027-01-11']], TODAY).replacedTitles, ['Other']);
});

test('a program that ends before the start date is not replaced', () => {
  assert.deepEqual(getEffect([[other, '2026-12-28']], '2027-01-11').replacedTitles, []);
});

test('the preview of a backdated program begins today', () => {
  const { workouts } = previewSchedule(weekly, { startDate: '2027-01-04', today: TODAY, count: 3 });
  assert.deepEqual(
    workouts.map(({ date }) => date),
    ['2027-01-08', '2027-01-11', '2027-01-15'],
  );
});

const clientCopy = { ...weekly, id: 'copy', title: 'Block (Sam)' };

test("a client's own copy keeps the start date of its original", () => {
  assert.equal(
    getKeptStartDate(buildLink([[weekly, '2027-01-04']]), clientCopy, NOW),
    '2027-01-04',
  );
});

test("a client's own copy leaves a queued program in place", () => {
  const { schedules } = buildLink([
    [weekly, '2027-01-04'],
    [other, '2027-01-11'],
    [clientCopy, '2027-01-04'],
  ]);
  assert.deepEqual(
    schedules.map(({ title }) => title),
    ['Block (Sam)', 'Other'],
  );
});

test("the original reports that it replaces a client's own copy", () => {
  const expected = { isUpdate: true, isRestart: false, replacedTitles: ['Block (Sam)'] };
  assert.deepEqual(getEffect([[clientCopy, '2027-01-04']], '2027-01-04'), expected);
});

test('the follow-on date is the day after the active programs end', () => {
  const links = [buildLink([[twoWeeks, '2027-01-04']]), buildLink([])];
  assert.equal(getFollowOnDate(links, NOW), '2027-01-18');
});

test('programs that end on different dates have no follow-on date', () => {
  const links = [buildLink([[twoWeeks, '2027-01-04']]), buildLink([[twoWeeks, '2027-01-05']])];
  assert.equal(getFollowOnDate(links, NOW), null);
});

test('a repeating program has no follow-on date', () => {
  assert.equal(getFollowOnDate([buildLink([[weekly, '2027-01-04']])], NOW), null);
});
