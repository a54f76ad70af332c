import { createHabitFormSchema } from '@chalkpost/domain/schemas/tracking';
import { findHabitByName } from '@chalkpost/domain/tracking/habits';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import Row from '../../../components/common/Row';
import FormChips from '../../../components/program/FormChips';
import { useSaveHabit } from '../../../hooks/habits/useHabitSetup';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];
const SUGGESTED_HABITS = [
  { name: 'Walk 8,000 steps', frequency: 'daily' },
  { name: 'In bed by 11', frequency: 'daily' },
  { name: 'Protein at every meal', frequency: 'daily' },
  { name: 'Meal prep', frequency: 'weekly' },
];

/** Adds `habit` if it has no id. Saving a retired habit restores it. */
export default function HabitSheet({ linkId, habit, otherHabits, onClose }) {
  const saving = useSaveHabit(linkId);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: standardSchemaResolver(createHabitFormSchema(otherHabits)),
    defaultValues: { name: habit.name, frequency: habit.frequency },
  });
  const suggestions = habit.id
    ? []
    : SUGGESTED_HABITS.filter(({ name }) => !findHabitByName(otherHabits, name));

  const saveChanges = (changes) => saving.mutate({ ...habit, ...changes }, { onSuccess: onClose });
  const submitForm = handleSubmit((values) => saveChanges({ ...values, active: true }));

  return (
    <FormSheet
      title={habit.id ? 'Edit habit' : 'New habit'}
      submitLabel={habit.active === false ? 'Restore habit' : 'Save'}
      isDirty={formState.isDirty}
      isSaving={saving.isPending}
      error={saving.error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Habit name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormChips
        control={control}
        name="frequency"
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        isStretched
      />
      {suggestions.length > 0 && (
        <Column gap="xs">
          <AppText variant="label" tone="secondary">
            Or start from one of these
          </AppText>
          <Row wrap>
            {suggestions.map((suggestion) => (
              <Button
                key={suggestion.name}
                label={suggestion.name}
                variant="tonal"
                tone="text"
                isCompact
                onPress={() => reset(suggestion, { keepDefaultValues: true })}
              />
            ))}
          </Row>
        </Column>
      )}
      {habit.active && (
        <Column gap="xs">
          <Button
            label="Retire habit"
            icon="archive-outline"
            variant="tonal"
            tone="danger"
            disabled={saving.isPending}
            onPress={() => saveChanges({ active: false })}
          />
          <AppText variant="small" tone="secondary" align="center">
            It leaves the checklist and keeps its history.
          </AppText>
        </Column>
      )}
    </FormSheet>
  );
}
