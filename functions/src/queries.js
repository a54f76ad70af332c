// Every query of the server, as data, so that a test can check it against firestore.indexes.json.

export function queryAccountByEmail(email) {
  return { path: 'accounts', where: [['email', '==', email]], limit: 1 };
}

/** `partyField` is 'trainerId' or 'clientId'. */
export function queryLinks(partyField, userId) {
  return { path: 'links', where: [[partyField, '==', userId]] };
}

export function queryActiveLinks(partyField, userId) {
  return {
    path: 'links',
    where: [
      [partyField, '==', userId],
      ['status', '==', 'active'],
    ],
    select: [],
  };
}

export function queryInvites(trainerId) {
  return { path: 'invites', where: [['trainerId', '==', trainerId]] };
}

export function queryActiveAssignments(linkId) {
  return { path: `links/${linkId}/assignments`, where: [['status', '==', 'active']], select: [] };
}

export function queryNewestMessages(linkId, limit) {
  return { path: `links/${linkId}/messages`, orderBy: ['sentAt', 'desc'], limit };
}

export function querySentMessages(linkId, senderId) {
  return { path: `links/${linkId}/messages`, where: [['senderId', '==', senderId]] };
}

export function querySentMessagesSince(linkId, senderId, timestamp) {
  return {
    path: `links/${linkId}/messages`,
    where: [
      ['senderId', '==', senderId],
      ['sentAt', '>=', timestamp],
    ],
  };
}

export function queryCompletions(clientId, linkId, limit) {
  return {
    path: `users/${clientId}/sessions`,
    where: [
      ['linkId', '==', linkId],
      ['completedAt', '>', 0],
    ],
    orderBy: ['completedAt', 'desc'],
    select: ['workoutKey', 'scheduledDate', 'completedAt'],
    limit,
  };
}

export function queryNewestSessions(clientId, linkId, limit) {
  return {
    path: `users/${clientId}/sessions`,
    where: [['linkId', '==', linkId]],
    orderBy: ['startedAt', 'desc'],
    limit,
  };
}

export function queryNewestCheckIn(clientId, linkId) {
  return {
    path: `users/${clientId}/checkIns`,
    where: [['linkId', '==', linkId]],
    orderBy: ['weekStart', 'desc'],
    limit: 1,
  };
}

export function queryPushTokens(userId) {
  return { path: 'pushTokens', where: [['userId', '==', userId]] };
}

export function queryReceipts(userId) {
  return { path: 'receipts', where: [['userId', '==', userId]] };
}

export function queryRateLimits(subject) {
  return { path: 'rateLimits', where: [['subject', '==', subject]] };
}

export function queryDeletionJobs() {
  return { path: 'deletionJobs', orderBy: ['requestedAt', 'asc'] };
}
