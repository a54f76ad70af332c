import { formatSetLog, formatSetTarget } from '@chalkpost/domain/format';
import { StyleSheet, View } from 'react-native';
import { ROW_HIGHLIGHT, SIZES, SPACING } from '../../constants/theme';
import { attachUnits } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const COMPARISON_STYLES = {
  equal: { label: 'on target', icon: 'checkmark', tone: 'success' },
  above: { label: 'above target', icon: 'arrow-up', tone: 'success' },
  below: { label: 'below target', icon: 'arrow-down', tone: 'warning' },
};

/** A set's prescription beside its log. With `onPress` it is a button that corrects the set. */
export default function LoggedSetRow({ plan, row, onPress }) {
  const { label, icon, tone } = COMPARISON_STYLES[row.comparison];
  const isExtra = row.setIndex >= plan.prescribedSetCount;
  const targetText = isExtra ? 'Extra set' : formatSetTarget(row.target, plan.unit) || 'No target';
  const logText = row.isLogged ? formatSetLog(row.values, plan.unit) : 'Not logged';
  const hasComparison = row.isLogged && !isExtra;
  const description = `${plan.name} set ${row.setIndex + 1}: prescribed ${targetText}; actual ${logText}${hasComparison ? `, ${label}` : ''}`;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { onPress, 'aria-label': `Correct ${description}` }
    : { accessible: true, role: 'group', 'aria-label': description };

  return (
    <Container style={[logStyles.row, onPress && logStyles.button]} {...containerProps}>
      <AppText variant="small" tone="secondary" style={logStyles.number}>
        {row.setIndex + 1}
      </AppText>
      <AppText variant="small" tone="secondary" style={logStyles.targetCell}>
        {attachUnits(targetText)}
      </AppText>
      <AppText
        variant={row.isLogged ? 'label' : 'small'}
        tone={row.isLogged ? 'text' : 'secondary'}
        style={logStyles.logCell}
      >
        {logText}
      </AppText>
      <View style={logStyles.mark}>
        {hasComparison && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Container>
  );
}

export const logStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  button: { minHeight: SIZES.touchTarget, ...ROW_HIGHLIGHT },
  number: { minWidth: 24, flexShrink: 0 },
  targetCell: { flex: 3 },
  logCell: { flex: 2, minWidth: 92 },
  mark: { width: 16 },
});
