import { HEALTH_TYPES } from './health.js';

export function listSharedTypes(consent) {
  return HEALTH_TYPES.filter((type) => consent?.[type]);
}

/**
 * Returns the HealthConsent after a change. `consent` may be null. A withdrawal always applies. A
 * grant that is older than `consent` does not, since it could undo a withdrawal on another device.
 */
export function applyConsentChange(consent, { linkId, types, isShared, updatedAt }) {
  if (isShared && consent && updatedAt <= consent.updatedAt) return consent;
  const switches = HEALTH_TYPES.map((type) => [
    type,
    types.includes(type) ? isShared : Boolean(consent?.[type]),
  ]);
  return {
    linkId,
    ...Object.fromEntries(switches),
    updatedAt: Math.max(updatedAt, consent?.updatedAt ?? 0),
  };
}
