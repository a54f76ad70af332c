import { formatDate } from '@chalkpost/domain/dates';
import { formatBodyweight } from '@chalkpost/domain/tracking/healthCharts';
import Button from '../../../components/common/Button';
import ErrorNotice from '../../../components/common/ErrorNotice';
import FormField from '../../../components/common/FormField';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import { useCheckInForm } from '../../../hooks/checkIns/useCheckInForm';
import CheckInPhotosField from './CheckInPhotosField';

export default function CheckInForm({ week, onSubmitted }) {
  const { control, questions, unit, photos, draftPhotos, submission, submitForm } = useCheckInForm(
    week,
    onSubmitted,
  );
  const isEdit = week.checkIn !== null;
  const lastWeightKg = isEdit ? null : week.checkIns[0]?.weightKg;

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={isEdit ? 'Update check-in' : 'Send check-in'}
        isLoading={submission.isPending}
        disabled={draftPhotos.addition.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      title="Check-in"
      subtitle={`Week of ${formatDate(week.weekStart, 'd MMMM')}`}
      footer={footer}
    >
      {isEdit && (
        <Notice title="You've checked in this week" detail="Sending again updates that check-in." />
      )}
      <FormField
        control={control}
        name="weightText"
        label={`Bodyweight (${unit})`}
        hint={lastWeightKg && `Last time: ${formatBodyweight(lastWeightKg, unit)}`}
        inputMode="decimal"
      />
      <CheckInPhotosField photos={photos} draftPhotos={draftPhotos} />
      {questions.map((question, index) => (
        <FormField
          key={index}
          control={control}
          name={`answers.${index}`}
          label={question}
          multiline
        />
      ))}
    </Screen>
  );
}
