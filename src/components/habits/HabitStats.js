import { getWeekStart } from '@chalkpost/domain/dates';
import {
  countStatuses,
  formatStreakCount,
  isHabitDone,
  listWeekStatuses,
} from '@chalkpost/domain/tracking/habits';
import StatTiles from '../common/StatTiles';

/** `habits` is a non-empty list of daily habits. */
export default function HabitStats({ habits, today }) {
  const doneTodayCount = habits.filter((habit) => isHabitDone(habit, today)).length;
  const [longestStreak] = habits
    .map(({ streak }) => streak)
    .sort((left, right) => right.count - left.count);
  const { doneCount, dueCount } = countStatuses(
    habits.flatMap((habit) => listWeekStatuses(habit, getWeekStart(today), today)),
  );
  const weekText = dueCount > 0 ? `${Math.round((doneCount / dueCount) * 100)}%` : '–';
  return (
    <StatTiles
      stats={[
        {
          value: `${doneTodayCount} of ${habits.length}`,
          label: 'Done today',
          icon: 'checkmark-circle',
        },
        {
          value: formatStreakCount(longestStreak),
          label: 'Day streak',
          icon: 'flame',
          tone: 'warning',
        },
        { value: weekText, label: 'This week', icon: 'calendar', tone: 'success' },
      ]}
    />
  );
}
