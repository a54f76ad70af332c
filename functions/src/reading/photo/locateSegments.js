import { createUnreadableError } from '../unreadable.js';
import { findPageAngle } from './findPageAngle.js';
import { containsPoint, encloseBoxes, rotatePoint } from './geometry.js';
import { getLineHeight, projectOntoPage } from './layout/pageGeometry.js';
import { mergeWords } from './layout/rows.js';
import { getQuantiles, getSum } from './statistics.js';
import { cropBitmap } from './vision/bitmap.js';
import { detectText } from './vision/detectText.js';
import { hasStrokes } from './vision/hasStrokes.js';

// Detection time grows with the pixel count, so only small writing gets a closer look.
const OVERVIEW_SIDE_PIXELS = 640;
const MIN_OVERVIEW_LINE_PIXELS = 15;
const MAX_DETECTION_SIDE_PIXELS = 960;
const CLOSE_UP_LINE_PIXELS = 36;
const CLOSE_UP_MARGIN_LINES = 2;
const MAX_TILT = Math.PI / 6;
const MIN_TABLE_CELL_COUNT = 4;

/** Total length of all lines in line heights, which recognition time is proportional to. */
const MAX_TEXT_LENGTH = 2000;

/** Detects again in an upright close-up of `boxes`, keeping any of them that it doesn't find. */
async function detectInCloseUp(bitmap, boxes, pageAngle) {
  const lineHeight = getLineHeight(boxes);
  const margins = 2 * CLOSE_UP_MARGIN_LINES * lineHeight;
  const area = encloseBoxes(boxes, pageAngle);
  const closeUp = cropBitmap(bitmap, {
    ...area,
    width: area.width + margins,
    height: area.height + margins,
  });
  const longSide = (Math.max(closeUp.width, closeUp.height) * CLOSE_UP_LINE_PIXELS) / lineHeight;
  const closeUpBoxes = await detectText(closeUp, Math.min(longSide, MAX_DETECTION_SIDE_PIXELS));

  const foundBoxes = closeUpBoxes.map((box) => {
    const offset = rotatePoint(
      { x: box.x - closeUp.width / 2, y: box.y - closeUp.height / 2 },
      pageAngle,
    );
    return { ...box, x: area.x + offset.x, y: area.y + offset.y, angle: box.angle + pageAngle };
  });
  const isMissed = (box) =>
    !foundBoxes.some((found) => containsPoint(found, box) || containsPoint(box, found));
  return [...foundBoxes, ...boxes.filter(isMissed)];
}

async function detectInWholeImage(bitmap) {
  const boxes = await detectText(bitmap, OVERVIEW_SIDE_PIXELS);
  if (boxes.length === 0) return boxes;
  // Small lines merge into tall boxes, so the median would overstate their height.
  const [lineHeight] = getQuantiles(
    boxes.map((box) => box.height),
    [0.25],
  );
  const scale = OVERVIEW_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height);
  const isSmall = scale * lineHeight < MIN_OVERVIEW_LINE_PIXELS;
  return isSmall ? detectText(bitmap, MAX_DETECTION_SIDE_PIXELS) : boxes;
}

/** Finds each run of writing in `bitmap`, however the page is turned. */
export async function locateSegments(bitmap) {
  if (!(await hasStrokes(bitmap))) return [];
  let boxes = await detectInWholeImage(bitmap);
  if (boxes.length === 0) return [];
  if (getSum(boxes.map((box) => 1 + box.width / box.height)) > MAX_TEXT_LENGTH) {
    throw createUnreadableError('There is too much text for one photo. Take it in parts.');
  }

  const pageAngle = await findPageAngle(bitmap, boxes);
  if (pageAngle === null) return [];
  // The detector overlooks lone digits that are small or not upright.
  const hasShortCells = boxes.filter((box) => !box.isDirected).length >= MIN_TABLE_CELL_COUNT;
  if (hasShortCells || Math.abs(pageAngle) > MAX_TILT) {
    boxes = await detectInCloseUp(bitmap, boxes, pageAngle);
  }
  return mergeWords(projectOntoPage(boxes, pageAngle));
}
