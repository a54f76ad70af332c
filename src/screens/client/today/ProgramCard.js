import { formatDate } from '@chalkpost/domain/dates';
import { getProgramWeekIndex, getWrittenWeekIndex } from '@chalkpost/domain/schedule';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import NoteText from '../../../components/workout/NoteText';
import { useAssignmentQuery } from '../../../hooks/links/useLinks';

function describeWeek({ startDate, weekCount }, weekIndex) {
  if (weekIndex < 0) return `Starts ${formatDate(startDate)}`;
  return weekCount > 1 ? `Week ${weekIndex + 1} of ${weekCount}` : `Week ${weekIndex + 1}`;
}

/** The program of `schedule`, its notes for the week of `date`, and any program queued after it. */
export default function ProgramCard({ calendar, schedule, date }) {
  const { linkId, schedules, today } = calendar;
  const assignment = useAssignmentQuery(linkId, schedule.assignmentId, { isPersisted: true }).data;
  const weekIndex = getProgramWeekIndex(schedule, date);
  const week = assignment?.weeks[getWrittenWeekIndex(schedule, date)];
  const queuedSchedule = schedules.find(
    ({ startDate }) => startDate > today && startDate > schedule.startDate,
  );
  return (
    <Card>
      <ListRow
        icon="clipboard-outline"
        title={schedule.title}
        subtitle={describeWeek(schedule, weekIndex)}
      />
      <NoteText text={week?.notes} icon="calendar-outline" />
      <NoteText text={assignment?.notes} />
      {queuedSchedule && (
        <ListRow
          icon="play-forward-outline"
          title={`Up next: ${queuedSchedule.title}`}
          subtitle={`Starts ${formatDate(queuedSchedule.startDate)}`}
        />
      )}
    </Card>
  );
}
