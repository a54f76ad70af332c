import { useMemo } from 'react';
import { useOutboxItems } from './useOutbox';

/** Returns the payloads of a link's pending and recently synced outbox items of `kind`. */
export function useLocalDocuments(kind, linkId) {
  const items = useOutboxItems(
    (item) => item.kind === kind && item.syncState !== 'refused' && item.payload.linkId === linkId,
  );
  return useMemo(() => items.map(({ payload }) => payload), [items]);
}
