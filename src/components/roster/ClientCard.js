import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tag from '../common/Tag';
import AdherenceRow from './AdherenceRow';
import ClientTags from './ClientTags';

/** `layout` is 'card', 'row' for a wide list, or 'compact', which leaves out the adherence. */
function ClientCard({ client, layout, isSelected, onSelect }) {
  const hasHistory = client.schedule !== null || client.lastTrainedDate !== null;
  return (
    <Card
      borderTone={isSelected ? 'primary' : 'border'}
      aria-current={isSelected || undefined}
      onPress={() => onSelect(client.linkId)}
      style={styles.card}
    >
      <Row gap={layout === 'compact' ? 'sm' : 'md'}>
        <Avatar name={client.name} />
        <Column gap="xs" flex={1}>
          <AppText variant={layout === 'card' ? 'heading' : 'strong'} numberOfLines={2}>
            {client.name}
          </AppText>
          {client.nameQualifier && (
            <AppText variant="caption" tone="secondary">
              {client.nameQualifier}
            </AppText>
          )}
          <ClientTags client={client}>
            {client.unreadCount > 0 && (
              <Tag label={`${client.unreadCount} unread`} icon="chatbubble" />
            )}
          </ClientTags>
        </Column>
        {layout === 'row' && (
          <>
            <Column style={styles.adherence}>
              {hasHistory && <AdherenceRow client={client} />}
            </Column>
            <Icon name="chevron-forward" size={18} tone="secondary" />
          </>
        )}
      </Row>
      {layout === 'card' && hasHistory && <AdherenceRow client={client} />}
    </Card>
  );
}

export default memo(ClientCard);

const styles = StyleSheet.create({
  adherence: { flex: 1, minWidth: 310 },
  card: { gap: SPACING.sm + SPACING.xs, paddingVertical: SPACING.sm + SPACING.xs },
});
