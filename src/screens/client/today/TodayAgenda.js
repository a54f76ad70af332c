import { getFirstName } from '@chalkpost/domain/format';
import { getActiveSchedule, getScheduleOn } from '@chalkpost/domain/schedule';
import { findNextWorkout } from '@chalkpost/domain/status';
import { listMissedWorkouts, listWeekWorkouts } from '@chalkpost/domain/workout/calendar';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import EmptyState from '../../../components/common/EmptyState';
import MissedWorkoutsCard from '../../../components/workout/MissedWorkoutsCard';
import TrainingStats from '../../../components/workout/TrainingStats';
import WeekStrip from '../../../components/workout/WeekStrip';
import { useWorkoutPrefetch } from '../../../hooks/workout/useWorkoutPrefetch';
import { isDeepEqual } from '../../../utils/isDeepEqual';
import { openTab } from '../../../utils/navigation';
import CheckInDueCard from '../checkIn/CheckInDueCard';
import ProgramCard from './ProgramCard';
import RestDayCard from './RestDayCard';
import ScheduledWorkoutCard from './ScheduledWorkoutCard';
import TodayFrame from './TodayFrame';
import WorkoutButton from './WorkoutButton';

/** A component of its own, so that each synced set does not render the agenda. */
function WorkoutPrefetch({ calendar }) {
  useWorkoutPrefetch(calendar);
  return null;
}

function TodayAgenda({ calendar, trainerName, timeZone }) {
  const { linkId, schedules, today } = calendar;
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [date, setDate] = useState(today);

  const weekWorkouts = listWeekWorkouts(calendar, date);
  const workouts = weekWorkouts.filter((workout) => workout.date === date);
  const dueWorkout = workouts.find(({ mark }) => mark !== 'done');
  const footerWorkout = calendar.openKeys.includes(dueWorkout?.key) ? null : dueWorkout;
  const nextWorkout = dueWorkout ? null : findNextWorkout({ ...calendar, today: date });
  const schedule = getScheduleOn(schedules, date) ?? getActiveSchedule(schedules, date);

  function showDate(nextDate) {
    setDate(nextDate);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <TodayFrame
      scrollRef={scrollRef}
      footer={footerWorkout && <WorkoutButton calendar={calendar} workout={footerWorkout} />}
    >
      <WorkoutPrefetch calendar={calendar} />
      <TrainingStats calendar={calendar} timeZone={timeZone} />
      {schedules.length > 0 && (
        <WeekStrip workouts={weekWorkouts} selectedDate={date} today={today} onSelect={setDate} />
      )}
      {!schedule && (
        <EmptyState
          icon="barbell-outline"
          title="No program yet"
          message={`Your workouts appear here when ${getFirstName(trainerName)} sends your ${schedules.length > 0 ? 'next' : 'first'} program.`}
          action={{ label: 'Message your trainer', onPress: () => openTab(navigation, 'Chat') }}
        />
      )}
      {schedule && workouts.length === 0 && (
        <RestDayCard linkId={linkId} schedule={schedule} date={date} />
      )}
      {workouts.map((workout) => (
        <ScheduledWorkoutCard
          key={workout.key}
          calendar={calendar}
          workout={workout}
          hasButton={workout !== footerWorkout}
        />
      ))}
      <CheckInDueCard />
      {date === today && (
        <MissedWorkoutsCard
          workouts={listMissedWorkouts(calendar)}
          today={today}
          onSelectDate={showDate}
        />
      )}
      {nextWorkout && <ScheduledWorkoutCard calendar={calendar} workout={nextWorkout} isNext />}
      {schedule && <ProgramCard calendar={calendar} schedule={schedule} date={date} />}
    </TodayFrame>
  );
}

export default memo(TodayAgenda, isDeepEqual);
