import ConfirmDialog from '../../../components/common/ConfirmDialog';
import { useCallable } from '../../../hooks/common/useCallable';

export default function EndLinkDialog({ linkId, onClose, ...dialogProps }) {
  const endLink = useCallable('endLink', { onSuccess: onClose });
  return (
    <ConfirmDialog
      isDestructive
      isLoading={endLink.isPending}
      error={endLink.error}
      onConfirm={() => endLink.mutate({ linkId })}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}
