import { copyProgram } from '@chalkpost/domain/editing/copies';
import { createWeek } from '@chalkpost/domain/editing/weeks';
import { RefusalError } from '@chalkpost/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createId } from '../../services/DeviceService';
import { buildProgramQuery } from '../../services/queries/programs';
import { useUserId } from '../auth/useAccount';
import { useLibraryUpdater } from './useLibrary';
import { useProgramDraft, useProgramWriter } from './usePrograms';

function useProgramReader(programId) {
  const { database } = useServices();
  const source = buildProgramQuery(useUserId(), programId);
  return async () => {
    const program = await database.read(source);
    if (!program) throw new RefusalError('program-not-found', 'This program has been deleted');
    return program;
  };
}

/** The id is fixed for the calling component, so a retry after a timeout adds no second program. */
function useNewProgramMutation(getContent) {
  const writeProgram = useProgramWriter();
  const [id] = useState(createId);
  return useMutation({
    mutationFn: async (title) => writeProgram({ ...(await getContent()), id, title }),
  });
}

/** Like the next two, returns a mutation that takes a title and resolves to the saved Program. */
export function useCreateProgram() {
  return useNewProgramMutation(() => ({ weeks: [createWeek(createId)] }));
}

export function useDuplicateProgram(programId) {
  const readProgram = useProgramReader(programId);
  return useNewProgramMutation(async () => copyProgram(await readProgram(), createId));
}

export function useRenameProgram(programId) {
  const readProgram = useProgramReader(programId);
  const writeProgram = useProgramWriter();
  const [, setDraft] = useProgramDraft(programId);

  async function renameProgram(title) {
    const program = await readProgram();
    const renamedProgram = await writeProgram({ ...program, title });
    // Unsaved edits of the renamed version take the title too, and do not become a conflict.
    await setDraft((draft) =>
      draft?.updatedAt === program.updatedAt
        ? { ...draft, title, updatedAt: renamedProgram.updatedAt }
        : draft,
    );
    return renamedProgram;
  }
  return useMutation({ mutationFn: renameProgram });
}

export function useDeleteProgram(programId) {
  const { database } = useServices();
  const { path } = buildProgramQuery(useUserId(), programId);
  const updateLibrary = useLibraryUpdater();
  const [, setDraft] = useProgramDraft(programId);

  async function deleteProgram() {
    await database.remove(path);
    await setDraft(null);
    updateLibrary(programId, null);
  }
  return useMutation({ mutationFn: deleteProgram });
}
