import { getPlanRefusal } from '@chalkpost/domain/plans';
import { FieldValue } from 'firebase-admin/firestore';
import { countDocuments, getAccountRef, listDocuments } from '../database.js';
import { buildActiveLinksQuery, buildInvitesQuery } from '../queries.js';

export function countClients(trainerId) {
  return countDocuments(buildActiveLinksQuery('trainerId', trainerId));
}

/** Each active link and each unexpired invite holds one seat. */
export async function readSeats(trainerId, now) {
  const [invites, clientCount] = await Promise.all([
    listDocuments(buildInvitesQuery(trainerId)),
    countClients(trainerId),
  ]);
  const openInvites = invites.filter(({ expiresAt }) => expiresAt > now);
  return { openInvites, seatCount: clientCount + openInvites.length };
}

/**
 * A transaction that takes a seat reads the trainer's account before it counts, and writes the
 * account here. Two of them therefore conflict, and the second counts again.
 */
export function recordSeatChange(trainerId, transaction) {
  transaction.update(getAccountRef(trainerId), { seatRevision: FieldValue.increment(1) });
}

export function assertPlanAllows(account, seatCount, now) {
  const refusal = getPlanRefusal(account, seatCount, now);
  if (refusal) throw refusal;
}
