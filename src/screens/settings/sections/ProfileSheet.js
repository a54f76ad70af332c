import { displayNameSchema } from '@chalkpost/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import { useUpdateProfile } from '../../../hooks/auth/useProfile';

const resolver = standardSchemaResolver(z.object({ displayName: displayNameSchema }));

export default function ProfileSheet({ displayName, onClose }) {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((values) => updateProfile.mutate(values, { onSuccess: onClose }));
  return (
    <FormSheet
      title="Profile"
      isDirty={formState.isDirty}
      isSaving={updateProfile.isPending}
      error={updateProfile.error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
