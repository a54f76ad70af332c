import { getSessionId } from '@chalkpost/domain/sessions';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import { useAssignmentQuery } from '../../../hooks/links/useLinks';
import { useSessionWriter } from '../../../hooks/workout/useLocalSessions';

/** Starts, resumes or reviews a scheduled `workout`, whichever its state allows. */
export default function WorkoutButton({ calendar, workout, variant }) {
  const { linkId, today, completions, openKeys } = calendar;
  const navigation = useNavigation();
  const { startSession } = useSessionWriter();
  const assignment = useAssignmentQuery(linkId, workout.assignmentId, { isPersisted: true }).data;
  const openScreen = (name) =>
    navigation.navigate(name, { sessionId: getSessionId(linkId, workout.key) });

  function startWorkout() {
    startSession({ linkId, workout, assignment });
    openScreen('Workout');
  }

  if (openKeys.includes(workout.key)) {
    return <Button label="Resume" variant={variant} onPress={() => openScreen('Workout')} />;
  }
  if (completions.some(({ workoutKey }) => workoutKey === workout.key)) {
    return <Button label="View log" variant={variant} onPress={() => openScreen('PastWorkout')} />;
  }
  return (
    <Button
      label={workout.date === today ? 'Start' : 'Start now'}
      icon="play"
      variant={variant}
      disabled={!assignment}
      onPress={startWorkout}
    />
  );
}
