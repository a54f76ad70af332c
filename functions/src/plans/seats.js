import { getPlanRefusal } from '@chalkpost/domain/plans';
import { countDocuments, listDocuments } from '../database.js';
import { queryActiveLinks, queryInvites } from '../queries.js';

/** Each active link and each unexpired invite holds one seat. */
export async function readSeats(trainerId, now, transaction) {
  const [invites, clientCount] = await Promise.all([
    listDocuments(queryInvites(trainerId), transaction),
    countDocuments(queryActiveLinks('trainerId', trainerId), transaction),
  ]);
  const openInvites = invites.filter(({ expiresAt }) => expiresAt > now);
  return { openInvites, seatCount: clientCount + openInvites.length };
}

export function assertPlanAllows(account, seatCount, now) {
  const refusal = getPlanRefusal(account, seatCount, now);
  if (refusal) throw refusal;
}
