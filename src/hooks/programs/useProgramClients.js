import { getLiveStartDates } from '@chalkpost/domain/editing/assignPreview';
import { useMemo } from 'react';
import { useNow } from '../common/useNow';
import { useActiveLinksQuery } from '../links/useLinks';

/** Returns `listClients(programId)`, which gives `{ linkId, name, startDate }` for those on it. */
export function useProgramClients() {
  const { data: links } = useActiveLinksQuery();
  const now = useNow();
  const clients = useMemo(
    () =>
      (links ?? [])
        .map((link) => ({
          linkId: link.id,
          name: link.clientName,
          startDates: getLiveStartDates(link, now),
        }))
        .sort((left, right) => left.name.localeCompare(right.name)),
    [links, now],
  );
  return (programId) =>
    clients
      .filter(({ startDates }) => startDates.has(programId))
      .map(({ startDates, ...client }) => ({ ...client, startDate: startDates.get(programId) }));
}
