import { addSlot, updateSlot } from '@chalkpost/domain/editing/slots';
import SlotEditorSheet from '../program/SlotEditorSheet';

const NEW_SLOT = { sets: 3 };

/** Edits `slot`, or adds an exercise to `day` if there is no `slot`. */
export default function SlotSheet({
  program,
  day,
  slot,
  createId,
  onEdit,
  onClose,
  ...sheetProps
}) {
  function handleSave(content, hasChanges) {
    if (!hasChanges) onClose();
    else if (slot) onEdit(updateSlot(program, slot.id, content), `${content.name} changed`);
    else onEdit(addSlot(program, day.id, { ...content, id: createId() }), `${content.name} added`);
  }
  return (
    <SlotEditorSheet
      {...sheetProps}
      slot={slot ?? NEW_SLOT}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
