import { formatRelativeDate } from '@chalkpost/domain/dates';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Row from '../common/Row';

function formatWeek({ doneCount, totalCount }) {
  return totalCount === 0 ? 'None due' : `${doneCount} of ${totalCount}`;
}

export default function AdherenceRow({ client }) {
  const { thisWeek, lastWeek, lastTrainedDate, today } = client;
  const stats = {
    'This week': formatWeek(thisWeek),
    'Last week': formatWeek(lastWeek),
    'Last trained': lastTrainedDate ? formatRelativeDate(lastTrainedDate, today) : 'Not yet',
  };
  return (
    <Row wrap>
      {Object.entries(stats).map(([label, value]) => (
        <View key={label} style={styles.stat}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <AppText variant="strong">{value}</AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { minWidth: '29%', paddingRight: SPACING.sm },
});
