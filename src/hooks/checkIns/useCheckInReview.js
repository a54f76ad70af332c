import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildReadCursorsQuery } from '../../services/queries/chat';
import { buildCheckInsQuery, buildTemplateQuery } from '../../services/queries/tracking';
import { useLiveQuery } from '../common/useLiveQuery';

export function useTemplateQuery(linkId, options) {
  return useLiveQuery(linkId ? buildTemplateQuery(linkId) : null, options);
}

/** A check-in and the one before it: the newest, or that of `weekStart` if given. */
export function useCheckInPairQuery(link, weekStart) {
  const source = buildCheckInsQuery(link.clientId, link.id, 2, weekStart);
  return useLiveQuery(source, { placeholderData: keepPreviousData });
}

/** Returns a mutation that takes a check-in and clears "Check-in waiting" from the roster. */
export function useMarkCheckInReviewed(link) {
  const { database } = useServices();
  return useMutation({
    mutationFn({ submittedAt }) {
      const cursor = { readAt: Date.now(), checkInCursor: submittedAt };
      const path = `${buildReadCursorsQuery(link.id).path}/${link.trainerId}`;
      return database.write(path, cursor, { merge: true });
    },
  });
}
