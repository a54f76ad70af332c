import { Text } from 'react-native';
import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** `variant` is a key of TYPOGRAPHY and `tone` a key of the palette. */
export default function AppText({ variant = 'body', tone = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[tone], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
