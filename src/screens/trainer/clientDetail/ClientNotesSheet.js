import { getFirstName } from '@chalkpost/domain/format';
import { notesSchema } from '@chalkpost/domain/schemas/program';
import { useState } from 'react';
import FormSheet from '../../../components/common/FormSheet';
import QueryBoundary from '../../../components/common/QueryBoundary';
import TextField from '../../../components/common/TextField';
import { useClientNote } from '../../../hooks/roster/useClientNote';

export default function ClientNotesSheet({ link, onClose }) {
  const { noteQuery, saveNote } = useClientNote(link.id);
  const [editedText, setEditedText] = useState(null);
  const validationError = notesSchema.safeParse(editedText).error?.issues[0].message;

  function handleSubmit() {
    if (editedText === null) onClose();
    else if (!validationError) saveNote.mutate(editedText.trim(), { onSuccess: onClose });
  }

  return (
    <FormSheet
      title="Private notes"
      isDirty={editedText !== null}
      isSaving={saveNote.isPending}
      error={saveNote.error}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <QueryBoundary queries={[noteQuery]}>
        {(note) => (
          <TextField
            label="Notes"
            hint={`Goals, injuries, equipment. ${getFirstName(link.clientName)} can't see these.`}
            multiline
            numberOfLines={8}
            value={editedText ?? note?.text ?? ''}
            error={validationError}
            onChangeText={setEditedText}
          />
        )}
      </QueryBoundary>
    </FormSheet>
  );
}
