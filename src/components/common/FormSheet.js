import { useState } from 'react';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import ErrorNotice from './ErrorNotice';

/** A BottomSheet with a submit button. While `isDirty`, closing it asks first. */
export default function FormSheet({
  title,
  submitLabel = 'Save',
  isDirty,
  isSaving = false,
  error,
  onSubmit,
  onClose,
  children,
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={submitLabel} isLoading={isSaving} onPress={onSubmit} />
    </>
  );
  return (
    <BottomSheet
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you changed here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
}
