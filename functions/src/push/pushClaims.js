import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { addFormatVersion } from '../database.js';
import { hashToId } from '../hashes.js';

/** Exceeds the 24 hours for which Cloud Functions retries an event. */
export const CLAIM_RETENTION_MS = 2 * MS_PER_DAY;

/** Resolves to true for exactly one of all the callers that pass the same `key`. */
export async function claimPush(key) {
  const deleteAt = Timestamp.fromMillis(Date.now() + CLAIM_RETENTION_MS);
  try {
    await getFirestore()
      .doc(`pushClaims/${hashToId(key)}`)
      .create(addFormatVersion({ deleteAt }));
    return true;
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    return false;
  }
}
