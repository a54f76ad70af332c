import { View } from 'react-native';
import { ROW_HIGHLIGHT, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import SlotSummary from '../program/SlotSummary';

/** An exercise that opens its editor. `children` follow the summary, and `controls` the row. */
export default function SlotRow({ slot, preferredUnit, controls, onPress, children }) {
  const styles = useStyles();
  return (
    <Row align="flex-start" style={styles.row}>
      {slot.group ? <View style={styles.supersetBar} /> : null}
      <Touchable accessibilityHint="Edits this exercise" onPress={onPress} style={styles.summary}>
        <SlotSummary slot={slot} preferredUnit={preferredUnit} />
        {children}
      </Touchable>
      {controls}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.divider },
  summary: { flex: 1, gap: SPACING.xs, minHeight: SIZES.touchTarget, ...ROW_HIGHLIGHT },
  supersetBar: { alignSelf: 'stretch', width: 3, backgroundColor: colors.fill },
}));
