import { getFirstName } from '@chalkpost/domain/format';
import { listSharedTypes } from '@chalkpost/domain/tracking/consent';
import { HEALTH_TYPES } from '@chalkpost/domain/tracking/health';
import { ScrollView } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import QueryBoundary from '../../../components/common/QueryBoundary';
import { getContentStyle } from '../../../components/common/Screen';
import NotSharedCard from '../../../components/health/NotSharedCard';
import { useToday } from '../../../hooks/common/useNow';
import { useConsentQuery } from '../../../hooks/health/useHealthQueries';
import HealthChart from './tracking/HealthChart';

export default function HealthTab({ link }) {
  const consentQuery = useConsentQuery(link);
  const today = useToday(link.summary.timeZone);

  function renderTypes(consent) {
    if (listSharedTypes(consent).length === 0) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="Not shared"
          message={`${getFirstName(link.clientName)} can choose to share steps, weight, heart rate and sleep in Settings.`}
        />
      );
    }
    return HEALTH_TYPES.map((type) =>
      consent[type] ? (
        <HealthChart key={type} link={link} type={type} today={today} />
      ) : (
        <NotSharedCard key={type} type={type} />
      ),
    );
  }

  return (
    <ScrollView contentContainerStyle={getContentStyle()}>
      <QueryBoundary queries={[consentQuery]}>{renderTypes}</QueryBoundary>
    </ScrollView>
  );
}
