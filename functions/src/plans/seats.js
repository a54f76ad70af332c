import { getPlanRefusal } from '@chalkpost/domain/plans';
import { countDocuments, listDocuments } from '../database.js';
import { buildActiveLinksQuery, buildInvitesQuery } from '../queries.js';

/** Each active link and each unexpired invite holds one seat. */
export async function readSeats(trainerId, now, transaction) {
  const [invites, clientCount] = await Promise.all([
    listDocuments(buildInvitesQuery(trainerId), transaction),
    countDocuments(buildActiveLinksQuery('trainerId', trainerId), transaction),
  ]);
  const openInvites = invites.filter(({ expiresAt }) => expiresAt > now);
  return { openInvites, seatCount: clientCount + openInvites.length };
}

export function assertPlanAllows(account, seatCount, now) {
  const refusal = getPlanRefusal(account, seatCount, now);
  if (refusal) throw refusal;
}
