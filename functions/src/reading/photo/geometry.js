// A box is a rotated rectangle `{ x, y, width, height, angle }`: its centre, its extent along and
// across the writing direction, and that direction in radians clockwise from the x axis.

export function rotatePoint({ x, y }, angle) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the two ends of the centre line of `box`. */
export function getEndPoints(box) {
  return [-0.5, 0.5]
    .map((along) => rotatePoint({ x: along * box.width, y: 0 }, box.angle))
    .map(({ x, y }) => ({ x: box.x + x, y: box.y + y }));
}

function getCorners(box) {
  return [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) => {
      const offset = rotatePoint({ x: along * box.width, y: across * box.height }, box.angle);
      return { x: box.x + offset.x, y: box.y + offset.y };
    }),
  );
}

export function containsPoint(box, point) {
  const { x, y } = rotatePoint({ x: point.x - box.x, y: point.y - box.y }, -box.angle);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/** Returns the smallest box at `angle` that contains all `points`. */
export function enclosePoints(points, angle) {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const centre = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export function encloseBoxes(boxes, angle) {
  return enclosePoints(boxes.flatMap(getCorners), angle);
}

/** Returns the direction of the principal axis of `points`, between -π/2 and π/2. */
export function getPrincipalAngle(points) {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let [covariance, varianceDifference] = [0, 0];
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}
