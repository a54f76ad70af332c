import { getDeloadPercent } from '@chalkpost/domain/deload';
import Notice from '../common/Notice';

export default function DeloadNotice({ deloadFactor }) {
  return (
    <Notice
      icon="trending-down"
      title="Deload week"
      detail={`Loads are ${getDeloadPercent(deloadFactor)}% of normal, and bodyweight and timed exercises have fewer sets, so that you recover.`}
    />
  );
}
