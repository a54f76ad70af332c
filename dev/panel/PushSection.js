import AppText from '../../src/components/common/AppText';
import ListRow from '../../src/components/common/ListRow';
import { useServices } from '../../src/context/ServicesContext';
import PanelSection from './PanelSection';
import { useRecentDocuments } from './useRecentDocuments';

export default function PushSection({ adminDatabase }) {
  const { push: pushService } = useServices();
  const pushes = useRecentDocuments(adminDatabase, 'devPushes');
  return (
    <PanelSection title="Sent pushes (tap one of yours to open it)">
      {pushes.length === 0 && <AppText variant="small">None yet</AppText>}
      {pushes.map((push) => (
        <ListRow
          key={push.id}
          title={push.title}
          subtitle={`To ${push.userId}: ${push.body}`}
          onPress={() => pushService.simulateTap(push)}
        />
      ))}
    </PanelSection>
  );
}
