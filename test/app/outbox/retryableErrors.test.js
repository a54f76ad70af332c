import { runTransaction } from 'firebase/firestore';
import { createDatabaseService } from '../../../src/services/DatabaseService';
import { createDevice } from './createDevice';

jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));
jest.useFakeTimers();

const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

/** Logs a set whose first transactions behave as `attempts`, and returns its final sync state. */
async function getSyncStateAfter(attempts, getIdToken = async () => 'token') {
  runTransaction.mockReset().mockImplementation(async () => {});
  attempts.forEach((attempt) => runTransaction.mockImplementationOnce(attempt));
  const database = createDatabaseService({ auth: { currentUser: { getIdToken } } });
  const session = { send: () => database.write('sessions/id', {}) };
  const device = await createDevice(database, { senders: { session } });
  await device.logSet();
  await jest.advanceTimersByTimeAsync(60_000);
  return device.listStates()[0];
}

test('a request that never settles times out and is retried', async () => {
  expect(await getSyncStateAfter([() => new Promise(() => {})])).toBe('synced');
});

test('a stale token is refreshed and the write is retried', async () => {
  const getIdToken = jest.fn();
  expect(await getSyncStateAfter([rejectWithCode('permission-denied')], getIdToken)).toBe('synced');
  expect(getIdToken).toHaveBeenCalledWith(true);
});

test('a failed token refresh is retried', async () => {
  const getIdToken = rejectWithCode('auth/network-request-failed');
  expect(await getSyncStateAfter([rejectWithCode('unauthenticated')], getIdToken)).toBe('synced');
});

test('a write that is denied with a fresh token is refused', async () => {
  const deny = rejectWithCode('permission-denied');
  expect(await getSyncStateAfter([deny, deny])).toBe('refused');
});
