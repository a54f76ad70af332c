import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import Column from '../common/Column';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';
import SlotSummary from '../program/SlotSummary';

const KIND_LABELS = { weighted: 'Weighted', bodyweight: 'Bodyweight', timed: 'Timed' };
const STATE_LABELS = { accepted: 'Accepted', edited: 'Edited' };

/** The slot's notes are rows of their own, so that each can become an exercise. */
export default function SlotRow({ slot, preferredUnit, onPress }) {
  const stateLabel = STATE_LABELS[slot.reviewState];
  return (
    <Touchable
      accessibilityHint="Shows the original text and edits the exercise"
      onPress={onPress}
      style={styles.row}
    >
      <Column style={styles.summary}>
        <SlotSummary slot={{ ...slot, notes: null }} preferredUnit={preferredUnit} />
      </Column>
      <Column gap="xs" align="flex-end">
        <Tag label={KIND_LABELS[slot.kind]} tone="secondary" />
        {stateLabel && <Tag label={stateLabel} tone="success" icon="checkmark" />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    padding: SPACING.sm,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
