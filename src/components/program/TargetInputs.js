import { useWatch } from 'react-hook-form';
import GridField from './GridField';

/** The inputs of the form's `targets[index]`. `setLabel` prefixes their accessible names. */
export default function TargetInputs({ control, index, fields, setLabel, onSubmit }) {
  const unit = useWatch({ control, name: 'unit' });
  return fields.map(({ path, label, inputMode, hasUnit }) => {
    const visibleLabel = hasUnit ? `${label} (${unit})` : label;
    return (
      <GridField
        key={path}
        control={control}
        name={`targets.${index}.${path}`}
        label={visibleLabel}
        aria-label={setLabel ? `${setLabel}, ${visibleLabel}` : visibleLabel}
        inputMode={inputMode}
        onSubmitEditing={onSubmit}
      />
    );
  });
}
