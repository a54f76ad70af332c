import { inflateSync } from 'node:zlib';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';

const MAX_INFLATED_BYTES = { image: 256 * 2 ** 20, other: 32 * 2 ** 20 };
const MAX_STREAM_COUNT = 20_000;
const DICTIONARY_SEARCH_LENGTH = 400;

function measureInflatedBytes(streamBytes, maxOutputLength) {
  try {
    return inflateSync(streamBytes, { maxOutputLength }).length;
  } catch (error) {
    // Any other error means that the stream has another encoding.
    return error.code === 'ERR_BUFFER_TOO_LARGE' ? Infinity : 0;
  }
}

/**
 * Returns the size of the page contents, less images and fonts. Refuses a file that inflates past
 * the limits, since PDF.js would inflate it without bound.
 */
export function measureContentBytes(bytes) {
  const source = bytes.toString('latin1');
  const streamStarts = [...source.matchAll(/>>\s{0,8}stream\r?\n/g)];
  if (streamStarts.length > MAX_STREAM_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  const remainingBytes = { ...MAX_INFLATED_BYTES };
  let contentBytes = 0;
  for (const [position, { 0: keyword, index }] of streamStarts.entries()) {
    const dictionary = source.substring(index - DICTIONARY_SEARCH_LENGTH, index);
    const kind = dictionary.includes('/Height') ? 'image' : 'other';
    const streamBytes = bytes.subarray(index + keyword.length);
    const inflatedBytes = measureInflatedBytes(streamBytes, remainingBytes[kind]);
    remainingBytes[kind] -= inflatedBytes;
    if (remainingBytes[kind] <= 0) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
    const storedBytes = (streamStarts[position + 1]?.index ?? bytes.length) - index;
    if (!/\/Height|\/Length1/.test(dictionary)) contentBytes += inflatedBytes || storedBytes;
  }
  return contentBytes;
}
