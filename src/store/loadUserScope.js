import { focusManager, onlineManager } from '@tanstack/react-query';
import { createLiveQueryService } from '../services/LiveQueryService';
import { restoreQueryClient } from '../services/QueryCacheService';
import { SENDERS } from '../services/senders';
import { deferNotification } from './deferNotification';
import { createOutbox } from './outbox/createOutbox';
import { setOutboxItems } from './outboxSlice';
import { readEntries } from './storedEntries';
import { loadStoredState } from './storedStateSlice';

/** Loads what the device holds for one user: cached queries, drafts and the outbox. */
export async function loadUserScope({ services, store, userId }) {
  const userStorage = services.storage.createScope(`user:${userId}`);
  const cacheStorage = userStorage.createScope('cache');
  const stateStorage = userStorage.createScope('state');

  const [queryClient, entries, outbox] = await Promise.all([
    restoreQueryClient(cacheStorage),
    readEntries(stateStorage),
    createOutbox({
      storage: userStorage.createScope('outbox'),
      senders: SENDERS,
      context: { ...services, userId },
      isOnline: () => onlineManager.isOnline(),
      onChange: (items) => store.dispatch(deferNotification(setOutboxItems(items))),
      freeStorage: cacheStorage.clear,
    }),
  ]);

  // Drafts and the outbox stay, and wait for this user's return.
  function clearCacheIfSignedOut() {
    if (store.getState().auth.userId !== userId) cacheStorage.clear();
  }

  /** Publishes this user's state and starts sending. Returns a function that stops it. */
  function activateScope() {
    store.dispatch(loadStoredState({ scope: 'user', entries }));
    outbox.start();
    const cleanups = [
      outbox.stop,
      onlineManager.subscribe(outbox.flush),
      focusManager.subscribe(outbox.flush),
      clearCacheIfSignedOut,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }

  return {
    userId,
    queryClient,
    outbox,
    stateStorage,
    activateScope,
    liveQueries: createLiveQueryService(queryClient, services.database),
    clearAllStorage: userStorage.clear,
  };
}
