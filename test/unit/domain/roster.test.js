import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterClients, sortByAttention, summarizeClient } from '@chalkpost/domain/roster';
import { buildDay, buildMonWedFri, buildSchedule, MONDAY } from './fixtures.js';

const SECOND_MONDAY_NOON = Date.parse('2027-03-08T12:00Z');

function buildClient(clientName, schedules, unreadCount = 0) {
  const summary = { timeZone: 'UTC', completions: [], unreadCounts: { trainer: unreadCount } };
  return summarizeClient({ id: clientName, clientName, schedules, summary }, SECOND_MONDAY_NOON);
}

const newClient = buildClient('Ana', [buildMonWedFri('2027-03-08')]);
const absentClient = buildClient('Zoë', [buildMonWedFri()]);

test("a Monday's card still shows last week's misses", () => {
  assert.equal(absentClient.status, 'onTrack');
  assert.deepEqual(absentClient.lastWeek, { doneCount: 0, totalCount: 3 });
});

test('a program in its last week is ending soon', () => {
  const client = buildClient('Ben', [buildSchedule([[buildDay('a')], [buildDay('b')]], MONDAY)]);
  assert.equal(client.imminentEndDate, '2027-03-14');
});

test('clients who need attention come first', () => {
  const clients = [newClient, absentClient, buildClient('Max', []), buildClient('Yan', [], 2)];
  assert.deepEqual(
    sortByAttention(clients).map(({ name }) => name),
    ['Yan', 'Max', 'Zoë', 'Ana'],
  );
});

test('search ignores case and accents', () => {
  const matches = filterClients([newClient, absentClient], { category: null, searchText: ' ZOE' });
  assert.deepEqual(matches, [absentClient]);
});

test('a category lists only its clients', () => {
  const waitingClient = { ...newClient, isCheckInWaiting: true };
  const filter = { category: 'checkInWaiting', searchText: '' };
  assert.deepEqual(filterClients([absentClient, waitingClient], filter), [waitingClient]);
});

test('a client with a queued program is not ending soon', () => {
  const endingSchedule = buildSchedule([[buildDay('a')], [buildDay('b')]], MONDAY);
  const endingClient = buildClient('Ben', [endingSchedule]);
  const queuedClient = buildClient('Cal', [endingSchedule, buildMonWedFri('2027-03-15')]);
  const filter = { category: 'endingSoon', searchText: '' };
  assert.deepEqual(filterClients([endingClient, queuedClient], filter), [endingClient]);
});
