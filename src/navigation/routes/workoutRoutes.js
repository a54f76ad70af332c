import HistoryScreen from '../../screens/client/HistoryScreen';
import PastWorkoutScreen from '../../screens/client/PastWorkoutScreen';
import ProgressScreen from '../../screens/client/ProgressScreen';
import TodayScreen from '../../screens/client/TodayScreen';
import WorkoutScreen from '../../screens/client/WorkoutScreen';
import WorkoutSummaryScreen from '../../screens/client/WorkoutSummaryScreen';

export const WORKOUT_ROUTES = [
  { name: 'Today', path: 'today', title: 'Today', component: TodayScreen },
  { name: 'Workout', path: 'workouts/:sessionId', title: 'Workout', component: WorkoutScreen },
  {
    name: 'WorkoutSummary',
    path: 'workouts/:sessionId/summary',
    title: 'Summary',
    component: WorkoutSummaryScreen,
  },
  { name: 'Progress', path: 'progress', title: 'Progress', component: ProgressScreen },
  { name: 'History', path: 'history', title: 'History', component: HistoryScreen },
  {
    name: 'PastWorkout',
    path: 'history/:sessionId',
    title: 'Past workout',
    component: PastWorkoutScreen,
  },
].map((route) => ({ ...route, role: 'client' }));
