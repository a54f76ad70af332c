import { getFirestore } from 'firebase-admin/firestore';
import { hashWithSecret } from '../hashes.js';

export function hashAddress(secret, address) {
  return hashWithSecret(secret, 'address', address);
}

export function hashCode(secret, email, code) {
  return hashWithSecret(secret, 'code', email, code);
}

/** An address has one document, so a new code supersedes the previous one. */
export function getSignInCodeRef(emailHash) {
  return getFirestore().doc(`signInCodes/${emailHash}`);
}
