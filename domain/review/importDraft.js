import { getTextLimitRefusal, splitLines } from './sourceLines.js';

/**
 * The content of the Import box. A warning is `{ id, number, text, reason }`: a line that a reader
 * was unsure of. Its `number` is null while the box does not hold that line.
 */
export const EMPTY_DRAFT = { text: '', sourceKind: 'text', warnings: [] };

/** Half of the 2 MB that Android's AsyncStorage can read from one entry. */
export const MAX_STRIP_CHARACTERS = 1_000_000;

/** Returns how many lines are equal at the start and at the end of both arrays, without overlap. */
function countUnchangedLines(oldLines, newLines) {
  const maxCount = Math.min(oldLines.length, newLines.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && oldLines[prefixCount] === newLines[prefixCount]) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    oldLines.at(-1 - suffixCount) === newLines.at(-1 - suffixCount)
  ) {
    suffixCount += 1;
  }
  return { prefixCount, suffixCount };
}

/** Position tells equal lines apart; inside the edited range, text finds a line that was moved. */
function renumberWarnings(warnings, oldLines, newLines) {
  const { prefixCount, suffixCount } = countUnchangedLines(oldLines, newLines);
  const unmatchedLines = newLines
    .slice(prefixCount, newLines.length - suffixCount)
    .map((line) => line.trim());

  function findNumber({ number, text }) {
    if (number !== null && number <= prefixCount) return number;
    if (number !== null && number > oldLines.length - suffixCount) {
      return number + newLines.length - oldLines.length;
    }
    const index = unmatchedLines.indexOf(text);
    if (index === -1) return null;
    unmatchedLines[index] = null;
    return prefixCount + index + 1;
  }
  return warnings.map((warning) => ({ ...warning, number: findNumber(warning) }));
}

export function replaceText(draft, text) {
  return {
    text,
    sourceKind: text.trim() === '' ? 'text' : draft.sourceKind,
    warnings: renumberWarnings(draft.warnings, splitLines(draft.text), splitLines(text)),
  };
}

export function listActiveWarnings(draft) {
  return draft.warnings.filter(({ number }) => number !== null);
}

/** Adds a reader's result after the text. Each of `uncertainLines` is `{ id, number, reason }`. */
export function appendReading(draft, { text, uncertainLines }, sourceKind) {
  const isEmpty = draft.text.trim() === '';
  const keptLines = isEmpty ? [] : [...splitLines(draft.text.trimEnd()), ''];
  const addedLines = splitLines(text);
  const addedWarnings = uncertainLines.map(({ id, number, reason }) => ({
    id,
    number: keptLines.length + number,
    text: addedLines[number - 1].trim(),
    reason,
  }));
  return {
    text: [...keptLines, ...addedLines].join('\n'),
    sourceKind: isEmpty ? sourceKind : draft.sourceKind,
    warnings: [...listActiveWarnings(draft), ...addedWarnings],
  };
}

/** Idempotent, because the system can deliver one share twice. */
export function appendSharedText(draft, sharedText) {
  const text = splitLines(sharedText.trim()).join('\n');
  if (`\n${draft.text}`.endsWith(`\n${text}`)) return draft;
  return appendReading(draft, { text, uncertainLines: [] }, 'share');
}

/** Returns the RefusalError for an edit past the limits, or null. Shortening is always allowed. */
export function getEditRefusal(draft, text) {
  return text.length > draft.text.length ? getTextLimitRefusal(text) : null;
}

/**
 * Returns the photo strips of `draft`'s warnings as `{ [warningId]: { uri, aspectRatio } }`, from the
 * stored `strips` and the new `uncertainLines`. A warning past the size limit has no strip.
 */
export function collectStrips(draft, strips, uncertainLines) {
  const availableStrips = { ...strips };
  for (const { id, strip, stripAspectRatio } of uncertainLines) {
    if (strip) availableStrips[id] = { uri: strip, aspectRatio: stripAspectRatio };
  }
  const keptStrips = {};
  let characterCount = 0;
  for (const { id } of draft.warnings.filter((warning) => availableStrips[warning.id])) {
    characterCount += availableStrips[id].uri.length;
    if (characterCount <= MAX_STRIP_CHARACTERS) keptStrips[id] = availableStrips[id];
  }
  return keptStrips;
}
