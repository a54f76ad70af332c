import { useEffect, useRef } from 'react';
import { useAnnouncer } from '../../context/ToastContext';
import { useSyncStatus } from './useSyncStatus';

const SYNCED_TEXT = 'Everything is synced';

function describeStatus({ isOnline, waitingCount, refusedCount }) {
  if (refusedCount > 0) return "Something couldn't be synced";
  if (!isOnline) return "You're offline. Changes are saved on this device";
  return waitingCount > 0 ? 'Waiting to sync' : SYNCED_TEXT;
}

export function useSyncAnnouncements() {
  const announce = useAnnouncer();
  const text = describeStatus(useSyncStatus());
  const previousTextRef = useRef(SYNCED_TEXT);
  useEffect(() => {
    if (text !== previousTextRef.current) announce(text);
    previousTextRef.current = text;
  }, [announce, text]);
}
