import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useAccountQuery } from './useAccount';

/** Erases this device's copies and signs out once the server reports that the account is gone. */
export function useDeletedAccountCleanup() {
  const { auth } = useServices();
  const { outbox, clearAllStorage } = useUserScope();
  const isDeleted = useAccountQuery().data === null;

  useEffect(() => {
    if (!isDeleted) return;
    outbox.stop();
    auth.signOut().then(clearAllStorage);
  }, [isDeleted, auth, outbox, clearAllStorage]);
}
