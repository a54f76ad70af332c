import { formatCount } from '@chalkpost/domain/format';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import IconButton from '../../../components/common/IconButton';
import ScreenHeader from '../../../components/common/ScreenHeader';
import { useSyncStatus } from '../../../hooks/common/useSyncStatus';
import { useWaitingSetCount } from '../../../hooks/workout/useLocalSessions';

function describeSync({ isOnline, waitingCount, refusedCount }, waitingSetCount) {
  if (refusedCount > 0) {
    return {
      text: `${formatCount(refusedCount, 'item')} not synced`,
      icon: 'alert-circle',
      tone: 'danger',
    };
  }
  if (isOnline && waitingCount === 0) {
    return { text: 'Saved as you go', icon: 'cloud-done-outline', tone: 'success' };
  }
  const countText =
    waitingSetCount > 0 ? formatCount(waitingSetCount, 'set') : formatCount(waitingCount, 'change');
  const detail = waitingCount > 0 ? `${countText} waiting to sync` : 'saving on this device';
  return {
    text: `${isOnline ? 'Reconnecting' : 'Offline'} · ${detail}`,
    icon: 'cloud-offline-outline',
    tone: 'warning',
  };
}

/** Shows the sync state in the header, whose height does not change with the connection. */
function WorkoutHeader({ title }) {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { text, icon, tone } = describeSync(status, useWaitingSetCount(status.waitingCount > 0));
  return (
    <ScreenHeader
      title={title}
      subtitle={text}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={icon}
          tone={tone}
          label={`Sync details: ${text}`}
          onPress={() => navigation.navigate('NotSynced')}
        />
      }
    />
  );
}

export default memo(WorkoutHeader);
