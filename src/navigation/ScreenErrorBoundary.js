import { ErrorBoundary } from 'react-error-boundary';
import CrashState from '../components/common/CrashState';
import Screen from '../components/common/Screen';

function CrashedScreen(fallbackProps) {
  return (
    <Screen title="Chalkpost">
      <CrashState actionLabel="Try again" {...fallbackProps} />
    </Screen>
  );
}

/** Keeps navigation and background sync working when one screen cannot render its data. */
export default function ScreenErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
