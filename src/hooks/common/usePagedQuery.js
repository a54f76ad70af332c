import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

function joinPages({ pages }) {
  return pages.flatMap((page) => page.documents);
}

/** Reads `source` one `source.limit` at a time. `data` is all the documents read so far. */
export function usePagedQuery(source, options) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['paged', source],
    enabled: source !== null,
    queryFn: ({ pageParam }) => database.readPage(source, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    // A cached query would read all of its pages again when its screen reopens.
    gcTime: 0,
    refetchOnWindowFocus: false,
    ...options,
  });
}
