import { shallowEqual, useSelector } from 'react-redux';
import { useIsOnline } from './useIsOnline';

/** Returns `{ isOnline, waitingCount, refusedCount }`. A first upload attempt is not "waiting". */
export function useSyncStatus() {
  const isOnline = useIsOnline();
  return useSelector(({ outbox }) => {
    const pendingItems = outbox.filter((item) => item.syncState === 'pending');
    const isDelayed = !isOnline || pendingItems.some((item) => item.attemptCount > 0);
    return {
      isOnline,
      waitingCount: isDelayed ? pendingItems.length : 0,
      refusedCount: outbox.filter((item) => item.syncState === 'refused').length,
    };
  }, shallowEqual);
}
