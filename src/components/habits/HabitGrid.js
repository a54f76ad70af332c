import { formatDate } from '@chalkpost/domain/dates';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import HabitGridRow from './HabitGridRow';
import StatusCells from './StatusCells';

const STATUS_LABELS = { done: 'Done', missed: 'Missed', notDue: 'Not due' };

export default function HabitGrid({ habits, weekStarts, today }) {
  return (
    <Column gap="md">
      <Row aria-hidden>
        {weekStarts.map((weekStart) => (
          <AppText key={weekStart} variant="caption" tone="secondary" style={styles.weekLabel}>
            {formatDate(weekStart, 'd MMM')}
          </AppText>
        ))}
      </Row>
      {habits.map((habit) => (
        <HabitGridRow key={habit.id} habit={habit} weekStarts={weekStarts} today={today} />
      ))}
      <Row gap="md" wrap aria-hidden>
        {Object.entries(STATUS_LABELS).map(([status, label]) => (
          <Row key={status} gap="xs">
            <Row style={styles.legendCell}>
              <StatusCells statuses={[status]} height={12} />
            </Row>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekLabel: { flex: 1 },
  legendCell: { width: 12 },
});
