import AppText from './AppText';
import Row from './Row';

/** `children` are actions that stand at the end of the line. */
export default function SectionTitle({ title, minHeight, children }) {
  return (
    <Row justify="space-between" wrap style={{ minHeight, alignContent: 'center' }}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
