import { StyleSheet } from 'react-native';
import AlertRegion from './AlertRegion';
import EmptyState from './EmptyState';

/** An EmptyState for a failure, which a screen reader announces. */
export default function ErrorState({ title, message, action }) {
  return (
    <AlertRegion spokenText={title} style={styles.region}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        action={action}
      />
    </AlertRegion>
  );
}

const styles = StyleSheet.create({
  region: { flexGrow: 1, flexShrink: 1 },
});
