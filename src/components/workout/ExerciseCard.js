import { RANGES } from '@chalkpost/domain/limits';
import { formatSetLogs } from '@chalkpost/domain/workout/totals';
import { memo } from 'react';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import CommentText from './CommentText';
import ExerciseActions from './ExerciseActions';
import ExerciseBrief from './ExerciseBrief';
import ExerciseTags from './ExerciseTags';
import SetRow from './SetRow';
import TargetOffer from './TargetOffer';

/** `actions` must keep its identity, so that a tick renders only its own card and row. */
function ExerciseCard({ plan, isCurrent, actions }) {
  const { slotId, name, target, rows, unit, isSkipped, swappedFrom } = plan;

  return (
    <Card borderTone={isCurrent ? 'fill' : 'border'}>
      <Row justify="space-between">
        <AppText variant="heading" role="heading" aria-level={2}>
          {name}
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          variant="plain"
          onPress={() => actions.openMenu(slotId)}
        />
      </Row>
      <ExerciseTags swappedFrom={swappedFrom} isSkipped={isSkipped} />
      {isSkipped && plan.sets.length > 0 && (
        <AppText variant="small">Logged: {formatSetLogs(plan.sets, unit)}</AppText>
      )}
      {!isSkipped && (
        <>
          <ExerciseBrief
            slot={target}
            setTargets={rows.map((row) => row.target).slice(0, plan.prescribedSetCount)}
            lastTime={plan.lastTime}
            unit={unit}
          />
          <TargetOffer plan={plan} onApply={() => actions.applyTarget(slotId)} />
          {rows.map((row) => (
            <SetRow
              key={row.setIndex}
              slotId={slotId}
              exerciseName={name}
              row={row}
              unit={unit}
              hasOwnTarget={Boolean(target.setTargets) && row.setIndex < plan.prescribedSetCount}
              actions={actions}
            />
          ))}
          <ExerciseActions
            slotId={slotId}
            name={name}
            canAddSet={rows.length < RANGES.sets.max}
            hasDemo={Boolean(target.demoUrl) && !swappedFrom}
            actions={actions}
          />
        </>
      )}
      <CommentText comment={plan.comment} />
    </Card>
  );
}

export default memo(ExerciseCard);
