import { signInCodeSchema } from '@chalkpost/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import Button from '../common/Button';
import Column from '../common/Column';
import ErrorNotice from '../common/ErrorNotice';
import FormField from '../common/FormField';

const resolver = standardSchemaResolver(z.object({ code: signInCodeSchema }));

export default function CodeForm({ email, isVerifying, error, onSubmit }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: '' } });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));
  return (
    <Column gap="md">
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        hint={`Sent to ${email}. It works for 10 minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={isVerifying ? undefined : submitForm}
      />
      <ErrorNotice error={error} />
      <Button label="Sign in" isLoading={isVerifying} onPress={submitForm} />
    </Column>
  );
}
