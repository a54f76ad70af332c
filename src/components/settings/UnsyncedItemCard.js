import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Tag from '../common/Tag';

/** An outbox item that is pending or refused. Only a refused one has actions. */
export default function UnsyncedItemCard({ item, onRetry, onDiscard }) {
  const isRefused = item.syncState === 'refused';
  return (
    <Card>
      <AppText variant="strong" selectable>
        {item.label}
      </AppText>
      <Row>
        {isRefused ? (
          <Tag label={item.reason} tone="danger" icon="alert-circle" />
        ) : (
          <Tag label="Waiting for network" tone="warning" icon="time" />
        )}
      </Row>
      {isRefused && (
        <Row justify="flex-end" wrap>
          <Button
            label="Discard"
            aria-label={`Discard ${item.label}`}
            variant="text"
            tone="danger"
            isCompact
            onPress={onDiscard}
          />
          <Button
            label="Retry"
            aria-label={`Retry ${item.label}`}
            icon="refresh"
            isCompact
            onPress={onRetry}
          />
        </Row>
      )}
    </Card>
  );
}
