// Every query of the server, as data, so that a test can check it against firestore.indexes.json.

export function buildAccountByEmailQuery(email) {
  return { path: 'accounts', where: [['email', '==', email]], limit: 1 };
}

/** `partyField` is 'trainerId' or 'clientId'. */
export function buildLinksQuery(partyField, userId) {
  return { path: 'links', where: [[partyField, '==', userId]] };
}

export function buildActiveLinksQuery(partyField, userId) {
  return {
    path: 'links',
    where: [
      [partyField, '==', userId],
      ['status', '==', 'active'],
    ],
    select: [],
  };
}

export function buildInvitesQuery(trainerId) {
  return { path: 'invites', where: [['trainerId', '==', trainerId]] };
}

export function buildActiveAssignmentsQuery(linkId) {
  return { path: `links/${linkId}/assignments`, where: [['status', '==', 'active']], select: [] };
}

export function buildNewestMessagesQuery(linkId, limit) {
  return { path: `links/${linkId}/messages`, orderBy: ['sentAt', 'desc'], limit };
}

export function buildSentMessagesQuery(linkId, senderId) {
  return { path: `links/${linkId}/messages`, where: [['senderId', '==', senderId]] };
}

export function buildSentMessagesSinceQuery(linkId, senderId, timestamp) {
  return {
    path: `links/${linkId}/messages`,
    where: [
      ['senderId', '==', senderId],
      ['sentAt', '>=', timestamp],
    ],
  };
}

export function buildCompletionsQuery(clientId, linkId, limit) {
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

export function buildNewestSessionsQuery(clientId, linkId, limit) {
  return {
    path: `users/${clientId}/sessions`,
    where: [['linkId', '==', linkId]],
    orderBy: ['startedAt', 'desc'],
    limit,
  };
}

export function buildNewestCheckInQuery(clientId, linkId) {
  return {
    path: `users/${clientId}/checkIns`,
    where: [['linkId', '==', linkId]],
    orderBy: ['weekStart', 'desc'],
    limit: 1,
  };
}

export function buildPushTokensQuery(userId) {
  return { path: 'pushTokens', where: [['userId', '==', userId]] };
}

export function buildReceiptsQuery(userId) {
  return { path: 'receipts', where: [['userId', '==', userId]] };
}

export function buildRateLimitsQuery(subject) {
  return { path: 'rateLimits', where: [['subject', '==', subject]] };
}

export function buildDeletionJobsQuery() {
  return { path: 'deletionJobs', orderBy: ['requestedAt', 'asc'] };
}
