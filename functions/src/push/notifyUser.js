import * as logger from 'firebase-functions/logger';
import { getProfileRef, readDocument } from '../database.js';
import { claimPush } from './pushClaims.js';

// A push crosses third-party servers and shows on a locked screen, so it names only the sender.
const NOTIFICATIONS_BY_EVENT = {
  program: { kind: 'program', title: 'New program', action: 'sent you a new program' },
  programEdit: { kind: 'program', title: 'Program updated', action: 'updated your program' },
  message: { kind: 'message', title: 'New message', action: 'sent you a message' },
  checkIn: { kind: 'checkIn', title: 'New check-in', action: 'sent a check-in' },
};

/**
 * Tells one party of `link` what the other did, at most once for each `documentId`: the id of the
 * Assignment, message or check-in. A failure is logged and never thrown.
 */
export async function notifyUser(push, { recipientId, event, link, documentId }) {
  if (!push) return;
  const { kind, title, action } = NOTIFICATIONS_BY_EVENT[event];
  const senderName = recipientId === link.clientId ? link.trainerName : link.clientName;
  try {
    const profile = await readDocument(getProfileRef(recipientId));
    if (!profile?.notifications[kind]) return;
    if (!(await claimPush(`${link.id}/${kind}/${documentId}`))) return;
    await push.send(recipientId, title, `${senderName} ${action}.`, { kind, linkId: link.id });
  } catch (error) {
    logger.error(`push.send failed for kind ${kind}`, error);
  }
}
