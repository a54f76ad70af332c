import { duplicateDay, removeDay } from '@chalkpost/domain/editing/days';
import ActionSheet from '../common/ActionSheet';

export default function DayMenu({ program, day, createId, onEdit, onOpen, onClose }) {
  const actions = [
    {
      title: 'Name, weekday and notes',
      icon: 'create-outline',
      onPress: () => onOpen('day', { day }),
    },
    {
      title: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => onEdit(duplicateDay(program, day.id, createId), `${day.name} duplicated`),
    },
    program.weeks.length > 1 && {
      title: 'Move to another week',
      icon: 'arrow-forward-outline',
      onPress: () => onOpen('moveDay', { day }),
    },
    {
      title: 'Remove',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onEdit(removeDay(program, day.id), `${day.name} removed`),
    },
  ];
  return <ActionSheet title={day.name} actions={actions} onClose={onClose} />;
}
