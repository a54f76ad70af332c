import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  deleteDocuments,
  getLinkRef,
  getProfileRef,
  listDocuments,
  readDocument,
} from '../database.js';
import { deactivateLink } from '../links/endLink.js';
import { PARTY_FIELDS } from '../links/parties.js';
import {
  buildInvitesQuery,
  buildLinksQuery,
  buildPushTokensQuery,
  buildRateLimitsQuery,
  buildReceiptsQuery,
  buildSentMessagesQuery,
} from '../queries.js';

const DELETED_USER_NAME = 'Deleted account';
const COACHING_COLLECTIONS = ['assignments', 'habits', 'templates'];

/** Makes a step that calls `action(link, userId, partyFields)` for each link of the user. */
function createLinkStep(action) {
  return async (userId) => {
    for (const partyFields of PARTY_FIELDS) {
      const links = await listDocuments(buildLinksQuery(partyFields.idField, userId));
      for (const link of links) await action(link, userId, partyFields);
    }
  };
}

/** The other party's messages are theirs, and stay. */
async function deleteLinkContent(link, userId) {
  const linkRef = getLinkRef(link.id);
  await deleteDocuments(buildSentMessagesQuery(link.id, userId));
  await linkRef.collection('reads').doc(userId).delete();
  await Promise.all(
    COACHING_COLLECTIONS.map((name) => deleteDocuments({ path: linkRef.collection(name).path })),
  );
  if (link.trainerId) await getProfileRef(link.trainerId).collection('notes').doc(link.id).delete();
}

/** Removes the user from the link, or deletes the link if the other party is deleted too. */
function anonymizeLink({ id: linkId }, userId, { idField, nameField }) {
  const linkRef = getLinkRef(linkId);
  return getFirestore().runTransaction(async (transaction) => {
    const link = await readDocument(linkRef, transaction);
    if (link?.[idField] !== userId) return;
    if (link.trainerId && link.clientId) {
      transaction.update(linkRef, { [idField]: null, [nameField]: DELETED_USER_NAME });
    } else {
      transaction.delete(linkRef);
    }
  });
}

/** Each step is idempotent, so an interrupted job is resumed by running all of them again. */
export const DELETION_STEPS = {
  deleteInvites: (userId) => deleteDocuments(buildInvitesQuery(userId)),
  deletePushTokens: (userId) => deleteDocuments(buildPushTokensQuery(userId)),
  endLinks: createLinkStep((link) => deactivateLink(link.id, Date.now())),
  deleteLinkContent: createLinkStep(deleteLinkContent),
  // The two steps above find links by the user id, which this one removes.
  anonymizeLinks: createLinkStep(anonymizeLink),
  deleteOwnDocuments: (userId) => getFirestore().recursiveDelete(getProfileRef(userId)),
  deleteReceipts: (userId) => deleteDocuments(buildReceiptsQuery(userId)),
  deleteRateLimits: (userId) => deleteDocuments(buildRateLimitsQuery(userId)),
  async deleteAuthUser(userId) {
    try {
      await getAuth().deleteUser(userId);
    } catch (error) {
      if (error.code !== 'auth/user-not-found') throw error;
    }
  },
};
