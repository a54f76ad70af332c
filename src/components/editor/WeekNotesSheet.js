import { notesFormSchema } from '@chalkpost/domain/editing/forms';
import { updateWeek } from '@chalkpost/domain/editing/weeks';
import TextFormSheet from './TextFormSheet';

export default function WeekNotesSheet({ program, week, weekIndex, error, onEdit, onClose }) {
  return (
    <TextFormSheet
      title={`Week ${weekIndex + 1}`}
      submitLabel="Done"
      schema={notesFormSchema}
      defaultValues={{ notes: week.notes ?? '' }}
      error={error}
      onSave={(fields, hasChanges) =>
        hasChanges ? onEdit(updateWeek(program, week.id, fields)) : onClose()
      }
      onClose={onClose}
    />
  );
}
