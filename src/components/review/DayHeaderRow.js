import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tag from '../common/Tag';
import TouchableRow from './TouchableRow';

export default function DayHeaderRow({ day, onPress }) {
  const weekdayName = WEEKDAY_NAMES[day.weekday - 1];
  return (
    <TouchableRow accessibilityHint="Edits the day" onPress={onPress}>
      <Row wrap style={styles.labels}>
        <AppText variant="heading" tone="primary">
          {day.name}
        </AppText>
        {weekdayName && !day.name.includes(weekdayName) && <Tag label={weekdayName} />}
        {day.isRest && <Tag label="Rest day" icon="moon" tone="info" />}
      </Row>
      <Icon name="create-outline" size={18} tone="secondary" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
