import { findCurrentSlotId, groupIntoBlocks } from '@chalkpost/domain/workout/sequence';
import { useState } from 'react';
import ExerciseBlock from './ExerciseBlock';

/**
 * A card for each exercise, with supersets grouped and the current exercise outlined. If the list
 * mounts past its first block, `onLocateResumePoint` receives the current block's offset, once.
 */
export default function ExerciseList({ plans, actions, onLocateResumePoint }) {
  const blocks = groupIntoBlocks(plans);
  const currentSlotId = findCurrentSlotId(blocks);
  const currentIndex = blocks.findIndex((block) =>
    block.some(({ slotId }) => slotId === currentSlotId),
  );
  const [resumeIndex, setResumeIndex] = useState(currentIndex > 0 ? currentIndex : null);

  function handleResumeLayout({ nativeEvent: { layout } }) {
    setResumeIndex(null);
    onLocateResumePoint(layout.y);
  }

  return blocks.map((block, index) => (
    <ExerciseBlock
      key={block[0].slotId}
      block={block}
      currentSlotId={index === currentIndex ? currentSlotId : null}
      actions={actions}
      onLayout={index === resumeIndex ? handleResumeLayout : null}
    />
  ));
}
