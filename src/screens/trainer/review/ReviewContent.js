import { isWorkoutDay, listDays } from '@chalkpost/domain/programs';
import { useCallback, useState } from 'react';
import ErrorNotice from '../../../components/common/ErrorNotice';
import IconButton from '../../../components/common/IconButton';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import { SIZES } from '../../../constants/theme';
import { useAnnouncer } from '../../../context/ToastContext';
import { usePreferredUnit } from '../../../hooks/auth/useProfile';
import { useImportDraft } from '../../../hooks/import/useImportDraft';
import { useReview } from '../../../hooks/import/useReview';
import { useSaveProgram } from '../../../hooks/programs/usePrograms';
import { openTab } from '../../../utils/navigation';
import ReviewItemSheet, { hasEditForm } from './ReviewItemSheet';
import ReviewList from './ReviewList';
import ReviewMenu from './ReviewMenu';
import SendBar from './SendBar';

export default function ReviewContent({ review, linkId, navigation }) {
  const announce = useAnnouncer();
  const preferredUnit = usePreferredUnit();
  const { program, flags, commands } = useReview(review);
  const { strips, finishReview } = useImportDraft();
  const save = useSaveProgram();
  const [openRow, setOpenRow] = useState(null);

  const hasFlags = flags.length > 0;
  const hasWorkouts = listDays(program).some(isWorkoutDay);

  const getStrips = useCallback(
    (lineNumbers) =>
      review.warningLines
        .filter(({ id, number }) => strips[id] && lineNumbers.includes(number))
        .map(({ id }) => strips[id]),
    [review.warningLines, strips],
  );

  const handleOpen = useCallback(
    (row) => {
      if (hasEditForm(row)) setOpenRow(row);
      else if (linkId) navigation.popTo('ImportForClient', { linkId });
      else openTab(navigation, 'Import');
    },
    [navigation, linkId],
  );

  function handleUndo() {
    commands.undoAction();
    announce('Last change undone');
  }

  const undoButton = (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo"
      disabled={review.actions.length === 0}
      onPress={handleUndo}
    />
  );

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      {!hasFlags && !hasWorkouts && (
        <Notice
          title="No exercises found"
          detail="Go back and write them with sets and reps, like “Squat 3x5”."
        />
      )}
      <SendBar
        program={program}
        initialLinkId={linkId}
        isReady={!hasFlags && hasWorkouts}
        onSent={finishReview}
      >
        <ReviewMenu
          program={program}
          linkId={linkId}
          hasFlags={hasFlags}
          save={save}
          onSaved={finishReview}
        />
      </SendBar>
    </>
  );

  return (
    <Screen
      title="Review"
      actions={undoButton}
      footer={footer}
      maxWidth={SIZES.wideContent}
      isScrollable={false}
    >
      <ReviewList
        program={program}
        flags={flags}
        preferredUnit={preferredUnit}
        getStrips={getStrips}
        onRename={() => setOpenRow({ type: 'title', owner: program })}
        onOpen={handleOpen}
        onResolve={commands.resolveFlag}
        onOwnerChange={commands.editOwner}
      />
      {openRow && (
        <ReviewItemSheet
          row={openRow}
          program={program}
          commands={commands}
          getStrips={getStrips}
          preferredUnit={preferredUnit}
          defaultUnit={review.unit}
          onClose={() => setOpenRow(null)}
        />
      )}
    </Screen>
  );
}
