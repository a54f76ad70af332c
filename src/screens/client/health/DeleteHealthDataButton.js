import DestructiveButton from '../../../components/common/DestructiveButton';
import { useDeleteHealthData } from '../../../hooks/health/useHealthConsent';

export default function DeleteHealthDataButton() {
  const deleteHealthData = useDeleteHealthData();
  return (
    <DestructiveButton
      label="Delete stored health data"
      message="This deletes what you shared with earlier trainers, which only you can still see. Your phone keeps its own data."
      doneText="Health data deleted"
      mutation={deleteHealthData}
    />
  );
}
