import { buildActiveLinksQuery } from '../../services/queries/links';
import { useAccount } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useClientLinkQuery } from '../links/useLinks';

/** Returns the number of unread messages across the user's active links. */
export function useUnreadCount() {
  const { id, role } = useAccount();
  const rosterSource = role === 'trainer' ? buildActiveLinksQuery(id) : null;
  const roster = useLiveQuery(rosterSource, { isPersisted: true }).data;
  const clientLink = useClientLinkQuery().data;
  const links = roster ?? [clientLink];
  return links.reduce((count, link) => count + (link?.summary?.unreadCounts[role] ?? 0), 0);
}
