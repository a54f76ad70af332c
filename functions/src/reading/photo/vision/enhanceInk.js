import { getMedian, getQuantiles, getSum } from '../statistics.js';

/** Keeps sensor noise in a blank window from being amplified into strokes. */
const MIN_CONTRAST_SHARE = 0.4;
const MIN_CONTRAST = 12;

/** Glare is also lighter than the board, so light ink must dominate by this ratio. */
const LIGHT_INK_RATIO = 2;

export function getIntensities({ data }) {
  return new Uint8ClampedArray(data.length / 3).map(
    (_, index) => (data[3 * index] + data[3 * index + 1] + data[3 * index + 2]) / 3,
  );
}

/** Measures a square window every `step` columns, from the first column to past the last. */
function measureWindows(intensities, { width, height }, step) {
  return Array.from({ length: Math.floor(width / step) + 2 }, (_, windowIndex) => {
    const start = Math.max(0, Math.min((windowIndex - 1) * step, width - step));
    const end = Math.min(width, (windowIndex + 1) * step);
    const values = new Uint8Array((end - start) * height);
    for (let row = 0; row < height; row += 1) {
      values.set(intensities.subarray(row * width + start, row * width + end), row * (end - start));
    }
    const [darkest, background, lightest] = getQuantiles(values, [0.02, 0.5, 0.98]);
    return { background, darkContrast: background - darkest, lightContrast: lightest - background };
  });
}

function interpolateAt(values, position) {
  const index = Math.floor(position);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

/**
 * Redraws a strip of text as dark grey on white, evening out shadow, glare and faded ink. A `gamma`
 * above 1 thins the strokes, and one below 1 thickens them.
 */
export function enhanceInk(strip, gamma) {
  const intensities = getIntensities(strip);
  const step = Math.ceil(strip.height / 2);
  const windows = measureWindows(intensities, strip, step);
  const isDarkInk =
    getSum(windows.map((item) => LIGHT_INK_RATIO * item.darkContrast - item.lightContrast)) >= 0;
  const backgrounds = windows.map((item) => item.background);
  const contrasts = windows.map((item) => (isDarkInk ? item.darkContrast : item.lightContrast));
  const minContrast = Math.max(MIN_CONTRAST, MIN_CONTRAST_SHARE * getMedian(contrasts));

  const data = new Uint8ClampedArray(strip.data.length);
  intensities.forEach((intensity, index) => {
    const position = (index % strip.width) / step;
    const difference = interpolateAt(backgrounds, position) - intensity;
    const contrast = Math.max(minContrast, interpolateAt(contrasts, position));
    const inkShare = Math.max(0, isDarkInk ? difference : -difference) / contrast;
    data.fill(240 - 220 * inkShare ** gamma, 3 * index, 3 * index + 3);
  });
  return { ...strip, data };
}
