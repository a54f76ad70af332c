import { HEALTH_TYPE_DETAILS } from '../../constants/healthTypes';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function NotSharedCard({ type }) {
  return (
    <Card>
      <ListRow
        icon="lock-closed-outline"
        tone="secondary"
        title={HEALTH_TYPE_DETAILS[type].label}
        subtitle="Not shared"
      />
    </Card>
  );
}
