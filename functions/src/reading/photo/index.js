import { createUnreadableError } from '../unreadable.js';
import { encloseBoxes } from './geometry.js';
import { composeLines } from './layout/composeLines.js';
import { locateSegments } from './locateSegments.js';
import { readSegment } from './readSegment.js';
import { findMaximum } from './statistics.js';
import { cropBitmap, decodeImage, encodeJpegDataUri } from './vision/bitmap.js';

const MAX_STRIP_WIDTH = 720;
const MAX_STRIP_HEIGHT = 160;
const LEGIBLE_TEXT = /[a-z\d]{3}/i;

async function createStrip(bitmap, segments) {
  const boxes = segments.map((segment) => segment.box);
  const { angle, height: lineHeight } = findMaximum(boxes, ({ width }) => width);
  const box = encloseBoxes(boxes, angle);
  // The margin shows the trainer any character that the detector left out of the box.
  const crop = cropBitmap(bitmap, {
    ...box,
    width: box.width + 2 * lineHeight,
    height: box.height + 0.3 * lineHeight,
  });
  return {
    strip: await encodeJpegDataUri(crop, MAX_STRIP_WIDTH, MAX_STRIP_HEIGHT),
    stripAspectRatio: crop.width / crop.height,
  };
}

/**
 * Reads a photo or screenshot of a program into `{ text, uncertainLines }`. An uncertain line is
 * `{ number, reason, strip, stripAspectRatio }`, where `number` counts from 1 and `strip` is a JPEG
 * data URI of that line. Throws an unreadable error if `imageBytes` is not an image with text.
 */
export async function readPhotoText(imageBytes) {
  const bitmap = await decodeImage(imageBytes);
  const segments = [];
  for (const segment of await locateSegments(bitmap)) {
    segments.push(await readSegment(bitmap, segment));
  }
  if (!segments.some(({ text }) => LEGIBLE_TEXT.test(text))) {
    throw createUnreadableError(
      'No writing was found in the photo. Try again closer, in good light.',
    );
  }

  const lines = composeLines(segments, bitmap);
  const uncertainLines = [];
  for (const [index, line] of lines.entries()) {
    if (!line.warning) continue;
    const strip = await createStrip(bitmap, line.segments);
    uncertainLines.push({ number: index + 1, reason: line.warning, ...strip });
  }
  return { text: lines.map((line) => line.text).join('\n'), uncertainLines };
}
