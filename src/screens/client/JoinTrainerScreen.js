import { inviteCodeSchema } from '@chalkpost/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import InviteCodeField from '../../components/auth/InviteCodeField';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import ErrorNotice from '../../components/common/ErrorNotice';
import IconTile from '../../components/common/IconTile';
import Screen from '../../components/common/Screen';
import { SIZES } from '../../constants/theme';
import { useChooseRole } from '../../hooks/auth/useChooseRole';
import { useProfileQuery } from '../../hooks/auth/useProfile';
import { openTab } from '../../utils/navigation';

const resolver = standardSchemaResolver(z.object({ inviteCode: inviteCodeSchema }));

export default function JoinTrainerScreen({ navigation }) {
  const displayName = useProfileQuery().data?.displayName;
  const joinTrainer = useChooseRole();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { inviteCode: '' } });

  const submitForm = handleSubmit(({ inviteCode }) =>
    joinTrainer.mutate(
      { role: 'client', displayName, inviteCode },
      { onSuccess: () => openTab(navigation, 'Today') },
    ),
  );

  const footer = (
    <Button
      label="Join"
      disabled={!displayName}
      isLoading={joinTrainer.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen title="Join a trainer" maxWidth={SIZES.form} footer={footer}>
      <Column gap="md" align="center">
        <IconTile icon="key-outline" size={72} />
        <AppText tone="secondary" align="center">
          Your history stays yours. A new trainer sees only what you record after joining.
        </AppText>
      </Column>
      <InviteCodeField control={control} onSubmit={submitForm} />
      <ErrorNotice error={joinTrainer.error} />
    </Screen>
  );
}
