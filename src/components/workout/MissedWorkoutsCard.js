import { formatRelativeDate } from '@chalkpost/domain/dates';
import { MARK_STYLES } from '../../constants/statusStyles';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function MissedWorkoutsCard({ workouts, today, onSelectDate }) {
  if (workouts.length === 0) return null;
  return (
    <Card gap="none">
      {workouts.map(({ key, name, date, mark }) => (
        <ListRow
          key={key}
          icon="refresh"
          tone="warning"
          title={`${mark === 'unfinished' ? 'Continue' : 'Catch up'}: ${name}`}
          subtitle={`${MARK_STYLES[mark].label} · ${formatRelativeDate(date, today)}`}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </Card>
  );
}
