const PAGE_SIZE = 200;

export function buildOwnDocumentsQuery(userId, collectionName, orderField) {
  return {
    path: `users/${userId}/${collectionName}`,
    orderBy: [orderField, 'asc'],
    limit: PAGE_SIZE,
  };
}

/** `role` is the user's side of the links. Ended links are included. */
export function buildOwnLinksQuery(userId, role) {
  return { path: 'links', where: [[`${role}Id`, '==', userId]], limit: PAGE_SIZE };
}

export function buildWholeThreadQuery(linkId) {
  return { path: `links/${linkId}/messages`, orderBy: ['sentAt', 'asc'], limit: PAGE_SIZE };
}
