import AppText from '../../src/components/common/AppText';
import Column from '../../src/components/common/Column';

export default function PanelSection({ title, children }) {
  return (
    <Column>
      <AppText variant="label" tone="secondary" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}
