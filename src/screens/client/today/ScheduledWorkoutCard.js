import { formatRelativeDate } from '@chalkpost/domain/dates';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import QueryBoundary from '../../../components/common/QueryBoundary';
import Row from '../../../components/common/Row';
import Tag from '../../../components/common/Tag';
import DayPreview from '../../../components/workout/DayPreview';
import { MARK_STYLES } from '../../../constants/statusStyles';
import { usePreferredUnit } from '../../../hooks/auth/useProfile';
import { useAssignmentQuery } from '../../../hooks/links/useLinks';
import WorkoutButton from './WorkoutButton';

export default function ScheduledWorkoutCard({
  calendar,
  workout,
  isNext = false,
  hasButton = true,
}) {
  const preferredUnit = usePreferredUnit();
  const assignmentQuery = useAssignmentQuery(calendar.linkId, workout.assignmentId, {
    isPersisted: true,
  });
  const dateText = formatRelativeDate(workout.date, calendar.today);
  return (
    <Card gap="md">
      <Column gap="none">
        <Row justify="space-between" wrap>
          <AppText variant="label" tone="primary">
            {isNext ? `Next workout · ${dateText}` : dateText}
          </AppText>
          {!isNext && workout.mark !== 'upcoming' && <Tag {...MARK_STYLES[workout.mark]} />}
        </Row>
        <AppText variant="title" role="heading" aria-level={2}>
          {workout.name}
        </AppText>
      </Column>
      {hasButton && <WorkoutButton calendar={calendar} workout={workout} variant="tonal" />}
      {workout.mark !== 'done' && (
        <QueryBoundary queries={[assignmentQuery]}>
          {(assignment) =>
            assignment && (
              <DayPreview
                assignment={assignment}
                dayId={workout.dayId}
                preferredUnit={preferredUnit}
              />
            )
          }
        </QueryBoundary>
      )}
    </Card>
  );
}
