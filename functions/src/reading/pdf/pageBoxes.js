import { AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { groupBy, splitBefore } from '../arrays.js';
import { createUnreadableError, TOO_MUCH_CONTENT_CAUSE } from '../unreadable.js';
import { isSameBaseline } from './boxes.js';
import { splitAtCellBreaks } from './cellBreaks.js';
import { readRules } from './rules.js';

export const MAX_ITEMS_PER_PAGE = 5000;
const WORD_GAP_EM = 0.12;
const CELL_GAP_EM = 0.5;
const MAX_BULLET_GAP_EM = 3;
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

const getRotation = ({ transform: [a, b] }) =>
  (Math.round((Math.atan2(b, a) * 18) / Math.PI) * 10 + 360) % 360;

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

/** Returns `{ boxes, rules, height }` for a PDF.js `page`, with the words of each cell or line joined. */
export async function readPageBoxes(page, readsDrawing) {
  // Slanted text is a watermark.
  const items = (await readTextItems(page)).filter((item) => getRotation(item) % 90 === 0);
  const rotation = findTextRotation(items);
  const viewport = page.getViewport({ scale: 1, rotation });
  // A label that is turned on its side may arrive letter by letter.
  const isUpright = (item) => getRotation(item) === rotation;
  const isNear = ({ transform: [a, b, , , x, y] }, { transform }) =>
    Math.hypot(x - transform[4], y - transform[5]) < 2 * Math.hypot(a, b);
  const continuesLabel = (item, previous) =>
    !isUpright(item) && !isUpright(previous) && isNear(item, previous);
  const runs = splitBefore(items, (item, index) => !continuesLabel(item, items[index - 1]));
  const itemBoxes = runs.map((run) => {
    const [{ transform, width, fontName }] = run;
    const [left, y] = viewport.convertToViewportPoint(transform[4], transform[5]);
    const size = Math.hypot(transform[2], transform[3]);
    return {
      text: removeLetterSpacing(
        run
          .map((item) => item.str)
          .join('')
          .trim(),
      ),
      left,
      right: left + (isUpright(run[0]) ? width : 1),
      y,
      size,
      font: fontName,
    };
  });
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
