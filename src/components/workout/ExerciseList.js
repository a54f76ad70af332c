import { findCurrentSlotId, groupIntoBlocks } from '@chalkpost/domain/workout/sequence';
import { useState } from 'react';
import { View } from 'react-native';
import ExerciseCard from './ExerciseCard';
import SupersetGroup from './SupersetGroup';

/**
 * A card for each exercise, with supersets grouped and the current exercise outlined. If the list
 * mounts past its first block, `onLocateResumePoint` receives the current block's offset, once.
 */
export default function ExerciseList({ plans, actions, onLocateResumePoint }) {
  const blocks = groupIntoBlocks(plans);
  const currentSlotId = findCurrentSlotId(blocks);
  const [resumeIndex, setResumeIndex] = useState(() =>
    blocks.findIndex((block) => block.some(({ slotId }) => slotId === currentSlotId)),
  );

  function handleResumeLayout({ nativeEvent: { layout } }) {
    setResumeIndex(0);
    onLocateResumePoint(layout.y);
  }

  return blocks.map((block, index) => {
    const cards = block.map((plan) => (
      <ExerciseCard
        key={plan.slotId}
        plan={plan}
        isCurrent={plan.slotId === currentSlotId}
        actions={actions}
      />
    ));
    const isResumePoint = index > 0 && index === resumeIndex;
    return (
      <View key={block[0].slotId} onLayout={isResumePoint ? handleResumeLayout : undefined}>
        {block.length > 1 ? (
          <SupersetGroup label={block[0].target.group}>{cards}</SupersetGroup>
        ) : (
          cards
        )}
      </View>
    );
  });
}
