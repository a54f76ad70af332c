import { useQueries, useQuery } from '@tanstack/react-query';
import { useUserScope } from '../../context/UserScopeContext';

/**
 * Listens to a source from services/queries while the component is mounted; a null source waits.
 * `options` are react-query's, plus `isPersisted`, which keeps the result for an offline start.
 */
export function useLiveQuery(source, options) {
  const { liveQueries } = useUserScope();
  return useQuery(liveQueries.getOptions(source, options));
}

export function useLiveQueries(sources, { combine, ...options } = {}) {
  const { liveQueries } = useUserScope();
  const queries = sources.map((source) => liveQueries.getOptions(source, options));
  return useQueries({ queries, combine });
}
