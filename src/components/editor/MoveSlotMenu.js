import { moveSlotToDay } from '@chalkpost/domain/editing/slots';
import { formatCount } from '@chalkpost/domain/format';
import ActionSheet from '../common/ActionSheet';

export default function MoveSlotMenu({ program, week, day, slot, onEdit, onClose }) {
  const actions = week.days
    .filter(({ id }) => id !== day.id)
    .map(({ id, name, isRest, slots }) => ({
      key: id,
      title: name,
      subtitle: isRest
        ? 'Rest day, which becomes a workout'
        : formatCount(slots.length, 'exercise'),
      onPress: () => onEdit(moveSlotToDay(program, slot.id, id), `${slot.name} moved to ${name}`),
    }));
  return <ActionSheet title={`Move ${slot.name} to`} actions={actions} onClose={onClose} />;
}
