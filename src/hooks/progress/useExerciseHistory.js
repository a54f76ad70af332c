import { findRecords, listRecordCandidateKeys } from '@chalkpost/domain/workout/records';
import { useMemo } from 'react';
import { buildExerciseSessionsQuery } from '../../services/queries/sessions';
import { useLiveQuery } from '../common/useLiveQuery';
import {
  useKnownSessions,
  useRecentSessionsQuery,
  useSessionScope,
} from '../workout/useSessionQueries';

/** Firestore's limit for `array-contains-any`. */
const MAX_KEY_COUNT = 30;

/**
 * Returns `sessions` that include those of `exerciseKeys`, up to an optional `toTime`. Until
 * `isComplete`, as when offline, they are only the recent ones. `link` is given by a coach.
 */
export function useExerciseHistory(link, exerciseKeys, toTime) {
  const recent = useRecentSessionsQuery(link);
  const source = buildExerciseSessionsQuery(...useSessionScope(link), exerciseKeys, toTime);
  const isNeeded = !recent.isComplete && exerciseKeys.length > 0;
  const { data, isFetching } = useLiveQuery(isNeeded && recent.query.data ? source : null, {
    gcTime: 0,
  });
  return {
    sessions: useKnownSessions(link, data),
    isComplete: !isNeeded || (data !== undefined && data.length < source.limit),
    isLoading: isFetching,
  };
}

/** Returns the `records` set in `session`, which are null unless the whole history confirms them. */
export function useSessionRecords(link, session) {
  const recentSessions = useKnownSessions(link);
  const candidateKeys = useMemo(
    () => listRecordCandidateKeys(session, recentSessions).slice(0, MAX_KEY_COUNT),
    [session, recentSessions],
  );
  const { sessions, isComplete, isLoading } = useExerciseHistory(
    link,
    candidateKeys,
    session.startedAt,
  );
  const records = useMemo(() => {
    if (!isComplete) return null;
    return findRecords(session, sessions).filter(({ exercise }) =>
      candidateKeys.includes(exercise.key),
    );
  }, [isComplete, session, sessions, candidateKeys]);
  return { records, isLoading };
}
