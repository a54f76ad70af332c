import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';

export default function ReadingProgressCard({ sourceName, onCancel }) {
  const label = `Reading ${sourceName}`;
  return (
    <Card gap="xs" style={styles.card}>
      <Row justify="space-between">
        <AppText variant="label" numberOfLines={2}>
          {label}…
        </AppText>
        <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
      </Row>
      <View>
        <ProgressBar indeterminate aria-label={label} style={styles.bar} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  bar: { borderRadius: RADIUS.pill },
});
