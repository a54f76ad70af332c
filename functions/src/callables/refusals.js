import { HttpsError } from 'firebase-functions/https';

const ERROR_CODES_BY_REASON = {
  'signed-out': 'unauthenticated',
  forbidden: 'permission-denied',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'mail-unavailable': 'unavailable',
  'store-unavailable': 'unavailable',
};

export function serializeRefusal({ reason, message, detail }) {
  return { reason, message, detail };
}

export function toHttpsError(refusal) {
  const code = ERROR_CODES_BY_REASON[refusal.reason] ?? 'failed-precondition';
  return new HttpsError(code, refusal.message, serializeRefusal(refusal));
}
