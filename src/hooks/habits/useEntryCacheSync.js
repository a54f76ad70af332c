import { listEntryMonths } from '@chalkpost/domain/tracking/habitMonths';
import { useQueryClient } from '@tanstack/react-query';
import { useUserScope } from '../../context/UserScopeContext';
import { buildEntriesInRangeQuery } from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';
import { useLocalDocuments } from '../common/useLocalDocuments';
import { useToday } from '../common/useNow';
import { useMonthlyEntries } from './useMonthlyEntries';

/** This month and the previous one. */
const MONTH_COUNT = 2;

function includesVersion(entries, { id, updatedAt }) {
  return entries.some((entry) => entry.id === id && entry.updatedAt >= updatedAt);
}

/**
 * Listens to a month until its cached entries include those in the outbox. Otherwise an entry that
 * syncs while Habits is closed is missing offline once its outbox item has expired.
 */
export function useEntryCacheSync() {
  const { id: userId, linkId } = useAccount();
  const { liveQueries } = useUserScope();
  const queryClient = useQueryClient();
  const localEntries = useLocalDocuments('habitEntry', linkId);
  const today = useToday();

  function hasUncachedEntry({ fromDate, toDate }) {
    const source = buildEntriesInRangeQuery(userId, linkId, fromDate, toDate);
    const cachedEntries = queryClient.getQueryData(liveQueries.getOptions(source).queryKey) ?? [];
    return localEntries
      .filter(({ date }) => date >= fromDate && date <= toDate)
      .some((entry) => !includesVersion(cachedEntries, entry));
  }

  useMonthlyEntries(listEntryMonths(today, MONTH_COUNT).filter(hasUncachedEntry));
}
