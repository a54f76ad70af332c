import { createSlotFormSchema, toSlotFormValues } from '@chalkpost/domain/editing/slotForm';
import { getDisplayUnit } from '@chalkpost/domain/units';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../common/Button';
import FormField from '../common/FormField';
import Row from '../common/Row';
import ExerciseNameField from './ExerciseNameField';
import FormChips from './FormChips';
import GridField from './GridField';
import SlotOptionsSection, { hasSlotOptions } from './SlotOptionsSection';
import { selectTargetFields, TARGET_FIELDS } from './targetFields';
import TargetsSection from './TargetsSection';
import TrackedFormSheet from './TrackedFormSheet';
import UnitChips from './UnitChips';

const KIND_OPTIONS = [
  { value: 'weighted', label: 'Weighted' },
  { value: 'bodyweight', label: 'Bodyweight' },
  { value: 'timed', label: 'Timed' },
];

function createFormOptions(slot, unit) {
  return {
    mode: 'onTouched',
    defaultValues: toSlotFormValues(slot, unit),
    resolver: standardSchemaResolver(createSlotFormSchema(slot, unit)),
  };
}

/**
 * Edits `slot`, which may be partial or out of range, and calls `onSave(validContent, hasChanges)`.
 * Loads are typed in `preferredUnit`, else in the slot's unit, else in `defaultUnit`.
 */
export default function SlotEditorSheet({
  slot,
  preferredUnit,
  defaultUnit,
  error,
  onSave,
  onClose,
  children,
}) {
  const [formOptions] = useState(() =>
    createFormOptions(slot, getDisplayUnit(preferredUnit, slot.loadUnit ?? defaultUnit)),
  );
  const form = useForm(formOptions);
  const { control, getValues, setValue, setFocus, handleSubmit } = form;
  const [kindFields, setKindFields] = useState(() => selectTargetFields(formOptions.defaultValues));
  const [isExpanded, setIsExpanded] = useState(false);
  const hasChanges = () =>
    JSON.stringify(getValues()) !== JSON.stringify(formOptions.defaultValues);
  const submitForm = handleSubmit((content) => onSave(content, hasChanges()));

  function handleKindChange(kind) {
    setKindFields(selectTargetFields({ kind, targets: getValues('targets') }));
  }

  function focusSets() {
    if (!getValues('isPerSet')) setFocus('sets');
  }

  function handlePick({ name, kind }) {
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
    setValue('kind', kind, { shouldDirty: true });
    handleKindChange(kind);
    focusSets();
  }

  return (
    <TrackedFormSheet
      title={slot.name ? 'Edit exercise' : 'Add exercise'}
      submitLabel="Done"
      control={control}
      error={error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {children}
      <ExerciseNameField
        control={control}
        autoFocus={!slot.name}
        returnKeyType="next"
        onSubmitEditing={focusSets}
        onPick={handlePick}
      />
      <FormChips
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        isStretched
        onChange={handleKindChange}
      />
      <TargetsSection
        form={form}
        fields={isExpanded ? TARGET_FIELDS : kindFields}
        onSubmit={submitForm}
      />
      <Row align="flex-start" gap="md" wrap>
        <GridField
          control={control}
          name="restSeconds"
          label="Rest (seconds)"
          inputMode="numeric"
          onSubmitEditing={submitForm}
        />
        <UnitChips control={control} />
      </Row>
      <FormField control={control} name="notes" label="Notes" multiline />
      {(isExpanded || hasSlotOptions(formOptions.defaultValues)) && (
        <SlotOptionsSection control={control} onSubmit={submitForm} />
      )}
      {!isExpanded && (
        <Button
          label="RPE, tempo, demo link and more"
          icon="options-outline"
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </TrackedFormSheet>
  );
}
