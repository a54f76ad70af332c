import { STATUS_STYLES } from '../../constants/statusStyles';
import StatTiles from '../common/StatTiles';

export default function RosterStats({ clients }) {
  const countStatus = (status) => clients.filter((client) => client.status === status).length;
  const unreadCount = clients.reduce((count, client) => count + client.unreadCount, 0);
  return (
    <StatTiles
      stats={[
        {
          label: 'Trained today',
          value: countStatus('trainedToday'),
          ...STATUS_STYLES.trainedToday,
        },
        { label: 'Behind', value: countStatus('behind'), ...STATUS_STYLES.behind },
        { label: 'Unread', value: unreadCount, icon: 'chatbubble' },
      ]}
    />
  );
}
