import { useAccount } from '../auth/useAccount';
import { useActiveLinksQuery, useClientLinkQuery } from '../links/useLinks';

/** Returns the number of unread messages across the user's active links. */
export function useUnreadCount() {
  const { role } = useAccount();
  const roster = useActiveLinksQuery().data;
  const clientLink = useClientLinkQuery().data;
  const links = roster ?? [clientLink];
  return links.reduce((count, link) => count + (link?.summary?.unreadCounts[role] ?? 0), 0);
}
