import { listSlots } from '@chalkpost/domain/programs';
import { RefusalError } from '@chalkpost/domain/refusal';
import { useState } from 'react';
import { useAnnouncer } from '../../context/ToastContext';
import { useDefaultUnit, usePreferredUnit } from '../auth/useProfile';
import { useOpenWebUrl } from '../common/useOpenWebUrl';

/**
 * Returns the open `sheet`, the `editError` of the last refused edit, and the `editorProps` that
 * the cards and sheets share. `editor` is the result of useProgramEditor.
 */
export function useEditorControls({ program, weekIndex, createId, applyEdit, selectWeek }) {
  const announce = useAnnouncer();
  const openWebUrl = useOpenWebUrl();
  const preferredUnit = usePreferredUnit();
  const accountUnit = useDefaultUnit();
  const [sheet, setSheet] = useState(null);
  const [editError, setEditError] = useState(null);
  const programUnit = listSlots(program).find(({ loadKg }) => loadKg)?.loadUnit;

  function showSheet(nextSheet) {
    setSheet(nextSheet);
    setEditError(null);
  }

  function handleEdit(nextProgram, announcement, nextWeekIndex = weekIndex) {
    try {
      applyEdit(nextProgram);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      setEditError(error);
      return;
    }
    showSheet(null);
    selectWeek(nextWeekIndex);
    if (announcement) announce(announcement);
  }

  const selection = { program, weekIndex, week: program.weeks[weekIndex] };
  const editorProps = {
    ...selection,
    preferredUnit,
    defaultUnit: preferredUnit ?? programUnit ?? accountUnit,
    createId,
    onEdit: handleEdit,
    onSelectWeek: selectWeek,
    // A sheet edits the version that it opened on, even if another device saves meanwhile.
    onOpen: (name, target) => showSheet({ name, ...selection, ...target }),
    onClose: () => showSheet(null),
    onOpenUrl: openWebUrl,
  };
  return { sheet, editError, editorProps };
}
