export function buildLinkQuery(linkId) {
  return { path: `links/${linkId}` };
}

export function buildActiveLinksQuery(trainerId) {
  return {
    path: 'links',
    where: [
      ['trainerId', '==', trainerId],
      ['status', '==', 'active'],
    ],
  };
}

export function buildInvitesQuery(trainerId) {
  return { path: 'invites', where: [['trainerId', '==', trainerId]] };
}

export function buildAssignmentQuery(linkId, assignmentId) {
  return { path: `links/${linkId}/assignments/${assignmentId}` };
}

export function buildClientNoteQuery(trainerId, linkId) {
  return { path: `users/${trainerId}/notes/${linkId}` };
}
