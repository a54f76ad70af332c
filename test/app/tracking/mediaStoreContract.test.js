import { createFirestoreMediaStore } from '../../../adapters/firestoreMediaStore';
import { createFileSystemMediaStore } from '../../../dev/standIns/devMediaStoreFileSystem';
import { createId } from '../../../src/services/DeviceService';
import { createFakeDatabase } from './createFakeDatabase';

const FILE = { base64: '/9j/4AAQSkZJRg==', linkId: 'L' };

describe.each([
  ['Firestore', () => createFirestoreMediaStore(createFakeDatabase())],
  ['file system', createFileSystemMediaStore],
])('the %s MediaStore', (name, createStore) => {
  let store;
  let path;

  beforeEach(() => {
    store = createStore();
    path = `users/c/media/${createId()}`;
  });

  test('serves the uploaded bytes at the returned storagePath', async () => {
    const storagePath = await store.upload(FILE, path);
    expect(await store.getUrl(storagePath)).toBe(`data:image/jpeg;base64,${FILE.base64}`);
  });

  test('replaces the file when an upload is repeated', async () => {
    await store.upload(FILE, path);
    const storagePath = await store.upload({ ...FILE, base64: '/9j/' }, path);
    expect(await store.getUrl(storagePath)).toBe('data:image/jpeg;base64,/9j/');
  });

  test('refuses the URL of a file removed by its upload path', async () => {
    const storagePath = await store.upload(FILE, path);
    await store.remove(path);
    await expect(store.getUrl(storagePath)).rejects.toMatchObject({ reason: 'photo-missing' });
  });

  test('accepts the removal of a missing file', async () => {
    await expect(store.remove(path)).resolves.toBeUndefined();
  });
});
