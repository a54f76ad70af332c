import { emailSchema } from '@chalkpost/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import Button from '../common/Button';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';
import FormField from '../common/FormField';

const resolver = standardSchemaResolver(z.object({ email: emailSchema }));

export default function EmailForm({ isSending, error, onSubmit }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));
  return (
    <Column gap="md">
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        hint="We'll send you a 6-digit code. No password needed."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isSending ? undefined : submitForm}
      />
      <ErrorNotice error={error} />
      <Button
        label={error ? 'Try again' : 'Send code'}
        isLoading={isSending}
        onPress={submitForm}
      />
    </Column>
  );
}
