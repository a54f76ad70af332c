import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, MS_PER_DAY } from '@chalkpost/domain/dates';
import { createSchedule } from '@chalkpost/domain/schedule';
import {
  buildCalendar,
  getWeekStreak,
  listLikelyWorkouts,
  listWeekWorkouts,
  SUMMARY_COMPLETION_COUNT,
} from '@chalkpost/domain/workout/calendar';
import { createFinishChange } from '@chalkpost/domain/workout/changes';
import { findResumableSession, getSessionTotals } from '@chalkpost/domain/workout/totals';
import {
  applyChanges,
  buildAssignment,
  buildFinishedSession,
  buildSession,
  logSet,
  MONDAY,
  SQUAT,
} from './builders.js';

const schedule = createSchedule({
  ...buildAssignment([{ slots: [SQUAT] }]),
  id: 'assignment',
  startDate: MONDAY,
});
const link = { id: 'link', schedules: [schedule], summary: { completions: [] } };
const buildWeeklySessions = (weekIndexes) =>
  weekIndexes.map((weekIndex) => buildFinishedSession({ sets: [], dayOffset: 7 * weekIndex }));

function getFirstMark(sessions) {
  return listWeekWorkouts(buildCalendar(link, sessions, addDays(MONDAY, 1)), MONDAY)[0].mark;
}

test('an unsynced completion marks its workout as done', () => {
  assert.equal(getFirstMark(buildWeeklySessions([0])), 'done');
});

test('a workout with sets but no finish is marked as unfinished', () => {
  assert.equal(getFirstMark([logSet(buildSession())]), 'unfinished');
});

test("a former trainer's session marks nothing", () => {
  assert.equal(getFirstMark([{ ...buildWeeklySessions([0])[0], linkId: 'former' }]), 'missed');
});

test('23:50 to 00:20 is one workout of 30 minutes, for its own day', () => {
  const started = { ...buildSession(), startedAt: Date.parse('2026-03-02T23:50Z') };
  const logged = logSet(started, { now: Date.parse('2026-03-03T00:10Z') });
  const session = applyChanges(logged, createFinishChange(logged, Date.parse('2026-03-03T00:20Z')));
  assert.deepEqual(
    [session.date, getSessionTotals(session).minutes, getFirstMark([session])],
    [MONDAY, 30, 'done'],
  );
});

test('a workout that is finished a day late ends at its last set', () => {
  const session = logSet(buildSession());
  const { patch } = createFinishChange(session, session.startedAt + MS_PER_DAY);
  assert.equal(patch.completedAt, session.sets.slot0_0.loggedAt);
});

test('an unfinished workout with sets stays resumable', () => {
  const session = logSet(buildSession());
  assert.equal(findResumableSession([session], session.startedAt + MS_PER_DAY), session);
});

test('a workout without sets is not resumable the next day', () => {
  const session = buildSession();
  assert.equal(findResumableSession([session], session.startedAt + MS_PER_DAY), null);
});

test('the next and the missed workout are both prefetched', () => {
  const workouts = listLikelyWorkouts(buildCalendar(link, [], addDays(MONDAY, 2)));
  assert.deepEqual([...new Set(workouts.map(({ date }) => date))], [addDays(MONDAY, 7), MONDAY]);
});

test('a streak counts back from last week to the first gap', () => {
  const calendar = buildCalendar(link, buildWeeklySessions([0, 2, 3]), addDays(MONDAY, 28));
  assert.deepEqual(getWeekStreak(calendar), { weekCount: 2, isLowerBound: false });
});

test('a streak that fills the summary is a lower bound', () => {
  const sessions = buildWeeklySessions([...Array(SUMMARY_COMPLETION_COUNT).keys()]);
  assert.equal(
    getWeekStreak(buildCalendar(link, sessions, sessions.at(-1).date)).isLowerBound,
    true,
  );
});
