import EmptyState from './EmptyState';

export default function CrashState({ actionLabel = 'Reopen Chalkpost', resetErrorBoundary }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="Your drafts and anything waiting to sync are safe on this device."
      action={{ label: actionLabel, onPress: resetErrorBoundary }}
    />
  );
}
