import { buildEntriesInRangeQuery, buildHabitsQuery } from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';

function selectActive(habits) {
  return habits.filter(({ active }) => active);
}

/** The signed-in client's active habits. Disabled while the account has no `linkId`. */
export function useOwnHabitsQuery() {
  const { linkId } = useAccount();
  const source = linkId ? buildHabitsQuery(linkId) : null;
  return useLiveQuery(source, { isPersisted: true, select: selectActive });
}

/** A link's active and retired habits, for its trainer. */
export function useHabitsQuery(linkId) {
  return useLiveQuery(buildHabitsQuery(linkId));
}

export function useEntriesInRangeQuery(link, fromDate, toDate) {
  return useLiveQuery(buildEntriesInRangeQuery(link.clientId, link.id, fromDate, toDate));
}
