import { STATUS_STYLES } from '../../constants/statusStyles';
import StatTiles from '../common/StatTiles';

export default function RosterStats({ clients }) {
  const countStatus = (status) => clients.filter((client) => client.status === status).length;
  const unreadCount = clients.reduce((count, client) => count + client.unreadCount, 0);
  return (
    <StatTiles
      stats={[
        {
          label: 'trained today',
          value: countStatus('trainedToday'),
          ...STATUS_STYLES.trainedToday,
        },
        { label: 'behind', value: countStatus('behind'), ...STATUS_STYLES.behind },
        { label: 'unread', value: unreadCount, icon: 'chatbubble' },
      ]}
    />
  );
}
