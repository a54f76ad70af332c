import { detailsFormSchema } from '@chalkpost/domain/editing/forms';
import TextFormSheet from './TextFormSheet';

export default function DetailsSheet({ program, error, onEdit, onClose }) {
  return (
    <TextFormSheet
      title="Title and notes"
      submitLabel="Done"
      schema={detailsFormSchema}
      defaultValues={{ title: program.title, notes: program.notes ?? '' }}
      error={error}
      onSave={(details, hasChanges) =>
        hasChanges ? onEdit({ ...program, ...details }) : onClose()
      }
      onClose={onClose}
    />
  );
}
