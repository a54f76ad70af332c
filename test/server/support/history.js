import { randomUUID } from 'node:crypto';
import { auth, firestore } from '../../../dev/admin.js';
import { callAs, createInvite, sendProgram } from './calls.js';
import * as documents from './documents.js';
import { seedMessages } from './messages.js';
import { seedLinkedUsers } from './users.js';

const billing = {
  verifyReceipt: (subscriptionId) => ({
    subscriptionId,
    planId: 'growth',
    expiresAt: Number.MAX_SAFE_INTEGER,
    willRenew: true,
  }),
};

function buildHistory({ trainerId, clientId, linkId }) {
  return {
    [`links/${linkId}/habits/habit1`]: documents.buildHabit(),
    [`links/${linkId}/templates/weekly`]: documents.buildTemplate(),
    [`links/${linkId}/reads/${trainerId}`]: documents.buildReadCursor(),
    [`links/${linkId}/reads/${clientId}`]: documents.buildReadCursor(),
    [`users/${trainerId}/notes/${linkId}`]: { ...documents.buildNote(), text: `About ${clientId}` },
    [`users/${clientId}/sessions/session1`]: documents.buildSession(linkId),
    [`users/${clientId}/habitEntries/entry1`]: documents.buildHabitEntry(linkId),
    [`users/${clientId}/checkIns/checkIn1`]: documents.buildCheckIn(linkId),
    [`users/${clientId}/photos/photo1`]: documents.buildPhoto(linkId, clientId),
    [`users/${clientId}/media/photo1`]: { linkId, bytes: Buffer.from('jpeg') },
    [`users/${clientId}/deletedPhotos/photo2`]: documents.buildDeletedPhoto(),
    [`users/${clientId}/consents/${linkId}`]: documents.buildConsent(linkId),
    [`users/${clientId}/health/month1`]: documents.buildHealthMonth(linkId),
  };
}

/** Names and texts hold their user's id, so that a search for the id finds them too. */
export async function seedUsersWithHistory() {
  const users = await seedLinkedUsers();
  const { trainerId, clientId, linkId } = users;
  const userIds = [trainerId, clientId];
  await firestore.doc(`links/${linkId}`).update({ trainerName: trainerId, clientName: clientId });
  await sendProgram(users);
  await createInvite(trainerId);
  await Promise.all([
    callAs(trainerId, 'verifyPurchase', { receipt: randomUUID() }, { services: { billing } }),
    seedMessages(
      linkId,
      userIds.map((userId) => [userId, `From ${userId}`]),
    ),
    ...userIds.map((uid) => auth.createUser({ uid })),
    ...userIds.map((userId) =>
      callAs(userId, 'registerPushToken', { token: randomUUID(), platform: 'ios' }),
    ),
    ...Object.entries(buildHistory(users)).map(([path, data]) => firestore.doc(path).set(data)),
  ]);
  return users;
}
