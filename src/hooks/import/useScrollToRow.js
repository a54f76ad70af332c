import { useEffect, useRef, useState } from 'react';

const RETRY_DELAY_MS = 50;

/**
 * Scrolls a FlatList whose rows have unknown heights, after the next render. Returns
 * `{ scrollToRow(index), listProps }`.
 */
export function useScrollToRow(rowCount) {
  const listRef = useRef(null);
  const [request, setRequest] = useState(null);

  useEffect(() => {
    if (!request || request.index >= rowCount) return undefined;
    const timer = setTimeout(() => {
      setRequest(null);
      listRef.current.scrollToIndex({ index: request.index, viewPosition: 0.3, animated: false });
    }, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, rowCount]);

  // A row that was never rendered has no offset: scrolling towards it renders the next batch.
  function handleScrollFailure({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setRequest({ index });
  }

  return {
    scrollToRow: (index) => setRequest({ index }),
    listProps: { ref: listRef, onScrollToIndexFailed: handleScrollFailure },
  };
}
