import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';

export default function SettingsGroup({ title, children }) {
  return (
    <Column>
      <AppText variant="label" tone="secondary" role="heading" aria-level={2}>
        {title}
      </AppText>
      <Card>{children}</Card>
    </Column>
  );
}
