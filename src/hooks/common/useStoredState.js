import { useCallback, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useUserScope } from '../../context/UserScopeContext';
import { deferNotification } from '../../store/deferNotification';
import { getDeviceStorage } from '../../store/startApp';
import { writeEntry } from '../../store/storedEntries';
import { setStoredValue } from '../../store/storedStateSlice';

function useScopedValue(scope, key, defaultValue) {
  return useSelector((state) => state.storedState[scope][key]) ?? defaultValue;
}

function useScopedSetter({ scope, storage, key, defaultValue }) {
  const store = useStore();
  const showToast = useToast();
  return useCallback(
    async (update, { isRenderDeferred = false } = {}) => {
      const currentValue = store.getState().storedState[scope][key] ?? defaultValue;
      const nextValue = typeof update === 'function' ? update(currentValue) : update;
      const action = setStoredValue({ scope, key, value: nextValue });
      store.dispatch(isRenderDeferred ? deferNotification(action) : action);
      try {
        if (nextValue === null) await storage.removeItem(key);
        else await writeEntry(storage, key, nextValue);
      } catch {
        showToast("Couldn't save on this device. Keep the app open, or free up some storage.");
      }
    },
    [store, scope, storage, key, defaultValue, showToast],
  );
}

/** The setter of useStoredState alone, for a caller that must not re-render with the value. */
export function useSetStoredState(key, defaultValue = null) {
  const { stateStorage } = useUserScope();
  return useScopedSetter({ scope: 'user', storage: stateStorage, key, defaultValue });
}

/**
 * Like useState, but kept on the device for the signed-in user and shared by all callers of `key`.
 * Setting null removes the entry. Pass a constant as `defaultValue`.
 */
export function useStoredState(key, defaultValue = null) {
  return [useScopedValue('user', key, defaultValue), useSetStoredState(key, defaultValue)];
}

/** Like useStoredState, for a value that belongs to the device and not to a user. */
export function useDeviceState(key, defaultValue = null) {
  const services = useServices();
  const storage = useMemo(() => getDeviceStorage(services), [services]);
  const setValue = useScopedSetter({ scope: 'device', storage, key, defaultValue });
  return [useScopedValue('device', key, defaultValue), setValue];
}
