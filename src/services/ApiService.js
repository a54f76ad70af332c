import { RefusalError } from '@chalkpost/domain/refusal';
import { httpsCallable } from 'firebase/functions';
import { ConnectionError } from '../utils/errors';

export function createApiService({ functions }) {
  return {
    /** Invokes a callable function. Rejects with a RefusalError or a ConnectionError. */
    async call(functionName, input = {}) {
      try {
        const response = await httpsCallable(functions, functionName)(input);
        return response.data;
      } catch (error) {
        // A proxy can produce any status code, so only `details.reason` identifies a refusal.
        const { reason, message, detail } = error.details ?? {};
        throw reason ? new RefusalError(reason, message, detail) : new ConnectionError(error);
      }
    },
  };
}
