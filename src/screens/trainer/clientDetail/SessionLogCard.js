import { buildExercisePlans } from '@chalkpost/domain/workout/exercisePlans';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import Card from '../../../components/common/Card';
import Touchable from '../../../components/common/Touchable';
import CommentText from '../../../components/workout/CommentText';
import ExerciseLog from '../../../components/workout/ExerciseLog';
import NoteText from '../../../components/workout/NoteText';
import SessionOverview from '../../../components/workout/SessionOverview';
import { useUnits } from '../../../hooks/workout/useUnits';
import SessionRecords from '../../client/workout/SessionRecords';

export default function SessionLogCard({ link, session, today, isExpanded, onToggle }) {
  const units = useUnits();
  return (
    <Card gap="md">
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <SessionOverview
          session={session}
          units={units}
          today={today}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
      </Touchable>
      <CommentText comment={session.comment} />
      {isExpanded && (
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
      )}
    </Card>
  );
}
