import { matchesQuery } from '@chalkpost/domain/search';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useLibraryQuery } from './useLibrary';

const MIN_MATCH_COUNT = 10;

/** Returns the library's query and the summaries whose title or exercises match `searchText`. */
export function useLibrarySearch(searchText) {
  const navigation = useNavigation();
  const query = useLibraryQuery();
  const { data, hasNextPage, fetchStatus, isError, isStale, fetchNextPage, refetch } = query;
  const matches = useMemo(
    () =>
      (data ?? []).filter(({ title, exerciseNames }) =>
        matchesQuery([title, ...exerciseNames], searchText),
      ),
    [data, searchText],
  );

  // Firestore has no text search, so older pages are read until the matches fill the screen.
  const canLoadMore = hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (canLoadMore && matches.length < MIN_MATCH_COUNT) fetchNextPage();
  }, [canLoadMore, matches, fetchNextPage]);

  // The tab stays mounted, and another device may have changed the library.
  useEffect(
    () => (isStale ? navigation.addListener('focus', () => refetch()) : undefined),
    [navigation, isStale, refetch],
  );

  return { query, matches, canLoadMore };
}
