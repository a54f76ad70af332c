import { shallowEqual, useSelector } from 'react-redux';
import { useUserScope } from '../../context/UserScopeContext';

/** Returns `{ enqueue, retry, discard, flush }`. */
export function useOutbox() {
  return useUserScope().outbox;
}

/**
 * Returns the items for which `isMatch(item)` is true, oldest first. Recently synced items are
 * included, which covers the gap between a delivery and the listener that reports it.
 */
export function useOutboxItems(isMatch) {
  return useSelector((state) => state.outbox.filter(isMatch), shallowEqual);
}

export function useUnsyncedCount() {
  return useSelector(({ outbox }) => outbox.filter((item) => item.syncState !== 'synced').length);
}
