import { addDays, getWeekStart } from '@chalkpost/domain/dates';
import { getNearestScheduledDate } from '@chalkpost/domain/schedule';
import { listLoggedWorkouts } from '@chalkpost/domain/status';
import { useState } from 'react';
import Card from '../../../components/common/Card';
import QueryBoundary from '../../../components/common/QueryBoundary';
import ScheduleList from '../../../components/roster/ScheduleList';
import WeekPager from '../../../components/roster/WeekPager';
import { useScheduledSessionsQuery } from '../../../hooks/workout/useSessionQueries';
import AssignedWorkoutSheet from './AssignedWorkoutSheet';
import LoggedWorkoutSheet from './LoggedWorkoutSheet';

export default function ScheduleCard({ link, today }) {
  const { schedules } = link;
  const [chosenWeekStart, setChosenWeekStart] = useState(null);
  const [selectedKey, setSelectedKey] = useState(null);
  const weekStart = chosenWeekStart ?? getWeekStart(getNearestScheduledDate(schedules, today));
  const weekEnd = addDays(weekStart, 6);
  // An edit can move a workout up to six days from the date for which it was logged.
  const sessionsQuery = useScheduledSessionsQuery(
    link,
    addDays(weekStart, -6),
    addDays(weekEnd, 6),
  );
  const sessions = sessionsQuery.data ?? [];
  const workouts = listLoggedWorkouts({ schedules, sessions, today }, weekStart, weekEnd);
  const selectedWorkout = workouts.find(({ key }) => key === selectedKey);
  const closeSheet = () => setSelectedKey(null);

  function renderSheet(workout) {
    const { session } = workout;
    return session ? (
      <LoggedWorkoutSheet link={link} session={session} today={today} onClose={closeSheet} />
    ) : (
      <AssignedWorkoutSheet linkId={link.id} workout={workout} onClose={closeSheet} />
    );
  }

  return (
    <Card>
      <WeekPager
        weekStart={weekStart}
        firstDate={schedules[0].startDate}
        onChange={setChosenWeekStart}
      />
      <QueryBoundary queries={[sessionsQuery]}>
        {() => (
          <ScheduleList
            workouts={workouts}
            today={today}
            onSelect={({ key }) => setSelectedKey(key)}
          />
        )}
      </QueryBoundary>
      {selectedWorkout && renderSheet(selectedWorkout)}
    </Card>
  );
}
