import { formatDate } from '@chalkpost/domain/dates';
import { HEALTH_TYPES, SYNC_DAY_COUNT } from '@chalkpost/domain/tracking/health';
import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ErrorNotice from '../../../components/common/ErrorNotice';
import Notice from '../../../components/common/Notice';
import SwitchRow from '../../../components/common/SwitchRow';
import { HEALTH_TYPE_DETAILS } from '../../../constants/healthTypes';
import { useServices } from '../../../context/ServicesContext';
import { useShareHealthTypes } from '../../../hooks/health/useHealthConsent';
import { useHealthSync } from '../../../hooks/health/useHealthSync';
import ConsentLinks from './ConsentLinks';
import WithdrawDialog from './WithdrawDialog';

function describeSync(sync, health) {
  if (sync?.error) return "Couldn't sync. It will try again when you reopen the app";
  if (sync?.data === null) return `No recent data. Check access in ${health.name}`;
  return sync?.data ? `Shared up to ${formatDate(sync.data)}` : 'Shared';
}

export default function ConsentForm({ trainerName, sharedTypes }) {
  const { health } = useServices();
  const syncsByType = useHealthSync();
  const sharing = useShareHealthTypes();
  const [typeToWithdraw, setTypeToWithdraw] = useState(null);

  function renderSwitch(type) {
    const { label, icon, description } = HEALTH_TYPE_DETAILS[type];
    const isShared = sharedTypes.includes(type);
    return (
      <SwitchRow
        key={type}
        icon={icon}
        title={label}
        subtitle={`${description}\n${isShared ? describeSync(syncsByType[type], health) : 'Not shared'}`}
        value={isShared}
        disabled={sharing.isPending || (!health && !isShared)}
        onValueChange={() => (isShared ? setTypeToWithdraw(type) : sharing.mutate([type]))}
      />
    );
  }

  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading" aria-level={2}>
          Choose what {trainerName} sees
        </AppText>
        <AppText tone="secondary">
          One value a day, starting {SYNC_DAY_COUNT} days back. Switching one off deletes what was
          shared.
        </AppText>
      </Column>
      {!health && (
        <Notice
          icon="phone-portrait-outline"
          title="Health sharing needs the phone"
          detail="Open Chalkpost on your phone to start sharing. You can stop it from here."
        />
      )}
      <Card>{HEALTH_TYPES.map(renderSwitch)}</Card>
      <ErrorNotice error={sharing.error} />
      {health && sharedTypes.length === 0 && (
        <Button
          label="Share all four"
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(HEALTH_TYPES)}
        />
      )}
      <ConsentLinks
        onRequestAccess={sharedTypes.length > 0 ? () => sharing.mutate(sharedTypes) : null}
      />
      {typeToWithdraw && (
        <WithdrawDialog
          type={typeToWithdraw}
          trainerName={trainerName}
          onClose={() => setTypeToWithdraw(null)}
        />
      )}
    </>
  );
}
