import { formatDate } from '@chalkpost/domain/dates';
import { formatCount } from '@chalkpost/domain/format';
import { countStatuses, getPeriodNoun, listWeekStatuses } from '@chalkpost/domain/tracking/habits';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import StatusCells from './StatusCells';

function describeStatuses(habit, statuses) {
  const { doneCount, dueCount } = countStatuses(statuses);
  if (dueCount === 0) return 'Not due';
  const dueText = formatCount(dueCount, getPeriodNoun(habit));
  return habit.active ? `${doneCount} of ${dueText}` : dueText;
}

export default function HabitGridRow({ habit, weekStarts, today }) {
  const weeks = weekStarts.map((weekStart) => ({
    weekStart,
    statuses: listWeekStatuses(habit, weekStart, today),
  }));
  const name = habit.active ? habit.name : `${habit.name} (retired)`;
  const totalText = describeStatuses(
    habit,
    weeks.flatMap(({ statuses }) => statuses),
  );
  const weekTexts = weeks.map(
    ({ weekStart, statuses }) =>
      `Week of ${formatDate(weekStart, 'd MMMM')}: ${describeStatuses(habit, statuses)}`,
  );

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={[`${name}: ${totalText}`, ...weekTexts].join('. ')}
    >
      <Row justify="space-between" gap="xs" wrap>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" tone="secondary">
          {totalText}
        </AppText>
      </Row>
      <Row>
        {weeks.map(({ weekStart, statuses }) => (
          <StatusCells key={weekStart} statuses={statuses} />
        ))}
      </Row>
    </Column>
  );
}
