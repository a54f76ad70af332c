import { useState } from 'react';
import { FlatList } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EmptyState from '../../components/common/EmptyState';
import Row from '../../components/common/Row';
import Screen, { getContentStyle } from '../../components/common/Screen';
import Tag from '../../components/common/Tag';
import { useOutbox, useOutboxItems } from '../../hooks/common/useOutbox';

export default function NotSyncedScreen() {
  const outbox = useOutbox();
  const refusedItems = useOutboxItems((item) => item.syncState === 'refused');
  const pendingItems = useOutboxItems((item) => item.syncState === 'pending');
  const [itemToDiscard, setItemToDiscard] = useState(null);

  async function handleDiscard() {
    await outbox.discard(itemToDiscard.key);
    setItemToDiscard(null);
  }

  function renderItem({ item }) {
    const isRefused = item.syncState === 'refused';
    return (
      <Card>
        <AppText selectable>{item.label}</AppText>
        <Row>
          {isRefused ? (
            <Tag label={item.reason} tone="danger" icon="alert-circle" />
          ) : (
            <Tag label="Waiting for network" tone="warning" icon="time" />
          )}
        </Row>
        {isRefused && (
          <Row wrap>
            <Button label="Retry" isCompact onPress={() => outbox.retry(item.key)} />
            <Button
              label="Discard"
              variant="text"
              tone="danger"
              isCompact
              onPress={() => setItemToDiscard(item)}
            />
          </Row>
        )}
      </Card>
    );
  }

  return (
    <Screen title="Not synced" isScrollable={false}>
      <FlatList
        data={[...refusedItems, ...pendingItems]}
        renderItem={renderItem}
        contentContainerStyle={getContentStyle()}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Everything is synced"
            message="What you log without signal waits here until it has been sent."
          />
        }
      />
      {itemToDiscard && (
        <ConfirmDialog
          title="Discard this item?"
          message="It exists only on this device, so it can't be recovered."
          confirmLabel="Discard"
          isDestructive
          onConfirm={handleDiscard}
          onCancel={() => setItemToDiscard(null)}
        />
      )}
    </Screen>
  );
}
