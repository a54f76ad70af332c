import { setTimeout as sleep } from 'node:timers/promises';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getLinkRef, toDocument } from '../database.js';

const MAX_ATTEMPTS = 10;
const BASE_BACKOFF_MS = 40;

async function updateIfUnchanged(linkId, computeFields) {
  const snapshot = await getLinkRef(linkId).get();
  const link = toDocument(snapshot);
  if (link?.status !== 'active') return null;
  // `revision` makes every write advance the update time, even when the fields are unchanged.
  const fields = { ...(await computeFields(link)), revision: FieldValue.increment(1) };
  await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
  return link;
}

/**
 * Stores `computeFields(link)` and returns the link, or null if it is not active. A precondition
 * keeps an older result from replacing a newer one. A transaction would do so too, but its locks
 * on the sources would delay the users' own writes.
 */
export async function refreshLink(linkId, computeFields) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await updateIfUnchanged(linkId, computeFields);
    } catch (error) {
      if (error.code !== GrpcStatus.FAILED_PRECONDITION || attempt === MAX_ATTEMPTS) throw error;
      await sleep(Math.random() * 2 ** attempt * BASE_BACKOFF_MS);
    }
  }
}
