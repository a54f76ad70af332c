const LIBRARY_PAGE_SIZE = 12;

export function buildProgramQuery(trainerId, programId) {
  return { path: `users/${trainerId}/programs/${programId}` };
}

export function buildLibraryQuery(trainerId) {
  return {
    path: `users/${trainerId}/programs`,
    orderBy: ['updatedAt', 'desc'],
    limit: LIBRARY_PAGE_SIZE,
  };
}
