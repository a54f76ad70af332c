import { formatDate } from '@chalkpost/domain/dates';
import { getProgramWeekIndex, getWrittenWeekIndex } from '@chalkpost/domain/schedule';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import EditProgramButton from './EditProgramButton';

function describeSchedule({ startDate, weekCount }, weekIndex) {
  if (weekIndex < 0) return `Starts ${formatDate(startDate)}`;
  if (weekCount === 1) return `Repeats every week since ${formatDate(startDate)}`;
  return `Week ${weekIndex + 1} of ${weekCount}`;
}

/** `isQueued` is true if another of the client's programs comes before this one. */
export default function AssignedProgramRow({ link, schedule, today, isQueued = false }) {
  const weekIndex = getProgramWeekIndex(schedule, today);
  return (
    <Row>
      <Column gap="none" flex={1}>
        {isQueued && (
          <AppText variant="label" tone="primary">
            Up next
          </AppText>
        )}
        <AppText variant="heading" role="heading" aria-level={2}>
          {schedule.title}
        </AppText>
        <AppText variant="small" tone="secondary">
          {describeSchedule(schedule, weekIndex)}
        </AppText>
      </Column>
      <EditProgramButton
        link={link}
        schedule={schedule}
        weekNumber={getWrittenWeekIndex(schedule, today) + 1}
        accessibleName={isQueued ? `Edit ${schedule.title}` : 'Edit program'}
      />
    </Row>
  );
}
