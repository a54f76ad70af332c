import { enclosePoints, getPrincipalAngle, rotatePoint } from '../geometry.js';
import { getQuantiles } from '../statistics.js';
import { boostFaintStrokes, resizeBitmap } from './bitmap.js';
import { DETECTOR, runModel } from './models.js';

const SIZE_MULTIPLE = 32;
const TEXT_THRESHOLD = 0.3;
const MIN_REGION_PIXELS = 12;
const UNCLIP_RATIO = 1.6;
const MAX_SPUR_RATIO = 1.3;

/** Below this aspect ratio a region's principal axis says nothing of the writing direction. */
const MIN_DIRECTED_ASPECT_RATIO = 2.5;

/** Returns the 4-connected regions of `mask` as lists of points. Clears `mask`. */
function findRegions(mask, width) {
  const regions = [];
  for (let start = mask.indexOf(1); start !== -1; start = mask.indexOf(1, start)) {
    const indexes = [start];
    mask[start] = 0;
    for (const index of indexes) {
      const neighbours = [index - width, index + width];
      if (index % width > 0) neighbours.push(index - 1);
      if (index % width < width - 1) neighbours.push(index + 1);
      for (const neighbour of neighbours.filter((candidate) => mask[candidate])) {
        mask[neighbour] = 0;
        indexes.push(neighbour);
      }
    }
    regions.push(indexes.map((index) => ({ x: index % width, y: Math.floor(index / width) })));
  }
  return regions.filter((points) => points.length >= MIN_REGION_PIXELS);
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
  // The detector skips a faded line among dark ones, which would leave nothing to flag.
  const input = await boostFaintStrokes(await resizeBitmap(bitmap, width, height));
  const { data } = await runModel(DETECTOR, input);
  const mask = new Uint8Array(data.length).map((_, index) => data[index] > TEXT_THRESHOLD);
  const scalePoint = ({ x, y }) => ({
    x: ((x + 0.5) * bitmap.width) / width,
    y: ((y + 0.5) * bitmap.height) / height,
  });
  return findRegions(mask, width)
    .map((points) => createBox(trimSpurs(points.map(scalePoint))))
    .filter((box) => box.height > 0);
}
