import { getNameQualifier } from '@chalkpost/domain/clientNames';
import { getLiveStartDates } from '@chalkpost/domain/editing/assignPreview';
import { sortByClientName } from '@chalkpost/domain/roster';
import { useMemo } from 'react';
import { useNow } from '../common/useNow';
import { useActiveLinksQuery } from '../links/useLinks';

/** Returns `listClients(programId)`, which lists `{ linkId, name, nameQualifier, startDate }`. */
export function useProgramClients() {
  const { data: links } = useActiveLinksQuery();
  const now = useNow();
  const clients = useMemo(
    () =>
      sortByClientName(links ?? []).map((link) => ({
        linkId: link.id,
        name: link.clientName,
        nameQualifier: getNameQualifier(link, links),
        startDates: getLiveStartDates(link, now),
      })),
    [links, now],
  );
  return (programId) =>
    clients
      .filter(({ startDates }) => startDates.has(programId))
      .map(({ startDates, ...client }) => ({ ...client, startDate: startDates.get(programId) }));
}
