import {
  appendReading,
  appendSharedText,
  collectStrips,
  EMPTY_DRAFT,
  replaceText,
} from '@chalkpost/domain/review/importDraft';
import { getTextLimitRefusal } from '@chalkpost/domain/review/sourceLines';
import { createId } from '../../services/DeviceService';
import { useDefaultUnit } from '../auth/useProfile';
import { useStoredState } from '../common/useStoredState';
import { useStoredReview } from './useReview';

const NO_STRIPS = {};

/** Returns `[unit, setUnit]`: the unit of a load that is written without one. */
export function useImportUnit() {
  return useStoredState('importUnit', useDefaultUnit());
}

/** The Import box, kept on the device. */
export function useImportDraft() {
  const [draft, setDraft] = useStoredState('importDraft', EMPTY_DRAFT);
  // A separate entry, so that a keystroke does not rewrite the images.
  const [strips, setStrips] = useStoredState('importStrips', NO_STRIPS);
  const [review, setReview] = useStoredReview();

  /** Rejects with a RefusalError, and changes nothing, if the text would be over the limits. */
  async function addReading({ text, uncertainLines }, sourceKind) {
    const identifiedLines = uncertainLines.map((line) => ({ ...line, id: createId() }));
    let nextDraft;
    await setDraft((currentDraft) => {
      nextDraft = appendReading(
        currentDraft,
        { text, uncertainLines: identifiedLines },
        sourceKind,
      );
      const refusal = getTextLimitRefusal(nextDraft.text);
      if (refusal) throw refusal;
      return nextDraft;
    });
    await setStrips((currentStrips) => collectStrips(nextDraft, currentStrips, identifiedLines));
  }

  function clearImport() {
    setDraft(null);
    setStrips(null);
    setReview(null);
  }

  /** Ends the review once its program is in the library. Text edited since the parse is kept. */
  function finishReview() {
    if (draft.text === review.program.sourceText) clearImport();
    else setReview(null);
  }

  return {
    draft,
    strips,
    addReading,
    clearImport,
    finishReview,
    setText: (text) => setDraft((currentDraft) => replaceText(currentDraft, text)),
    addSharedText: (text) => setDraft((currentDraft) => appendSharedText(currentDraft, text)),
  };
}
