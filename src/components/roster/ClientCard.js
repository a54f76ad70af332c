import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Column from '../common/Column';
import Row from '../common/Row';
import Tag from '../common/Tag';
import AdherenceRow from './AdherenceRow';
import ClientTags from './ClientTags';

function ClientCard({ client, isSelected, isCompact, onSelect }) {
  const hasHistory = client.schedule !== null || client.lastTrainedDate !== null;
  return (
    <Card
      gap="md"
      borderTone={isSelected ? 'primary' : 'border'}
      aria-current={isSelected || undefined}
      onPress={() => onSelect(client.linkId)}
      style={styles.card}
    >
      <Row gap="md">
        <Avatar name={client.name} />
        <Column gap="xs" flex={1}>
          <Row justify="space-between" wrap>
            <AppText variant="heading" numberOfLines={2}>
              {client.name}
            </AppText>
            {client.unreadCount > 0 && (
              <Tag label={`${client.unreadCount} unread`} icon="chatbubble" />
            )}
          </Row>
          <ClientTags client={client} />
        </Column>
      </Row>
      {hasHistory && !isCompact && <AdherenceRow client={client} />}
    </Card>
  );
}

export default memo(ClientCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
