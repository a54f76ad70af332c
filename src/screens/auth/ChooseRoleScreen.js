import { TRIAL_DAYS } from '@chalkpost/domain/plans';
import { displayNameSchema, inviteCodeSchema } from '@chalkpost/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import InviteCodeField from '../../components/auth/InviteCodeField';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CheckRow from '../../components/common/CheckRow';
import ErrorNotice from '../../components/common/ErrorNotice';
import FieldError from '../../components/common/FieldError';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import { SIZES } from '../../constants/theme';
import { useAccount } from '../../hooks/auth/useAccount';
import { useChooseRole } from '../../hooks/auth/useChooseRole';
import { useSignOut } from '../../hooks/auth/useSignOut';

const ROLE_OPTIONS = [
  {
    value: 'trainer',
    title: 'Trainer',
    subtitle: `Coach your clients.\nFree for ${TRIAL_DAYS} days.`,
    icon: 'clipboard-outline',
  },
  {
    value: 'client',
    title: 'Client',
    subtitle: 'Join with an invite code.\nAlways free.',
    icon: 'barbell-outline',
  },
];

const resolver = standardSchemaResolver(
  z.discriminatedUnion(
    'role',
    [
      z.object({ role: z.literal('trainer'), displayName: displayNameSchema }),
      z.object({
        role: z.literal('client'),
        displayName: displayNameSchema,
        inviteCode: inviteCodeSchema,
      }),
    ],
    { error: 'Choose Trainer or Client' },
  ),
);

export default function ChooseRoleScreen() {
  const { email } = useAccount();
  const chooseRole = useChooseRole();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { role: null, displayName: '', inviteCode: '' },
  });
  const { field: roleField, fieldState: roleState } = useController({ control, name: 'role' });
  const submitForm = handleSubmit((values) => chooseRole.mutate(values));

  return (
    <Screen
      title="Set up your account"
      subtitle={email}
      maxWidth={SIZES.form}
      footer={<Button label="Continue" isLoading={chooseRole.isPending} onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Card role="radiogroup" aria-label="I am a">
        {ROLE_OPTIONS.map(({ value, ...rowProps }) => (
          <CheckRow
            key={value}
            role="radio"
            isChecked={roleField.value === value}
            onPress={() => roleField.onChange(value)}
            {...rowProps}
          />
        ))}
      </Card>
      <FieldError message={roleState.error?.message} />
      {roleField.value === 'client' && <InviteCodeField control={control} onSubmit={submitForm} />}
      <ErrorNotice error={chooseRole.error} />
      <Button label="Sign out" variant="text" isCompact onPress={signOut.mutate} />
    </Screen>
  );
}
