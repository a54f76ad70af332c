import { checkInSender } from './checkInSender';
import { habitEntrySender } from './habitEntrySender';
import { healthConsentSender } from './healthConsentSender';
import { messageSender } from './messageSender';
import { photoSender } from './photoSender';
import { sessionSender } from './sessionSender';

/**
 * The sender of each outbox item kind. `context` is the services plus `userId`.
 *
 * - `send(payloads, context)` delivers one item, or all pending items that share a `batchId`. It
 *   must be idempotent. A ConnectionError is retried; any other error refuses the item.
 * - `getMaxAttempts(payload)` (optional) refuses an item after that many failures while online.
 * - `isValidPayload(payload)` (optional) marks a stored item as damaged if it returns false.
 * - `delayMs` (optional) postpones the upload of a new item.
 * - `discard(payload, context)` (optional) releases the resources of a discarded item.
 */
export const SENDERS = {
  session: sessionSender,
  message: messageSender,
  habitEntry: habitEntrySender,
  checkIn: checkInSender,
  photo: photoSender,
  healthConsent: healthConsentSender,
};
