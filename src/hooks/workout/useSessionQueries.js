// A hook that takes `link` reads that link's sessions as the coach, or without it the client's own.
import { useMemo, useState } from 'react';
import {
  buildRecentSessionsQuery,
  buildScheduledSessionsQuery,
  buildSessionPagesQuery,
  buildSessionQuery,
} from '../../services/queries/sessions';
import { useUserId } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { usePagedQuery } from '../common/usePagedQuery';
import { useMergedSessions } from './useLocalSessions';

/** Returns the `clientId` and `linkId` arguments of the session queries. */
export function useSessionScope(link) {
  const userId = useUserId();
  return link ? [link.clientId, link.id] : [userId, null];
}

/** A coach's live view of the sessions that are scheduled in an inclusive date range. */
export function useScheduledSessionsQuery(link, fromDate, toDate) {
  return useLiveQuery(buildScheduledSessionsQuery(link.clientId, link.id, fromDate, toDate));
}

/** The newest sessions on the server. `isComplete` is true if there are no older ones. */
export function useRecentSessionsQuery(link) {
  const source = buildRecentSessionsQuery(...useSessionScope(link));
  const query = useLiveQuery(source, { isPersisted: !link });
  return { query, isComplete: query.data !== undefined && query.data.length < source.limit };
}

/** The recent sessions, `olderSessions` and this device's changes in one list, newest first. */
export function useKnownSessions(link, olderSessions) {
  const recentSessions = useRecentSessionsQuery(link).query.data;
  const storedSessions = useMemo(
    () => [...(recentSessions ?? []), ...(olderSessions ?? [])],
    [recentSessions, olderSessions],
  );
  return useMergedSessions(storedSessions);
}

/** Returns what QueryBoundary needs of `query`, with other `data`. */
function replaceData({ isPaused, isFetching, error, refetch }, data) {
  return { isPaused, isFetching, error, refetch, data };
}

/** One of the client's own sessions. `data` is null if it does not exist. */
export function useSessionQuery(sessionId) {
  const userId = useUserId();
  const isRecent = useRecentSessionsQuery().query.data?.some(({ id }) => id === sessionId);
  const query = useLiveQuery(isRecent ? null : buildSessionQuery(userId, sessionId));
  const olderSessions = useMemo(() => (query.data ? [query.data] : []), [query.data]);
  const session = useKnownSessions(null, olderSessions).find(({ id }) => id === sessionId);
  return replaceData(query, session ?? query.data);
}

/** Returns the `query` of a list whose newest sessions are live, and a `pager` for PagingFooter. */
export function useSessionHistory(link) {
  const recent = useRecentSessionsQuery(link);
  const [isPaging, setIsPaging] = useState(false);
  const source = buildSessionPagesQuery(...useSessionScope(link));
  const pages = usePagedQuery(isPaging ? source : null);
  const sessions = useKnownSessions(link, pages.data);
  const isLoaded = recent.query.data !== undefined || sessions.length > 0;
  return {
    query: replaceData(recent.query, isLoaded ? sessions : undefined),
    pager: {
      hasNextPage: pages.data ? pages.hasNextPage : !recent.isComplete,
      isFetching: pages.isFetching,
      isPaused: pages.isPaused,
      error: pages.error,
      fetchNextPage: () => (isPaging ? pages.fetchNextPage() : setIsPaging(true)),
    },
  };
}
