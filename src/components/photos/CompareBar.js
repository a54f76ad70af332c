import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

export default function CompareBar({ isComparing, selectedCount, onStart, onCancel }) {
  return (
    <Row justify="space-between" style={styles.bar}>
      {isComparing ? (
        <>
          <AppText variant="strong" aria-live="polite">
            {selectedCount === 0 ? 'Choose two photos' : 'Choose one more'}
          </AppText>
          <Button label="Cancel" variant="tonal" onPress={onCancel} />
        </>
      ) : (
        <Button
          label="Compare two"
          icon="git-compare-outline"
          onPress={onStart}
          style={styles.start}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  start: { flex: 1 },
});
