import { decodeLine } from './decoding/decodeLine.js';
import { findMalformedText } from './decoding/doubts.js';
import { getEndPoints } from './geometry.js';
import { CUT_OFF } from './reasons.js';
import { recognizeText } from './vision/recognizeText.js';

// The recognizer emits a frame every 8 pixels, so narrow handwriting reads better stretched. The
// second view differs in every setting, so that the two seldom make the same mistake.
const FIRST_VIEW = { stretch: 1.35, heightScale: 1, isEnhanced: true };
const SECOND_VIEW = { stretch: 1.15, heightScale: 1.15, isEnhanced: false };

function isCutOff(box, { width, height }) {
  // A box extends a little past its ink, which may be outside the photo without loss.
  return getEndPoints({ ...box, width: box.width - 0.2 * box.height }).some(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  );
}

/** Adds `text`, `doubt` and `isCrisp` to `segment`, taking a second view of it if in doubt. */
export async function readSegment(bitmap, segment) {
  const firstFrames = await recognizeText(bitmap, segment.box, FIRST_VIEW);
  let reading = decodeLine([firstFrames]);
  if (!reading.text || reading.doubt || findMalformedText(reading.text)) {
    reading = decodeLine([firstFrames, await recognizeText(bitmap, segment.box, SECOND_VIEW)]);
  }
  return { ...segment, ...reading, doubt: isCutOff(segment.box, bitmap) ? CUT_OFF : reading.doubt };
}
