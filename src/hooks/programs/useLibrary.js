import { summarizeProgram } from '@chalkpost/domain/editing/library';
import { removeById } from '@chalkpost/domain/editing/lists';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildLibraryQuery } from '../../services/queries/programs';
import { useUserId } from '../auth/useAccount';
import { usePagedQuery } from '../common/usePagedQuery';

const LIBRARY_QUERY_KEY = ['programLibrary'];
const STALE_TIME_MS = 5 * 60_000;

/** Pages through the library, last edited first. Only each program's summary stays in memory. */
export function useLibraryQuery() {
  const { database } = useServices();
  const source = buildLibraryQuery(useUserId());
  return usePagedQuery(source, {
    queryKey: LIBRARY_QUERY_KEY,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: true,
    async queryFn({ pageParam }) {
      const { documents, nextCursor } = await database.readPage(source, pageParam);
      return { documents: documents.map(summarizeProgram), nextCursor };
    },
  });
}

/**
 * Returns `updateLibrary(programId, summary)`, which applies a write to the loaded pages instead
 * of reading them again. A null `summary` removes the program.
 */
export function useLibraryUpdater() {
  const queryClient = useQueryClient();
  return (programId, summary) => {
    function updatePage(page, pageIndex) {
      const documents = removeById(page.documents, programId);
      return {
        ...page,
        documents: summary && pageIndex === 0 ? [summary, ...documents] : documents,
      };
    }
    queryClient.setQueryData(
      LIBRARY_QUERY_KEY,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
    // A read in progress would overwrite the update with the pages that it started from.
    if (queryClient.isFetching({ queryKey: LIBRARY_QUERY_KEY })) {
      queryClient.refetchQueries({ queryKey: LIBRARY_QUERY_KEY });
    }
  };
}
