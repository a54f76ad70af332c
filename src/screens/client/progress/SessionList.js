import { FlatList } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import PagingFooter from '../../../components/common/PagingFooter';
import QueryBoundary from '../../../components/common/QueryBoundary';
import { getContentStyle } from '../../../components/common/Screen';
import { useSessionHistory } from '../../../hooks/workout/useSessionQueries';

/** The paged list of `renderSession(session, index)`. `link` is given by a coach. */
export default function SessionList({ link, header, emptyMessage, renderSession }) {
  const { query, pager } = useSessionHistory(link);
  return (
    <QueryBoundary queries={[query]}>
      {(sessions) => (
        <FlatList
          data={sessions}
          renderItem={({ item, index }) => renderSession(item, index)}
          contentContainerStyle={getContentStyle()}
          ListHeaderComponent={sessions.length > 0 ? header : null}
          ListFooterComponent={<PagingFooter query={pager} pluralNoun="workouts" />}
          ListEmptyComponent={
            <EmptyState icon="barbell-outline" title="No workouts yet" message={emptyMessage} />
          }
        />
      )}
    </QueryBoundary>
  );
}
