import { RefusalError } from '@chalkpost/domain/refusal';
import { QueryObserver } from '@tanstack/react-query';
import { createLiveQueryService } from '../../../src/services/LiveQueryService';
import { restoreQueryClient } from '../../../src/services/QueryCacheService';
import { createMemoryStorage } from '../support/createMemoryStorage';

const SOURCE = { path: 'links/first' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startDevice(storage = createMemoryStorage()) {
  const listeners = new Set();
  const database = {
    subscribe(source, onResult, onError) {
      const listener = { onResult, onError };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const queryClient = await restoreQueryClient(storage);
  const liveQueries = createLiveQueryService(queryClient, database);

  function observeSource() {
    const options = liveQueries.getOptions(SOURCE, { isPersisted: true });
    const observer = new QueryObserver(queryClient, options);
    return { getResult: () => observer.getCurrentResult(), stop: observer.subscribe(() => {}) };
  }

  async function notifyListeners(callbackName, value) {
    [...listeners].forEach((listener) => listener[callbackName](value));
    await jest.advanceTimersByTimeAsync(0);
  }

  return { listeners, observeSource, notifyListeners };
}

test('observers of one source share a listener, which ends with the last of them', async () => {
  const { listeners, observeSource, notifyListeners } = await startDevice();
  const first = observeSource();
  await notifyListeners('onResult', { name: 'Sam' });
  const second = observeSource();

  first.stop();
  expect(listeners.size).toBe(1);
  second.stop();
  expect(listeners.size).toBe(0);
});

test('a screen that reopens before its first result listens again', async () => {
  const { observeSource, notifyListeners } = await startDevice();
  observeSource().stop();
  const observer = observeSource();
  await notifyListeners('onResult', { name: 'Sam' });
  expect(observer.getResult().data).toEqual({ name: 'Sam' });
});

test('a result after the timeout clears the error', async () => {
  const { observeSource, notifyListeners } = await startDevice();
  const observer = observeSource();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(observer.getResult().error.name).toBe('ConnectionError');

  await notifyListeners('onResult', { name: 'Sam' });
  expect(observer.getResult().error).toBeNull();
});

test('losing access drops the data', async () => {
  const { observeSource, notifyListeners } = await startDevice();
  const observer = observeSource();
  await notifyListeners('onResult', { name: 'Sam' });
  await notifyListeners('onError', new RefusalError('denied', 'Denied'));
  expect(observer.getResult().data).toBeUndefined();
});

test('a persisted result is there at the next start, before the server answers', async () => {
  const storage = createMemoryStorage();
  const firstRun = await startDevice(storage);
  firstRun.observeSource();
  await firstRun.notifyListeners('onResult', { name: 'Sam' });

  const secondRun = await startDevice(storage);
  expect(secondRun.observeSource().getResult().data).toEqual({ name: 'Sam' });
});
