import { getWeekStart } from '@chalkpost/domain/dates';
import {
  formatStreakCount,
  getPeriodNoun,
  isHabitDone,
  listWeekStatuses,
} from '@chalkpost/domain/tracking/habits';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import StatusCells from './StatusCells';

function describeStreak(habit) {
  const noun = getPeriodNoun(habit);
  return habit.streak.count > 0
    ? `${formatStreakCount(habit.streak)} ${noun} streak`
    : `Once a ${noun}`;
}

/** One checkbox, for `habit` on `date`, with its streak and that week's ticks. */
export default function HabitCard({ habit, date, today, onToggle }) {
  const isDone = isHabitDone(habit, date);
  return (
    <Card
      role="checkbox"
      aria-checked={isDone}
      borderTone={isDone ? 'fill' : 'border'}
      onPress={onToggle}
    >
      <Row gap="md">
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isDone ? 'primary' : 'outline'}
          size={36}
        />
        <Column gap="xs" flex={1}>
          <AppText variant="heading">{habit.name}</AppText>
          <Row justify="space-between" wrap>
            <Row gap="xs">
              {habit.streak.count > 0 && <Icon name="flame" size={16} tone="warning" />}
              <AppText variant="small" tone="secondary">
                {describeStreak(habit)}
              </AppText>
            </Row>
            {habit.frequency === 'daily' && (
              <Row style={styles.week}>
                <StatusCells
                  statuses={listWeekStatuses(habit, getWeekStart(date), today)}
                  height={12}
                />
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { width: 96 },
});
