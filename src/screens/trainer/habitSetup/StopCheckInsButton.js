import DestructiveButton from '../../../components/common/DestructiveButton';
import { useRemoveTemplate } from '../../../hooks/habits/useHabitSetup';

export default function StopCheckInsButton({ linkId }) {
  const removeTemplate = useRemoveTemplate(linkId);
  return (
    <DestructiveButton
      label="Stop check-ins"
      message="Your client is no longer asked, and these questions are removed. Past answers stay."
      doneText="Check-ins stopped"
      mutation={removeTemplate}
    />
  );
}
