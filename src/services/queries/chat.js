export function buildMessagesQuery(linkId, limit) {
  return { path: `links/${linkId}/messages`, orderBy: ['sentAt', 'desc'], limit };
}

export function buildReadCursorsQuery(linkId) {
  return { path: `links/${linkId}/reads`, limit: 2 };
}

function buildEndedLinksQuery(partyField, userId) {
  return {
    path: 'links',
    where: [
      [partyField, '==', userId],
      ['status', '==', 'removed'],
    ],
    orderBy: ['endedAt', 'desc'],
    limit: 30,
  };
}

export function buildFormerClientsQuery(trainerId) {
  return buildEndedLinksQuery('trainerId', trainerId);
}

export function buildFormerTrainersQuery(clientId) {
  return buildEndedLinksQuery('clientId', clientId);
}
