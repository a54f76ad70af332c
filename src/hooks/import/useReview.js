import { replayActions } from '@chalkpost/domain/review/actions';
import { useMemo } from 'react';
import { createId } from '../../services/DeviceService';
import { useStoredState } from '../common/useStoredState';

/** Returns `[review, setReview]`. The review is null when none is in progress. */
export function useStoredReview() {
  return useStoredState('review');
}

function createCommands(setReview) {
  const setActions = (getNext) =>
    setReview((review) => ({ ...review, actions: getNext(review.actions) }));
  const appendAction = (action) => setActions((actions) => [...actions, action]);
  return {
    resolveFlag: (flag, type, changes) => appendAction({ type, flagId: flag.id, changes }),
    editSlot: ({ originId }, changes) => appendAction({ type: 'editSlot', originId, changes }),
    editOwner: (owner, changes) => appendAction({ type: 'editOwner', ownerId: owner.id, changes }),
    convertNote: (note, changes) =>
      appendAction({ type: 'convertNote', note: { ...note, id: createId() }, changes }),
    removeNote: (note) => appendAction({ type: 'removeNote', note }),
    undoAction: () => setActions((actions) => actions.slice(0, -1)),
  };
}

/** Returns the current `program` and `flags` of the stored `review`, and `commands` to change it. */
export function useReview(review) {
  const [, setReview] = useStoredReview();
  const { program, flags } = useMemo(() => replayActions(review), [review]);
  const commands = useMemo(() => createCommands(setReview), [setReview]);
  return { program, flags, commands };
}
