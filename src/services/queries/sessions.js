// A coach passes `linkId`, which the rules require. A client passes null and reads every link's.
const RECENT_SESSION_COUNT = 10;
const PAGE_SIZE = 30;
const MAX_HISTORY_SESSION_COUNT = 1000;

function buildSessionsQuery(clientId, linkId, filters, limit) {
  return {
    path: `users/${clientId}/sessions`,
    where: linkId ? [['linkId', '==', linkId], ...filters] : filters,
    orderBy: ['startedAt', 'desc'],
    limit,
  };
}

export function buildSessionQuery(clientId, sessionId) {
  return { path: `users/${clientId}/sessions/${sessionId}` };
}

export function buildRecentSessionsQuery(clientId, linkId) {
  return buildSessionsQuery(clientId, linkId, [], RECENT_SESSION_COUNT);
}

export function buildSessionPagesQuery(clientId, linkId) {
  return buildSessionsQuery(clientId, linkId, [], PAGE_SIZE);
}

/** The sessions in which any of `exerciseKeys`, at most 30, was logged, up to an optional `toTime`. */
export function buildExerciseSessionsQuery(clientId, linkId, exerciseKeys, toTime) {
  const filters = [
    ['exerciseKeys', 'array-contains-any', exerciseKeys],
    ...(toTime ? [['startedAt', '<=', toTime]] : []),
  ];
  return buildSessionsQuery(clientId, linkId, filters, MAX_HISTORY_SESSION_COUNT);
}

/** The last finished session outside a deload week in which `exerciseKey` was logged. */
export function buildLastPerformanceQuery(clientId, exerciseKey) {
  return {
    path: `users/${clientId}/sessions`,
    where: [
      ['exerciseKeys', 'array-contains', exerciseKey],
      ['isDeload', '==', false],
      ['completedAt', '>', 0],
    ],
    orderBy: ['completedAt', 'desc'],
    limit: 1,
  };
}

export function buildScheduledSessionsQuery(clientId, linkId, fromDate, toDate) {
  return {
    path: `users/${clientId}/sessions`,
    where: [
      ['linkId', '==', linkId],
      ['scheduledDate', '>=', fromDate],
      ['scheduledDate', '<=', toDate],
    ],
    orderBy: ['scheduledDate', 'asc'],
  };
}
