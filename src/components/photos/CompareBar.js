import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AlertRegion from '../common/AlertRegion';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

export default function CompareBar({ isComparing, selectedCount, onStart, onCancel }) {
  const prompt = selectedCount === 0 ? 'Choose two photos' : 'Choose one more';
  return (
    <Row justify="space-between" style={styles.bar}>
      {isComparing ? (
        <>
          <AlertRegion role="status" spokenText={prompt} style={styles.flexible}>
            <AppText variant="strong">{prompt}</AppText>
          </AlertRegion>
          <Button label="Cancel" variant="tonal" onPress={onCancel} />
        </>
      ) : (
        <Button
          label="Compare two"
          icon="git-compare-outline"
          onPress={onStart}
          style={styles.flexible}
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
  flexible: { flex: 1 },
});
