import { useController } from 'react-hook-form';
import ChipGroup from '../common/ChipGroup';

/** A ChipGroup bound to the field `name` of a react-hook-form `control`. */
export default function FormChips({ control, name, onChange, ...groupProps }) {
  const { field } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return <ChipGroup value={field.value} onChange={handleChange} {...groupProps} />;
}
