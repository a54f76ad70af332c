import { CHAT_ROUTES } from './chatRoutes';
import { HABIT_ROUTES } from './habitRoutes';
import { IMPORT_ROUTES } from './importRoutes';
import { PROGRAM_ROUTES } from './programRoutes';
import { ROSTER_ROUTES } from './rosterRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { WORKOUT_ROUTES } from './workoutRoutes';

/** Each route is `{ name, path, title, component, role }`. Without `role`, both roles have it. */
const ROUTES = [
  ...ROSTER_ROUTES,
  ...IMPORT_ROUTES,
  ...PROGRAM_ROUTES,
  ...WORKOUT_ROUTES,
  ...CHAT_ROUTES,
  ...HABIT_ROUTES,
  ...SETTINGS_ROUTES,
];

/** The routes that are tabs, in order, with their icons. The rest open on the stack. */
const TAB_ICONS = {
  trainer: {
    Clients: 'people',
    Programs: 'barbell',
    Import: 'add-circle',
    Inbox: 'chatbubbles',
    Settings: 'settings',
  },
  client: {
    Today: 'barbell',
    Habits: 'checkmark-circle',
    Progress: 'stats-chart',
    Chat: 'chatbubbles',
    Settings: 'settings',
  },
};

/** The stack routes that belong to a tab other than the first. */
const ROUTE_NAMES_BY_TAB = {
  Programs: ['ProgramEditor', 'Assign'],
  Import: ['Review'],
  Inbox: ['Thread', 'PastChats'],
  Habits: ['CheckIn'],
  Progress: ['History', 'PastWorkout', 'Photos'],
  Chat: ['Thread', 'PastChats'],
  Settings: ['Paywall', 'HealthSharing', 'Privacy', 'Export', 'NotSynced'],
};

/** Returns the one of `tabs` under which the stack route `routeName` is found. */
export function findParentTab(tabs, routeName) {
  return tabs.find(({ name }) => ROUTE_NAMES_BY_TAB[name]?.includes(routeName)) ?? tabs[0];
}

/** Returns `{ tabRoutes, stackRoutes }`. */
export function getRoleRoutes(role) {
  const routes = ROUTES.filter((route) => (route.role ?? role) === role);
  const tabIcons = TAB_ICONS[role];
  return {
    tabRoutes: Object.entries(tabIcons).flatMap(([name, icon]) =>
      routes.filter((route) => route.name === name).map((route) => ({ ...route, icon })),
    ),
    stackRoutes: routes.filter((route) => !tabIcons[route.name]),
  };
}
