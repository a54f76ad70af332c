import RecordList from '../../../components/workout/RecordList';
import { useSessionRecords } from '../../../hooks/progress/useExerciseHistory';
import { useUnits } from '../../../hooks/workout/useUnits';

/** The records set in a finished `session`. `link` is given by a coach. */
export default function SessionRecords({ link, session }) {
  const { records, isLoading } = useSessionRecords(link, session);
  return (
    <RecordList session={session} records={records} isLoading={isLoading} units={useUnits()} />
  );
}
