import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { RefusalError } from '@chalkpost/domain/refusal';
import { ConnectionError } from '../../../src/utils/errors';
import { createDevice, SESSION_PATH } from './createDevice';
import { createFakeDatabase, drainRequests, flushPromises } from './fakeDatabase';

jest.useFakeTimers();

let database;
let device;

beforeEach(async () => {
  database = createFakeDatabase();
  device = await createDevice(database);
});

async function logOffline(...loads) {
  device.setOnline(false);
  for (const [setIndex, loadKg] of loads.entries()) await device.logSet({ setIndex, loadKg });
}

/** Reconnects, lets every request settle, and returns the loads on the server. */
async function syncLoads(respond) {
  device.setOnline(true);
  await drainRequests(database, respond);
  return Object.values(database.documents.get(SESSION_PATH).sets).map(({ loadKg }) => loadKg);
}

describe('the server ends with exactly one copy', () => {
  test('after a kill that follows a tick', async () => {
    await logOffline(100);
    await device.restart();
    expect(await syncLoads()).toEqual([100]);
  });

  test('after a kill in the middle of a send', async () => {
    await device.logSet({ loadKg: 100 });
    database.requests.shift();
    await device.restart();
    expect(await syncLoads()).toEqual([100]);
  });

  test('after a kill that follows the commit', async () => {
    await device.logSet({ loadKg: 100 });
    database.requests.shift().commit();
    await device.restart();
    expect(await syncLoads()).toEqual([100]);
  });

  test('after a timeout', async () => {
    await device.logSet({ loadKg: 100 });
    database.requests.shift().fail();
    expect(await syncLoads()).toEqual([100]);
  });

  test('of each set of a backlog that needs several writes', async () => {
    const loads = [10, 20, 30, 40, 50, 60, 70, 80, 90];
    await logOffline(...loads);
    expect(await syncLoads()).toEqual(loads);
  });
});

describe('an edit survives', () => {
  test('the upload of the version that it replaces', async () => {
    await device.logSet({ loadKg: 100 });
    await device.logSet({ loadKg: 105 });
    expect(await syncLoads()).toEqual([105]);
  });

  test('a late reply to an upload from before a sign-out', async () => {
    await device.logSet({ loadKg: 100 });
    device.outbox.stop();
    device.setOnline(false);
    await device.signIn();
    await device.logSet({ loadKg: 105 });
    database.requests.shift().succeed();
    await flushPromises();
    await device.restart();
    expect(await syncLoads()).toEqual([105]);
  });
});

describe('a refused item', () => {
  function refuseFirstSet(request) {
    if (request.document?.sets.slot0_0) request.fail(new RefusalError('denied', 'Not allowed'));
    else request.succeed();
  }

  beforeEach(() => logOffline(100, 90));

  test('blocks nothing else', async () => {
    expect(await syncLoads(refuseFirstSet)).toEqual([90]);
  });

  test('keeps its content and the reason', async () => {
    await syncLoads(refuseFirstSet);
    await device.restart();
    expect(device.items[0]).toMatchObject({
      syncState: 'refused',
      reason: 'Not allowed',
      label: 'Squat, set 1: 100 kg',
    });
  });

  test('can be retried', async () => {
    await syncLoads(refuseFirstSet);
    await device.outbox.retry(device.items[0].key);
    expect(await syncLoads()).toEqual([90, 100]);
  });

  test('can be discarded', async () => {
    await syncLoads(refuseFirstSet);
    await device.outbox.discard(device.items[0].key);
    await device.restart();
    expect(device.listStates()).toEqual(['synced']);
  });
});

test.each([
  ['truncated JSON', (text) => text.slice(0, 40)],
  ['a payload of the wrong shape', (text) => text.replace('"exercises"', '"damaged"')],
  ['an unknown kind', (text) => text.replace('"kind":"session"', '"kind":"damaged"')],
])('an item with %s is refused and blocks nothing else', async (_, corrupt) => {
  await logOffline(100, 90);
  const [[key, text]] = device.entries;
  device.entries.set(key, corrupt(text));
  await device.restart();
  expect(await syncLoads()).toEqual([90]);
  expect(device.items[0]).toMatchObject({ kind: 'corrupt', syncState: 'refused' });
});

describe('full storage', () => {
  test('rejects a tick, which does not show', async () => {
    device.isStorageFull = true;
    await expect(device.logSet()).rejects.toMatchObject({ reason: 'storage-full' });
    expect(device.items).toEqual([]);
  });

  test('accepts a tick once the cache has been freed', async () => {
    device.isStorageFull = true;
    device.freeStorage = async () => Object.assign(device, { isStorageFull: false });
    await device.logSet();
    expect(device.listStates()).toEqual(['pending']);
  });

  test('does not stall the items that are already stored', async () => {
    await logOffline(100);
    device.isStorageFull = true;
    await syncLoads();
    expect(device.listStates()).toEqual(['synced']);
  });
});

test('old synced items are removed at start-up, and old pending ones are kept', async () => {
  await device.logSet();
  await syncLoads();
  device.setOnline(false);
  await device.logSet({ setIndex: 1 });
  device.now += 30 * MS_PER_DAY;
  await device.restart();
  expect(device.listStates()).toEqual(['pending']);
});

describe('another kind of item', () => {
  async function enqueuePhoto(sender) {
    device = await createDevice(database, { senders: { photo: sender } });
    await device.outbox.enqueue({ kind: 'photo', id: 'front', payload: {}, label: 'Photo' });
  }

  test('delays no set while it stalls', async () => {
    await enqueuePhoto({ send: () => new Promise(() => {}) });
    await device.logSet({ loadKg: 100 });
    expect(await syncLoads()).toEqual([100]);
  });

  test('is refused after its maximum number of attempts', async () => {
    const send = jest.fn().mockRejectedValue(new ConnectionError());
    await enqueuePhoto({ send, getMaxAttempts: () => 4 });
    await jest.advanceTimersByTimeAsync(60_000);
    expect([send.mock.calls.length, device.listStates()]).toEqual([4, ['refused']]);
  });
});
