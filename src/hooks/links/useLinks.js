import {
  buildActiveLinksQuery,
  buildAssignmentQuery,
  buildInvitesQuery,
  buildLinkQuery,
} from '../../services/queries/links';
import { useAccount, useUserId } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';

export function useLinkQuery(linkId) {
  const isPersisted = useAccount().linkId === linkId;
  return useLiveQuery(linkId ? buildLinkQuery(linkId) : null, { isPersisted });
}

/** The signed-in client's current link. The query is disabled while the account has no `linkId`. */
export function useClientLinkQuery() {
  return useLinkQuery(useAccount().linkId);
}

/** The signed-in trainer's active links: the roster, in one listener. Disabled for a client. */
export function useActiveLinksQuery(options) {
  const { id, role } = useAccount();
  const source = role === 'trainer' ? buildActiveLinksQuery(id) : null;
  return useLiveQuery(source, { isPersisted: true, ...options });
}

/** Returns the trainer's unexpired invites, newest first. Each holds a seat. */
export function useOpenInvites() {
  const { data: invites } = useLiveQuery(buildInvitesQuery(useUserId()), { isPersisted: true });
  const now = useNow();
  return (invites ?? [])
    .filter(({ expiresAt }) => expiresAt > now)
    .sort((left, right) => right.createdAt - left.createdAt);
}

export function useAssignmentQuery(linkId, assignmentId, options) {
  const source = linkId && assignmentId ? buildAssignmentQuery(linkId, assignmentId) : null;
  return useLiveQuery(source, options);
}
