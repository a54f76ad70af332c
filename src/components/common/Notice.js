import { StyleSheet } from 'react-native';
import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

const ICONS = {
  info: 'information-circle',
  primary: 'sparkles',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A tinted message. `children` are its actions. */
export default function Notice({ tone = 'info', icon = ICONS[tone], title, detail, children }) {
  const { colors } = useTheme();
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon} tone={tone} />
      <Column gap="xs" flex={1} align="flex-start">
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {detail ? <AppText variant="small">{detail}</AppText> : null}
        {children ? (
          <Column align="flex-start" style={styles.actions}>
            {children}
          </Column>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
  actions: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
