import Button from './Button';
import Column from './Column';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';

/** The end of a list: the state of the next page of the infinite `query`. `pluralNoun` names its items. */
export default function PagingFooter({ query, pluralNoun }) {
  if (query.hasNextPage && query.isPaused) {
    return (
      <Notice tone="warning" title={`Older ${pluralNoun} will load when you have a connection`} />
    );
  }
  return (
    <Column>
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          label={`Show older ${pluralNoun}`}
          variant="text"
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
