import { onlineManager } from '@tanstack/react-query';
import { createSessionItem } from '../../../src/services/senders/sessionSender';
import { createStore } from '../../../src/store/createStore';
import { loadUserScope } from '../../../src/store/loadUserScope';
import { buildSetChange } from '../../unit/workout/builders';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { SESSION } from './createDevice';
import { createFakeDatabase, drainRequests } from './fakeDatabase';

jest.useFakeTimers();

describe('after a user signs out with a set waiting', () => {
  let services;
  let store;
  let signOut;

  async function signIn(userId) {
    const scope = await loadUserScope({ services, store, userId });
    signOut = scope.activateScope();
    await drainRequests(services.database);
    return scope;
  }

  beforeEach(async () => {
    services = { storage: createMemoryStorage(), database: createFakeDatabase() };
    store = createStore();
    onlineManager.setOnline(false);
    const { outbox } = await signIn('first');
    await outbox.enqueue(createSessionItem(buildSetChange(SESSION)));
    signOut();
    onlineManager.setOnline(true);
    await signIn('second');
  });

  afterEach(() => signOut());

  test('the next user does not see it', () => {
    expect(store.getState().outbox).toEqual([]);
  });

  test('the next user does not send it', () => {
    expect(services.database.documents.size).toBe(0);
  });

  test('it is sent when the first user returns', async () => {
    signOut();
    await signIn('first');
    expect([...services.database.documents.keys()]).toEqual([`users/first/sessions/${SESSION.id}`]);
  });
});
