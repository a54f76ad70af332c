import { listLaterSlots, removeSlotAndRepeats } from '@chalkpost/domain/editing/laterWeeks';
import {
  duplicateSlot,
  joinSuperset,
  leaveSuperset,
  removeSlot,
} from '@chalkpost/domain/editing/slots';
import { areInSuperset } from '@chalkpost/domain/editing/supersets';
import ActionSheet from '../common/ActionSheet';

export default function SlotMenu({ program, week, day, slot, createId, ...handlers }) {
  const { onEdit, onOpen, onOpenUrl, onClose } = handlers;
  const { id, name } = slot;
  const nextSlot = day.slots[day.slots.indexOf(slot) + 1];
  const canJoinNext = Boolean(nextSlot) && !areInSuperset(slot, nextSlot);
  const actions = [
    { title: 'Edit', icon: 'create-outline', onPress: () => onOpen('slot', { day, slot }) },
    slot.demoUrl && {
      title: 'Open demo',
      icon: 'play-outline',
      onPress: () => onOpenUrl(slot.demoUrl),
    },
    canJoinNext && {
      title: `Superset with ${nextSlot.name}`,
      icon: 'link-outline',
      onPress: () => onEdit(joinSuperset(program, id), 'Superset made'),
    },
    slot.group && {
      title: 'Take out of superset',
      icon: 'unlink-outline',
      onPress: () => onEdit(leaveSuperset(program, id), `${name} is out of the superset`),
    },
    {
      title: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => onEdit(duplicateSlot(program, id, createId), `${name} duplicated`),
    },
    week.days.length > 1 && {
      title: 'Move to another day',
      icon: 'arrow-forward-outline',
      onPress: () => onOpen('moveSlot', { day, slot }),
    },
    {
      title: 'Remove',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onEdit(removeSlot(program, id), `${name} removed`),
    },
    listLaterSlots(program, id).length > 0 && {
      title: 'Remove from this week on',
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => onEdit(removeSlotAndRepeats(program, id), `${name} removed from this week on`),
    },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
