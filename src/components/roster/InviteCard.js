import { formatDate, toDateString } from '@chalkpost/domain/dates';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';

export default function InviteCard({ invite, onShare, onCopy, onRevoke }) {
  const { id: code, label, expiresAt } = invite;
  return (
    <Card style={styles.card}>
      <AppText variant="display" tone="primary" selectable maxFontSizeMultiplier={1}>
        {code}
      </AppText>
      <AppText variant="small" tone="secondary" align="center">
        For {label ?? 'one client'}, until {formatDate(toDateString(expiresAt))}
      </AppText>
      <Row justify="center" wrap>
        <Button
          label="Share"
          aria-label={`Share ${code}`}
          icon="share-outline"
          isCompact
          onPress={() => onShare(code)}
        />
        <Button
          label="Copy"
          aria-label={`Copy ${code}`}
          variant="tonal"
          isCompact
          onPress={() => onCopy(code)}
        />
        <Button
          label="Revoke"
          aria-label={`Revoke ${code}`}
          variant="text"
          tone="danger"
          isCompact
          onPress={() => onRevoke(code)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
