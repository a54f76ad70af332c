import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

/** A row of big numbers. Each of `stats` is `{ value, label, icon, tone }`; the icon is optional. */
export default function StatTiles({ stats }) {
  return (
    <Row align="stretch" wrap>
      {stats.map(({ value, label, icon, tone = 'primary' }) => (
        <Card key={label} gap="xs" accessible style={styles.tile}>
          {icon && <Icon name={icon} size={24} tone={tone} />}
          <AppText variant="title" align="center">
            {value}
          </AppText>
          <AppText variant="caption" tone="secondary" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', alignItems: 'center', paddingHorizontal: SPACING.xs },
});
