import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';

/** Signs out and drops the cached server data. Drafts and the outbox wait for the user's return. */
export function useSignOut() {
  const { auth } = useServices();
  const { clearCache } = useUserScope();
  return useMutation({
    async mutationFn() {
      await auth.signOut();
      await clearCache();
    },
  });
}
