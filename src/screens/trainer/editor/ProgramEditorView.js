import { useState } from 'react';
import Button from '../../../components/common/Button';
import ErrorNotice from '../../../components/common/ErrorNotice';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import EditorSheet from '../../../components/editor/EditorSheet';
import EditorToolbar from '../../../components/editor/EditorToolbar';
import LeaveDialog from '../../../components/editor/LeaveDialog';
import WeekView from '../../../components/editor/WeekView';
import { SIZES } from '../../../constants/theme';
import { useEditorControls } from '../../../hooks/programs/useEditorControls';
import { useLeaveGuard } from '../../../hooks/programs/useLeaveGuard';
import { useProgramEditor } from '../../../hooks/programs/useProgramEditor';

export default function ProgramEditorView({ programId, savedProgram, initialWeekIndex, onAssign }) {
  const editor = useProgramEditor(programId, savedProgram, initialWeekIndex);
  const { program, isDirty, saveMutation } = editor;
  const { sheet, editError, editorProps } = useEditorControls(editor);
  const leaveGuard = useLeaveGuard(isDirty);
  const [isReordering, setIsReordering] = useState(false);
  const saveError = isDirty ? saveMutation.error : null;

  function saveProgram(onSuccess) {
    saveMutation.mutate(program, { onSuccess });
  }

  function handleDiscard() {
    editor.discardDraft();
    leaveGuard.confirmLeave();
  }

  const footer = (
    <>
      {!sheet && !leaveGuard.isBlocking && <ErrorNotice error={editError ?? saveError} />}
      <EditorToolbar
        history={editor}
        isReordering={isReordering}
        onToggleReordering={() => setIsReordering(!isReordering)}
        mainAction={{
          label: isDirty ? 'Save' : 'Assign',
          isLoading: saveMutation.isPending,
          onPress: isDirty ? () => saveProgram(onAssign) : onAssign,
        }}
      />
    </>
  );

  return (
    <Screen
      title="Program Editor"
      subtitle={isDirty ? 'Unsaved changes' : 'Saved'}
      isScrollable={false}
      maxWidth={SIZES.wideContent}
      footer={footer}
    >
      <WeekView {...editorProps} isReordering={isReordering}>
        {editor.hasConflict && (
          <Notice
            tone="warning"
            title="A newer version has been saved"
            detail="It was saved after you began these edits. Saving yours replaces it."
          >
            <Button
              label="Use the saved version"
              tone="warning"
              isCompact
              onPress={editor.discardDraft}
            />
          </Notice>
        )}
      </WeekView>
      {sheet && <EditorSheet {...editorProps} {...sheet} error={editError} />}
      {leaveGuard.isBlocking && (
        <LeaveDialog
          isSaving={saveMutation.isPending}
          error={saveError}
          onSave={() => saveProgram(leaveGuard.confirmLeave)}
          onDiscard={handleDiscard}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}
