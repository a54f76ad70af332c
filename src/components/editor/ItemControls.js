import IconButton from '../common/IconButton';
import Row from '../common/Row';

/** The menu button of a day or an exercise, or its move buttons while `isReordering`. */
export default function ItemControls({ name, index, count, isReordering, onMove, onOpenMenu }) {
  if (!isReordering) {
    return (
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        variant="plain"
        tone="secondary"
        onPress={onOpenMenu}
      />
    );
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
