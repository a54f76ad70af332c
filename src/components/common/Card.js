import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Touchable from './Touchable';

/** With `onPress` the card is one button, so it must contain no other control. */
export default function Card({ borderTone = 'border', gap = 'sm', style, ...containerProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { borderColor: colors[borderTone], gap: SPACING[gap] }, style]}
      {...containerProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
}));
