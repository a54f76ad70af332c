import { RefusalError } from '@chalkpost/domain/refusal';
import { httpsCallable } from 'firebase/functions';
import { ConnectionError } from '../utils/errors';

const DEFAULT_TIMEOUT_MS = 60_000;
/** The callables that the server lets run longer, plus time for an upload. */
const TIMEOUTS_MS = { extractFile: 240_000, readPhoto: 150_000, deleteAccount: 300_000 };

export function createApiService({ functions }) {
  return {
    /** Invokes a callable function. Rejects with a RefusalError or a ConnectionError. */
    async call(functionName, input = {}) {
      const timeout = TIMEOUTS_MS[functionName] ?? DEFAULT_TIMEOUT_MS;
      try {
        const response = await httpsCallable(functions, functionName, { timeout })(input);
        return response.data;
      } catch (error) {
        // A proxy can produce any status code, so only `details.reason` identifies a refusal.
        const { reason, message, detail } = error.details ?? {};
        throw reason ? new RefusalError(reason, message, detail) : new ConnectionError(error);
      }
    },
  };
}
