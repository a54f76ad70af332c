import { FORMAT_VERSION } from '@chalkpost/domain/limits';
import { getFirestore } from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 400;

export function getAccountRef(userId) {
  return getFirestore().doc(`accounts/${userId}`);
}

export function getProfileRef(userId) {
  return getFirestore().doc(`users/${userId}`);
}

export function getLinkRef(linkId) {
  return getFirestore().doc(`links/${linkId}`);
}

export function getInviteRef(code) {
  return getFirestore().doc(`invites/${code}`);
}

export function addFormatVersion(fields) {
  return { ...fields, formatVersion: FORMAT_VERSION };
}

/** Returns the fields and `id` of `snapshot`, or null if the document does not exist. */
export function toDocument(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export async function readDocument(ref, transaction) {
  return toDocument(await (transaction ? transaction.get(ref) : ref.get()));
}

/** Builds a Firestore query from one of the descriptions in queries.js. */
function buildQuery({ path, where = [], orderBy, limit, select }) {
  let query = getFirestore().collection(path);
  for (const filter of where) query = query.where(...filter);
  if (orderBy) query = query.orderBy(...orderBy);
  if (limit) query = query.limit(limit);
  if (select) query = query.select(...select);
  return query;
}

export async function listDocuments(description) {
  const { docs } = await buildQuery(description).get();
  return docs.map(toDocument);
}

export async function countDocuments(description) {
  const snapshot = await buildQuery(description).count().get();
  return snapshot.data().count;
}

export async function deleteDocuments(description) {
  const query = buildQuery({ ...description, limit: DELETE_BATCH_SIZE, select: [] });
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = getFirestore().batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
