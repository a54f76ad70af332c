import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { getMonthClosingTime } from '@chalkpost/domain/tracking/habitMonths';
import { useQueries } from '@tanstack/react-query';
import { useUserScope } from '../../context/UserScopeContext';
import { buildEntriesInRangeQuery } from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';

/** Finite, because a device that was offline for weeks can still add to a closed month. */
const CLOSED_MONTH_STALE_TIME_MS = 7 * MS_PER_DAY;

function combineResults(queries) {
  return queries.map(({ data }) => data);
}

/** Returns the signed-in client's stored entries for each of `months`; undefined until loaded. */
export function useMonthlyEntries(months) {
  const { id: userId, linkId } = useAccount();
  const { liveQueries } = useUserScope();

  function getMonthOptions(month) {
    const source = buildEntriesInRangeQuery(userId, linkId, month.fromDate, month.toDate);
    const options = liveQueries.getOptions(source, { isPersisted: true });
    // A copy that was read after its month closed needs no listener.
    const getStaleTime = (query) =>
      query.state.dataUpdatedAt > getMonthClosingTime(month)
        ? CLOSED_MONTH_STALE_TIME_MS
        : options.staleTime(query);
    return { ...options, staleTime: getStaleTime };
  }

  return useQueries({ queries: months.map(getMonthOptions), combine: combineResults });
}
