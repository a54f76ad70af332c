// Page coordinates are the photo's with rotation and perspective undone, so that a row of writing
// has one `middle` and a column has one `left`.
import { encloseBoxes, rotatePoint } from '../geometry.js';
import { findMaximum, getMedian, getSum } from '../statistics.js';

/** Boxes further than this many radians from the page's direction don't define its rows. */
const MAX_ANGLE_DEVIATION = 0.3;

/** Returns the signed angle from the axis at `referenceAngle` to the axis at `angle`. */
function getAxisDeviation(angle, referenceAngle) {
  return Math.atan(Math.tan(angle - referenceAngle));
}

function isAlongAxis(box, angle) {
  return box.isDirected && Math.abs(getAxisDeviation(box.angle, angle)) < MAX_ANGLE_DEVIATION;
}

export function getLineHeight(boxes) {
  const lineBoxes = boxes.filter((box) => box.isDirected);
  return getMedian((lineBoxes.length > 0 ? lineBoxes : boxes).map((box) => box.height));
}

/** The detector draws too tight a box around a lone digit. */
function growToCharacter(box, lineHeight) {
  return {
    ...box,
    width: Math.max(box.width, 0.6 * lineHeight),
    height: Math.max(box.height, 0.9 * lineHeight),
  };
}

/** Returns the axis that most of the writing follows. The text may run either way along it. */
export function getWritingAxis(boxes) {
  const getParallelBoxes = ({ angle }) => boxes.filter((box) => isAlongAxis(box, angle));
  const reference = findMaximum(
    boxes.filter((box) => box.isDirected),
    (box) => getSum(getParallelBoxes(box).map(({ width }) => width)),
  );
  if (!reference) return 0;
  const deviations = getParallelBoxes(reference).map(({ angle }) =>
    getAxisDeviation(angle, reference.angle),
  );
  return reference.angle + getMedian(deviations);
}

/** Fits `value` to `position` by weighted least squares; `ridge` shrinks the gradient. */
function fitLine(samples, ridge) {
  if (samples.length === 0) return () => 0;
  const totalWeight = getSum(samples.map(({ weight }) => weight));
  const getMean = (getTerm) =>
    getSum(samples.map((sample) => sample.weight * getTerm(sample))) / totalWeight;
  const meanPosition = getMean(({ position }) => position);
  const meanValue = getMean(({ value }) => value);
  const gradient =
    getMean(({ position, value }) => (position - meanPosition) * (value - meanValue)) /
    (getMean(({ position }) => (position - meanPosition) ** 2) + ridge);
  return (position) => meanValue + gradient * (position - meanPosition);
}

/** Perspective makes rows fan out, so their slope is modelled as linear in y. */
function fitRowSlope(boxes, pageAngle, lineHeight) {
  const samples = boxes
    .filter((box) => isAlongAxis(box, pageAngle))
    .map((box) => ({
      position: rotatePoint(box, -pageAngle).y,
      value: Math.tan(box.angle - pageAngle),
      weight: box.width ** 2,
    }));
  return fitLine(samples, lineHeight ** 2);
}

/** Returns how far left margins drift to the right for each pixel down the page. */
function getMarginShear(segments, lineHeight) {
  const shears = segments.flatMap((upper) =>
    segments
      .map((lower) => ({ drift: lower.left - upper.left, drop: lower.middle - upper.middle }))
      .filter(({ drop }) => drop > lineHeight / 2 && drop < 6 * lineHeight)
      .map(({ drift, drop }) => drift / drop)
      .filter((shear) => Math.abs(shear) < MAX_ANGLE_DEVIATION),
  );
  return shears.length > 0 ? getMedian(shears) : 0;
}

/**
 * Returns a segment `{ box, left, right, middle, height }` for each detected box. Its `box` points
 * in the reading direction, and its other fields are page coordinates.
 */
export function projectOntoPage(boxes, pageAngle) {
  const lineHeight = getLineHeight(boxes);
  const getRowSlope = fitRowSlope(boxes, pageAngle, lineHeight);
  const centreX = getMedian(boxes.map((box) => rotatePoint(box, -pageAngle).x));

  const segments = boxes.map((detectedBox) => {
    const { x, y } = rotatePoint(detectedBox, -pageAngle);
    const deviation = isAlongAxis(detectedBox, pageAngle)
      ? getAxisDeviation(detectedBox.angle, pageAngle)
      : Math.atan(getRowSlope(y));
    const turnedBox = encloseBoxes([detectedBox], pageAngle + deviation);
    const box = detectedBox.isDirected ? turnedBox : growToCharacter(turnedBox, lineHeight);
    const middle = y - getRowSlope(y) * (x - centreX);
    return { box, left: x - box.width / 2, right: x + box.width / 2, middle, height: box.height };
  });

  const shear = getMarginShear(segments, lineHeight);
  return segments.map((segment) => ({
    ...segment,
    left: segment.left - shear * segment.middle,
    right: segment.right - shear * segment.middle,
  }));
}
