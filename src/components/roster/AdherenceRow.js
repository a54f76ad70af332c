import { formatRelativeDate } from '@chalkpost/domain/dates';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Row from '../common/Row';

function formatWeek({ doneCount, totalCount }) {
  return totalCount === 0 ? 'None due' : `${doneCount} of ${totalCount}`;
}

export default function AdherenceRow({ client }) {
  const styles = useStyles();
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
          <View style={styles.track}>
            <View
              style={[styles.fill, { width: `${(100 * week.doneCount) / week.totalCount}%` }]}
            />
          </View>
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

const useStyles = createStylesHook((colors) => ({
  stat: { minWidth: '29%', paddingRight: SPACING.sm },
  track: {
    marginTop: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: 4, backgroundColor: colors.success },
}));
