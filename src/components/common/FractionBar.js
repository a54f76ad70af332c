import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';

/** A decorative bar beside a value. Unlike Paper's ProgressBar, it has no role and no animation. */
export default function FractionBar({ fraction, tone = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.track, style]}>
      <View style={{ width: `${100 * fraction}%`, height: 4, backgroundColor: colors[tone] }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.divider },
}));
