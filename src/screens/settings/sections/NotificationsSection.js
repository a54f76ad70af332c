import ErrorNotice from '../../../components/common/ErrorNotice';
import SwitchRow from '../../../components/common/SwitchRow';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import { useAccount } from '../../../hooks/auth/useAccount';
import { useUpdateProfile } from '../../../hooks/auth/useProfile';

const MESSAGE_ROW = { kind: 'message', title: 'Messages', icon: 'chatbubble-outline' };
const ROWS_BY_ROLE = {
  trainer: [MESSAGE_ROW, { kind: 'checkIn', title: 'Check-ins', icon: 'clipboard-outline' }],
  client: [MESSAGE_ROW, { kind: 'program', title: 'New programs', icon: 'barbell-outline' }],
};

export default function NotificationsSection({ profile }) {
  const { role } = useAccount();
  const updateProfile = useUpdateProfile();
  const { notifications } = updateProfile.isPending ? updateProfile.variables : profile;
  return (
    <SettingsGroup title="Notifications">
      {ROWS_BY_ROLE[role].map(({ kind, ...rowProps }) => (
        <SwitchRow
          key={kind}
          value={notifications[kind]}
          onValueChange={(isOn) =>
            updateProfile.mutate({ notifications: { ...notifications, [kind]: isOn } })
          }
          {...rowProps}
        />
      ))}
      <ErrorNotice error={updateProfile.error} />
    </SettingsGroup>
  );
}
