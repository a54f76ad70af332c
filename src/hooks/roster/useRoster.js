import { getNameQualifier } from '@chalkpost/domain/clientNames';
import {
  CATEGORY_LABELS,
  filterClients,
  sortByAttention,
  summarizeClient,
} from '@chalkpost/domain/roster';
import { useMemo, useState } from 'react';
import { useNow } from '../common/useNow';

const NO_FILTER = { category: null, searchText: '' };

/** Summarises and sorts `links`. The clock is an input, so status turns over with no write. */
export function useRoster(links, initialCategory) {
  const now = useNow();
  const [filter, setFilter] = useState(
    initialCategory in CATEGORY_LABELS ? { ...NO_FILTER, category: initialCategory } : NO_FILTER,
  );
  const clients = useMemo(() => {
    const summaries = links.map((link) => ({
      ...summarizeClient(link, now),
      nameQualifier: getNameQualifier(link, links),
    }));
    return sortByAttention(summaries);
  }, [links, now]);
  return {
    clients,
    matchingClients: filterClients(clients, filter),
    filter,
    setFilter,
    clearFilter: () => setFilter(NO_FILTER),
  };
}
