import { RefusalError } from '@chalkpost/domain/refusal';
import { getFirestore } from 'firebase-admin/firestore';
import { getAccountRef, getLinkRef, readDocument } from '../database.js';

/** Does nothing if the link has already ended. */
export function deactivateLink(linkId, now) {
  const linkRef = getLinkRef(linkId);
  return getFirestore().runTransaction(async (transaction) => {
    const link = await readDocument(linkRef, transaction);
    if (link?.status !== 'active') return;
    const clientAccountRef = getAccountRef(link.clientId);
    const clientAccount = await readDocument(clientAccountRef, transaction);

    transaction.update(linkRef, { status: 'removed', endedAt: now, schedules: [], summary: null });
    if (clientAccount?.linkId === linkId) transaction.update(clientAccountRef, { linkId: null });
  });
}

export async function endLink({ linkId }, { account, now }) {
  const link = await readDocument(getLinkRef(linkId));
  if (link?.trainerId !== account.id && link?.clientId !== account.id) {
    throw new RefusalError('forbidden', "This isn't your trainer or client");
  }
  await deactivateLink(linkId, now);
  return {};
}
