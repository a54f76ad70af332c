import { formatCount } from '@chalkpost/domain/format';
import ListRow from '../../../components/common/ListRow';
import { useOpenInvites } from '../../../hooks/links/useLinks';

export default function OpenInvitesRow({ onPress }) {
  const inviteCount = useOpenInvites().length;
  if (inviteCount === 0) return null;
  return (
    <ListRow
      icon="mail-outline"
      title={formatCount(inviteCount, 'open invite')}
      subtitle="Share again or revoke"
      onPress={onPress}
    />
  );
}
