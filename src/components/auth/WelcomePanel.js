import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { getTint, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import Icon from '../common/Icon';
import SlotSummary from '../program/SlotSummary';

const EXAMPLE_TEXT = 'mon: squat 3x5 100kg, pull ups 3x8, plank 3x45s';
const EXAMPLE_SLOTS = [
  { name: 'Squat', kind: 'weighted', sets: 3, repsMin: 5, loadKg: 100, loadUnit: 'kg' },
  { name: 'Pull ups', kind: 'bodyweight', sets: 3, repsMin: 8 },
  { name: 'Plank', kind: 'timed', sets: 3, seconds: 45 },
];

/** Illustrates a text becoming a program, beside the sign-in form on a wide screen. */
export default function WelcomePanel() {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.gradient} style={styles.panel}>
      <Column gap="md" aria-hidden style={styles.content}>
        <AppText variant="headline" tone="onGradient">
          From a text to a workout on their phone
        </AppText>
        <Column style={[styles.bubble, { backgroundColor: getTint(colors.onGradient) }]}>
          <AppText tone="onGradient">{EXAMPLE_TEXT}</AppText>
        </Column>
        <Icon name="arrow-down" size={28} tone="onGradient" style={styles.arrow} />
        <Card gap="md">
          <AppText variant="heading" tone="primary">
            Monday
          </AppText>
          {EXAMPLE_SLOTS.map((slot) => (
            <SlotSummary key={slot.name} slot={slot} />
          ))}
        </Card>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { width: '100%', maxWidth: SIZES.form, padding: SPACING.lg },
  bubble: { padding: SPACING.md, borderRadius: RADIUS.card, borderBottomRightRadius: SPACING.xs },
  arrow: { alignSelf: 'center' },
});
