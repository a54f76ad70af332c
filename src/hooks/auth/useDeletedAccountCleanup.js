import { useCallback, useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { deleteCsvFiles } from '../../services/CsvFileService';
import { useAccountQuery } from './useAccount';

/** Returns a function that signs out and erases this device's copies of the user's data. */
export function useEraseLocalAccount() {
  const { auth } = useServices();
  const { outbox, clearAllStorage } = useUserScope();
  return useCallback(async () => {
    outbox.stop();
    await auth.signOut();
    await clearAllStorage();
    deleteCsvFiles();
  }, [auth, outbox, clearAllStorage]);
}

/** Covers a deletion whose reply was lost, or that was made on another device. */
export function useDeletedAccountCleanup() {
  const eraseLocalAccount = useEraseLocalAccount();
  const isDeleted = useAccountQuery().data === null;
  useEffect(() => {
    if (isDeleted) eraseLocalAccount();
  }, [isDeleted, eraseLocalAccount]);
}
