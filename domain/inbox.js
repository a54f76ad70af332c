import { sortByClientName } from './roster.js';
import { matchesQuery } from './search.js';

function getLastSentAt(link) {
  return link.summary.lastMessage?.sentAt ?? 0;
}

export function hasUnreadMessages(link) {
  return link.summary.unreadCounts.trainer > 0;
}

/** Lists a trainer's matching `links`, newest message first; those with none follow by name. */
export function listInboxLinks(links, { searchText, isUnreadOnly }) {
  return sortByClientName(links)
    .filter((link) => !isUnreadOnly || hasUnreadMessages(link))
    .filter(({ clientName }) => matchesQuery([clientName], searchText))
    .sort((left, right) => getLastSentAt(right) - getLastSentAt(left));
}
