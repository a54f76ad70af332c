import { resizeBitmap } from './bitmap.js';
import { getIntensities } from './enhanceInk.js';

// A row or column of pixels through a word crosses several strokes in a short distance. Shadows,
// smears, frames and ruled lines are further apart, or fainter.
const MIN_EDGE_COUNT = 8;
const WINDOW_PIXELS = 56;
const SCALES = [
  { longSide: 200, minContrast: 36 },
  { longSide: 400, minContrast: 20 },
  { longSide: 800, minContrast: 14 },
];

/** Returns whether `intensities` rise and fall by `minContrast` often enough within a window. */
function hasDenseEdges(intensities, minContrast) {
  const edgeIndexes = [];
  let [extreme] = intensities;
  let direction = 1;
  return intensities.some((intensity, index) => {
    const change = direction * (intensity - extreme);
    if (change > 0) extreme = intensity;
    if (change > -minContrast) return false;
    extreme = intensity;
    direction = -direction;
    edgeIndexes.push(index);
    return index - edgeIndexes.at(-MIN_EDGE_COUNT) <= WINDOW_PIXELS;
  });
}

function listScanLines(bitmap) {
  const intensities = getIntensities(bitmap);
  const rows = Array.from({ length: bitmap.height }, (_, y) =>
    intensities.subarray(y * bitmap.width, (y + 1) * bitmap.width),
  );
  const columns = Array.from({ length: bitmap.width }, (_, x) => rows.map((row) => row[x]));
  return [...rows, ...columns];
}

/** Returns whether anything in `bitmap` could be writing. It needs no model, and errs to true. */
export async function hasStrokes(bitmap) {
  for (const { longSide, minContrast } of SCALES) {
    const scale = longSide / Math.max(bitmap.width, bitmap.height);
    const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.ceil(side * scale));
    const scanLines = listScanLines(await resizeBitmap(bitmap, width, height));
    if (scanLines.some((intensities) => hasDenseEdges(intensities, minContrast))) return true;
  }
  return false;
}
