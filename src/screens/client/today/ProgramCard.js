import { formatDate } from '@chalkpost/domain/dates';
import { getProgramWeekIndex } from '@chalkpost/domain/schedule';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import NoteText from '../../../components/workout/NoteText';
import { useAssignmentQuery } from '../../../hooks/links/useLinks';

function describeWeek({ startDate, weekCount }, weekIndex) {
  if (weekIndex < 0) return `Starts ${formatDate(startDate)}`;
  return weekCount > 1 ? `Week ${weekIndex + 1} of ${weekCount}` : `Week ${weekIndex + 1}`;
}

/** The program of `schedule`, with its notes and those of the week in which `date` falls. */
export default function ProgramCard({ linkId, schedule, date }) {
  const assignment = useAssignmentQuery(linkId, schedule.assignmentId, { isPersisted: true }).data;
  const weekIndex = getProgramWeekIndex(schedule, date);
  const week = assignment?.weeks[Math.max(0, weekIndex) % schedule.weekCount];
  return (
    <Card>
      <ListRow
        icon="clipboard-outline"
        title={schedule.title}
        subtitle={describeWeek(schedule, weekIndex)}
      />
      <NoteText text={week?.notes} icon="calendar-outline" />
      <NoteText text={assignment?.notes} />
    </Card>
  );
}
