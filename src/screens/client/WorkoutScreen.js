import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import OpenWorkout from './workout/OpenWorkout';
import SessionBoundary from './workout/SessionBoundary';

export default function WorkoutScreen({ route }) {
  // The sync banner would move the rows under the thumb whenever the signal comes or goes.
  return (
    <ScreenBannerContext value={null}>
      <SessionBoundary sessionId={route.params.sessionId}>
        {(session) => <OpenWorkout key={session.id} session={session} />}
      </SessionBoundary>
    </ScreenBannerContext>
  );
}
