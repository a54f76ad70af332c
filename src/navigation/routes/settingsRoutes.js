import NotSyncedScreen from '../../screens/settings/NotSyncedScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
  { name: 'NotSynced', path: 'not-synced', title: 'Not synced', component: NotSyncedScreen },
];
