import Row from '../common/Row';
import Tag from '../common/Tag';

export default function ExerciseTags({ swappedFrom, isSkipped }) {
  if (!swappedFrom && !isSkipped) return null;
  return (
    <Row wrap>
      {swappedFrom && (
        <Tag label={`Swapped from ${swappedFrom}`} icon="swap-horizontal" tone="info" />
      )}
      {isSkipped && <Tag label="Skipped" icon="play-skip-forward" tone="warning" />}
    </Row>
  );
}
