import ConfirmDialog from '../../../components/common/ConfirmDialog';
import { HEALTH_TYPE_DETAILS } from '../../../constants/healthTypes';
import { useWithdrawHealthType } from '../../../hooks/health/useHealthConsent';

export default function WithdrawDialog({ type, trainerName, onClose }) {
  const withdrawal = useWithdrawHealthType();
  const typeName = HEALTH_TYPE_DETAILS[type].label.toLowerCase();
  return (
    <ConfirmDialog
      title={`Stop sharing ${typeName}?`}
      message={`Chalkpost deletes the ${typeName} data it has read, and ${trainerName} no longer sees it. Your phone keeps its own.`}
      confirmLabel="Stop sharing"
      isDestructive
      isLoading={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={() => withdrawal.mutate(type, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
