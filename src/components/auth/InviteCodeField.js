import FormField from '../common/FormField';

export default function InviteCodeField({ control, onSubmit }) {
  return (
    <FormField
      control={control}
      name="inviteCode"
      label="Invite code"
      hint="The 6 characters that your trainer sent you."
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
