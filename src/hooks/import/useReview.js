import { replayActions } from '@chalkpost/domain/review/actions';
import { useCallback, useMemo } from 'react';
import { createId } from '../../services/DeviceService';
import { useStoredState } from '../common/useStoredState';

/** Returns `[review, setReview]`. The review is null when none is in progress. */
export function useStoredReview() {
  return useStoredState('review');
}

/** Returns the current `program` and `flags` of the stored `review`, and the ways to change them. */
export function useReview(review) {
  const [, setReview] = useStoredReview();
  const { program, flags } = useMemo(() => replayActions(review), [review]);

  const dispatch = useCallback(
    (action) => setReview((current) => ({ ...current, actions: [...current.actions, action] })),
    [setReview],
  );

  return {
    program,
    flags,
    dispatch,
    convertNote: (note, changes) =>
      dispatch({ type: 'convertNote', note: { ...note, id: createId() }, changes }),
    undoAction: () =>
      setReview((current) => ({ ...current, actions: current.actions.slice(0, -1) })),
  };
}
