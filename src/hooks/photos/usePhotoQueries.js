import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { applyPhotoItems } from '@chalkpost/domain/tracking/photos';
import { useState } from 'react';
import { buildPhotosInRangeQuery, buildPhotosQuery } from '../../services/queries/tracking';
import { useLiveQuery } from '../common/useLiveQuery';
import { useOutboxItems } from '../common/useOutbox';
import { usePagedQuery } from '../common/usePagedQuery';

const FIRST_PAGE_SIZE = 12;
const LATER_PAGE_SIZE = 36;

function usePhotoItems() {
  return useOutboxItems(({ kind }) => kind === 'photo');
}

/** A client's photos, newest first. The first page is live; older ones are read on request. */
export function usePhotoPages(clientId, linkId) {
  const items = usePhotoItems();
  const [isExpanded, setIsExpanded] = useState(false);
  const firstPageQuery = useLiveQuery(buildPhotosQuery(clientId, linkId, FIRST_PAGE_SIZE));
  // These pages start at the newest photo too, so a new upload leaves no gap after the live page.
  const pagesQuery = usePagedQuery(
    isExpanded ? buildPhotosQuery(clientId, linkId, LATER_PAGE_SIZE) : null,
  );

  const firstPage = firstPageQuery.data ?? [];
  const earlierPhotos = (pagesQuery.data ?? []).filter(
    ({ takenAt }) => takenAt <= firstPage.at(-1)?.takenAt,
  );
  return {
    firstPageQuery,
    photos: applyPhotoItems([...firstPage, ...earlierPhotos], items),
    olderPagesQuery: {
      error: pagesQuery.error,
      isFetching: pagesQuery.isFetching,
      isPaused: pagesQuery.isPaused,
      hasNextPage: pagesQuery.data ? pagesQuery.hasNextPage : firstPage.length === FIRST_PAGE_SIZE,
      fetchNextPage: () => (isExpanded ? pagesQuery.fetchNextPage() : setIsExpanded(true)),
    },
  };
}

// The rules deny a coach's read by id of a photo that is missing, so the week is queried instead.
function buildWeekPhotosQuery(clientId, { linkId, weekStart }) {
  const utcWeekStart = Date.parse(weekStart);
  // A day on each side covers every time zone.
  return buildPhotosInRangeQuery(
    clientId,
    linkId,
    utcWeekStart - MS_PER_DAY,
    utcWeekStart + 8 * MS_PER_DAY,
  );
}

/** Returns the existing photos of `checkIn`, which may be null. One not yet loaded is only `{ id }`. */
export function useCheckInPhotos(clientId, checkIn) {
  const items = usePhotoItems();
  const photoIds = checkIn?.photoIds ?? [];
  const source = photoIds.length > 0 ? buildWeekPhotosQuery(clientId, checkIn) : null;
  // A cached result could lack a photo that has been uploaded since, which would look deleted.
  const { data: storedPhotos } = useLiveQuery(source, { gcTime: 0 });
  const photos = applyPhotoItems(storedPhotos ?? photoIds.map((id) => ({ id })), items);
  return photoIds.flatMap((photoId) => photos.filter(({ id }) => id === photoId));
}
