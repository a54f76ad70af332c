import { enclosePoints, getPrincipalAngle, rotatePoint } from '../geometry.js';
import { getQuantiles } from '../statistics.js';
import { boostFaintStrokes, resizeBitmap } from './bitmap.js';
import { DETECTOR, loadModel, runModel } from './models.js';

const SIZE_MULTIPLE = 32;
const TEXT_THRESHOLD = 0.3;
const MIN_REGION_PIXELS = 12;
const UNCLIP_RATIO = 1.6;
const MAX_SPUR_RATIO = 1.3;

/** Below this aspect ratio a region's principal axis says nothing of the writing direction. */
const MIN_DIRECTED_ASPECT_RATIO = 2.5;

/** Returns the pixel indexes of the 4-connected text region at `startIndex`, and erases it. */
function takeRegion(probabilities, width, startIndex) {
  const indexes = [];
  const takePixel = (index) => {
    if (probabilities[index] <= TEXT_THRESHOLD) return;
    probabilities[index] = 0;
    indexes.push(index);
  };
  takePixel(startIndex);
  for (const index of indexes) {
    if (index >= width) takePixel(index - width);
    if (index + width < probabilities.length) takePixel(index + width);
    if (index % width > 0) takePixel(index - 1);
    if (index % width < width - 1) takePixel(index + 1);
  }
  return indexes;
}

function findRegions(probabilities, width) {
  const regions = [];
  for (let index = 0; index < probabilities.length; index += 1) {
    if (probabilities[index] > TEXT_THRESHOLD) {
      regions.push(takeRegion(probabilities, width, index));
    }
  }
  return regions.filter((indexes) => indexes.length >= MIN_REGION_PIXELS);
}

/** Drops spurs, such as a descender that touches the next line, which would inflate the box. */
function trimSpurs(points) {
  const angle = getPrincipalAngle(points);
  const offsets = points.map((point) => rotatePoint(point, -angle).y);
  const [lower, median, upper] = getQuantiles(offsets, [0.25, 0.5, 0.75]);
  const maxOffset = MAX_SPUR_RATIO * (upper - lower);
  return points.filter((_, index) => Math.abs(offsets[index] - median) <= maxOffset);
}

/** The detector marks a shrunken core of each line, which is grown back to the full line here. */
function createBox(points) {
  const fitted = enclosePoints(points, getPrincipalAngle(points));
  const isDirected = fitted.width >= MIN_DIRECTED_ASPECT_RATIO * fitted.height;
  const core = isDirected ? fitted : enclosePoints(points, 0);
  const growth = (UNCLIP_RATIO * core.width * core.height) / (core.width + core.height);
  return { ...core, width: core.width + growth, height: core.height + growth, isDirected };
}

/** Returns a box for each run of text in `bitmap`, analysed at `longSide` pixels. */
export async function detectText(bitmap, longSide) {
  const scale = longSide / Math.max(bitmap.width, bitmap.height);
  const [width, height] = [bitmap.width, bitmap.height].map(
    (side) => Math.max(1, Math.round((side * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE,
  );
  const [input] = await Promise.all([
    // The detector skips a faded line among dark ones, which would leave nothing to flag.
    resizeBitmap(bitmap, width, height).then(boostFaintStrokes),
    loadModel(DETECTOR),
  ]);
  const { data } = await runModel(DETECTOR, input);
  const convertToPoint = (index) => ({
    x: (((index % width) + 0.5) * bitmap.width) / width,
    y: ((Math.floor(index / width) + 0.5) * bitmap.height) / height,
  });
  return findRegions(data, width)
    .map((indexes) => createBox(trimSpurs(indexes.map(convertToPoint))))
    .filter((box) => box.height > 0);
}
