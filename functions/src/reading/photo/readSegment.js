import { decodeLine } from './decoding/decodeLine.js';
import { findMalformedText } from './decoding/warnings.js';
import { getEndPoints } from './geometry.js';
import { CUT_OFF } from './reasons.js';
import { recognizeText } from './vision/recognizeText.js';

// The recognizer emits a frame every 8 pixels, so narrow handwriting reads better stretched. The
// views differ in every setting, so that they seldom make the same mistake. The last separates
// bold strokes that touch, as in "11", but would break up those of a dry marker.
const VIEWS = [
  { stretch: 1.35, heightScale: 1, inkGamma: 1 },
  { stretch: 1.15, heightScale: 1.15, inkGamma: null },
  { stretch: 1.22, heightScale: 0.85, inkGamma: 1.8 },
];

function isCutOff(box, { width, height }) {
  // A box extends a little past its ink, which may be outside the photo without loss.
  return getEndPoints({ ...box, width: box.width - 0.2 * box.height }).some(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  );
}

function needsAnotherView({ text, warning, isCrisp }, viewCount) {
  if (isCrisp && viewCount > 1) return false;
  return !text || Boolean(warning ?? findMalformedText(text));
}

/** Adds `text`, `warning` and `isCrisp` to `segment`, taking further views of it if uncertain. */
export async function readSegment(bitmap, segment) {
  const viewFrames = [];
  let reading;
  for (const view of VIEWS) {
    viewFrames.push(await recognizeText(bitmap, segment.box, view));
    reading = decodeLine(viewFrames);
    if (!needsAnotherView(reading, viewFrames.length)) break;
  }
  return {
    ...segment,
    ...reading,
    warning: isCutOff(segment.box, bitmap) ? CUT_OFF : reading.warning,
  };
}
