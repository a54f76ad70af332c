import { addDays, getWeekStart } from '@chalkpost/domain/dates';
import { listMarkedWorkouts } from '@chalkpost/domain/status';
import { useState } from 'react';
import Card from '../../../components/common/Card';
import QueryBoundary from '../../../components/common/QueryBoundary';
import ScheduleList from '../../../components/roster/ScheduleList';
import WeekPager from '../../../components/roster/WeekPager';
import { useScheduledSessionsQuery } from '../../../hooks/workout/useSessionQueries';
import AssignedWorkoutSheet from './AssignedWorkoutSheet';

export default function ScheduleCard({ link, today }) {
  const { schedules } = link;
  const firstDate = schedules[0].startDate;
  const [chosenWeekStart, setChosenWeekStart] = useState(null);
  const [selectedWorkout, setSelectedWorkout] = useState(null);
  const weekStart = chosenWeekStart ?? getWeekStart(firstDate > today ? firstDate : today);
  const weekEnd = addDays(weekStart, 6);
  // An edit can move a workout up to six days from the date for which it was logged.
  const sessionsQuery = useScheduledSessionsQuery(
    link,
    addDays(weekStart, -6),
    addDays(weekEnd, 6),
  );

  function renderSchedule(sessions) {
    const completions = sessions.filter((session) => session.completedAt !== null);
    const workouts = listMarkedWorkouts({ schedules, completions, today }, weekStart, weekEnd);
    return <ScheduleList workouts={workouts} today={today} onSelect={setSelectedWorkout} />;
  }

  return (
    <Card>
      <WeekPager weekStart={weekStart} firstDate={firstDate} onChange={setChosenWeekStart} />
      <QueryBoundary queries={[sessionsQuery]}>{renderSchedule}</QueryBoundary>
      {selectedWorkout && (
        <AssignedWorkoutSheet
          linkId={link.id}
          workout={selectedWorkout}
          onClose={() => setSelectedWorkout(null)}
        />
      )}
    </Card>
  );
}
