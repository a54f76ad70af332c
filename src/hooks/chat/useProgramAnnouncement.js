import { getFirstName } from '@chalkpost/domain/format';
import { useEffect } from 'react';
import { useToast } from '../../context/ToastContext';
import { useStoredState } from '../common/useStoredState';
import { useClientLinkQuery } from '../links/useLinks';

/** Announces a new or edited program from the link, which needs no push gateway or permission. */
export function useProgramAnnouncement() {
  const showToast = useToast();
  const link = useClientLinkQuery().data;
  const [announcedId, setAnnouncedId] = useStoredState('announcedAssignmentId');

  useEffect(() => {
    const [schedule] = [...(link?.schedules ?? [])].sort(
      (left, right) => right.sentAt - left.sentAt,
    );
    if (!schedule || schedule.assignmentId === announcedId) return;
    setAnnouncedId(schedule.assignmentId);
    const hasTrainedSince = link.summary.completions.some(
      ({ completedAt }) => completedAt > schedule.sentAt,
    );
    if (hasTrainedSince) return;
    const firstName = getFirstName(link.trainerName);
    showToast(
      schedule.isEdit ? `${firstName} updated your program` : `New program from ${firstName}`,
    );
  }, [link, announcedId, setAnnouncedId, showToast]);
}
