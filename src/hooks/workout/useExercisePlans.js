import { buildExercisePlan, listPlanInputs } from '@chalkpost/domain/workout/exercisePlans';
import { indexPerformances, listPrefillSessions } from '@chalkpost/domain/workout/prefill';
import { useMemo, useState } from 'react';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { usePrefillHistory } from './usePrefillHistory';
import { useUnits } from './useUnits';

/** Returns `(key, input, compute)`, which reuses the last result for `key` if `input` is equal. */
function createResultCache() {
  const entriesByKey = new Map();
  return function getResult(key, input, compute) {
    const entry = entriesByKey.get(key);
    const result = entry && isDeepEqual(entry.input, input) ? entry.result : compute(input);
    entriesByKey.set(key, { input, result });
    return result;
  };
}

/** A plan keeps its identity until its own exercise changes, so a tick renders one card. */
export function useExercisePlans(session, draftsBySlotId) {
  const units = useUnits();
  const history = usePrefillHistory(Object.values(session.exercises).map(({ key }) => key));
  const [getResult] = useState(createResultCache);
  return useMemo(() => {
    const performancesByKey = getResult(
      session.id,
      listPrefillSessions(history, session.id),
      indexPerformances,
    );
    return listPlanInputs({ session, units, performancesByKey, draftsBySlotId }).map((input) =>
      getResult(input.exercise.slotId, input, buildExercisePlan),
    );
  }, [getResult, session, units, history, draftsBySlotId]);
}
