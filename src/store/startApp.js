import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setUserId } from './authSlice';
import { eraseDeletedUsers } from './eraseDeletedUsers';
import { readEntries, writeEntry } from './storedEntries';
import { loadStoredState } from './storedStateSlice';

export function getDeviceStorage(services) {
  return services.storage.createScope('device');
}

async function restoreSignIn(services, store) {
  const storage = getDeviceStorage(services);
  store.dispatch(loadStoredState({ scope: 'device', entries: await readEntries(storage) }));

  // Firebase contacts the server before it reports a user, which can take a minute on weak signal.
  const { lastUserId } = store.getState().storedState.device;
  if (lastUserId) store.dispatch(setUserId(lastUserId));

  return services.auth.subscribe((userId) => {
    store.dispatch(setUserId(userId));
    writeEntry(storage, 'lastUserId', userId).catch((error) =>
      console.warn('Storing lastUserId failed', error),
    );
    if (!userId) return;
    eraseDeletedUsers(services, userId).catch((error) =>
      console.warn('eraseDeletedUsers failed', error),
    );
  });
}

/** Connects sign-in, connectivity and app state to `store`. Returns a function that stops them. */
export function startApp(services, store) {
  const reconnectIf = (condition) => condition && services.database.reconnect();
  const authSubscription = restoreSignIn(services, store);
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  const cleanups = [
    services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    onlineManager.subscribe(reconnectIf),
    focusManager.subscribe(reconnectIf),
    () => appStateSubscription.remove(),
    () => authSubscription.then((unsubscribe) => unsubscribe()),
  ];
  return () => cleanups.forEach((cleanUp) => cleanUp());
}
