import Button from '../common/Button';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** The end of the list: the state of the next page of the infinite `query`. */
export default function LibraryFooter({ query }) {
  if (query.hasNextPage && query.isPaused) {
    return <Notice tone="warning" title="Older programs will load when you have a connection" />;
  }
  return (
    <Column>
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          label="Show older programs"
          variant="text"
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
