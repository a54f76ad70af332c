import { createRepeatFormSchema, repeatWeek } from '@chalkpost/domain/editing/repeatWeek';
import { formatCount } from '@chalkpost/domain/format';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import FormField from '../common/FormField';
import FormSheet from '../common/FormSheet';
import Row from '../common/Row';
import FormChips from '../program/FormChips';
import GridField from '../program/GridField';
import UnitChips from '../program/UnitChips';
import RepeatPreview from './RepeatPreview';

// A phone's decimal keypad has no minus key.
const SIGN_OPTIONS = [
  { value: 1, label: 'Heavier each week' },
  { value: -1, label: 'Lighter each week' },
];

export default function RepeatWeekSheet({
  program,
  week,
  weekIndex,
  preferredUnit,
  defaultUnit,
  error,
  createId,
  onEdit,
  onClose,
}) {
  const [schema] = useState(() => createRepeatFormSchema(program.weeks.length));
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { repeatCount: '3', step: '', sign: 1, unit: defaultUnit },
  });
  const { data: previewOptions } = schema.safeParse(useWatch({ control }));
  const submitForm = handleSubmit((options) => {
    const announcement = `${formatCount(options.repeatCount, 'week')} added`;
    onEdit(repeatWeek(program, week.id, options, createId), announcement);
  });

  return (
    <FormSheet
      title={`Repeat week ${weekIndex + 1}`}
      submitLabel="Add weeks"
      isDirty={formState.isDirty}
      error={error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="repeatCount"
        label="Weeks to add"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Row align="flex-start" gap="md" wrap>
        <GridField
          control={control}
          name="step"
          label="Load step"
          placeholder="0"
          inputMode="decimal"
          onSubmitEditing={submitForm}
        />
        <UnitChips control={control} />
      </Row>
      <FormChips
        control={control}
        name="sign"
        label="Direction"
        options={SIGN_OPTIONS}
        isStretched
      />
      {previewOptions && (
        <RepeatPreview
          week={week}
          weekIndex={weekIndex}
          options={previewOptions}
          preferredUnit={preferredUnit}
        />
      )}
    </FormSheet>
  );
}
