import { findDay } from '@chalkpost/domain/programs';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import Notice from '../../../components/common/Notice';
import QueryBoundary from '../../../components/common/QueryBoundary';
import SlotSummary from '../../../components/program/SlotSummary';
import { usePreferredUnit } from '../../../hooks/auth/useProfile';
import { useAssignmentQuery } from '../../../hooks/links/useLinks';

export default function AssignedWorkoutSheet({ linkId, workout, onClose }) {
  const assignmentQuery = useAssignmentQuery(linkId, workout.assignmentId);
  const preferredUnit = usePreferredUnit();

  function renderDay(assignment) {
    const { week, day } = findDay(assignment, workout.dayId);
    return (
      <>
        {week.isDeload && <Notice title="Deload week" detail="Your client gets reduced values." />}
        {day.notes ? <AppText tone="secondary">{day.notes}</AppText> : null}
        {day.slots.map((slot) => (
          <SlotSummary key={slot.id} slot={slot} preferredUnit={preferredUnit} />
        ))}
      </>
    );
  }

  return (
    <BottomSheet isReadOnly title={workout.name} onClose={onClose}>
      <QueryBoundary queries={[assignmentQuery]}>{renderDay}</QueryBoundary>
    </BottomSheet>
  );
}
