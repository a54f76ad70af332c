import { Text } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** `variant` is a key of TYPOGRAPHY and `tone` a key of the palette. */
export default function AppText({ variant = 'body', tone = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[tone], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
