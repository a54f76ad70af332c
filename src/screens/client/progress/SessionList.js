import { FlatList } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import QueryBoundary from '../../../components/common/QueryBoundary';
import { getContentStyle } from '../../../components/common/Screen';
import PagerFooter from '../../../components/workout/PagerFooter';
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
          ListFooterComponent={<PagerFooter label="Show older workouts" pager={pager} />}
          ListEmptyComponent={
            <EmptyState icon="barbell-outline" title="No workouts yet" message={emptyMessage} />
          }
        />
      )}
    </QueryBoundary>
  );
}
