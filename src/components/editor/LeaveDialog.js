import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';

export default function LeaveDialog({ isSaving, error, onSave, onDiscard, onCancel }) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="Your edits to this program haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      error={error}
      onConfirm={onDiscard}
      onCancel={onCancel}
    >
      <Button label="Save and leave" variant="tonal" isLoading={isSaving} onPress={onSave} />
    </ConfirmDialog>
  );
}
