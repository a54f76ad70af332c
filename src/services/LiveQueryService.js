import { hashKey } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { ConnectionError } from '../utils/errors';

const FIRST_RESULT_TIMEOUT_MS = 15_000;

/** Feeds database listeners into `queryClient`: one listener per source, while it is observed. */
export function createLiveQueryService(queryClient, database) {
  const unsubscribeByHash = new Map();

  function stopListener(queryHash) {
    unsubscribeByHash.get(queryHash)?.();
    unsubscribeByHash.delete(queryHash);
  }

  function startListener(queryKey, source) {
    const queryHash = hashKey(queryKey);
    stopListener(queryHash);
    return new Promise((resolve, reject) => {
      let hasResult = false;
      const unsubscribe = database.subscribe(
        source,
        (result) => {
          hasResult = true;
          queryClient.setQueryData(queryKey, result);
          resolve();
        },
        (error) => {
          stopListener(queryHash);
          // Access was lost: drop the data and fetch again, which reports the error.
          if (hasResult) queryClient.resetQueries({ queryKey, exact: true });
          else reject(error);
        },
      );
      unsubscribeByHash.set(queryHash, unsubscribe);
    });
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
    if (!isUnobserved || !unsubscribeByHash.has(query.queryHash)) return;
    stopListener(query.queryHash);
    queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
  });

  return {
    /** Returns react-query options for `source`. A null source disables the query. */
    getOptions(source, { isPersisted = false, ...queryOptions } = {}) {
      const queryKey = ['live', source];
      return {
        queryKey,
        enabled: source !== null,
        meta: { isPersisted },
        staleTime: (query) => (unsubscribeByHash.has(query.queryHash) ? Infinity : 0),
        async queryFn() {
          // The listener outlives the timeout, so a late result still clears the error.
          await pTimeout(startListener(queryKey, source), {
            milliseconds: FIRST_RESULT_TIMEOUT_MS,
            message: new ConnectionError(),
          });
          return queryClient.getQueryData(queryKey);
        },
        ...queryOptions,
      };
    },
  };
}
