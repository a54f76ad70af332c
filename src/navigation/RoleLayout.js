import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Sidebar from '../components/navigation/Sidebar';
import { useIsWide } from '../context/ThemeContext';
import { openTab } from '../utils/navigation';
import BackgroundTasks from './BackgroundTasks';
import { findParentTab } from './routes';
import SyncBannerProvider from './SyncBannerProvider';
import { useTabs } from './useTabs';

/** Wraps the whole stack, so that the sidebar stays beside every screen. */
export default function RoleLayout({ state, navigation, children }) {
  const tabs = useTabs();
  const isWide = useIsWide();
  const [homeRoute, firstStackRoute] = state.routes;
  // After a reload or a link, no tab has been opened below the stack.
  const selectedName =
    getFocusedRouteNameFromRoute(homeRoute) ?? findParentTab(tabs, firstStackRoute?.name).name;
  return (
    <View style={styles.layout}>
      {isWide && (
        <Sidebar
          tabs={tabs}
          selectedName={selectedName}
          onSelect={(tabName) => openTab(navigation, tabName)}
        />
      )}
      <View role="main" style={styles.content}>
        <SyncBannerProvider>{children}</SyncBannerProvider>
      </View>
      <BackgroundTasks navigation={navigation} />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
