import AppText from '../../src/components/common/AppText';
import PanelSection from './PanelSection';
import { useRecentDocuments } from './useRecentDocuments';

export default function MailSection({ adminDatabase }) {
  const messages = useRecentDocuments(adminDatabase, 'devMail');
  return (
    <PanelSection title="Sent mail">
      {messages.length === 0 && <AppText variant="small">None yet</AppText>}
      {messages.map(({ id, to, body }) => (
        <AppText key={id} variant="small" selectable>
          {to}: {body.split('\n')[0]}
        </AppText>
      ))}
    </PanelSection>
  );
}
