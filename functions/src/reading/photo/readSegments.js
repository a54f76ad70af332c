import { createUnreadableError } from '../unreadable.js';
import { decodeLine } from './decoding/decodeLine.js';
import { getEndPoints } from './geometry.js';
import { getWritingAxis, projectOntoPage } from './layout/pageGeometry.js';
import { mergeWords } from './layout/rows.js';
import { CUT_OFF } from './reasons.js';
import { findMaximum, getSum } from './statistics.js';
import { detectText } from './vision/detectText.js';
import { recognizeText } from './vision/recognizeText.js';

const DETECTION_SIDE_PIXELS = 960;
const ORIENTATION_SAMPLE_COUNT = 3;

/** Total length of all lines in line heights, which recognition time is proportional to. */
const MAX_TEXT_LENGTH = 2000;

// The recognizer emits a frame every 8 pixels, so narrow handwriting reads better stretched.
const FIRST_VIEW = { stretch: 1.25, heightScale: 1.2, margin: 0.3, isEnhanced: true };
const SECOND_VIEW = { stretch: 1.4, heightScale: 1, margin: 0.3, isEnhanced: true };

/** Counts letters and digits, weighting those that the recognizer was sure of. */
function countLegibleCharacters(frames) {
  const entries = frames.flatMap((frame) => [...frame]).filter(([key]) => /[a-z\d]/i.test(key));
  return getSum(entries.map(([, probability]) => probability ** 4));
}

/** Lays the page out along `pageAngle` and reads its longest lines to see how legible it is. */
async function tryOrientation(bitmap, boxes, pageAngle) {
  const segments = mergeWords(projectOntoPage(boxes, pageAngle));
  const longestFirst = segments.toSorted((first, second) => second.box.width - first.box.width);
  const sampledFrames = new Map();
  for (const segment of longestFirst.slice(0, ORIENTATION_SAMPLE_COUNT)) {
    sampledFrames.set(segment, await recognizeText(bitmap, segment.box, FIRST_VIEW));
  }
  const legibility = countLegibleCharacters([...sampledFrames.values()].flat());
  return { segments, sampledFrames, legibility };
}

function isCutOff(box, { width, height }) {
  // A box extends past its ink by about a fifth of its height at each end.
  return getEndPoints({ ...box, width: box.width - 0.2 * box.height }).some(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  );
}

async function readBox(bitmap, box, firstFrames) {
  let reading = decodeLine([firstFrames]);
  if (!reading.isCrisp || reading.doubt) {
    reading = decodeLine([firstFrames, await recognizeText(bitmap, box, SECOND_VIEW)]);
  }
  return isCutOff(box, bitmap) ? { ...reading, doubt: CUT_OFF } : reading;
}

/** Returns each run of writing in `bitmap`, with its page coordinates, `text` and `doubt`. */
export async function readSegments(bitmap) {
  const boxes = await detectText(bitmap, DETECTION_SIDE_PIXELS);
  if (boxes.length === 0) return [];
  if (getSum(boxes.map((box) => 1 + box.width / box.height)) > MAX_TEXT_LENGTH) {
    throw createUnreadableError('There is too much text for one photo. Take it in parts.');
  }

  const axis = getWritingAxis(boxes);
  const orientations = [
    await tryOrientation(bitmap, boxes, axis),
    await tryOrientation(bitmap, boxes, axis + Math.PI),
  ];
  const { segments, sampledFrames } = findMaximum(orientations, ({ legibility }) => legibility);

  const readings = [];
  for (const segment of segments) {
    const frames =
      sampledFrames.get(segment) ?? (await recognizeText(bitmap, segment.box, FIRST_VIEW));
    readings.push({ ...segment, ...(await readBox(bitmap, segment.box, frames)) });
  }
  return readings;
}
