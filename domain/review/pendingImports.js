import { MS_PER_DAY } from '../dates.js';

const SHARE_LINK_PATTERN = /^(?:chalkpost:\/\/\/?|https?:\/\/[^/]+\/)share\/?\?(.*)$/;

/** Returns the text of a `chalkpost://share?text=…` link or its web form, or null. */
export function getSharedText(url) {
  // `parse` of expo-linking decodes a value twice, which fails on text such as "75%".
  const queryString = url?.match(SHARE_LINK_PATTERN)?.[1];
  return queryString ? new URLSearchParams(queryString).get('text') : null;
}

/**
 * Gives `userId` the PendingImports that arrived while nobody was signed in. After a day, whoever
 * signs in can no longer be taken for the person who shared the text.
 */
export function claimPendingImports(unclaimedImports, userId, now) {
  return unclaimedImports
    .filter(({ receivedAt }) => now - receivedAt < MS_PER_DAY)
    .map((pendingImport) => ({ ...pendingImport, userId }));
}
