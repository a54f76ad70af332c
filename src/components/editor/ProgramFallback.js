import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import Screen from '../common/Screen';

/** The screen of a program that is loading, failed to load or does not exist. */
export default function ProgramFallback({ title, queries, onOpenLibrary }) {
  return (
    <Screen title={title}>
      <QueryBoundary queries={queries}>
        {() => (
          <EmptyState
            icon="barbell-outline"
            title="This program isn't in your library"
            message="It may have been deleted, or belong to another account."
            action={{ label: 'Open Programs', onPress: onOpenLibrary }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
