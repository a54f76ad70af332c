import { formatCount } from '@chalkpost/domain/format';
import { appendDayHeader } from '@chalkpost/domain/review/dayHeader';
import { getEditRefusal, listActiveWarnings } from '@chalkpost/domain/review/importDraft';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import ErrorNotice from '../../components/common/ErrorNotice';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import Screen, { getContentStyle } from '../../components/common/Screen';
import AddMenuButton from '../../components/import/AddMenuButton';
import ImportToolbar from '../../components/import/ImportToolbar';
import ProgramTextBox from '../../components/import/ProgramTextBox';
import ReadingFailureNotice from '../../components/import/ReadingFailureNotice';
import ReadingProgressCard from '../../components/import/ReadingProgressCard';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useImportDraft, useImportUnit } from '../../hooks/import/useImportDraft';
import { useParse } from '../../hooks/import/useParse';
import { useStoredReview } from '../../hooks/import/useReview';
import { MAX_PAGE_COUNT, useSourceReader } from '../../hooks/import/useSourceReader';
import { useActiveLinksQuery } from '../../hooks/links/useLinks';
import { EXAMPLE_PROGRAM } from './import/exampleProgram';
import ParseBar from './import/ParseBar';

export default function ImportScreen({ navigation, route }) {
  const linkId = route.params?.linkId;
  const link = useActiveLinksQuery().data?.find(({ id }) => id === linkId);
  const isOnline = useIsOnline();
  const { draft, setText, addReading, clearImport } = useImportDraft();
  const [unit, setUnit] = useImportUnit();
  const [review] = useStoredReview();
  const reader = useSourceReader(addReading);
  const parse = useParse();
  const boxRef = useRef(null);
  const [isClearing, setIsClearing] = useState(false);
  const [editRefusal, setEditRefusal] = useState(null);

  const isReading = reader.sourceName !== null;
  const warningCount = listActiveWarnings(draft).length;
  const openReview = () => navigation.navigate('Review', linkId && { linkId });

  function handleTextChange(text) {
    const refusal = getEditRefusal(draft, text);
    setEditRefusal(refusal);
    if (reader.failure) reader.cancelReading();
    // The result of a parse in progress would describe the previous text.
    if (!parse.isIdle) parse.reset();
    if (!refusal) setText(text);
  }

  function handleAddDay() {
    handleTextChange(appendDayHeader(draft.text));
    // The closing menu holds the focus until the next frame.
    requestAnimationFrame(() => boxRef.current?.focus());
  }

  function handleClear() {
    setIsClearing(false);
    handleTextChange('');
    clearImport();
  }

  const footer = (
    <>
      {isReading && (
        <ReadingProgressCard sourceName={reader.sourceName} onCancel={reader.cancelReading} />
      )}
      {reader.failure && (
        <ReadingFailureNotice
          failure={reader.failure}
          onRetry={reader.retryReading}
          onSkip={reader.skipSource}
        />
      )}
      <ErrorNotice error={editRefusal} />
      <ParseBar
        parse={parse}
        draft={draft}
        unit={unit}
        isReading={isReading}
        onOpenReview={openReview}
      >
        <AddMenuButton
          isOnline={isOnline}
          disabled={isReading || parse.isPending}
          maxPageCount={MAX_PAGE_COUNT}
          onPhoto={reader.readPhotos}
          onFile={reader.readFile}
          onAddDay={handleAddDay}
        />
      </ParseBar>
    </>
  );

  return (
    <Screen
      title="Import"
      subtitle={link && `For ${link.clientName}`}
      footer={footer}
      isScrollable={false}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={getContentStyle()}
      >
        {review && (
          <ListRow
            icon="list-outline"
            title="Continue review"
            subtitle="This program hasn't been sent yet"
            onPress={openReview}
          />
        )}
        {warningCount > 0 && (
          <Notice
            tone="warning"
            icon="eye-outline"
            title={`${formatCount(warningCount, 'line was', 'lines were')} hard to read`}
            detail="Tap Parse, and Review will show you what to check."
          />
        )}
        <ProgramTextBox ref={boxRef} value={draft.text} onChangeText={handleTextChange} />
        <ImportToolbar
          unit={unit}
          isEmpty={draft.text === ''}
          onUnitChange={setUnit}
          onExample={() => handleTextChange(EXAMPLE_PROGRAM)}
          onClear={() => setIsClearing(true)}
        />
      </ScrollView>
      {isClearing && (
        <ConfirmDialog
          title="Clear this import?"
          message={`This removes the text${review ? ' and its review' : ''} from this device.`}
          confirmLabel="Clear"
          isDestructive
          onConfirm={handleClear}
          onCancel={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}
