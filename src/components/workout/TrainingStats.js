import { countDaysBetween } from '@chalkpost/domain/dates';
import { formatCount } from '@chalkpost/domain/format';
import { getLastTrainedDate } from '@chalkpost/domain/status';
import { getWeekStreak, listWeekWorkouts } from '@chalkpost/domain/workout/calendar';
import StatTiles from '../common/StatTiles';

function describeLastWorkout({ completions, today }, timeZone) {
  const date = getLastTrainedDate(completions, timeZone);
  if (date === null) return { value: '–', label: 'Last trained' };
  if (date >= today) return { value: 'Today', label: 'Last trained' };
  return { value: formatCount(countDaysBetween(date, today), 'day'), label: 'Since last' };
}

export default function TrainingStats({ calendar, timeZone }) {
  const workouts = listWeekWorkouts(calendar, calendar.today);
  const doneCount = workouts.filter(({ mark }) => mark === 'done').length;
  const { weekCount, isLowerBound } = getWeekStreak(calendar);
  const stats = [
    {
      value: workouts.length > 0 ? `${doneCount} of ${workouts.length}` : '–',
      label: 'This week',
      icon: 'barbell',
    },
    {
      value: isLowerBound ? `${weekCount}+` : weekCount,
      label: 'Week streak',
      icon: 'flame',
      tone: 'warning',
    },
    { ...describeLastWorkout(calendar, timeZone), icon: 'time', tone: 'info' },
  ];
  return <StatTiles stats={stats} />;
}
