// A bitmap is `{ data, width, height }` with three bytes (RGB) per pixel.
import sharp from 'sharp';
import { createUnreadableError } from '../../unreadable.js';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_SIDE_PIXELS = 2000;
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

// Each image is processed once, so libvips' operation cache would only hold memory.
sharp.cache(false);

function createPipeline({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

async function renderBitmap(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function throwDamagedImageError() {
  throw createUnreadableError("It isn't a photo, or it is damaged. Try a JPEG or PNG.");
}

/** Decodes `imageBytes` with its EXIF orientation applied. Throws an unreadable error. */
export async function decodeImage(imageBytes) {
  const { format, width, height } = await readHeader(imageBytes).catch(throwDamagedImageError);
  if (!PHOTO_FORMATS.has(format)) throwDamagedImageError();
  if (width * height > MAX_INPUT_PIXELS) {
    throw createUnreadableError('The photo is over 64 megapixels. Try a smaller copy.');
  }
  const pipeline = sharp(imageBytes, { autoOrient: true })
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return renderBitmap(pipeline).catch(throwDamagedImageError);
}

// Async so that an exception from sharp's constructor becomes a rejection too.
async function readHeader(imageBytes) {
  return sharp(imageBytes, { limitInputPixels: false }).metadata();
}

export function resizeBitmap(bitmap, width, height) {
  return renderBitmap(createPipeline(bitmap).resize(width, height, { fit: 'fill' }));
}

/** Triples the contrast of faint strokes, and limits the change to those that are already clear. */
export function boostFaintStrokes(bitmap) {
  return renderBitmap(createPipeline(bitmap).sharpen({ sigma: 4, m1: 2, m2: 2, y2: 20, y3: 30 }));
}

/** Returns the contents of `box` upright, sampled bilinearly. Pixels outside repeat the edge. */
export function cropBitmap(source, box) {
  const width = Math.max(1, Math.round(box.width));
  const height = Math.max(1, Math.round(box.height));
  const data = new Uint8ClampedArray(3 * width * height);
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)];
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const along = column - (width - 1) / 2;
      const across = row - (height - 1) / 2;
      const x = box.x - 0.5 + along * cosine - across * sine;
      const y = box.y - 0.5 + along * sine + across * cosine;
      interpolatePixel(source, x, y, data, 3 * (row * width + column));
    }
  }
  return { data, width, height };
}

function interpolatePixel({ data, width, height }, x, y, target, targetOffset) {
  const insideX = Math.min(Math.max(x, 0), width - 1);
  const insideY = Math.min(Math.max(y, 0), height - 1);
  const left = 3 * Math.floor(insideX);
  const right = 3 * Math.ceil(insideX);
  const weightX = insideX - Math.floor(insideX);
  const weightY = insideY - Math.floor(insideY);
  for (let channel = 0; channel < 3; channel += 1) {
    const top = 3 * width * Math.floor(insideY) + channel;
    const bottom = 3 * width * Math.ceil(insideY) + channel;
    const upper = data[top + left] * (1 - weightX) + data[top + right] * weightX;
    const lower = data[bottom + left] * (1 - weightX) + data[bottom + right] * weightX;
    target[targetOffset + channel] = upper * (1 - weightY) + lower * weightY;
  }
}

/** Encodes `bitmap` as a JPEG data URI, scaled down to fit `maxWidth` by `maxHeight`. */
export async function encodeJpegDataUri(bitmap, maxWidth, maxHeight) {
  const bytes = await createPipeline(bitmap)
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 65 })
    .toBuffer();
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}
