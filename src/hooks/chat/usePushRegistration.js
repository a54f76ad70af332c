import { useQuery, useQueryClient } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useServices } from '../../context/ServicesContext';

const QUERY_KEY = ['pushRegistration'];
const REFRESH_INTERVAL_MS = 3_600_000;
const UNREGISTER_TIMEOUT_MS = 4000;

/** Gives this device's token to the server. Tokens rotate, so a later foreground repeats it. */
export function usePushRegistration() {
  const { api, push } = useServices();
  useQuery({
    queryKey: QUERY_KEY,
    staleTime: ({ state }) => (state.data ? REFRESH_INTERVAL_MS : 0),
    async queryFn() {
      const registration = await push.register();
      if (registration) await api.call('registerPushToken', registration);
      return registration;
    },
  });
}

/** Returns a function that stops pushes to this device. It never blocks a sign-out. */
export function useUnregisterPush() {
  const { api, push } = useServices();
  const queryClient = useQueryClient();
  return async function unregisterPush() {
    const token = queryClient.getQueryData(QUERY_KEY)?.token;
    // Either is enough: the server drops a token that the gateway reports as invalid.
    const requests = [push.unregister(), token && api.call('unregisterPushToken', { token })];
    await pTimeout(Promise.allSettled(requests), {
      milliseconds: UNREGISTER_TIMEOUT_MS,
      message: false,
    });
  };
}
