import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { compressImage, pickImages } from '../../../src/services/ImageService';
import { deleteTemporaryImage } from '../../../src/services/PhotoFileService';

jest.mock('../../../src/services/PhotoFileService');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///photo.jpg' };
const FULL_QUALITY_BYTES = 3000;

/** Mocks an image whose encoded size is proportional to the JPEG quality. */
function mockDecodedImage(size) {
  const saveAsync = async ({ compress }) => ({
    ...size,
    uri: 'file:///cache/compressed.jpg',
    base64: Buffer.alloc(FULL_QUALITY_BYTES * compress).toString('base64'),
  });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('a denied camera permission is a refusal', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickImages({ source: 'camera', limit: 1 })).rejects.toMatchObject({
    reason: 'camera-denied',
  });
});

test('a cancelled choice gives no images', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickImages({ source: 'library', limit: 3 })).toEqual([]);
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])('an image of %j is resized with %j', async (size, expectedCalls) => {
  const context = mockDecodedImage(size);
  await compressImage(IMAGE, { maxSidePx: 1600, maxBytes: FULL_QUALITY_BYTES });
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('the highest quality within maxBytes is used', async () => {
  mockDecodedImage({ width: 800, height: 600 });
  const { base64 } = await compressImage(IMAGE, { maxSidePx: 1600, maxBytes: 2000 });
  expect(Buffer.byteLength(base64, 'base64')).toBe(1500);
});

test('the compressed copy does not stay in the cache', async () => {
  mockDecodedImage({ width: 800, height: 600 });
  deleteTemporaryImage.mockClear();
  await compressImage(IMAGE, { maxSidePx: 1600, maxBytes: FULL_QUALITY_BYTES });
  expect(deleteTemporaryImage).toHaveBeenCalledWith('file:///cache/compressed.jpg');
});
