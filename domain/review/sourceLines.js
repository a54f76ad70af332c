import { MAX_IMPORT_CHARACTERS, MAX_IMPORT_LINES } from '../limits.js';
import { RefusalError } from '../refusal.js';

export function splitLines(text) {
  return text.split(/\r\n|\r|\n/);
}

export function countWrittenLines(text) {
  return splitLines(text).filter((line) => line.trim() !== '').length;
}

function createLimitRefusal(limit, noun) {
  return new RefusalError(
    'text-too-long',
    `This text is over the limit of ${limit.toLocaleString('en-US')} ${noun}. Import it in parts.`,
  );
}

/** Returns the RefusalError for a `text` that is too long to parse, or null. */
export function getTextLimitRefusal(text) {
  if (text.length > MAX_IMPORT_CHARACTERS) {
    return createLimitRefusal(MAX_IMPORT_CHARACTERS, 'characters');
  }
  const lines = splitLines(text);
  const lineCount = lines.at(-1) === '' ? lines.length - 1 : lines.length;
  return lineCount > MAX_IMPORT_LINES ? createLimitRefusal(MAX_IMPORT_LINES, 'lines') : null;
}
