import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildAssignmentQuery } from '../../services/queries/links';
import { useActiveLinksQuery } from '../links/useLinks';
import { useProgramWriter } from './usePrograms';

/**
 * Returns a mutation that puts a deleted program back in the library from the Assignment of
 * `linkId`, or null if that client has none. All ids are kept, so an edit keeps their marks.
 */
export function useRestoreProgram(programId, linkId) {
  const { database } = useServices();
  const writeProgram = useProgramWriter();
  const link = useActiveLinksQuery().data?.find(({ id }) => id === linkId);
  const schedule = link?.schedules.findLast((item) => item.programId === programId);

  async function restoreProgram() {
    const source = buildAssignmentQuery(linkId, schedule.assignmentId);
    const { title, notes, weeks } = await database.read(source);
    return writeProgram({ id: programId, title, notes, weeks });
  }

  const mutation = useMutation({ mutationFn: restoreProgram });
  return schedule ? mutation : null;
}
