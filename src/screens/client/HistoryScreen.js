import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import SessionOverview from '../../components/workout/SessionOverview';
import { useToday } from '../../hooks/common/useNow';
import { useUnits } from '../../hooks/workout/useUnits';
import SessionList from './progress/SessionList';

export default function HistoryScreen({ navigation }) {
  const units = useUnits();
  const today = useToday();

  function renderSession(session) {
    return (
      <Card onPress={() => navigation.navigate('PastWorkout', { sessionId: session.id })}>
        <SessionOverview session={session} units={units} today={today} icon="chevron-forward" />
      </Card>
    );
  }

  return (
    <Screen title="History" isScrollable={false}>
      <SessionList
        emptyMessage="Start a workout from Today, and it will be listed here."
        renderSession={renderSession}
      />
    </Screen>
  );
}
