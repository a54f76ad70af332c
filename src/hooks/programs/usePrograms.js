import { summarizeProgram } from '@chalkpost/domain/editing/library';
import { validateProgram } from '@chalkpost/domain/programs';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { buildProgramQuery } from '../../services/queries/programs';
import { useUserId } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';
import { useStoredState } from '../common/useStoredState';
import { useLibraryUpdater } from './useLibrary';

/** `data` is null if the trainer has no such program. */
export function useProgramQuery(programId) {
  return useLiveQuery(buildProgramQuery(useUserId(), programId), { gcTime: 0 });
}

/** Returns `[draft, setDraft]`: the program with its unsaved edits, or null if it has none. */
export function useProgramDraft(programId) {
  return useStoredState(`programDraft:${programId}`);
}

/** Returns `writeProgram(program)`, which validates and stores it and resolves to the stored form. */
export function useProgramWriter() {
  const { database } = useServices();
  const { userId, liveQueries, queryClient } = useUserScope();
  const updateLibrary = useLibraryUpdater();

  return async (program) => {
    const now = Date.now();
    const source = buildProgramQuery(userId, program.id);
    const savedProgram = {
      ...validateProgram(program),
      id: program.id,
      createdAt: program.createdAt ?? now,
      updatedAt: now,
    };
    await database.write(source.path, savedProgram);
    // An open listener reports the write later, and would show the old version until then.
    const { queryKey } = liveQueries.getOptions(source);
    queryClient.setQueriesData({ queryKey, exact: true }, savedProgram);
    updateLibrary(program.id, summarizeProgram(savedProgram));
    return savedProgram;
  };
}

/** Returns a mutation that takes a Program with an `id`. */
export function useSaveProgram() {
  return useMutation({ mutationFn: useProgramWriter() });
}
