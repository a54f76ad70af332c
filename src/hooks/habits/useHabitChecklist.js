import { formatDate } from '@chalkpost/domain/dates';
import { attachEntries, buildToggledEntries, getStreak } from '@chalkpost/domain/tracking/habits';
import { listEntryMonths, STREAK_ENTRY_COUNT } from '@chalkpost/domain/tracking/habitMonths';
import { keepNewestVersions } from '@chalkpost/domain/versions';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getDeviceTimeZone } from '../../services/DeviceService';
import { playTickHaptic } from '../../services/HapticsService';
import { useAccount } from '../auth/useAccount';
import { useLocalDocuments } from '../common/useLocalDocuments';
import { useOutbox } from '../common/useOutbox';
import { useMonthlyEntries } from './useMonthlyEntries';

/**
 * Returns `habits` with their entries, unsynced ones included, and their `streak`. Earlier months
 * are read only while a streak reaches into them.
 */
export function useTrackedHabits(habits, today) {
  const { linkId } = useAccount();
  const [monthCount, setMonthCount] = useState(1);
  const months = listEntryMonths(today, monthCount);
  const monthlyEntries = useMonthlyEntries(months);
  const storedEntries = useMemo(() => monthlyEntries.filter(Boolean).flat(), [monthlyEntries]);
  const localEntries = useLocalDocuments('habitEntry', linkId);
  // The list works before the stored entries have loaded, which offline they may never do.
  const loadedMonths = months.filter((month, index) => monthlyEntries[index]);
  const firstKnownDate = loadedMonths.at(-1)?.fromDate ?? today;

  const trackedHabits = useMemo(() => {
    const entries = keepNewestVersions([...storedEntries, ...localEntries], 'updatedAt');
    return attachEntries(habits, entries, getDeviceTimeZone()).map((habit) => ({
      ...habit,
      streak: getStreak(habit, today, firstKnownDate),
    }));
  }, [habits, storedEntries, localEntries, today, firstKnownDate]);

  const needsEarlierMonth =
    monthlyEntries.at(-1) !== undefined &&
    storedEntries.length < STREAK_ENTRY_COUNT &&
    trackedHabits.some(({ streak }) => streak.isLowerBound);
  if (needsEarlierMonth) setMonthCount(months.length + 1);

  return trackedHabits;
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
