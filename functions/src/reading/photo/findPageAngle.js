import { measureLegibility } from './decoding/legibility.js';
import { getWritingAxis, projectOntoPage } from './layout/pageGeometry.js';
import { recognizeText } from './vision/recognizeText.js';

const ORIENTATION_SAMPLE_COUNT = 3;
const ORIENTATION_VIEW = { stretch: 1, heightScale: 1, inkGamma: 1 };
const MAX_SAMPLE_COUNT = 10;
const MIN_LEGIBLE_CHARACTER_COUNT = 1;
const DECISIVE_CHARACTER_COUNT = 7;

/** Counts the legible characters of `box` as it lies and, unless that is conclusive, flipped. */
async function countLegibleCharacters(bitmap, box) {
  const upright = measureLegibility(await recognizeText(bitmap, box, ORIENTATION_VIEW));
  if (upright.isConclusive) return [upright.characterCount, 0];
  const flippedBox = { ...box, angle: box.angle + Math.PI };
  const flipped = measureLegibility(await recognizeText(bitmap, flippedBox, ORIENTATION_VIEW));
  return [upright.characterCount, flipped.characterCount];
}

/** Reads the longest lines to find the top of the page. Returns null if none is legible. */
export async function findPageAngle(bitmap, boxes) {
  const axis = getWritingAxis(boxes);
  const samples = projectOntoPage(boxes, axis)
    .map(({ box }) => box)
    .sort((first, second) => second.width - first.width)
    .slice(0, MAX_SAMPLE_COUNT);
  let lead = 0;
  let legibleSampleCount = 0;
  for (const box of samples) {
    const [uprightCount, flippedCount] = await countLegibleCharacters(bitmap, box);
    lead += uprightCount - flippedCount;
    if (Math.max(uprightCount, flippedCount) >= MIN_LEGIBLE_CHARACTER_COUNT)
      legibleSampleCount += 1;
    const isDecisive = Math.abs(lead) >= DECISIVE_CHARACTER_COUNT;
    if (isDecisive || legibleSampleCount === ORIENTATION_SAMPLE_COUNT) break;
  }
  if (legibleSampleCount === 0) return null;
  return lead >= 0 ? axis : axis + Math.PI;
}
