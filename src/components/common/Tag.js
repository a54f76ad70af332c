import { StyleSheet } from 'react-native';
import { getTint, MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A tinted label that is not a control. */
export default function Tag({ label, icon, tone = 'primary', maxFontScale = MAX_FONT_SCALE }) {
  const { colors } = useTheme();
  // Grey text on its own tint is below the 4.5 contrast ratio in the light palette.
  const labelTone = tone === 'secondary' ? 'text' : tone;
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: getTint(colors[tone]) }]}>
      {icon && <Icon name={icon} size={14} tone={labelTone} />}
      <AppText variant="caption" tone={labelTone} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
