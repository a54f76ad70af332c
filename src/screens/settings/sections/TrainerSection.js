import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ListRow from '../../../components/common/ListRow';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import { useAccount } from '../../../hooks/auth/useAccount';
import { useClientLinkQuery } from '../../../hooks/links/useLinks';
import EndLinkDialog from './EndLinkDialog';

export default function TrainerSection() {
  const navigation = useNavigation();
  const { linkId } = useAccount();
  const trainerName = useClientLinkQuery().data?.trainerName ?? 'your trainer';
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <SettingsGroup title="Your trainer">
      <ListRow
        icon="heart-outline"
        title="Health sharing"
        subtitle={
          linkId ? `Choose what ${trainerName} sees, or ask for access again` : 'Not shared'
        }
        onPress={() => navigation.navigate('HealthSharing')}
      />
      {linkId ? (
        <ListRow icon="exit-outline" title="Leave my trainer" onPress={() => setIsLeaving(true)} />
      ) : (
        <ListRow
          icon="key-outline"
          title="Join a trainer"
          subtitle="Enter an invite code"
          onPress={() => navigation.navigate('JoinTrainer')}
        />
      )}
      {isLeaving && (
        <EndLinkDialog
          linkId={linkId}
          title={`Leave ${trainerName}?`}
          message="You keep your history and lose their program. They lose your logs, photos and health data. You both keep the chat to read."
          confirmLabel="Leave"
          onClose={() => setIsLeaving(false)}
        />
      )}
    </SettingsGroup>
  );
}
