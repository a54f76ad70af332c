import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { FORMAT_VERSION } from '@chalkpost/domain/limits';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

const MAX_AGE_MS = 60 * MS_PER_DAY;

/** Returns a QueryClient that keeps queries with `meta.isPersisted` in `storage`, one entry each. */
export async function restoreQueryClient(storage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A restored query must stay in memory until its screen opens, which may happen offline.
      queries: { gcTime: Infinity, retry: false },
      // Offline, a mutation fails at once instead of pausing; durable writes use the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createQueryPersister({
    storage,
    maxAge: MAX_AGE_MS,
    buster: String(FORMAT_VERSION),
  });
  const reportFailure = (error) => console.warn('Query cache storage failed', error);

  await persister.restoreQueries(queryClient).catch(reportFailure);
  queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (action?.type === 'success' && query.meta?.isPersisted) {
      persister.persistQuery(query).catch(reportFailure);
    } else if (type === 'removed') {
      persister.removeQueries({ queryKey: query.queryKey, exact: true }).catch(reportFailure);
    }
  });
  return queryClient;
}
