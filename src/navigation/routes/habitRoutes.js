import CheckInScreen from '../../screens/client/CheckInScreen';
import HabitsScreen from '../../screens/client/HabitsScreen';
import HealthSharingScreen from '../../screens/client/HealthSharingScreen';
import PhotosScreen from '../../screens/client/PhotosScreen';
import HabitSetupScreen from '../../screens/trainer/HabitSetupScreen';

export const HABIT_ROUTES = [
  { name: 'Habits', path: 'habits', title: 'Habits', component: HabitsScreen, role: 'client' },
  {
    name: 'CheckIn',
    path: 'check-in',
    title: 'Check-in',
    component: CheckInScreen,
    role: 'client',
  },
  {
    name: 'Photos',
    path: 'photos',
    title: 'Progress photos',
    component: PhotosScreen,
    role: 'client',
  },
  {
    name: 'HealthSharing',
    path: 'health-sharing',
    title: 'Health sharing',
    component: HealthSharingScreen,
    role: 'client',
  },
  {
    name: 'HabitSetup',
    path: 'habit-setup/:linkId',
    title: 'Habits & Check-in setup',
    component: HabitSetupScreen,
    role: 'trainer',
  },
];
