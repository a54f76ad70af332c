import { getFirestore } from 'firebase-admin/firestore';
import { addFormatVersion, listDocuments, readDocument } from '../database.js';
import { hashToId } from '../hashes.js';
import { buildPushTokensQuery } from '../queries.js';

const MAX_TOKENS_PER_USER = 10;

/** The id depends on the token alone, so registering it takes it from its previous owner. */
function getTokenRef(token) {
  return getFirestore().doc(`pushTokens/${hashToId(token)}`);
}

/** Lists `{ token, platform }` for each device of the user, newest first. */
export async function listPushTokens(userId) {
  const devices = await listDocuments(buildPushTokensQuery(userId));
  return devices
    .sort((left, right) => right.registeredAt - left.registeredAt)
    .map(({ token, platform }) => ({ token, platform }));
}

export function removePushToken(userId, token) {
  return getFirestore().runTransaction(async (transaction) => {
    const device = await readDocument(getTokenRef(token), transaction);
    if (device?.userId === userId) transaction.delete(getTokenRef(token));
  });
}

export async function registerPushToken({ token, platform }, { account, now }) {
  await getTokenRef(token).set(
    addFormatVersion({ userId: account.id, token, platform, registeredAt: now }),
  );
  const oldestDevices = (await listPushTokens(account.id)).slice(MAX_TOKENS_PER_USER);
  await Promise.all(oldestDevices.map((device) => removePushToken(account.id, device.token)));
  return {};
}

export async function unregisterPushToken({ token }, { account }) {
  await removePushToken(account.id, token);
  return {};
}
