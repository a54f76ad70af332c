import Card from '../../../components/common/Card';
import Touchable from '../../../components/common/Touchable';
import CommentText from '../../../components/workout/CommentText';
import SessionOverview from '../../../components/workout/SessionOverview';
import { useUnits } from '../../../hooks/workout/useUnits';
import SessionLogDetails from './SessionLogDetails';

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
      {isExpanded && <SessionLogDetails link={link} session={session} units={units} />}
    </Card>
  );
}
