import { useAccount } from '../hooks/auth/useAccount';
import { useTimeZoneSync } from '../hooks/auth/useTimeZoneSync';
import { useNotifications } from '../hooks/chat/useNotifications';
import { useEntryCacheSync } from '../hooks/habits/useEntryCacheSync';
import { useOwnHabitsQuery } from '../hooks/habits/useHabitQueries';
import { useHealthSync } from '../hooks/health/useHealthSync';
import { usePendingImport } from '../hooks/import/usePendingImport';
import { useEndedLinkCleanup } from '../hooks/links/useEndedLinkCleanup';
import { useSubscriptionSync } from '../hooks/plans/useBilling';

function ClientTasks() {
  useTimeZoneSync();
  useHealthSync();
  // Caches the habits, so that their tab works offline even if it has never been opened.
  useOwnHabitsQuery();
  useEntryCacheSync();
  return null;
}

/** Runs the effects that last as long as a user with a role is signed in. */
export default function BackgroundTasks({ navigation }) {
  const { role } = useAccount();
  useEndedLinkCleanup();
  useSubscriptionSync();
  useNotifications(navigation);
  usePendingImport(navigation);
  return role === 'client' ? <ClientTasks /> : null;
}
