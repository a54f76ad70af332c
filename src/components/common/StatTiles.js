import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsWide } from '../../context/ThemeContext';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

/** A row of big numbers. Each of `stats` is `{ value, label, icon, tone }`; the icon is optional. */
export default function StatTiles({ stats }) {
  const isWide = useIsWide();
  return (
    <Row align="stretch" wrap>
      {stats.map(({ value, label, icon, tone = 'primary' }) => (
        <Card key={label} accessible style={[styles.tile, isWide && styles.wideTile]}>
          {icon && <Icon name={icon} size={24} tone={tone} />}
          <AppText variant="title" align="center">
            {value}
          </AppText>
          <AppText
            variant={isWide ? 'label' : 'caption'}
            tone="secondary"
            align="center"
            style={!isWide && styles.label}
          >
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm + SPACING.xs,
  },
  // Gives the tiles equal widths unless a value or label is wider.
  label: { minWidth: 76 },
  wideTile: {
    flexBasis: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
