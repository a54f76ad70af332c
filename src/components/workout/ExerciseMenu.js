import ActionSheet from '../common/ActionSheet';

/** `onUpdate` receives the fields of the exercise that change. */
export default function ExerciseMenu({ plan, onComment, onSwap, onUpdate, onClose }) {
  const { rows, isSkipped } = plan;
  const hasLoggedSets = plan.sets.length > 0;
  const canRemoveSet = !isSkipped && rows.length > plan.prescribedSetCount && !rows.at(-1).isLogged;
  const skipTitle = hasLoggedSets ? 'Skip remaining sets' : 'Skip exercise';
  const actions = [
    {
      icon: 'chatbubble-outline',
      title: plan.comment ? 'Edit comment' : 'Comment for your trainer',
      onPress: onComment,
    },
    !isSkipped && {
      icon: 'swap-horizontal',
      title: 'Swap exercise',
      subtitle: hasLoggedSets ? 'Untick its sets first' : null,
      disabled: hasLoggedSets,
      onPress: onSwap,
    },
    canRemoveSet && {
      icon: 'remove-circle-outline',
      title: 'Remove added set',
      onPress: () => onUpdate({ setCount: rows.length - 1 }),
    },
    {
      icon: isSkipped ? 'arrow-undo-outline' : 'play-skip-forward-outline',
      title: isSkipped ? 'Undo skip' : skipTitle,
      onPress: () => onUpdate({ isSkipped: !isSkipped }),
    },
  ];
  return <ActionSheet title={plan.name} actions={actions} onClose={onClose} />;
}
