import { getRestDayNotes } from '@chalkpost/domain/schedule';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import NoteText from '../../../components/workout/NoteText';
import { useAssignmentQuery } from '../../../hooks/links/useLinks';

export default function RestDayCard({ linkId, schedule, date }) {
  const assignment = useAssignmentQuery(linkId, schedule.assignmentId, { isPersisted: true }).data;
  const notes = assignment && getRestDayNotes(assignment, date);
  return (
    <Card>
      <ListRow
        icon="moon"
        tone="info"
        title="Rest day"
        subtitle={notes ? null : 'Nothing is planned. Recover well.'}
      />
      <NoteText text={notes} />
    </Card>
  );
}
