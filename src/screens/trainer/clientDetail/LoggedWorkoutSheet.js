import BottomSheet from '../../../components/common/BottomSheet';
import CommentText from '../../../components/workout/CommentText';
import SessionOverview from '../../../components/workout/SessionOverview';
import { useUnits } from '../../../hooks/workout/useUnits';
import SessionLogDetails from './SessionLogDetails';

export default function LoggedWorkoutSheet({ link, session, today, onClose }) {
  const units = useUnits();
  return (
    <BottomSheet isReadOnly title="Workout log" onClose={onClose}>
      <SessionOverview session={session} units={units} today={today} />
      <CommentText comment={session.comment} />
      <SessionLogDetails link={link} session={session} units={units} />
    </BottomSheet>
  );
}
