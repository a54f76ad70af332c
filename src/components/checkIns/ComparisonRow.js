import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';

/**
 * Puts `current` beside `previous`, under an optional `label`. With `previousCaption` it puts
 * `previous` below instead, under that caption. Without `previous` it is one column.
 */
export default function ComparisonRow({ label, current, previous, previousCaption }) {
  const Layout = previousCaption ? Column : Row;
  const flex = previousCaption ? undefined : 1;
  return (
    <Column gap="xs">
      {label ? (
        <AppText variant="label" tone="primary">
          {label}
        </AppText>
      ) : null}
      <Layout gap={previousCaption ? 'sm' : 'md'} align="stretch">
        <Column gap="xs" flex={flex}>
          {current}
        </Column>
        {previous ? (
          <Column gap="xs" flex={flex}>
            {previousCaption ? (
              <AppText variant="caption" tone="secondary">
                {previousCaption}
              </AppText>
            ) : null}
            {previous}
          </Column>
        ) : null}
      </Layout>
    </Column>
  );
}
