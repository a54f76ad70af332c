import { describeError } from '../../utils/errors';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/**
 * Renders `children(...data)` once every react-query result in `queries` has data, and until then
 * the loading, offline or error state. Cached data takes precedence over an error.
 */
export default function QueryBoundary({ queries, children }) {
  const unloadedQueries = queries.filter((query) => query.data === undefined);
  if (unloadedQueries.length === 0) return children(...queries.map((query) => query.data));

  if (unloadedQueries.some((query) => query.isPaused)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message="This will load as soon as you have a connection."
      />
    );
  }

  const failedQueries = unloadedQueries.filter((query) => query.error && !query.isFetching);
  if (failedQueries.length === 0) return <LoadingState />;

  const { message, detail } = describeError(failedQueries[0].error);
  const handleRetry = () => failedQueries.forEach((query) => query.refetch());
  return (
    <ErrorState
      title={message}
      message={detail}
      action={{ label: 'Try again', onPress: handleRetry }}
    />
  );
}
