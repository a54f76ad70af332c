import { buildScheduledSessionsQuery } from '../../services/queries/sessions';
import { useLiveQuery } from '../common/useLiveQuery';

/** A coach's live view of the sessions that are scheduled in an inclusive date range. */
export function useScheduledSessionsQuery(link, fromDate, toDate) {
  return useLiveQuery(buildScheduledSessionsQuery(link.clientId, link.id, fromDate, toDate));
}
