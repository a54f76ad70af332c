import { validateProgram } from '@chalkpost/domain/programs';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../../services/DeviceService';
import { useProgramDraft, useProgramWriter } from './usePrograms';

const EMPTY_HISTORY = { undoStack: [], redoStack: [] };
/** Only the draft survives a restart, so its single undo step leads to the saved program. */
const RESTORED_HISTORY = { undoStack: [{ draft: null, weekIndex: 0 }], redoStack: [] };

/** Holds the edits to a program on the device until they are saved, and the selected week. */
export function useProgramEditor(programId, savedProgram, initialWeekIndex) {
  const writeProgram = useProgramWriter();
  const [draft, setDraft] = useProgramDraft(programId);
  const [{ undoStack, redoStack }, setHistory] = useState(draft ? RESTORED_HISTORY : EMPTY_HISTORY);
  const [selectedIndex, selectWeek] = useState(initialWeekIndex);
  const program = draft ?? savedProgram;
  const weekIndex = Math.min(selectedIndex, program.weeks.length - 1);

  const saveMutation = useMutation({
    mutationFn: writeProgram,
    onSuccess({ updatedAt }, submittedDraft) {
      setHistory(EMPTY_HISTORY);
      // An edit that was made during the request is still unsaved.
      return setDraft((current) =>
        current && current !== submittedDraft ? { ...current, updatedAt } : null,
      );
    },
  });

  function pushDraft(nextDraft) {
    setHistory({ undoStack: [...undoStack, { draft, weekIndex }], redoStack: [] });
    setDraft(nextDraft);
  }

  /** Throws a RefusalError, and changes nothing, if `nextProgram` breaks a limit. */
  function applyEdit(nextProgram) {
    validateProgram(nextProgram);
    pushDraft(nextProgram);
  }

  /** Restores `entry`, and returns the entry that reverses this. */
  function restoreEntry(entry) {
    setDraft(entry.draft);
    selectWeek(entry.weekIndex);
    return { draft, weekIndex: entry.weekIndex };
  }

  function undoEdit() {
    const redoEntry = restoreEntry(undoStack.at(-1));
    setHistory({ undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, redoEntry] });
  }

  function redoEdit() {
    const undoEntry = restoreEntry(redoStack.at(-1));
    setHistory({ undoStack: [...undoStack, undoEntry], redoStack: redoStack.slice(0, -1) });
  }

  const isOutdated = Boolean(draft && savedProgram) && draft.updatedAt !== savedProgram.updatedAt;
  return {
    program,
    weekIndex,
    isDirty: draft !== null,
    hasConflict: isOutdated && !saveMutation.isPending,
    // Offline, a restored draft may have no saved program to return to.
    canUndo: undoStack.length > 0 && Boolean(undoStack.at(-1).draft ?? savedProgram),
    canRedo: redoStack.length > 0,
    saveMutation,
    createId,
    selectWeek,
    applyEdit,
    undoEdit,
    redoEdit,
    discardDraft: () => pushDraft(null),
  };
}
