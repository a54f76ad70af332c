import { useIsFocused, useNavigation } from '@react-navigation/native';
import EmptyState from '../../../components/common/EmptyState';
import QueryBoundary from '../../../components/common/QueryBoundary';
import Screen from '../../../components/common/Screen';
import { useSessionQuery } from '../../../hooks/workout/useSessionQueries';
import { openTab } from '../../../utils/navigation';

/** Renders the screen `children(session)`, or one that says why the session is unavailable. */
export default function SessionBoundary({ sessionId, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useSessionQuery(sessionId);
  if (query.data) return children(query.data);
  // A discarded session disappears while its screen is still sliding out.
  if (!isFocused) return <Screen />;
  return (
    <Screen title="Workout">
      <QueryBoundary queries={[query]}>
        {() => (
          <EmptyState
            icon="barbell-outline"
            title="Workout not found"
            message="Nothing has been logged for this workout."
            action={{ label: 'Go to Today', onPress: () => openTab(navigation, 'Today') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
