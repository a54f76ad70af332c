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

/** PDF.js inflates streams without bound, so their size is measured first. */
export function assertInflatedSize(bytes) {
  const source = bytes.toString('latin1');
  const streamStarts = [...source.matchAll(/>>\s{0,8}stream\r?\n/g)];
  if (streamStarts.length > MAX_STREAM_COUNT) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  const remainingBytes = { ...MAX_INFLATED_BYTES };
  for (const { 0: keyword, index } of streamStarts) {
    const dictionary = source.substring(index - DICTIONARY_SEARCH_LENGTH, index);
    const kind = dictionary.includes('/Height') ? 'image' : 'other';
    const streamBytes = bytes.subarray(index + keyword.length);
    remainingBytes[kind] -= measureInflatedBytes(streamBytes, remainingBytes[kind]);
    if (remainingBytes[kind] <= 0) throw createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
  }
}
