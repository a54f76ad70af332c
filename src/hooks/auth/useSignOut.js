import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUnregisterPush } from '../chat/usePushRegistration';

export function useSignOut() {
  const { auth } = useServices();
  const unregisterPush = useUnregisterPush();
  return useMutation({
    async mutationFn() {
      await unregisterPush();
      await auth.signOut();
    },
  });
}
