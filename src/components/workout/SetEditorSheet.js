import { formatSetTarget } from '@chalkpost/domain/format';
import {
  createSetInputSchema,
  formatSetInput,
  mapSetFields,
  SET_FIELDS,
} from '@chalkpost/domain/workout/setValues';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FormSheet from '../common/FormSheet';
import StepperField from './StepperField';

/** Any set can take a load, and a distance can take its time. */
function listEditableFields({ fields }) {
  const optionalFields = fields.includes('distanceM') ? ['seconds', 'loadKg'] : ['loadKg'];
  return SET_FIELDS.filter((field) => fields.includes(field) || optionalFields.includes(field));
}

/**
 * Edits the row `setIndex` of an exercise plan. `onSubmit` and the optional `onSaveDraft` receive
 * valid set values. The other props go to FormSheet.
 */
export default function SetEditorSheet({
  plan,
  setIndex,
  onSubmit,
  onSaveDraft,
  onRemove,
  ...sheetProps
}) {
  const { unit } = plan;
  const row = plan.rows[setIndex];
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    mode: 'onChange',
    defaultValues: formatSetInput(row.values, unit),
    resolver: standardSchemaResolver(createSetInputSchema(unit)),
  });
  const labels = {
    reps: 'Reps',
    seconds: 'Seconds',
    distanceM: 'Distance (m)',
    loadKg: plan.kind === 'weighted' ? `Load (${unit})` : `Added load (${unit})`,
  };
  const targetText = formatSetTarget(row.target, unit);

  // An untouched load keeps its exact value, which its rounded text would change.
  const createSubmitHandler = (onValid) =>
    handleSubmit((values) =>
      onValid(mapSetFields((field) => (dirtyFields[field] ? values : row.values)[field])),
    );
  const submitForm = createSubmitHandler(onSubmit);

  return (
    <FormSheet
      title={`${plan.name}, set ${setIndex + 1}`}
      submitLabel={row.isLogged ? 'Save' : 'Log set'}
      isDirty={isDirty}
      onSubmit={submitForm}
      {...sheetProps}
    >
      {targetText ? (
        <AppText variant="label" tone="primary">
          Target: {targetText}
          {plan.target.perSide && ', each side'}
        </AppText>
      ) : null}
      {listEditableFields(row).map((field) => (
        <StepperField
          key={field}
          control={control}
          name={field}
          label={labels[field]}
          unit={unit}
          onSubmit={submitForm}
        />
      ))}
      {onSaveDraft && (
        <Button
          label="Save without logging"
          variant="text"
          onPress={createSubmitHandler(onSaveDraft)}
        />
      )}
      {onRemove && <Button label="Remove set" variant="text" tone="danger" onPress={onRemove} />}
    </FormSheet>
  );
}
