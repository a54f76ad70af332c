import { RefusalError } from '@chalkpost/domain/refusal';

/** The server gave no answer, so the request may be repeated. */
export class ConnectionError extends Error {
  constructor(cause) {
    super(`The request did not complete: ${cause?.code ?? cause?.message ?? 'timeout'}`, { cause });
    this.name = 'ConnectionError';
  }
}

/** The server was unreachable before an upload began, so the failure uses up no attempt. */
export class OfflineError extends ConnectionError {}

/** Returns the `{ message, detail }` that the user sees for `error`. */
export function describeError(error) {
  if (error instanceof RefusalError) return { message: error.message, detail: error.detail };
  if (error instanceof ConnectionError) {
    return { message: "Can't reach Chalkpost", detail: 'Check your connection and try again.' };
  }
  return { message: 'Something went wrong', detail: 'Please try again.' };
}
