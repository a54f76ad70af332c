import { formatDate } from '@chalkpost/domain/dates';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import IconTile from '../../components/common/IconTile';
import Screen from '../../components/common/Screen';
import { openTab } from '../../utils/navigation';
import SessionBoundary from './workout/SessionBoundary';
import SessionReport from './workout/SessionReport';

export default function WorkoutSummaryScreen({ navigation, route }) {
  const footer = <Button label="Done" onPress={() => openTab(navigation, 'Today')} />;
  return (
    <SessionBoundary sessionId={route.params.sessionId}>
      {(session) => (
        <Screen title="Summary" subtitle={formatDate(session.date, 'EEEE d MMMM')} footer={footer}>
          <Column align="center" gap="xs">
            <IconTile icon="checkmark-done" tone="success" size={72} />
            <AppText variant="title" align="center" role="heading" aria-level={2}>
              Workout complete
            </AppText>
            <AppText tone="secondary" align="center">
              {session.dayName}
            </AppText>
          </Column>
          <SessionReport session={session} />
        </Screen>
      )}
    </SessionBoundary>
  );
}
