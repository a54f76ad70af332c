import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import CrashState from './src/components/common/CrashState';
import { KeyboardProvider } from './src/components/common/keyboardViews';
import LoadingState from './src/components/common/LoadingState';
import RootView from './src/components/common/RootView';
import { ServicesContext } from './src/context/ServicesContext';
import { useTheme } from './src/context/ThemeContext';
import ThemeProvider from './src/context/ThemeProvider';
import ToastProvider from './src/context/ToastProvider';
import UserScopeProvider from './src/context/UserScopeContext';
import RootNavigator from './src/navigation/RootNavigator';
import { createStore } from './src/store/createStore';
import { startApp } from './src/store/startApp';

function AppContent() {
  const { colors } = useTheme();
  return (
    <RootView testID="app" style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorBoundary FallbackComponent={CrashState}>
        <ToastProvider>
          <UserScopeProvider fallback={<LoadingState />}>
            <RootNavigator />
          </UserScopeProvider>
        </ToastProvider>
      </ErrorBoundary>
    </RootView>
  );
}

function ThemedApp() {
  const appearance = useSelector((state) => state.storedState.device.appearance ?? 'system');

  // Native keyboards and pickers follow this setting, which the web does not have.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <AppContent />
    </ThemeProvider>
  );
}

export default function App({ services }) {
  const [store] = useState(createStore);
  useEffect(() => startApp(services, store), [services, store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemedApp />
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
