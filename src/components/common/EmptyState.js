import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';

/** `action` holds the props of a Button. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText variant="title" align="center" role="heading" aria-level={2} style={styles.spaced}>
        {title}
      </AppText>
      <AppText tone="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.spaced} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  message: { maxWidth: 360 },
  spaced: { marginTop: SPACING.sm },
});
