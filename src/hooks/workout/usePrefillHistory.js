import { listKeysWithoutHistory } from '@chalkpost/domain/workout/prefill';
import { buildLastPerformanceQuery } from '../../services/queries/sessions';
import { useUserId } from '../auth/useAccount';
import { useLiveQueries } from '../common/useLiveQuery';
import { useKnownSessions, useRecentSessionsQuery } from './useSessionQueries';

function combineSessions(queries) {
  return queries.flatMap(({ data }) => data ?? []);
}

/**
 * Returns the sessions that prefill `exerciseKeys`, and keeps them on the device: the recent ones,
 * plus one document read for each of the first `maxLookupCount` exercises that those lack.
 */
export function usePrefillHistory(exerciseKeys, maxLookupCount = Infinity) {
  const userId = useUserId();
  const { query, isComplete } = useRecentSessionsQuery();
  const missingKeys =
    query.data && !isComplete ? listKeysWithoutHistory(exerciseKeys, query.data) : [];
  const sources = missingKeys
    .slice(0, maxLookupCount)
    .map((key) => buildLastPerformanceQuery(userId, key));
  const olderSessions = useLiveQueries(sources, { isPersisted: true, combine: combineSessions });
  return useKnownSessions(null, olderSessions);
}
