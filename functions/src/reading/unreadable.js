import { RefusalError } from '@chalkpost/domain/refusal';

/** `cause` is shown to the trainer under the message, so it says what to do next. */
export function createUnreadableError(cause) {
  return new RefusalError('unreadable-file', "Couldn't read this file", cause);
}
