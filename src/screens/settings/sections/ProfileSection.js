import { useState } from 'react';
import Avatar from '../../../components/common/Avatar';
import ListRow from '../../../components/common/ListRow';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import { useAccount } from '../../../hooks/auth/useAccount';
import ProfileSheet from './ProfileSheet';

export default function ProfileSection({ displayName }) {
  const { email } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <SettingsGroup title="Profile">
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={email}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ProfileSheet displayName={displayName} onClose={() => setIsEditing(false)} />}
    </SettingsGroup>
  );
}
