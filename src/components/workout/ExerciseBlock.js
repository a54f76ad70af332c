import { memo } from 'react';
import { isDeepEqual } from '../../utils/isDeepEqual';
import Column from '../common/Column';
import Row from '../common/Row';
import ExerciseCard from './ExerciseCard';
import SupersetGroup from './SupersetGroup';

function ExerciseBlock({ block, currentSlotId, actions, onLayout }) {
  const cards = block.map((plan) => (
    <ExerciseCard
      key={plan.slotId}
      plan={plan}
      isCurrent={plan.slotId === currentSlotId}
      actions={actions}
    />
  ));
  // The unstretched row lets a browser reuse this block's layout when another block changes.
  return (
    <Row align="flex-start" onLayout={onLayout}>
      <Column flex={1}>
        {block.length > 1 ? (
          <SupersetGroup label={block[0].target.group}>{cards}</SupersetGroup>
        ) : (
          cards
        )}
      </Column>
    </Row>
  );
}

export default memo(ExerciseBlock, isDeepEqual);
