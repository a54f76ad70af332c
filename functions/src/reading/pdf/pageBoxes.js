import { AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { groupBy, splitBefore } from '../arrays.js';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';
import { isSameBaseline, listTexts } from './boxes.js';
import { splitAtCellBreaks } from './cellBreaks.js';
import { readRules } from './rules.js';

export const MAX_ITEMS_PER_PAGE = 5000;
const WORD_GAP_EM = 0.12;
const CELL_GAP_EM = 0.5;
const MAX_BULLET_GAP_EM = 3;
const MIN_WATERMARK_SIZE = 24;
const BULLET = /^[•◦▪■●○‣·*–-]$/;
// Symbol fonts draw bullets and tick boxes with private-use or control characters, or letters.
const SYMBOL_GLYPHS = /[\p{Co}\p{Cc}]/gu;
const SYMBOL_LETTER = /^[lnouØü§]$/;

async function readTextItems(page) {
  const items = [];
  const reader = page.streamTextContent().getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items.filter((item) => item.str.trim() !== ''));
    if (items.length > MAX_ITEMS_PER_PAGE) {
      const refusal = createUnreadableError(TOO_MUCH_CONTENT_CAUSE);
      // PDF.js cannot close a document while a stream of it is open.
      await reader.cancel(refusal);
      throw refusal;
    }
  }
  return items;
}

const getAngle = ({ transform: [a, b] }) => (Math.atan2(b, a) * 180) / Math.PI;
const getRotation = (item) => (Math.round(getAngle(item) / 90) * 90 + 360) % 360;
const getSize = ({ transform }) => Math.hypot(transform[2], transform[3]);

function isWatermark(item) {
  return getSize(item) > MIN_WATERMARK_SIZE && Math.abs((Math.abs(getAngle(item)) % 90) - 45) < 30;
}

/** Returns the rotation, in degrees, that makes most of the text in `items` upright. */
function findTextRotation(items) {
  const groups = [...groupBy(items, getRotation)];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? 0;
}

/** A widely tracked heading arrives as "M O N D AY". */
function removeLetterSpacing(text) {
  const isTracked =
    /^(?:\p{Lu}{1,2} )+\p{Lu}{1,2}[\d :]*$|^(?:\p{L} ){3}|^\p{Lu} [\p{Lu} ]+ \p{Lu}$/u.test(text);
  return isTracked ? text.replace(/(?<=\p{L}) (?=\p{L})|(?<=\d) (?=\d)/gu, '') : text;
}

function appendBox(boxes, box) {
  const previous = boxes.at(-1);
  if (!previous || box.opensCell || !isSameBaseline(previous, box)) {
    boxes.push(box);
    return;
  }
  const gapEm = (box.left - previous.right) / box.size;
  // Bold and shadow effects draw the same text twice.
  if (box.text === previous.text && Math.abs(box.left - previous.left) < box.size * WORD_GAP_EM)
    return;
  if (SYMBOL_LETTER.test(previous.text) && previous.font !== box.font && gapEm > WORD_GAP_EM)
    previous.text = '•';
  const isListItem =
    BULLET.test(previous.text) && !(boxes.at(-2) && isSameBaseline(boxes.at(-2), box));
  if (gapEm < -CELL_GAP_EM || gapEm > (isListItem ? MAX_BULLET_GAP_EM : CELL_GAP_EM)) {
    boxes.push(box);
    return;
  }
  previous.text += `${gapEm > WORD_GAP_EM ? ' ' : ''}${box.text}`;
  previous.right = box.right;
}

/** Makes a box of each of `items`, and one of a sideways label that arrives letter by letter. */
function createItemBoxes(items, viewport) {
  const boxes = items.map((item) => {
    const [left, y] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    const isSideways = getRotation(item) !== viewport.rotation;
    const right = left + (isSideways ? 1 : item.width);
    return { text: item.str, left, right, y, size: getSize(item), font: item.fontName, isSideways };
  });
  const continuesLabel = (box, { left, y, isSideways }) =>
    box.isSideways && isSideways && Math.hypot(box.left - left, box.y - y) < 2 * box.size;
  return splitBefore(boxes, (box, index) => !continuesLabel(box, boxes[index - 1])).map((run) => ({
    ...run[0],
    text: removeLetterSpacing(listTexts(run).join('').trim()),
  }));
}

/** Returns `{ boxes, rules, height }` for a PDF.js `page`. It has rules only if `readsDrawing`. */
export async function readPageBoxes(page, readsDrawing) {
  const items = (await readTextItems(page)).filter((item) => !isWatermark(item));
  const viewport = page.getViewport({ scale: 1, rotation: findTextRotation(items) });
  const itemBoxes = createItemBoxes(items, viewport);
  const operators = readsDrawing
    ? await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE })
    : { fnArray: [] };
  const boxes = [];
  for (const box of splitAtCellBreaks(itemBoxes, operators)) {
    const text = box.text.replace(SYMBOL_GLYPHS, '').trim();
    if (text) appendBox(boxes, { ...box, text, order: boxes.length });
  }
  for (const box of boxes) box.text = removeLetterSpacing(box.text);
  return { boxes, rules: readRules(operators, viewport, boxes), height: viewport.height };
}
