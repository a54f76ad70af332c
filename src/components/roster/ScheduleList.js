import { formatRelativeDate } from '@chalkpost/domain/dates';
import { View } from 'react-native';
import { MARK_STYLES } from '../../constants/statusStyles';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';

export default function ScheduleList({ workouts, today, onSelect }) {
  if (workouts.length === 0) {
    return (
      <AppText tone="secondary" align="center">
        No workouts in this week
      </AppText>
    );
  }
  return (
    <Column gap="none" role="list" aria-label="Schedule">
      {workouts.map((workout) => (
        <View key={`${workout.key}_${workout.date}`} role="listitem">
          <ListRow
            title={workout.name}
            subtitle={formatRelativeDate(workout.date, today)}
            trailing={<Tag {...MARK_STYLES[workout.mark]} />}
            onPress={() => onSelect(workout)}
          />
        </View>
      ))}
    </Column>
  );
}
