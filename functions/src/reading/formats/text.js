import { isUtf8 } from 'node:buffer';
import { createUnreadableError } from '../unreadable.js';

export function decodeText(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createUnreadableError(
      "It isn't UTF-8 text. Save it as an Excel or Word file, as CSV UTF-8 or as UTF-8 text.",
    );
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

export function readLines(bytes) {
  return decodeText(bytes)
    .split('\n')
    .map((text) => ({ text }));
}
