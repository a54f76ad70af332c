import { isUtf8 } from 'node:buffer';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';

const MAX_TEXT_BYTES = 2 ** 20;

export function decodeText(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createUnreadableError(
      "It isn't UTF-8 text. Save it as an Excel or Word file, as CSV UTF-8 or as UTF-8 text.",
    );
  }
  if (bytes.length > MAX_TEXT_BYTES) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

export function readLines(bytes) {
  return decodeText(bytes)
    .split('\n')
    .map((text) => ({ text }));
}
