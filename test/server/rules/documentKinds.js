// For each kind of document: its path, valid data, and the fields that the app's query filters on.
import { Bytes, serverTimestamp } from 'firebase/firestore';
import { buildProfile } from '../../../functions/src/accounts/profiles.js';
import { addFormatVersion } from '../../../functions/src/database.js';
import * as documents from '../support/documents.js';

export function describeDocuments({ trainerId, clientId, linkId }, senderId = clientId) {
  const { MONDAY, WORKOUT_KEY } = documents;
  const describeShared = (path, data) => ({ path: `links/${linkId}/${path}`, data });
  const describeLog = (path, data, filterFields = ['linkId']) => ({
    path: `users/${clientId}/${path}`,
    data,
    filterFields,
  });
  const describePrivate = (collectionId) => ({
    path: `${collectionId}/${clientId}`,
    data: { userId: clientId },
    filterFields: ['userId'],
  });

  return {
    clientAccount: { path: `accounts/${clientId}`, data: { role: 'client', linkId } },
    trainerAccount: { path: `accounts/${trainerId}`, data: { role: 'trainer', plan: 'growth' } },
    profile: { path: `users/${clientId}`, data: buildProfile({ displayName: 'Cleo' }) },
    invite: { path: `invites/${trainerId}`, data: { trainerId }, filterFields: ['trainerId'] },
    link: {
      path: `links/${linkId}`,
      data: documents.buildLink(trainerId, clientId),
      filterFields: ['trainerId', 'clientId'],
    },
    assignment: describeShared('assignments/assignment1', { clientId, status: 'active' }),
    habit: describeShared('habits/habit1', documents.buildHabit()),
    template: describeShared('templates/weekly', documents.buildTemplate()),
    message: describeShared(
      'messages/message1',
      documents.buildMessage(linkId, senderId, { sentAt: serverTimestamp() }),
    ),
    readCursor: describeShared(`reads/${clientId}`, documents.buildReadCursor()),
    program: { path: `users/${trainerId}/programs/program1`, data: documents.buildProgram() },
    note: { path: `users/${trainerId}/notes/${linkId}`, data: documents.buildNote() },
    session: describeLog(`sessions/${linkId}_${WORKOUT_KEY}`, documents.buildSession(linkId)),
    habitEntry: describeLog(`habitEntries/habit1_${MONDAY}`, documents.buildHabitEntry(linkId)),
    checkIn: describeLog(`checkIns/${linkId}_${MONDAY}`, documents.buildCheckIn(linkId)),
    photo: describeLog('photos/photo1', documents.buildPhoto(linkId, clientId)),
    media: describeLog(
      'media/photo1',
      addFormatVersion({ linkId, bytes: Bytes.fromBase64String('/9j/2Q==') }),
    ),
    deletedPhoto: {
      path: `users/${clientId}/deletedPhotos/photo2`,
      data: documents.buildDeletedPhoto(),
    },
    consent: describeLog(`consents/${linkId}`, documents.buildConsent(linkId)),
    health: describeLog(`health/${linkId}_steps_2026-03`, documents.buildHealthMonth(linkId), [
      'linkId',
      'type',
    ]),
    signInCode: describePrivate('signInCodes'),
    rateLimit: describePrivate('rateLimits'),
    pushToken: describePrivate('pushTokens'),
    pushClaim: describePrivate('pushClaims'),
    receipt: describePrivate('receipts'),
    deletionJob: describePrivate('deletionJobs'),
    unknownRootDocument: describePrivate('unknown'),
    unknownUserDocument: describeLog('unknown/document1', { linkId }),
    unknownLinkDocument: describeShared('unknown/document1', { linkId }),
  };
}
