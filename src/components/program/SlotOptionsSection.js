import { useWatch } from 'react-hook-form';
import Column from '../common/Column';
import FormField from '../common/FormField';
import Row from '../common/Row';
import FormSwitch from './FormSwitch';
import GridField from './GridField';

export function hasSlotOptions({ rir, tempo, perSide, demoUrl, isPerSet, targets }) {
  return Boolean(rir || tempo || perSide || demoUrl || (!isPerSet && targets[0].toFailure));
}

/** The fields that most exercises leave empty. */
export default function SlotOptionsSection({ control, onSubmit }) {
  const isPerSet = useWatch({ control, name: 'isPerSet' });
  const fieldProps = { control, onSubmitEditing: onSubmit };
  return (
    <>
      <Row align="flex-start" wrap>
        <GridField {...fieldProps} name="tempo" label="Tempo" autoCorrect={false} />
        <GridField {...fieldProps} name="rir" label="Reps in reserve" inputMode="decimal" />
      </Row>
      <Column gap="none">
        <FormSwitch control={control} name="perSide" title="Each side" />
        {!isPerSet && (
          <FormSwitch control={control} name="targets.0.toFailure" title="To failure" />
        )}
      </Column>
      <FormField
        {...fieldProps}
        name="demoUrl"
        label="Demo link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
