import { formatSetTarget } from '@chalkpost/domain/format';
import { listRemainingRows } from '@chalkpost/domain/workout/exercisePlans';
import Button from '../common/Button';
import Row from '../common/Row';
import Tag from '../common/Tag';

/** Says that the target has changed, and takes it in one tap. It stays once used, so no row moves. */
export default function TargetOffer({ plan, onApply }) {
  const { isTargetNew, canApplyTarget, rows, unit } = plan;
  if (!isTargetNew && !canApplyTarget) return null;
  const targetTexts = [...new Set(rows.map(({ target }) => formatSetTarget(target, unit)))];
  const label = targetTexts.length === 1 ? `Use ${targetTexts[0]}` : 'Use targets';
  return (
    <Row wrap>
      {isTargetNew && <Tag label="New target" icon="flag" tone="warning" />}
      {canApplyTarget && (
        <Button
          label={label}
          aria-label={`${label} for ${plan.name}`}
          variant="tonal"
          isCompact
          disabled={listRemainingRows(plan).every(({ comparison }) => comparison === 'equal')}
          onPress={onApply}
        />
      )}
    </Row>
  );
}
