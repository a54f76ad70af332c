import { toDateString } from '@chalkpost/domain/dates';
import { createSession, listLoggedSets } from '@chalkpost/domain/sessions';
import { listFirstChanges } from '@chalkpost/domain/workout/changes';
import { mergeSessionList } from '@chalkpost/domain/workout/merge';
import { isInProgress } from '@chalkpost/domain/workout/totals';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { createSessionItem } from '../../services/senders/sessionSender';
import { useNow } from '../common/useNow';
import { useOutbox, useOutboxItems } from '../common/useOutbox';
import { useStoredState } from '../common/useStoredState';

const ignoreChange = () => true;

function readClock() {
  const now = Date.now();
  return { now, today: toDateString(new Date(now)) };
}

function selectPatches({ outbox }) {
  return outbox
    .filter(({ kind, syncState }) => kind === 'session' && syncState !== 'refused')
    .map(({ payload }) => payload);
}

/** A started session stays out of the outbox until its first change, so opening one logs nothing. */
function useUnchangedSession() {
  return useStoredState('unchangedSession');
}

/** Returns `storedSessions`, which may be undefined, with this device's changes, newest first. */
export function useMergedSessions(storedSessions) {
  // The screens behind Workout catch up when they regain focus, not on every tick.
  const patches = useSelector(selectPatches, useIsFocused() ? shallowEqual : ignoreChange);
  const [unchangedSession] = useUnchangedSession();
  const now = useNow();
  const startedSession =
    unchangedSession && isInProgress(unchangedSession, now) ? unchangedSession : null;
  return useMemo(
    () =>
      mergeSessionList(
        storedSessions ?? [],
        startedSession ? [...patches, startedSession] : patches,
      ),
    [storedSessions, patches, startedSession],
  );
}

/** Counts the sets that are not on the server yet, or returns 0 unless `isDelayed`. */
export function useWaitingSetCount(isDelayed) {
  const isWaitingSet = ({ kind, syncState, payload }) =>
    kind === 'session' && syncState === 'pending' && listLoggedSets(payload).length > 0;
  return useOutboxItems((item) => isDelayed && isWaitingSet(item)).length;
}

export function useSessionWriter() {
  const outbox = useOutbox();
  const [unchangedSession, setUnchangedSession] = useUnchangedSession();
  return {
    unchangedSessionId: unchangedSession?.id ?? null,

    startSession({ linkId, workout, assignment }) {
      setUnchangedSession(createSession({ linkId, workout, assignment, ...readClock() }));
    },

    discardUnchangedSession: () => setUnchangedSession(null),

    /** Resolves once `change` (domain/workout/changes.js) is stored on the device. */
    async saveChange(change) {
      if (unchangedSession?.id !== change.patch.id) {
        await outbox.enqueue(createSessionItem(change));
        return;
      }
      for (const firstChange of listFirstChanges(unchangedSession, change, readClock())) {
        await outbox.enqueue(createSessionItem(firstChange));
      }
      setUnchangedSession(null, { isRenderDeferred: true });
    },
  };
}
