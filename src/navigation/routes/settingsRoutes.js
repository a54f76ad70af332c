import JoinTrainerScreen from '../../screens/client/JoinTrainerScreen';
import ExportScreen from '../../screens/settings/ExportScreen';
import NotSyncedScreen from '../../screens/settings/NotSyncedScreen';
import PrivacyScreen from '../../screens/settings/PrivacyScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import PaywallScreen from '../../screens/trainer/PaywallScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
  { name: 'NotSynced', path: 'not-synced', title: 'Not synced', component: NotSyncedScreen },
  { name: 'Privacy', path: 'privacy', title: 'Privacy', component: PrivacyScreen },
  { name: 'Export', path: 'export', title: 'Export my data', component: ExportScreen },
  { name: 'Paywall', path: 'plans', title: 'Plans', component: PaywallScreen, role: 'trainer' },
  {
    name: 'JoinTrainer',
    path: 'join',
    title: 'Join',
    component: JoinTrainerScreen,
    role: 'client',
  },
];
