import { useFormState } from 'react-hook-form';
import FormSheet from '../common/FormSheet';

/** Subscribes to `isDirty` below the form's owner, so a first keystroke renders no other field. */
export default function TrackedFormSheet({ control, ...sheetProps }) {
  const { isDirty } = useFormState({ control });
  return <FormSheet isDirty={isDirty} {...sheetProps} />;
}
