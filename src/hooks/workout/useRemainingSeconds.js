import { getRemainingSeconds } from '@chalkpost/domain/workout/timer';
import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function readSeconds(timer) {
  return timer ? getRemainingSeconds(timer, Date.now()) : 0;
}

function pollUntilEnd(timer, onChange) {
  if (readSeconds(timer) === 0) return () => {};
  const interval = setInterval(() => {
    if (readSeconds(timer) === 0) clearInterval(interval);
    onChange();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the whole seconds left of `timer`, or 0 if it is null. Renders only when they change. */
export function useRemainingSeconds(timer) {
  const subscribe = useCallback((onChange) => pollUntilEnd(timer, onChange), [timer]);
  return useSyncExternalStore(subscribe, () => readSeconds(timer));
}
