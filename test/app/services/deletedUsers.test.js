import { RefusalError } from '@chalkpost/domain/refusal';
import { deletePendingPhotos } from '../../../src/services/PendingPhotoService';
import { eraseDeletedUsers } from '../../../src/store/eraseDeletedUsers';
import { ConnectionError } from '../../../src/utils/errors';
import { createMemoryStorage } from '../support/createMemoryStorage';

jest.mock('../../../src/services/PendingPhotoService', () => ({ deletePendingPhotos: jest.fn() }));

const OTHER_KEYS = ['device:appearance', 'user:current:state:draft'];
const ALL_KEYS = [...OTHER_KEYS, 'user:earlier:state:draft', 'user:earlier:outbox:set'];

/** `read` answers for the earlier user's account. Resolves to the storage keys that remain. */
async function listKeysAfterErasure(read) {
  const entries = new Map(ALL_KEYS.map((key) => [key, '{}']));
  await eraseDeletedUsers({ storage: createMemoryStorage(entries), database: { read } }, 'current');
  return [...entries.keys()];
}

beforeEach(() => jest.clearAllMocks());

test("a deleted user's drafts and outbox are erased", async () => {
  expect(await listKeysAfterErasure(async () => null)).toEqual(OTHER_KEYS);
});

test("a deleted user's pending photos are erased", async () => {
  await listKeysAfterErasure(async () => null);

  expect(deletePendingPhotos.mock.calls).toEqual([['earlier']]);
});

test('nothing of a user who only signed out is erased', async () => {
  const denyRead = () => Promise.reject(new RefusalError('denied', 'Denied'));

  expect(await listKeysAfterErasure(denyRead)).toEqual(ALL_KEYS);
});

test('nothing is erased without a connection', async () => {
  expect(await listKeysAfterErasure(() => Promise.reject(new ConnectionError()))).toEqual(ALL_KEYS);
});
