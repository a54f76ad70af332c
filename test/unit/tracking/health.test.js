import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyConsentChange, listSharedTypes } from '@chalkpost/domain/tracking/consent';
import { getSleepHoursByDate } from '@chalkpost/domain/tracking/dailyValues';
import {
  formatHealthValue,
  getWeekAverage,
  listBodyweightPoints,
  listHealthPoints,
} from '@chalkpost/domain/tracking/healthCharts';

const CONSENT = {
  linkId: 'L',
  steps: true,
  weight: false,
  heartRate: false,
  sleep: false,
  updatedAt: 100,
};

function buildInterval(start, end) {
  return { startTime: Date.parse(start), endTime: Date.parse(end) };
}

test('sleep before a wake at midnight counts for the day of waking', () => {
  const intervals = [
    buildInterval('2026-01-12T22:00', '2026-01-12T23:45'),
    buildInterval('2026-01-13T00:15', '2026-01-13T06:00'),
  ];
  assert.deepEqual(getSleepHoursByDate(intervals), { '2026-01-13': 7.5 });
});

test("a nap adds to that day's night", () => {
  const intervals = [
    buildInterval('2026-01-13T14:00', '2026-01-13T15:00'),
    buildInterval('2026-01-12T23:00', '2026-01-13T06:00'),
  ];
  assert.deepEqual(getSleepHoursByDate(intervals), { '2026-01-13': 8 });
});

test('a grant keeps the other types', () => {
  const change = { linkId: 'L', types: ['sleep'], isShared: true, updatedAt: 101 };
  assert.deepEqual(listSharedTypes(applyConsentChange(CONSENT, change)), ['steps', 'sleep']);
});

test('a stale grant does not undo a later withdrawal', () => {
  const change = { linkId: 'L', types: ['weight'], isShared: true, updatedAt: 99 };
  assert.equal(applyConsentChange(CONSENT, change).weight, false);
});

test('a stale withdrawal still applies', () => {
  const change = { linkId: 'L', types: ['steps'], isShared: false, updatedAt: 99 };
  assert.equal(applyConsentChange(CONSENT, change).steps, false);
});

test('chart points of several months are ordered oldest first', () => {
  const months = [{ values: { '2026-02-01': 7 } }, { values: { '2026-01-31': 5 } }];
  assert.deepEqual(listHealthPoints(months), [
    { date: '2026-01-31', value: 5 },
    { date: '2026-02-01', value: 7 },
  ]);
});

test('a day without data does not lower the weekly average', () => {
  const points = [
    { date: '2026-02-01', value: 8000 },
    { date: '2026-02-07', value: 10_000 },
  ];
  assert.equal(getWeekAverage(points, '2026-02-07'), 9000);
});

test("bodyweight joins both sources, and a check-in replaces its local date's health value", () => {
  const checkIns = [
    { submittedAt: Date.parse('2026-02-03T02:00Z'), weightKg: 80 },
    { submittedAt: 0, weightKg: null },
  ];
  const months = [{ values: { '2026-02-01': 81, '2026-02-02': 80.6 } }];
  assert.deepEqual(listBodyweightPoints(checkIns, months, 'America/New_York'), [
    { date: '2026-02-01', value: 81 },
    { date: '2026-02-02', value: 80 },
  ]);
});

test('sleep that rounds up to the hour shows no 60 minutes', () => {
  assert.equal(formatHealthValue('sleep', 7.999), '8 h');
});
