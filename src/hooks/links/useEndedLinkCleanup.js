import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../auth/useAccount';
import { useActiveLinksQuery } from './useLinks';

const CHAT_COLLECTIONS = ['messages', 'reads'];

/** Returns the id of the link that must be active for `userId` to keep `source`, or undefined. */
function getRequiredLinkId(source, userId) {
  const [rootCollection, rootId, subcollection] = source?.path?.split('/') ?? [];
  if (rootCollection === 'links' && !CHAT_COLLECTIONS.includes(subcollection)) return rootId;
  if (rootCollection !== 'users' || rootId === userId) return undefined;
  return source.where?.find(([field]) => field === 'linkId')?.[2];
}

function selectIds(links) {
  return links.map(({ id }) => id);
}

/** Removes cached programs and client data from the device once their link has ended. */
export function useEndedLinkCleanup() {
  const { id: userId, role, linkId } = useAccount();
  const queryClient = useQueryClient();
  const rosterLinkIds = useActiveLinksQuery({ select: selectIds }).data;
  const activeLinkIds = useMemo(
    () => (role === 'client' ? [linkId] : rosterLinkIds),
    [role, linkId, rosterLinkIds],
  );

  useEffect(() => {
    if (!activeLinkIds) return;
    queryClient.removeQueries({
      type: 'inactive',
      predicate({ queryKey: [, source] }) {
        const requiredLinkId = getRequiredLinkId(source, userId);
        return requiredLinkId !== undefined && !activeLinkIds.includes(requiredLinkId);
      },
    });
  }, [queryClient, userId, activeLinkIds]);
}
