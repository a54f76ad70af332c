import { buildCalendar } from '@chalkpost/domain/workout/calendar';
import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import { useAccount } from '../../hooks/auth/useAccount';
import { useToday } from '../../hooks/common/useNow';
import { useClientLinkQuery } from '../../hooks/links/useLinks';
import { useKnownSessions } from '../../hooks/workout/useSessionQueries';
import TodayAgenda from './today/TodayAgenda';
import TodayFrame from './today/TodayFrame';

export default function TodayScreen({ navigation }) {
  const { linkId } = useAccount();
  const linkQuery = useClientLinkQuery();
  const sessions = useKnownSessions();
  const today = useToday();
  const link = linkQuery.data;

  if (link?.status === 'active') {
    // The key resets the selected day at midnight.
    return (
      <TodayAgenda
        key={today}
        calendar={buildCalendar(link, sessions, today)}
        trainerName={link.trainerName}
        timeZone={link.summary.timeZone}
      />
    );
  }

  const unlinkedState = (
    <EmptyState
      icon="key-outline"
      title="You have no trainer"
      message="Enter a trainer's invite code to get a program. Your history stays under Progress."
      action={{ label: 'Enter invite code', onPress: () => navigation.navigate('JoinTrainer') }}
    />
  );
  return (
    <TodayFrame>
      {linkId ? (
        <QueryBoundary queries={[linkQuery]}>{() => unlinkedState}</QueryBoundary>
      ) : (
        unlinkedState
      )}
    </TodayFrame>
  );
}
