import { buildExercisePlans } from '@chalkpost/domain/workout/exercisePlans';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import ExerciseLog from '../../../components/workout/ExerciseLog';
import NoteText from '../../../components/workout/NoteText';
import SessionRecords from '../../client/workout/SessionRecords';

/** A session's records, notes, and each set beside its prescription. */
export default function SessionLogDetails({ link, session, units }) {
  return (
    <>
      {session.completedAt !== null && <SessionRecords link={link} session={session} />}
      <NoteText text={session.notes} />
      {buildExercisePlans({ session, units }).map((plan) => (
        <Fragment key={plan.slotId}>
          <Divider />
          <ExerciseLog plan={plan} />
        </Fragment>
      ))}
    </>
  );
}
