import { createFirestoreMediaStore } from '../../adapters/firestoreMediaStore';
import { ConnectionError } from '../../src/utils/errors';
import { createDevSetting } from './createDevSetting';
import { createFileSystemMediaStore } from './devMediaStoreFileSystem';

async function failUpload() {
  throw new ConnectionError(new Error('simulated upload failure'));
}

/** Delegates to the MediaStore that the dev panel selects with `backendSetting`. */
export function createDevMediaStore({ database, storage }) {
  const firestoreStore = createFirestoreMediaStore(database);
  const backends = {
    firestore: firestoreStore,
    fileSystem: createFileSystemMediaStore(),
    failing: { ...firestoreStore, upload: failUpload },
  };
  const backendSetting = createDevSetting(storage, 'mediaStoreBackend', 'firestore');
  const getBackend = async () => backends[await backendSetting.read()];
  return {
    backendSetting,
    upload: async (file, path) => (await getBackend()).upload(file, path),
    getUrl: async (storagePath) => (await getBackend()).getUrl(storagePath),
    remove: async (storagePath) => (await getBackend()).remove(storagePath),
  };
}
