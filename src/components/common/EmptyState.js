import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of a Button. It scrolls where large text or a short window needs it. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText variant="title" align="center" role="heading" aria-level={2} style={styles.spaced}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.spaced} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  message: { maxWidth: 360 },
  spaced: { marginTop: SPACING.sm },
});
