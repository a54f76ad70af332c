import { createCommentChange, createSetChange } from '@chalkpost/domain/workout/changes';
import { useSessionWriter } from './useLocalSessions';

/** The edits that a finished `session` still allows. Each rejects if storage is full. */
export function useSessionCorrections(session) {
  const { saveChange } = useSessionWriter();
  return {
    saveComment: (comment) => saveChange(createCommentChange(session, comment, Date.now())),
    saveSet: ({ slotId, unit }, set) =>
      saveChange(createSetChange(session, { slotId, unit, ...set }, Date.now())),
  };
}
