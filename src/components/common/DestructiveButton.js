import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

/** Runs the react-query `mutation` once the user has confirmed `message`. */
export default function DestructiveButton({ label, message, doneText, mutation }) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess() {
    setIsConfirming(false);
    showToast(doneText);
  }

  return (
    <>
      <Button label={label} variant="text" tone="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel={label}
          isDestructive
          isLoading={mutation.isPending}
          error={mutation.error}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
