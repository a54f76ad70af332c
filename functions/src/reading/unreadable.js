import { RefusalError } from '@chalkpost/domain/refusal';
import { createUnreadableError } from '@chalkpost/domain/review/unreadable';

export { createUnreadableError };

export const DAMAGED_CAUSE = 'It looks damaged or incomplete. Save or download it again.';
export const ONLY_HEADER_CAUSE = 'It has column names, but no exercises under them.';
export const PASSWORD_CAUSE = 'It is protected by a password. Save a copy without one.';
export const TOO_MUCH_CONTENT_CAUSE =
  'It holds more than one import can take. Save just the program, or fewer weeks, as a new file.';

/** Runs `decodeFile`, a call into a reading library, and turns its failure into a refusal. */
export async function decodeOrRefuse(decodeFile) {
  try {
    return await decodeFile();
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    const isEncrypted = /password|encrypt/i.test(error.message);
    const refusal = createUnreadableError(isEncrypted ? PASSWORD_CAUSE : DAMAGED_CAUSE);
    throw Object.assign(refusal, { cause: error });
  }
}
