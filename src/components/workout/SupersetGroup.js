import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';

export default function SupersetGroup({ label, children }) {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={`Superset ${label}`} gap="xs" style={styles.group}>
      <Row style={styles.title}>
        <Icon name="link" size={18} tone="primary" />
        <AppText variant="label" tone="primary">
          Superset {label} · one set of each in turn
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: getTint(colors.primary),
  },
  title: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
}));
