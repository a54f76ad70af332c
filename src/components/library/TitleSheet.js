import { titleFormSchema } from '@chalkpost/domain/editing/forms';
import TextFormSheet from '../editor/TextFormSheet';

/** Asks for a program's title and passes it to `mutation`. It stays open if that fails. */
export default function TitleSheet({ initialTitle = '', mutation, onSaved, ...sheetProps }) {
  return (
    <TextFormSheet
      schema={titleFormSchema}
      defaultValues={{ title: initialTitle }}
      isSaving={mutation.isPending}
      error={mutation.error}
      onSave={({ title }) => mutation.mutate(title, { onSuccess: onSaved })}
      {...sheetProps}
    />
  );
}
