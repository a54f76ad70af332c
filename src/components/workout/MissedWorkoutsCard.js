import { formatRelativeDate } from '@chalkpost/domain/dates';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function MissedWorkoutsCard({ workouts, today, onSelectDate }) {
  if (workouts.length === 0) return null;
  return (
    <Card gap="none">
      {workouts.map(({ key, name, date }) => (
        <ListRow
          key={key}
          icon="refresh"
          tone="warning"
          title={`Catch up: ${name}`}
          subtitle={`Missed · ${formatRelativeDate(date, today)}`}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </Card>
  );
}
