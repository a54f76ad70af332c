// A handler takes `{ params, before, after }`, where a missing document is undefined.
import { listDocuments } from '../database.js';
import { notifyUser } from '../push/notifyUser.js';
import { buildActiveLinksQuery } from '../queries.js';
import { PARTY_FIELDS } from './parties.js';
import { refreshLink } from './refreshLink.js';
import {
  computeChatFields,
  computeCheckInFields,
  computeCompletionFields,
  computeProfileFields,
} from './summary.js';

function hasChanged({ before, after }, field) {
  return (before?.[field] ?? null) !== (after?.[field] ?? null);
}

export async function handleSessionWrite(change) {
  if (!hasChanged(change, 'completedAt')) return;
  const { linkId } = change.after ?? change.before;
  await refreshLink(linkId, computeCompletionFields);
}

export async function handleCheckInWrite({ params, before, after }, { push }) {
  const link = await refreshLink((after ?? before).linkId, computeCheckInFields);
  // Rules accept any `linkId` in a client's own log, including another client's.
  const isOwnLink = link?.clientId === params.userId;
  if (!isOwnLink || before) return;
  const recipientId = link.trainerId;
  await notifyUser(push, { recipientId, event: 'checkIn', link, documentId: params.checkInId });
}

export async function handleMessageCreate({ params, after }, { push }) {
  const link = await refreshLink(params.linkId, computeChatFields);
  if (!link) return;
  const recipientId = after.senderId === link.trainerId ? link.clientId : link.trainerId;
  await notifyUser(push, { recipientId, event: 'message', link, documentId: params.messageId });
}

export async function handleReadCursorWrite(change) {
  const { linkId } = change.params;
  if (hasChanged(change, 'messageCursor')) await refreshLink(linkId, computeChatFields);
  if (hasChanged(change, 'checkInCursor')) await refreshLink(linkId, computeCheckInFields);
}

export async function handleProfileUpdate(change) {
  if (!hasChanged(change, 'displayName') && !hasChanged(change, 'timeZone')) return;
  for (const { idField } of PARTY_FIELDS) {
    const links = await listDocuments(buildActiveLinksQuery(idField, change.params.userId));
    await Promise.all(links.map(({ id }) => refreshLink(id, computeProfileFields)));
  }
}
