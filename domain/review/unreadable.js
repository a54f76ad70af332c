import { MAX_FILE_BYTES } from '../limits.js';
import { RefusalError } from '../refusal.js';

/** `cause` is shown to the trainer under the message, so it says what to do next. */
export function createUnreadableError(cause) {
  return new RefusalError('unreadable-file', "Couldn't read this file", cause);
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw createUnreadableError(`It is larger than ${MAX_FILE_BYTES / 2 ** 20} MB.`);
  }
}
