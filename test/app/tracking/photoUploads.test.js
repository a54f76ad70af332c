import { createId } from '../../../src/services/DeviceService';
import {
  deletePendingPhotos,
  readPendingPhoto,
  savePendingPhoto,
} from '../../../src/services/PendingPhotoService';
import { photoSender } from '../../../src/services/senders/photoSender';
import { createOutbox } from '../../../src/store/outbox/createOutbox';
import { ConnectionError } from '../../../src/utils/errors';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { createFakeDatabase } from './createFakeDatabase';

jest.mock('../../../src/services/ImageService', () => ({
  compressImage: async () => ({ base64: '/9j/', width: 1200, height: 1600 }),
}));
jest.useFakeTimers();

const TEN_MINUTES_MS = 600_000;
const PICKED_IMAGE = { uri: 'content://picked' };

let context;
let storage;
let photo;
let items;
let isOnline;

async function startOutbox() {
  const outbox = await createOutbox({
    storage,
    context,
    senders: { photo: photoSender },
    isOnline: () => isOnline,
    onChange: (changedItems) => (items = changedItems),
  });
  outbox.start();
  return outbox;
}

async function enqueueAndWait(outbox, payload) {
  await outbox.enqueue({ kind: 'photo', id: payload.id, payload, label: 'Photo' });
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
}

const listStoredCollections = () =>
  [...context.database.documents.keys()].map((path) => path.split('/')[2]);

beforeEach(async () => {
  jest.clearAllTimers();
  const database = createFakeDatabase();
  const upload = jest.fn((file, path) => database.write(path, file).then(() => path));
  context = { userId: createId(), database, mediaStore: { upload, remove: database.remove } };
  storage = createMemoryStorage();
  photo = { ...(await savePendingPhoto(context.userId, PICKED_IMAGE)), linkId: 'L', takenAt: 1 };
  isOnline = true;
});

test('a failing upload is refused after three retries', async () => {
  context.mediaStore.upload.mockRejectedValue(new ConnectionError());
  await enqueueAndWait(await startOutbox(), photo);
  expect(context.mediaStore.upload).toHaveBeenCalledTimes(4);
  expect(items[0].syncState).toBe('refused');
});

test('being offline uses up no attempts', async () => {
  isOnline = false;
  await enqueueAndWait(await startOutbox(), photo);
  expect(items[0]).toMatchObject({ syncState: 'pending', attemptCount: 0 });
});

test('a network without internet access uses up no attempts', async () => {
  context.database.read = () => Promise.reject(new ConnectionError());
  await enqueueAndWait(await startOutbox(), photo);
  expect(items[0]).toMatchObject({ syncState: 'pending', attemptCount: 0 });
});

test('a queued photo uploads after a restart', async () => {
  isOnline = false;
  const outbox = await startOutbox();
  await enqueueAndWait(outbox, photo);
  outbox.stop();

  isOnline = true;
  await (await startOutbox()).flush();
  expect(listStoredCollections()).toEqual(['media', 'photos']);
});

test('an uploaded photo leaves the device', async () => {
  await photoSender.send([photo], context);
  expect(await readPendingPhoto(context.userId, photo.id, 'full')).toBeNull();
});

test('an upload that finished without being recorded is not repeated', async () => {
  await photoSender.send([photo], context);
  await photoSender.send([photo], context);
  expect(context.mediaStore.upload).toHaveBeenCalledTimes(1);
});

test('a photo deleted during its upload leaves only its tombstone', async () => {
  let finishUpload;
  context.mediaStore.upload.mockImplementationOnce(async (file, path) => {
    await new Promise((resolve) => (finishUpload = resolve));
    return context.mediaStore.upload(file, path);
  });
  const outbox = await startOutbox();
  await enqueueAndWait(outbox, photo);
  await enqueueAndWait(outbox, { id: photo.id, isDeleted: true });

  finishUpload();
  await outbox.flush();
  expect(listStoredCollections()).toEqual(['deletedPhotos']);
});

test('a failing deletion stays queued', async () => {
  context.database.remove.mockRejectedValue(new ConnectionError());
  await enqueueAndWait(await startOutbox(), { id: photo.id, isDeleted: true });
  expect(items[0].syncState).toBe('pending');
});

test("deletePendingPhotos removes one user's files and keeps another's", async () => {
  const otherPhoto = await savePendingPhoto('other-user', PICKED_IMAGE);
  await deletePendingPhotos(context.userId);
  expect(await readPendingPhoto(context.userId, photo.id, 'thumbnail')).toBeNull();
  expect(await readPendingPhoto('other-user', otherPhoto.id, 'thumbnail')).toBe('/9j/');
});
