import { memo } from 'react';
import { Platform } from 'react-native';
import { isDeepEqual } from '../../utils/isDeepEqual';
import Column from '../common/Column';
import Row from '../common/Row';
import ExerciseCard from './ExerciseCard';
import SupersetGroup from './SupersetGroup';

const ESTIMATED_CARD_HEIGHT = 180;
const ESTIMATED_ROW_HEIGHT = 56;

/** Lets a browser skip a block that is off screen, so a tap costs the same in any workout. */
function getOffScreenStyle(block) {
  const rowCount = block.flatMap(({ rows }) => rows).length;
  const height = block.length * ESTIMATED_CARD_HEIGHT + rowCount * ESTIMATED_ROW_HEIGHT;
  return Platform.select({
    web: { contentVisibility: 'auto', containIntrinsicBlockSize: `auto ${height}px` },
  });
}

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
    <Row align="flex-start" onLayout={onLayout} style={getOffScreenStyle(block)}>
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
