import { getRemainingSeconds } from '@chalkpost/domain/workout/timer';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange) {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the whole seconds left of `timer`, or 0 if it is null. Renders only when they change. */
export function useRemainingSeconds(timer) {
  return useSyncExternalStore(subscribeToClock, () =>
    timer ? getRemainingSeconds(timer, Date.now()) : 0,
  );
}
