import { formatRelativeDate } from '@chalkpost/domain/dates';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import FractionBar from '../common/FractionBar';
import Row from '../common/Row';

function formatWeek({ doneCount, totalCount }) {
  return totalCount === 0 ? 'None due' : `${doneCount} of ${totalCount}`;
}

export default function AdherenceRow({ client }) {
  const { thisWeek, lastWeek, lastTrainedDate, today } = client;
  const lastTrainedText = lastTrainedDate ? formatRelativeDate(lastTrainedDate, today) : 'Not yet';

  function renderStat(label, text, week) {
    return (
      <View style={styles.stat}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText variant="strong">{text}</AppText>
        {week?.totalCount > 0 && (
          <FractionBar
            fraction={week.doneCount / week.totalCount}
            tone="success"
            style={styles.bar}
          />
        )}
      </View>
    );
  }

  return (
    <Row align="flex-start" wrap>
      {renderStat('This week', formatWeek(thisWeek), thisWeek)}
      {renderStat('Last week', formatWeek(lastWeek), lastWeek)}
      {renderStat('Last trained', lastTrainedText)}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { minWidth: '29%', paddingRight: SPACING.sm },
  bar: { marginTop: SPACING.xs },
});
