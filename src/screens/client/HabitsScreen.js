import CheckInCard from '../../components/checkIns/CheckInCard';
import Column from '../../components/common/Column';
import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import PhotosLinkCard from '../../components/photos/PhotosLinkCard';
import { useAccount } from '../../hooks/auth/useAccount';
import { useCheckInWeek } from '../../hooks/checkIns/useCheckInWeek';
import { useOwnHabitsQuery } from '../../hooks/habits/useHabitQueries';
import HabitChecklist from './habits/HabitChecklist';
import NoTrainerState from './habits/NoTrainerState';

function renderHabits(habits) {
  if (habits.length > 0) return <HabitChecklist habits={habits} />;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="No habits yet"
      message="When your trainer sets one, you'll tick it off here. You can check in meanwhile."
    />
  );
}

export default function HabitsScreen({ navigation }) {
  const { linkId } = useAccount();
  const habitsQuery = useOwnHabitsQuery();
  const { week } = useCheckInWeek();

  return (
    <Screen title="Habits">
      {linkId ? (
        <QueryBoundary queries={[habitsQuery]}>{renderHabits}</QueryBoundary>
      ) : (
        <NoTrainerState message="Your trainer sets your habits and your weekly check-in." />
      )}
      <Column>
        {week && (
          <>
            <SectionTitle title="Check-in" />
            <CheckInCard week={week} onPress={() => navigation.navigate('CheckIn')} />
          </>
        )}
        <PhotosLinkCard />
      </Column>
    </Screen>
  );
}
