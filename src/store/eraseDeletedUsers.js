import { deleteCsvFiles } from '../services/CsvFileService';
import { deletePendingPhotos } from '../services/PendingPhotoService';
import { buildAccountQuery } from '../services/queries/accounts';

/** The rules deny the read if the account exists, so only a null result proves a deletion. */
function isAccountDeleted(database, userId) {
  return database.read(buildAccountQuery(userId)).then(
    (account) => account === null,
    () => false,
  );
}

/**
 * Erases what deleted accounts left on this device. To a device that was closed at the time,
 * Firebase reports a deletion as a plain sign-out, after which drafts and the outbox must stay.
 */
export async function eraseDeletedUsers({ database, storage }, signedInUserId) {
  const usersStorage = storage.createScope('user');
  for (const userId of await usersStorage.listScopeNames()) {
    if (userId === signedInUserId || !(await isAccountDeleted(database, userId))) continue;
    await deletePendingPhotos(userId);
    deleteCsvFiles();
    // Last, because a later launch finds an unfinished erasure by these keys.
    await usersStorage.createScope(userId).clear();
  }
}
