const ENTRIES = { collectionName: 'habitEntries', orderField: 'date' };
const CHECK_INS = { collectionName: 'checkIns', orderField: 'weekStart' };
const PHOTOS = { collectionName: 'photos', orderField: 'takenAt' };
const HEALTH = { collectionName: 'health', orderField: 'month' };

/** A coach passes `linkId`, which the rules require. A client may pass null to read every link's. */
function buildLogQuery({ clientId, linkId, collectionName, filters = [], orderField, limit }) {
  return {
    path: `users/${clientId}/${collectionName}`,
    where: linkId ? [['linkId', '==', linkId], ...filters] : filters,
    orderBy: [orderField, 'desc'],
    limit,
  };
}

export function buildHabitsQuery(linkId) {
  return { path: `links/${linkId}/habits`, orderBy: ['createdAt', 'asc'] };
}

export function buildTemplateQuery(linkId) {
  return { path: `links/${linkId}/templates/weekly` };
}

export function buildEntriesInRangeQuery(clientId, linkId, fromDate, toDate) {
  const filters = [
    ['date', '>=', fromDate],
    ['date', '<=', toDate],
  ];
  return buildLogQuery({ ...ENTRIES, clientId, linkId, filters });
}

/** The newest `limit` check-ins, up to the week of `lastWeekStart` if that is given. */
export function buildCheckInsQuery(clientId, linkId, limit, lastWeekStart) {
  const filters = lastWeekStart ? [['weekStart', '<=', lastWeekStart]] : [];
  return buildLogQuery({ ...CHECK_INS, clientId, linkId, filters, limit });
}

export function buildPhotoQuery(clientId, photoId) {
  return { path: `users/${clientId}/photos/${photoId}` };
}

export function buildPhotosQuery(clientId, linkId, limit) {
  return buildLogQuery({ ...PHOTOS, clientId, linkId, limit });
}

export function buildPhotosInRangeQuery(clientId, linkId, fromTime, toTime) {
  const filters = [
    ['takenAt', '>=', fromTime],
    ['takenAt', '<=', toTime],
  ];
  return buildLogQuery({ ...PHOTOS, clientId, linkId, filters });
}

export function buildConsentQuery(clientId, linkId) {
  return { path: `users/${clientId}/consents/${linkId}` };
}

export function buildHealthMonthsQuery(clientId, linkId, type, limit) {
  return buildLogQuery({ ...HEALTH, clientId, linkId, filters: [['type', '==', type]], limit });
}
