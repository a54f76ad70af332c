import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import QueryBoundary from '../components/common/QueryBoundary';
import { createNavigationTheme } from '../config/libraryThemes';
import { AccountContext } from '../context/AccountContext';
import { useTheme } from '../context/ThemeContext';
import { useAccountQuery, useUserId } from '../hooks/auth/useAccount';
import { useDeletedAccountCleanup } from '../hooks/auth/useDeletedAccountCleanup';
import { useShareIntake } from '../hooks/import/useShareIntake';
import ChooseRoleScreen from '../screens/auth/ChooseRoleScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { getLinking } from './linking';
import RoleLayout from './RoleLayout';
import { getRoleRoutes } from './routes';
import ScreenErrorBoundary from './ScreenErrorBoundary';
import TabNavigator from './TabNavigator';

// Already the default on phones. On the web it takes inactive screens out of the focus order.
if (Platform.OS === 'web') enableScreens();

const Stack = createStackNavigator();

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Chalkpost` : 'Chalkpost'),
};

function renderScreens(account) {
  if (!account?.role) {
    return (
      <>
        <Stack.Screen name="Welcome" component={account ? ChooseRoleScreen : WelcomeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </>
    );
  }
  return (
    <>
      <Stack.Screen name="Home" component={TabNavigator} />
      {getRoleRoutes(account.role).stackRoutes.map(({ name, title, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title }}
          layout={(props) => <ScreenErrorBoundary {...props} />}
        />
      ))}
    </>
  );
}

function AccountNavigator({ account }) {
  const { colors, isDark, isMotionReduced } = useTheme();
  const role = account?.role ?? null;
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const linking = useMemo(() => getLinking(role), [role]);
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <AccountContext value={account}>
      <NavigationContainer
        key={role}
        theme={theme}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
      >
        <Stack.Navigator
          screenOptions={screenOptions}
          layout={role ? (props) => <RoleLayout {...props} /> : undefined}
        >
          {renderScreens(account)}
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}

export default function RootNavigator() {
  const userId = useUserId();
  const accountQuery = useAccountQuery();
  useDeletedAccountCleanup();
  useShareIntake();

  if (!userId) return <AccountNavigator account={null} />;
  return (
    <QueryBoundary queries={[accountQuery]}>
      {(account) => <AccountNavigator account={account} />}
    </QueryBoundary>
  );
}
