import { addDay, updateDay } from '@chalkpost/domain/editing/days';
import DayEditorSheet from '../program/DayEditorSheet';

/** Edits `day`, or adds a day to `week` if there is no `day`. */
export default function DaySheet({ program, week, day, error, createId, onEdit, onClose }) {
  function handleSave(fields, hasChanges) {
    if (day && !hasChanges) return onClose();
    const nextProgram = day
      ? updateDay(program, day.id, fields)
      : addDay(program, week.id, { ...fields, id: createId(), slots: [] });
    return onEdit(nextProgram, `${fields.name} ${day ? 'changed' : 'added'}`);
  }

  return (
    <DayEditorSheet
      title={day ? 'Edit day' : 'Add day'}
      day={day ?? { name: `Day ${week.days.length + 1}` }}
      error={error}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
