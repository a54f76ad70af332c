import { formatClientCopyTitle } from '@chalkpost/domain/editing/library';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildAssignmentQuery } from '../../services/queries/links';
import { buildProgramQuery } from '../../services/queries/programs';
import { useActiveLinksQuery } from '../links/useLinks';
import { useProgramWriter } from './usePrograms';

/** Stores an Assignment's content as a Program. Its day ids are kept, and so are the client's marks. */
function useAssignmentSaver(linkId) {
  const { database } = useServices();
  const writeProgram = useProgramWriter();
  return async (assignmentId, programFields) => {
    const { title, notes, weeks } = await database.read(buildAssignmentQuery(linkId, assignmentId));
    return writeProgram({ title, notes, weeks, ...programFields });
  };
}

/**
 * Returns a mutation that puts a deleted program back in the library from the Assignment of
 * `linkId`, or null if that client has none.
 */
export function useRestoreProgram(programId, linkId) {
  const saveAssignment = useAssignmentSaver(linkId);
  const link = useActiveLinksQuery().data?.find(({ id }) => id === linkId);
  const schedule = link?.schedules.findLast((item) => item.programId === programId);
  const mutation = useMutation({
    mutationFn: () => saveAssignment(schedule.assignmentId, { id: programId }),
  });
  return schedule ? mutation : null;
}

/** Returns a mutation that resolves to the client's own copy of the Assignment of `schedule`. */
export function useCreateClientCopy(link, schedule) {
  const { database } = useServices();
  const saveAssignment = useAssignmentSaver(link.id);
  // Deterministic, so that a copy that was saved but not yet sent is reopened and not doubled.
  const id = `${link.id}_${schedule.assignmentId}`;

  async function createCopy() {
    const existingCopy = await database.read(buildProgramQuery(link.trainerId, id));
    const title = formatClientCopyTitle(schedule.title, link.clientName);
    return existingCopy ?? saveAssignment(schedule.assignmentId, { id, title });
  }
  return useMutation({ mutationFn: createCopy });
}
