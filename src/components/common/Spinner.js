import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

/** An activity indicator, or a static icon if motion is reduced. Without `label` it is decorative. */
export default function Spinner({ label, size = 20, tone = 'primary', style }) {
  const { colors, isMotionReduced } = useTheme();
  const accessibilityProps = label
    ? { accessible: true, role: 'progressbar', 'aria-label': label }
    : { 'aria-hidden': true };

  return isMotionReduced ? (
    <View style={[styles.centered, style]} {...accessibilityProps}>
      <Icon name="hourglass-outline" size={size} tone={tone} />
    </View>
  ) : (
    <ActivityIndicator size={size} color={colors[tone]} style={style} {...accessibilityProps} />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
