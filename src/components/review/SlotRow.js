import { StyleSheet } from 'react-native';
import Column from '../common/Column';
import Tag from '../common/Tag';
import SlotSummary from '../program/SlotSummary';
import TouchableRow from './TouchableRow';

const KIND_LABELS = { weighted: 'Weighted', bodyweight: 'Bodyweight', timed: 'Timed' };
const STATE_LABELS = { accepted: 'Accepted', edited: 'Edited' };

/** The slot's notes are rows of their own, so that each can become an exercise. */
export default function SlotRow({ slot, preferredUnit, onPress }) {
  const stateLabel = STATE_LABELS[slot.reviewState];
  return (
    <TouchableRow
      align="flex-start"
      wrap
      accessibilityHint="Shows the original text and edits the exercise"
      onPress={onPress}
    >
      <Column style={styles.summary}>
        <SlotSummary slot={{ ...slot, notes: null }} preferredUnit={preferredUnit} />
      </Column>
      <Column gap="xs" align="flex-end">
        <Tag label={KIND_LABELS[slot.kind]} tone="secondary" />
        {stateLabel && <Tag label={stateLabel} tone="success" icon="checkmark" />}
      </Column>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
