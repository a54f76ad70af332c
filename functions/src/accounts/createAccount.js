import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { addFormatVersion, getAccountRef, getProfileRef, listDocuments } from '../database.js';
import { buildAccountByEmailQuery } from '../queries.js';
import { buildProfile } from './profiles.js';

/**
 * An Auth user that already holds `email` is replaced, never adopted. It is left from an
 * interrupted sign-up or deletion, or was registered by somebody who does not own the address.
 */
async function createAuthUser(email) {
  const { users } = await getAuth().getUsers([{ email }]);
  await Promise.all(users.map(({ uid }) => getAuth().deleteUser(uid)));
  return getAuth().createUser({ email, emailVerified: true });
}

/** Returns the user id of the verified address `email`. */
export async function findOrCreateAccount(email, now) {
  const [account] = await listDocuments(buildAccountByEmailQuery(email));
  if (account) return account.id;

  const { uid } = await createAuthUser(email);
  await getFirestore()
    .batch()
    .create(getAccountRef(uid), addFormatVersion({ email, role: null, createdAt: now }))
    .create(getProfileRef(uid), buildProfile())
    .commit();
  return uid;
}
