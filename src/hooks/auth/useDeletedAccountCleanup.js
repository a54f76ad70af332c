import { useCallback, useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { deleteCsvFiles } from '../../services/CsvFileService';
import { deletePendingPhotos } from '../../services/PendingPhotoService';
import { useAccountQuery } from './useAccount';

/** Returns a function that signs out and erases this device's copies of the user's data. */
export function useEraseLocalAccount() {
  const { auth } = useServices();
  const { userId, outbox, clearAllStorage } = useUserScope();
  return useCallback(async () => {
    outbox.stop();
    await auth.signOut();
    await clearAllStorage();
    await deletePendingPhotos(userId);
    deleteCsvFiles();
  }, [auth, userId, outbox, clearAllStorage]);
}

/** Covers a deletion whose reply was lost, or that was made on another device. */
export function useDeletedAccountCleanup() {
  const eraseLocalAccount = useEraseLocalAccount();
  const isDeleted = useAccountQuery().data === null;
  useEffect(() => {
    if (isDeleted) eraseLocalAccount();
  }, [isDeleted, eraseLocalAccount]);
}
