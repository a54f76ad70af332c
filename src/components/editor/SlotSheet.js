import { listLaterSlots, updateSlotAndRepeats } from '@chalkpost/domain/editing/laterWeeks';
import { addSlot, updateSlot } from '@chalkpost/domain/editing/slots';
import { formatCount } from '@chalkpost/domain/format';
import { useState } from 'react';
import SwitchRow from '../common/SwitchRow';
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
  const [includesLaterWeeks, setIncludesLaterWeeks] = useState(false);
  const laterWeekCount = slot ? listLaterSlots(program, slot.id).length : 0;
  const applyUpdate = includesLaterWeeks ? updateSlotAndRepeats : updateSlot;

  function handleSave(content, hasChanges) {
    if (!hasChanges) onClose();
    else if (slot) onEdit(applyUpdate(program, slot.id, content), `${content.name} changed`);
    else onEdit(addSlot(program, day.id, { ...content, id: createId() }), `${content.name} added`);
  }
  return (
    <SlotEditorSheet {...sheetProps} slot={slot ?? NEW_SLOT} onSave={handleSave} onClose={onClose}>
      {laterWeekCount > 0 && (
        <SwitchRow
          title={`Also in ${formatCount(laterWeekCount, 'later week')}`}
          subtitle="They take only what you change here"
          value={includesLaterWeeks}
          onValueChange={setIncludesLaterWeeks}
        />
      )}
    </SlotEditorSheet>
  );
}
