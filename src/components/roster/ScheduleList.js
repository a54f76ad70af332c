import { formatRelativeDate } from '@chalkpost/domain/dates';
import { MARK_STYLES } from '../../constants/statusStyles';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';

export default function ScheduleList({ workouts, today }) {
  if (workouts.length === 0) {
    return (
      <AppText tone="secondary" align="center">
        No workouts in this week
      </AppText>
    );
  }
  return (
    <Column gap="none" role="list" aria-label="Schedule">
      {workouts.map(({ key, date, name, mark }) => (
        <ListRow
          key={`${key}_${date}`}
          role="listitem"
          accessible
          title={name}
          subtitle={formatRelativeDate(date, today)}
          trailing={<Tag {...MARK_STYLES[mark]} />}
        />
      ))}
    </Column>
  );
}
