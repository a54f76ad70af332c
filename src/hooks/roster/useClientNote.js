import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildClientNoteQuery } from '../../services/queries/links';
import { useUserId } from '../auth/useAccount';
import { useLiveQuery } from '../common/useLiveQuery';

export function useClientNote(linkId) {
  const { database } = useServices();
  const source = buildClientNoteQuery(useUserId(), linkId);
  const noteQuery = useLiveQuery(source);
  const saveNote = useMutation({
    mutationFn: (text) => database.write(source.path, { text, updatedAt: Date.now() }),
  });
  return { noteQuery, saveNote };
}
