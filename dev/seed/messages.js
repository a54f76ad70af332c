import { Timestamp } from 'firebase-admin/firestore';
import { createSeedId } from './accounts.js';
import { seedDocuments } from './documents.js';

/** Each of `messages` is `{ senderId, body, sentAt }`; `sentAt` defaults to now. */
export function seedMessages(linkId, messages) {
  return seedDocuments(
    messages.map(({ senderId, body, sentAt = Date.now() }) => [
      `links/${linkId}/messages/${createSeedId()}`,
      { threadId: linkId, senderId, body, sentAt: Timestamp.fromMillis(sentAt) },
    ]),
  );
}
