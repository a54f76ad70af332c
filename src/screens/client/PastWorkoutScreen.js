import { formatDate } from '@chalkpost/domain/dates';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import SessionBoundary from './workout/SessionBoundary';
import SessionReport from './workout/SessionReport';

export default function PastWorkoutScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const resumeButton = (
    <Button label="Resume" onPress={() => navigation.replace('Workout', { sessionId })} />
  );
  return (
    <SessionBoundary sessionId={sessionId}>
      {(session) => (
        <Screen
          title={session.dayName}
          subtitle={formatDate(session.date, 'EEEE d MMMM yyyy')}
          footer={session.completedAt === null && resumeButton}
        >
          <SessionReport session={session} />
        </Screen>
      )}
    </SessionBoundary>
  );
}
