import { getExerciseKey } from '@chalkpost/domain/exercises';
import { findDay } from '@chalkpost/domain/programs';
import { listLikelyWorkouts } from '@chalkpost/domain/workout/calendar';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { buildAssignmentQuery } from '../../services/queries/links';
import { useLiveQueries } from '../common/useLiveQuery';
import { usePrefillHistory } from './usePrefillHistory';

/** Keeps Today and Workout within 40 document reads. */
const MAX_LOOKUP_COUNT = 14;

function combineAssignments(queries) {
  return queries.map(({ data }) => data).filter(Boolean);
}

/** An Assignment can take 1 MB of Android's 6 MB, so those no longer in use leave the cache. */
function useAssignmentEviction(linkId, assignments) {
  const queryClient = useQueryClient();
  useEffect(() => {
    const pathPrefix = buildAssignmentQuery(linkId, '').path;
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey: [, source] }) => Boolean(source?.path?.startsWith(pathPrefix)),
    });
  }, [queryClient, linkId, assignments]);
}

/** Keeps on the device what the coming and missed workouts need to start without a connection. */
export function useWorkoutPrefetch(calendar) {
  const { linkId } = calendar;
  const workouts = useMemo(() => listLikelyWorkouts(calendar), [calendar]);
  const assignmentIds = [...new Set(workouts.map(({ assignmentId }) => assignmentId))];
  const assignments = useLiveQueries(
    assignmentIds.map((assignmentId) => buildAssignmentQuery(linkId, assignmentId)),
    { isPersisted: true, combine: combineAssignments },
  );
  const exerciseKeys = useMemo(() => {
    const slots = workouts.flatMap(({ assignmentId, dayId }) => {
      const assignment = assignments.find(({ id }) => id === assignmentId);
      return assignment ? findDay(assignment, dayId).day.slots : [];
    });
    return [...new Set(slots.map(({ name }) => name))].map(getExerciseKey);
  }, [workouts, assignments]);
  usePrefillHistory(exerciseKeys, MAX_LOOKUP_COUNT);
  useAssignmentEviction(linkId, assignments);
}
