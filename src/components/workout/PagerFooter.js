import Button from '../common/Button';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';

/** `pager` is that of useSessionHistory. */
export default function PagerFooter({ label, pager: { hasMore, isLoading, error, loadMore } }) {
  if (!hasMore) return null;
  return (
    <Column>
      <ErrorNotice error={error} />
      <Button label={label} variant="tonal" isLoading={isLoading} onPress={loadMore} />
    </Column>
  );
}
