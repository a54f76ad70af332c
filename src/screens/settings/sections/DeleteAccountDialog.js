import ConfirmDialog from '../../../components/common/ConfirmDialog';
import Notice from '../../../components/common/Notice';
import { useAccount } from '../../../hooks/auth/useAccount';
import { useEraseLocalAccount } from '../../../hooks/auth/useDeletedAccountCleanup';
import { useCallable } from '../../../hooks/common/useCallable';

const CONSEQUENCES = {
  trainer:
    'Your programs, notes and messages are deleted for good. Your clients keep their own history and lose your programs.',
  client:
    'Your logs, photos, messages, check-ins, habits and health data are deleted for good, for you and for your trainer.',
};

export default function DeleteAccountDialog({ onClose }) {
  const { role, willRenew } = useAccount();
  const eraseLocalAccount = useEraseLocalAccount();
  const deleteAccount = useCallable('deleteAccount', { onSuccess: eraseLocalAccount });
  return (
    <ConfirmDialog
      title="Delete your account?"
      message={CONSEQUENCES[role]}
      confirmLabel="Delete for good"
      isDestructive
      isLoading={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={deleteAccount.mutate}
      onCancel={onClose}
    >
      {willRenew && (
        <Notice
          tone="warning"
          title="Your subscription still renews"
          detail="Cancel it in the store where you bought it."
        />
      )}
    </ConfirmDialog>
  );
}
