import { findCurrentSlotId, groupIntoBlocks } from '@chalkpost/domain/workout/sequence';
import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import ExerciseCard from './ExerciseCard';

/** A card for each exercise, with supersets grouped and the current exercise outlined. */
export default function ExerciseList({ plans, actions }) {
  const styles = useStyles();
  const blocks = groupIntoBlocks(plans);
  const currentSlotId = findCurrentSlotId(blocks);

  function renderCard(plan) {
    return (
      <ExerciseCard
        key={plan.slotId}
        plan={plan}
        isCurrent={plan.slotId === currentSlotId}
        actions={actions}
      />
    );
  }

  return blocks.map((block) => {
    if (block.length === 1) return renderCard(block[0]);
    const title = `Superset ${block[0].target.group}`;
    return (
      <Column
        key={block[0].slotId}
        role="group"
        aria-label={title}
        gap="xs"
        style={styles.superset}
      >
        <Row style={styles.title}>
          <Icon name="link" size={18} tone="primary" />
          <AppText variant="label" tone="primary">
            {title} · one set of each in turn
          </AppText>
        </Row>
        {block.map(renderCard)}
      </Column>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  superset: {
    marginHorizontal: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card + SPACING.xs,
    backgroundColor: getTint(colors.primary),
  },
  title: { padding: SPACING.sm },
}));
