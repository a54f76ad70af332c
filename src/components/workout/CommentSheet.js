import { MAX_COMMENT_LENGTH } from '@chalkpost/domain/limits';
import { createTextSchema } from '@chalkpost/domain/schemas/fields';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import FormField from '../common/FormField';
import FormSheet from '../common/FormSheet';

const formSchema = z.object({ comment: createTextSchema('A comment', MAX_COMMENT_LENGTH) });

/** `onSubmit` receives the comment, or null if it was cleared. Other props go to FormSheet. */
export default function CommentSheet({ comment, onSubmit, ...sheetProps }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { comment: comment ?? '' },
    resolver: standardSchemaResolver(formSchema),
  });
  return (
    <FormSheet
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => onSubmit(values.comment || null))}
      {...sheetProps}
    >
      <FormField
        control={control}
        name="comment"
        label="Comment"
        hint="Your trainer sees this with your sets."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
