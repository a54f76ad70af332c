import { decodeLine } from './decoding/decodeLine.js';
import { findMalformedText } from './decoding/warnings.js';
import { getEndPoints } from './geometry.js';
import { CUT_OFF } from './reasons.js';
import { recognizeText } from './vision/recognizeText.js';

// The recognizer emits a frame every 8 pixels, so narrow handwriting reads better stretched. The
// second view differs in every setting, so that the two seldom make the same mistake.
const VIEWS = [
  { stretch: 1.35, heightScale: 1, isEnhanced: true },
  { stretch: 1.15, heightScale: 1.15, isEnhanced: false },
  { stretch: 2, heightScale: 1, isEnhanced: true },
];

function isCutOff(box, { width, height }) {
  // A box extends a little past its ink, which may be outside the photo without loss.
  return getEndPoints({ ...box, width: box.width - 0.2 * box.height }).some(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  );
}

function needsAnotherView({ text, warning }, viewCount) {
  return !text || (viewCount === 1 && Boolean(warning ?? findMalformedText(text)));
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
