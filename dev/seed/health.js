import { applyConsentChange } from '@chalkpost/domain/tracking/consent';
import { buildHealthMonths } from '@chalkpost/domain/tracking/health';
import { seedDocuments } from './documents.js';
import { generateDailyValues } from './healthValues.js';

/** Seeds consent to `types`, and their daily values from `fromDate` to `toDate`. */
export function seedHealth({ id: clientId, linkId }, types, fromDate, toDate) {
  const consent = applyConsentChange(null, {
    linkId,
    types,
    isShared: true,
    updatedAt: Date.now(),
  });
  const months = types.flatMap((type) => {
    const dailyValues = generateDailyValues(type, fromDate, toDate);
    return buildHealthMonths({ linkId, type, source: 'healthConnect', dailyValues });
  });
  return seedDocuments([
    [`users/${clientId}/consents/${linkId}`, consent],
    ...months.map((month) => [`users/${clientId}/health/${month.id}`, month]),
  ]);
}
