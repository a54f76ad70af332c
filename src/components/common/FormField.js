import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export default function FormField({ control, name, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}
