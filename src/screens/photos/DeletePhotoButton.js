import { useState } from 'react';
import Button from '../../components/common/Button';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import { useDeletePhoto } from '../../hooks/photos/useDeletePhoto';

export default function DeletePhotoButton({ photoId }) {
  const deletion = useDeletePhoto();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete photo"
        icon="trash-outline"
        variant="tonal"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this photo?"
          message="It will be gone for you and your trainer. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(photoId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
