import { getFirstName } from '@chalkpost/domain/format';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useIsWide, useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import ScreenTitle from './ScreenTitle';

function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** The header of each role's home, drawn as a card on a wide screen. `children` are its actions. */
export default function GreetingHeader({
  name,
  subtitle,
  now,
  maxWidth = SIZES.content,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const frameStyle = isWide
    ? [styles.card, { marginTop: insets.top + SPACING.md }]
    : [styles.banner, { paddingTop: insets.top + SPACING.md }];
  return (
    <View style={isWide && [styles.column, { maxWidth }]}>
      <LinearGradient
        colors={colors.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.header, frameStyle]}
      >
        {isFocused && !isWide && <StatusBar style="light" />}
        <Column gap="xs" flex={1}>
          <ScreenTitle variant="title" tone="onGradient" numberOfLines={2}>
            {name ? `${getGreeting(now)}, ${getFirstName(name)}` : getGreeting(now)}
          </ScreenTitle>
          <Row justify="space-between">
            <AppText variant="small" tone="onGradient" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </AppText>
            {!isWide && children}
          </Row>
        </Column>
        {isWide && children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: SPACING.md },
  header: {
    marginBottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  card: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  banner: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
});
