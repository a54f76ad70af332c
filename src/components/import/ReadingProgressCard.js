import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';
import Spinner from '../common/Spinner';

export default function ReadingProgressCard({ sourceName, onCancel }) {
  const label = `Reading ${sourceName}`;
  return (
    <Card style={styles.card}>
      <Row>
        <Spinner label={label} />
        <Column flex={1}>
          <AppText variant="label" numberOfLines={2}>
            {label}…
          </AppText>
        </Column>
        <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
});
