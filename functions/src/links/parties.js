import { RefusalError } from '@chalkpost/domain/refusal';
import { getLinkRef, readDocument } from '../database.js';

/** The fields of a link that identify each of its two parties. */
export const PARTY_FIELDS = [
  { idField: 'trainerId', nameField: 'trainerName' },
  { idField: 'clientId', nameField: 'clientName' },
];

/** Returns the link, or throws a RefusalError unless it is active and belongs to `trainerId`. */
export async function readCoachedLink(linkId, trainerId, transaction) {
  const link = await readDocument(getLinkRef(linkId), transaction);
  if (link?.trainerId !== trainerId) {
    throw new RefusalError('forbidden', "This isn't one of your clients");
  }
  if (link.status !== 'active') {
    throw new RefusalError('link-ended', 'You no longer coach this client');
  }
  return link;
}
