import ErrorState from './ErrorState';

export default function CrashState({ actionLabel = 'Reopen Chalkpost', resetErrorBoundary }) {
  return (
    <ErrorState
      title="Something went wrong"
      message="Your drafts and anything waiting to sync are safe on this device."
      action={{ label: actionLabel, onPress: resetErrorBoundary }}
    />
  );
}
