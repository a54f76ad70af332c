import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import { useAccount } from '../../hooks/auth/useAccount';
import { useOwnConsent } from '../../hooks/health/useHealthConsent';
import { useClientLinkQuery } from '../../hooks/links/useLinks';
import NoTrainerState from './habits/NoTrainerState';
import ConsentForm from './health/ConsentForm';
import DeleteHealthDataButton from './health/DeleteHealthDataButton';

export default function HealthSharingScreen() {
  const { linkId } = useAccount();
  const linkQuery = useClientLinkQuery();
  const { consentQuery, sharedTypes } = useOwnConsent();
  return (
    <Screen title="Health sharing" footer={!linkId && <DeleteHealthDataButton />}>
      {linkId ? (
        <QueryBoundary queries={[linkQuery, consentQuery]}>
          {(link) => <ConsentForm trainerName={link.trainerName} sharedTypes={sharedTypes} />}
        </QueryBoundary>
      ) : (
        <NoTrainerState message="Nothing is read from your health store until you choose to share it with a trainer." />
      )}
    </Screen>
  );
}
