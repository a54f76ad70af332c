import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';

/** Puts `current` beside `previous`, under an optional `label`. Without `previous` it is one column. */
export default function ComparisonRow({ label, current, previous }) {
  return (
    <Column gap="xs">
      {label ? (
        <AppText variant="label" tone="primary">
          {label}
        </AppText>
      ) : null}
      <Row gap="md" align="flex-start">
        <Column gap="xs" flex={1}>
          {current}
        </Column>
        {previous ? (
          <Column gap="xs" flex={1}>
            {previous}
          </Column>
        ) : null}
      </Row>
    </Column>
  );
}
