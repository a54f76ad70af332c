import assert from 'node:assert/strict';
import { auth, firestore } from '../../../dev/admin.js';

/** Reads every root collection of the product, and every one under the given users and links. */
export async function scanDatabase(...linkedUsers) {
  const parents = linkedUsers
    .flatMap(({ trainerId, clientId, linkId }) => [
      `users/${trainerId}`,
      `users/${clientId}`,
      `links/${linkId}`,
    ])
    .map((path) => firestore.doc(path));
  const collections = await Promise.all(
    [firestore, ...parents].map((parent) => parent.listCollections()),
  );
  const productCollections = collections.flat().filter(({ id }) => !id.startsWith('dev'));
  const snapshots = await Promise.all(productCollections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() }));
}

export function findPathsMentioning(text, documents) {
  return documents
    .filter((document) => JSON.stringify(document).includes(text))
    .map(({ path }) => path);
}

export async function assertNothingRemains(userId, documents) {
  assert.deepEqual(findPathsMentioning(userId, documents), []);
  await assert.rejects(auth.getUser(userId), { code: 'auth/user-not-found' });
}
