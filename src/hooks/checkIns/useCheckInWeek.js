import { getCheckInWeek } from '@chalkpost/domain/tracking/checkIns';
import { keepNewestVersions } from '@chalkpost/domain/versions';
import { buildCheckInsQuery } from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLocalDocuments } from '../common/useLocalDocuments';
import { useToday } from '../common/useNow';
import { useTemplateQuery } from './useCheckInReview';

/**
 * Returns `{ queries, week }` for the signed-in client. `week` is getCheckInWeek's result plus
 * `template` and the recent `checkIns`, newest first, or null until the queries have data.
 */
export function useCheckInWeek() {
  const { id: userId, linkId } = useAccount();
  const today = useToday();
  const templateQuery = useTemplateQuery(linkId, { isPersisted: true });
  const checkInsQuery = useLiveQuery(linkId ? buildCheckInsQuery(userId, linkId, 1) : null, {
    isPersisted: true,
  });
  const localCheckIns = useLocalDocuments('checkIn', linkId);

  const queries = [templateQuery, checkInsQuery];
  if (queries.some(({ data }) => data === undefined)) return { queries, week: null };

  const template = templateQuery.data;
  const checkIns = keepNewestVersions(
    [...checkInsQuery.data, ...localCheckIns],
    'submittedAt',
  ).sort((left, right) => right.submittedAt - left.submittedAt);
  return { queries, week: { ...getCheckInWeek(template, checkIns, today), template, checkIns } };
}
