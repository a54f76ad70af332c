import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import FormField from '../common/FormField';
import FormSheet from '../common/FormSheet';

/** Has the `title` and `notes` fields that `schema` has, and calls `onSave(values, hasChanges)`. */
export default function TextFormSheet({ schema, defaultValues, onSave, ...sheetProps }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const submitForm = handleSubmit((values) => onSave(values, formState.isDirty));
  return (
    <FormSheet isDirty={formState.isDirty} onSubmit={submitForm} {...sheetProps}>
      {schema.shape.title && (
        <FormField
          control={control}
          name="title"
          label="Title"
          autoFocus
          selectTextOnFocus
          onSubmitEditing={submitForm}
        />
      )}
      {schema.shape.notes && <FormField control={control} name="notes" label="Notes" multiline />}
    </FormSheet>
  );
}
