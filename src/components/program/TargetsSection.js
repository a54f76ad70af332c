import { RANGES } from '@chalkpost/domain/limits';
import { parseDecimal } from '@chalkpost/domain/units';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import Button from '../common/Button';
import Column from '../common/Column';
import FieldError from '../common/FieldError';
import Row from '../common/Row';
import SwitchRow from '../common/SwitchRow';
import GridField from './GridField';
import SetTargetCard from './SetTargetCard';
import TargetInputs from './TargetInputs';

/** The sets of an exercise: one target for all of them, or one for each. */
export default function TargetsSection({ form, fields, onSubmit }) {
  const { control, getValues, setValue, trigger } = form;
  const { fields: targets, append, remove, replace } = useFieldArray({ control, name: 'targets' });
  const isPerSet = useWatch({ control, name: 'isPerSet' });
  const { errors } = useFormState({ control, name: 'sets' });

  async function splitTargets() {
    if (!(await trigger('sets'))) return;
    const length = parseDecimal(getValues('sets'));
    replace(Array.from({ length }, () => getValues('targets.0')));
    setValue('isPerSet', true, { shouldDirty: true });
  }

  function mergeTargets() {
    setValue('sets', String(targets.length));
    replace([getValues('targets.0')]);
    setValue('isPerSet', false, { shouldDirty: true });
  }

  return (
    <Column>
      {!isPerSet && (
        <Row key={targets[0].id} align="flex-start" wrap>
          <GridField
            control={control}
            name="sets"
            label="Sets"
            inputMode="numeric"
            onSubmitEditing={onSubmit}
          />
          <TargetInputs control={control} index={0} fields={fields} onSubmit={onSubmit} />
        </Row>
      )}
      <SwitchRow
        title="Vary by set"
        subtitle={isPerSet ? 'Turning this off gives every set the target of set 1' : null}
        value={isPerSet}
        onValueChange={isPerSet ? mergeTargets : splitTargets}
      />
      {isPerSet && (
        <>
          {targets.map(({ id }, index) => (
            <SetTargetCard
              key={id}
              control={control}
              index={index}
              fields={fields}
              canRemove={targets.length > 1}
              onRemove={() => remove(index)}
              onSubmit={onSubmit}
            />
          ))}
          <FieldError message={errors.sets?.message} />
          <Button
            label="Add set"
            icon="add"
            variant="tonal"
            isCompact
            disabled={targets.length >= RANGES.sets.max}
            onPress={() => append(getValues('targets').at(-1), { shouldFocus: false })}
          />
        </>
      )}
    </Column>
  );
}
