import { duplicateWeek, moveWeek, removeWeek } from '@chalkpost/domain/editing/weeks';
import ActionSheet from '../common/ActionSheet';

export default function WeekMenu({ program, week, weekIndex, createId, onEdit, onOpen, onClose }) {
  const name = `Week ${weekIndex + 1}`;

  function handleMove(offset) {
    const nextIndex = weekIndex + offset;
    onEdit(moveWeek(program, week.id, offset), `${name} is now week ${nextIndex + 1}`, nextIndex);
  }

  const actions = [
    { title: 'Notes', icon: 'create-outline', onPress: () => onOpen('weekNotes') },
    {
      title: 'Duplicate',
      icon: 'copy-outline',
      onPress: () =>
        onEdit(duplicateWeek(program, week.id, createId), `${name} duplicated`, weekIndex + 1),
    },
    weekIndex > 0 && {
      title: 'Move earlier',
      icon: 'arrow-back-outline',
      onPress: () => handleMove(-1),
    },
    weekIndex < program.weeks.length - 1 && {
      title: 'Move later',
      icon: 'arrow-forward-outline',
      onPress: () => handleMove(1),
    },
    program.weeks.length > 1 && {
      title: 'Remove',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onEdit(removeWeek(program, week.id), `${name} removed`),
    },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
