import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/navigation/TabBar';
import { useIsWide } from '../context/ThemeContext';
import { useAccount } from '../hooks/auth/useAccount';
import ResumeWorkoutBar from './ResumeWorkoutBar';
import { getRoleRoutes } from './routes';
import ScreenErrorBoundary from './ScreenErrorBoundary';
import { useTabs } from './useTabs';

const Tab = createBottomTabNavigator();

function BottomBars({ state, navigation }) {
  const { role } = useAccount();
  const tabs = useTabs();
  const isWide = useIsWide();
  const selectedName = state.routes[state.index].name;
  return (
    <>
      {role === 'client' && <ResumeWorkoutBar />}
      {!isWide && <TabBar tabs={tabs} selectedName={selectedName} onSelect={navigation.navigate} />}
    </>
  );
}

export default function TabNavigator() {
  const { tabRoutes } = getRoleRoutes(useAccount().role);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <ScreenErrorBoundary {...props} />}
      backBehavior="history"
      tabBar={(props) => <BottomBars {...props} />}
    >
      {tabRoutes.map(({ name, title, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}
