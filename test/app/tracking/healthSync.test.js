import { joinDailyValues } from '@chalkpost/domain/tracking/health';
import { generateDailyValues } from '../../../dev/seed/healthValues';
import { syncHealthType } from '../../../src/services/HealthSyncService';
import { healthConsentSender } from '../../../src/services/senders/healthConsentSender';
import { ConnectionError } from '../../../src/utils/errors';
import { createFakeDatabase } from './createFakeDatabase';

const WITHDRAWAL = { linkId: 'L', types: ['steps'], isShared: false, updatedAt: 2 };

let database;
let health;

function syncSteps({ today = '2026-02-10', signal = new AbortController().signal } = {}) {
  return syncHealthType(
    { health, database },
    { userId: 'c', linkId: 'L', type: 'steps', today, signal },
  );
}

const getStoredValues = () => joinDailyValues([...database.documents.values()]);
const withdrawSteps = () => healthConsentSender.send([WITHDRAWAL], { database, userId: 'c' });

beforeEach(() => {
  database = createFakeDatabase([['users/c/consents/L', { steps: true, updatedAt: 1 }]]);
  health = { source: 'appleHealth', readDailyValues: jest.fn(generateDailyValues) };
});

test('the first sync stores the last 28 days', async () => {
  await syncSteps();
  const dates = Object.keys(getStoredValues());
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([28, '2026-01-14', '2026-02-10']);
});

test('a sync early in a month keeps the values of the month before', async () => {
  await syncSteps({ today: '2026-02-02' });
  const expectedValues = getStoredValues();
  await syncSteps({ today: '2026-02-02' });
  expect(getStoredValues()).toEqual(expectedValues);
});

test('a second sync writes nothing', async () => {
  await syncSteps();
  database.write.mockClear();
  await syncSteps();
  expect(database.write).not.toHaveBeenCalled();
});

test('a sync reads only the newest stored month', async () => {
  await syncSteps();
  database.read.mockClear();
  await syncSteps();
  expect(database.read.mock.calls).toEqual([[expect.objectContaining({ limit: 1 })]]);
});

test('a sync after a week away fills the days between', async () => {
  await syncSteps();
  await syncSteps({ today: '2026-02-17' });
  expect(Object.keys(getStoredValues())).toHaveLength(35);
});

test('late data replaces the value of a stored day', async () => {
  await syncSteps();
  health.readDailyValues.mockReturnValue({ '2026-02-09': 20_000 });
  await syncSteps();
  expect(getStoredValues()['2026-02-09']).toBe(20_000);
});

test('an empty reply erases nothing', async () => {
  await syncSteps();
  const expectedValues = getStoredValues();
  health.readDailyValues.mockReturnValue({});
  await syncSteps();
  expect(getStoredValues()).toEqual(expectedValues);
});

test('a sync that is aborted while it reads uploads nothing', async () => {
  const controller = new AbortController();
  const sync = syncSteps({ signal: controller.signal });
  controller.abort();
  await sync;
  expect(getStoredValues()).toEqual({});
});

test('a withdrawal revokes the consent even if its deletion is interrupted', async () => {
  await syncSteps();
  database.remove.mockRejectedValueOnce(new ConnectionError());
  await expect(withdrawSteps()).rejects.toThrow(ConnectionError);
  expect(database.documents.get('users/c/consents/L').steps).toBe(false);
});

test('a repeated withdrawal finishes an interrupted deletion', async () => {
  await syncSteps();
  database.remove.mockRejectedValueOnce(new ConnectionError());
  await expect(withdrawSteps()).rejects.toThrow(ConnectionError);
  await withdrawSteps();
  expect(getStoredValues()).toEqual({});
});
