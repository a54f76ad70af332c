import { getFirstName } from '@chalkpost/domain/format';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';
import ScreenTitle from './ScreenTitle';

function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** The header of each role's home screen. `children` are its actions. */
export default function GreetingHeader({ name, subtitle, now, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={colors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: insets.top + SPACING.md }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ScreenTitle variant="title" tone="onGradient" numberOfLines={2}>
        {name ? `${getGreeting(now)}, ${getFirstName(name)}` : getGreeting(now)}
      </ScreenTitle>
      <Row justify="space-between">
        <AppText variant="small" tone="onGradient" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {subtitle}
        </AppText>
        {children}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
});
