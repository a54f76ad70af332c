import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../../../dev/admin.js';
import { buildMessage, MONDAY_NOON } from './documents.js';

/** Stores each `[senderId, body]` in one commit, a millisecond apart from MONDAY_NOON. */
export async function seedMessages(linkId, messages) {
  const batch = firestore.batch();
  messages.forEach(([senderId, body], index) => {
    const sentAt = Timestamp.fromMillis(MONDAY_NOON + index);
    batch.create(
      firestore.collection(`links/${linkId}/messages`).doc(),
      buildMessage(linkId, senderId, { body, sentAt }),
    );
  });
  await batch.commit();
}
