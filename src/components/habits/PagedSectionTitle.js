import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SectionTitle from '../common/SectionTitle';

/** A title with buttons that page through time. A null handler disables its button. */
export default function PagedSectionTitle({ title, itemName, onEarlier, onLater }) {
  return (
    <SectionTitle title={title}>
      {(onEarlier || onLater) && (
        <Row>
          <IconButton
            icon="chevron-back"
            label={`Earlier ${itemName}`}
            disabled={!onEarlier}
            onPress={onEarlier}
          />
          <IconButton
            icon="chevron-forward"
            label={`Later ${itemName}`}
            disabled={!onLater}
            onPress={onLater}
          />
        </Row>
      )}
    </SectionTitle>
  );
}
