import { INVITE_VALIDITY_DAYS } from '@chalkpost/domain/plans';
import { useState } from 'react';
import AppText from '../../components/common/AppText';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import UpgradePrompt from '../../components/plans/UpgradePrompt';
import InviteCard from '../../components/roster/InviteCard';
import { SIZES } from '../../constants/theme';
import { useCallable } from '../../hooks/common/useCallable';
import { useOpenInvites } from '../../hooks/links/useLinks';
import { usePlanUsage } from '../../hooks/plans/usePlanUsage';
import { useInviteSharing } from '../../hooks/roster/useInvites';
import CreateInviteForm from './invite/CreateInviteForm';

export default function InviteScreen({ navigation }) {
  const invites = useOpenInvites();
  const { seatText, inviteRefusal } = usePlanUsage();
  const { shareInvite, copyCode } = useInviteSharing();
  const revokeInvite = useCallable('revokeInvite');
  const [codeToRevoke, setCodeToRevoke] = useState(null);

  const openPaywall = () => navigation.navigate('Paywall');

  function closeRevokeDialog() {
    setCodeToRevoke(null);
    revokeInvite.reset();
  }

  // Only a full plan hides the form: an expiry may come from a wrong device clock.
  const isFull = inviteRefusal?.reason === 'client-limit';
  const upgradePrompt = inviteRefusal && (
    <UpgradePrompt refusal={inviteRefusal} onUpgrade={openPaywall} />
  );
  const footer = isFull ? (
    upgradePrompt
  ) : (
    <CreateInviteForm hasOpenInvites={invites.length > 0} onPlanExpired={openPaywall} />
  );

  return (
    <Screen title="Invite" maxWidth={SIZES.form} footer={footer}>
      {!isFull && upgradePrompt}
      {invites.length === 0 && (
        <EmptyState
          icon="key-outline"
          title="One code, one client"
          message="Your client signs in, chooses Client and enters the code. It's free for them."
        />
      )}
      {invites.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          onShare={shareInvite}
          onCopy={copyCode}
          onRevoke={setCodeToRevoke}
        />
      ))}
      <AppText variant="small" tone="secondary" align="center">
        {seatText}.{'\n'}An open invite holds a seat for {INVITE_VALIDITY_DAYS} days.
      </AppText>
      {codeToRevoke && (
        <ConfirmDialog
          title={`Revoke ${codeToRevoke}?`}
          message="The code stops working and its seat is free again."
          confirmLabel="Revoke"
          isDestructive
          isLoading={revokeInvite.isPending}
          error={revokeInvite.error}
          onConfirm={() =>
            revokeInvite.mutate({ code: codeToRevoke }, { onSuccess: closeRevokeDialog })
          }
          onCancel={closeRevokeDialog}
        />
      )}
    </Screen>
  );
}
