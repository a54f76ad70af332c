import { inviteLabelSchema } from '@chalkpost/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import Button from '../../../components/common/Button';
import ErrorNotice from '../../../components/common/ErrorNotice';
import FormField from '../../../components/common/FormField';
import { useCreateInvite } from '../../../hooks/roster/useInvites';

const resolver = standardSchemaResolver(z.object({ label: inviteLabelSchema }));

export default function CreateInviteForm({ hasOpenInvites, onPlanExpired }) {
  const createInvite = useCreateInvite();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { label: '' } });

  function handleError(error) {
    if (error.reason !== 'plan-expired') return;
    createInvite.reset();
    onPlanExpired();
  }

  const submitForm = handleSubmit(({ label }) =>
    createInvite.mutate(label, { onSuccess: () => reset(), onError: handleError }),
  );

  return (
    <>
      <ErrorNotice error={createInvite.error} />
      <FormField
        control={control}
        name="label"
        label="Who is it for? (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={hasOpenInvites ? 'Create another invite' : 'Create invite'}
        variant={hasOpenInvites ? 'tonal' : 'filled'}
        isLoading={createInvite.isPending}
        onPress={submitForm}
      />
    </>
  );
}
