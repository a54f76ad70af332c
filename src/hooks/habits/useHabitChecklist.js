import { formatDate } from '@chalkpost/domain/dates';
import {
  attachEntries,
  buildToggledEntries,
  getFirstKnownDate,
  getStreak,
} from '@chalkpost/domain/tracking/habits';
import { keepNewestVersions } from '@chalkpost/domain/versions';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';
import { playTickHaptic } from '../../services/HapticsService';
import { buildRecentEntriesQuery } from '../../services/queries/tracking';
import { useAccount } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLocalDocuments } from '../common/useLocalDocuments';
import { useOutbox } from '../common/useOutbox';

/** Returns `habits` with their entries, unsynced ones included, and their `streak`. */
export function useTrackedHabits(habits, today) {
  const { id: userId, linkId } = useAccount();
  const { data: storedEntries } = useLiveQuery(buildRecentEntriesQuery(userId, linkId), {
    isPersisted: true,
  });
  const localEntries = useLocalDocuments('habitEntry', linkId);

  return useMemo(() => {
    // The list works before the stored entries have loaded, which offline they may never do.
    const firstKnownDate = storedEntries ? getFirstKnownDate(storedEntries) : today;
    const entries = keepNewestVersions([...(storedEntries ?? []), ...localEntries], 'updatedAt');
    return attachEntries(habits, entries, getDeviceTimeZone()).map((habit) => ({
      ...habit,
      streak: getStreak(habit, today, firstKnownDate),
    }));
  }, [habits, storedEntries, localEntries, today]);
}

/** Returns a mutation that takes `{ habit, date }`, where `habit` is from useTrackedHabits. */
export function useToggleHabit() {
  const { linkId } = useAccount();
  const outbox = useOutbox();
  return useMutation({
    async mutationFn({ habit, date }) {
      for (const entry of buildToggledEntries({ habit, linkId, date, now: Date.now() })) {
        const label = `${habit.name}, ${formatDate(entry.date)}: ${entry.done ? 'done' : 'not done'}`;
        await outbox.enqueue({ kind: 'habitEntry', id: entry.id, payload: entry, label });
        if (entry.done) playTickHaptic();
      }
    },
  });
}
