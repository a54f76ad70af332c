import { listRemainingRows } from '@chalkpost/domain/workout/exercisePlans';
import { formatVolume } from '@chalkpost/domain/workout/metrics';
import { getSessionUnit } from '@chalkpost/domain/workout/sessionUnits';
import { getSessionTotals } from '@chalkpost/domain/workout/totals';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import StatTiles from '../../../components/common/StatTiles';
import DeloadNotice from '../../../components/workout/DeloadNotice';
import ExerciseList from '../../../components/workout/ExerciseList';
import NoteText from '../../../components/workout/NoteText';
import { SPACING } from '../../../constants/theme';
import { useUnits } from '../../../hooks/workout/useUnits';
import { useWorkout } from '../../../hooks/workout/useWorkout';
import { useWorkoutActions } from '../../../hooks/workout/useWorkoutActions';
import FinishButton from './FinishButton';
import WorkoutHeader from './WorkoutHeader';
import WorkoutSheets from './WorkoutSheets';
import WorkoutTimer from './WorkoutTimer';

export default function OpenWorkout({ session }) {
  const navigation = useNavigation();
  const unit = getSessionUnit(session, useUnits());
  const scrollRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const workout = useWorkout(session);
  const actions = useWorkoutActions(workout, setSheet);

  // The session can also be finished on another device.
  const isFinished = session.completedAt !== null;
  useEffect(() => {
    if (isFinished) navigation.replace('WorkoutSummary', { sessionId: session.id });
  }, [isFinished, navigation, session.id]);

  function scrollToOffset(offset) {
    scrollRef.current?.scrollTo({ y: offset - SPACING.sm, animated: false });
  }

  const { setCount, volumeKg } = getSessionTotals(session);
  const remainingSetCount = workout.plans.flatMap(listRemainingRows).length;
  const stats = [
    { value: formatVolume(volumeKg, unit), label: `Volume (${unit})` },
    { value: `${setCount} of ${setCount + remainingSetCount}`, label: 'Sets' },
  ];
  const footer = (
    <>
      <WorkoutTimer sessionId={session.id} onHoldEnd={actions.finishHold} />
      <FinishButton
        workout={workout}
        remainingSetCount={remainingSetCount}
        onError={actions.showError}
      />
    </>
  );

  return (
    <Screen
      header={<WorkoutHeader title={session.dayName} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {workout.plans.length > 0 && <StatTiles stats={stats} />}
      {session.isDeload && <DeloadNotice deloadFactor={session.deloadFactor} />}
      {session.notes ? (
        <Card>
          <NoteText text={session.notes} />
        </Card>
      ) : null}
      <ExerciseList plans={workout.plans} actions={actions} onLocateResumePoint={scrollToOffset} />
      {sheet && (
        <WorkoutSheets
          sheet={sheet}
          workout={workout}
          onChange={setSheet}
          onError={actions.showError}
        />
      )}
    </Screen>
  );
}
