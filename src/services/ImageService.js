import { RefusalError } from '@chalkpost/domain/refusal';
import { createUnreadableError } from '@chalkpost/domain/review/unreadable';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { deleteTemporaryImage } from './PhotoFileService';

const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function launchCamera() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new RefusalError(
      'camera-denied',
      "Chalkpost can't use the camera",
      "Allow it in your phone's settings, or choose a photo from your library.",
    );
  }
  return launchCameraAsync({ mediaTypes: ['images'] });
}

/** The system's photo picker needs no permission. */
function launchLibrary(limit) {
  return launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    orderedSelection: true,
    selectionLimit: limit,
  });
}

/**
 * Resolves to at most `limit` of `{ uri, width, height }`, or to [] if the user cancels. `source`
 * is 'camera' or 'library'. Rejects with a RefusalError if the camera permission is denied.
 */
export async function pickImages({ source, limit }) {
  const { canceled, assets } = await (source === 'camera' ? launchCamera() : launchLibrary(limit));
  if (canceled) return [];
  // Browsers and older Android pickers ignore `selectionLimit`.
  if (assets.length > limit) {
    throw new RefusalError('too-many-photos', 'Too many photos', `Choose at most ${limit}.`);
  }
  return assets.map(({ uri, width, height }) => ({ uri, width, height }));
}

async function renderWithinSize(context, maxSidePx) {
  // The decoded size is upright, whereas a picker may report the size before EXIF rotation.
  const decodedImage = await context.renderAsync();
  const { width, height } = decodedImage;
  if (Math.max(width, height) <= maxSidePx) return decodedImage;
  decodedImage.release();
  context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
  return context.renderAsync();
}

async function encodeWithinBytes(renderedImage, maxBytes) {
  for (const compress of JPEG_QUALITIES) {
    const options = { format: SaveFormat.JPEG, compress, base64: true };
    const { uri, base64, width, height } = await renderedImage.saveAsync(options);
    deleteTemporaryImage(uri);
    if (base64.length * BYTES_PER_BASE64_CHARACTER <= maxBytes) return { base64, width, height };
  }
  throw new RefusalError('photo-too-large', 'This photo is too large', 'Crop it and try again.');
}

/** Resolves to `{ base64, width, height }`: an upright JPEG without EXIF, within both limits. */
export async function compressImage(image, { maxSidePx, maxBytes }) {
  const context = ImageManipulator.manipulate(image.uri);
  const renderedImage = await renderWithinSize(context, maxSidePx)
    .catch(() => {
      throw createUnreadableError("It isn't a picture that this device can open.");
    })
    .finally(() => context.release());
  return encodeWithinBytes(renderedImage, maxBytes).finally(() => renderedImage.release());
}
