import { groupBy, listDistinct } from '../arrays.js';
import { hasPrescription, isRestLabel, isScheduleLabel } from '../outline/labels.js';
import { isHeaderRow } from '../table/columns.js';
import { groupIntoLines, joinTexts, listTexts } from './boxes.js';

const MARGIN_FRACTION = 0.11;
const HEADER_FRACTION = 0.08;
const MIN_BODY_GAP_EM = 1.9;
const LABELLED_PAGE_NUMBER = /[-–|·• ]*\bpage \d+(?: ?(?:of|\/) ?\d+)?/i;
const BARE_PAGE_NUMBER = /^[-– ]*\d+(?: ?(?:of|\/) ?\d+)?[-– ]*$|[|·•] \d+$/;
const BROWSER_PRINT_STAMP = /^(?:file|https?):\/\/\S+$|^\d+\/\d+\/\d+, \d+:\d+/;

function getRunningText(box) {
  return box.text.replace(LABELLED_PAGE_NUMBER, '').replace(BARE_PAGE_NUMBER, '').trim();
}

function isProgramContent(line) {
  const texts = listTexts(line);
  const valueCount = texts.filter((text) => /^\d/.test(text)).length;
  const isLabel = texts.some((text) => isScheduleLabel(text) || isRestLabel(text));
  return isLabel || valueCount > 1 || isHeaderRow(texts) || hasPrescription(joinTexts(line));
}

/** Returns the lines at the start of `lines` that lie in the margin, set apart from the body. */
function takeMarginLines(lines, isInMargin) {
  const bodyIndex = lines.findIndex((line) => !isInMargin(line[0].y) || isProgramContent(line));
  const candidates = bodyIndex < 0 ? lines : lines.slice(0, bodyIndex);
  const isSetApart = ([box], index) =>
    Math.abs((lines[index + 1]?.[0].y ?? Infinity) - box.y) > MIN_BODY_GAP_EM * box.size ||
    LABELLED_PAGE_NUMBER.test(joinTexts(lines[index]));
  return candidates.slice(0, candidates.findLastIndex(isSetApart) + 1);
}

function listMarginLines({ boxes, height }) {
  const lines = groupIntoLines(boxes);
  return [
    ...takeMarginLines(lines, (y) => y < height * MARGIN_FRACTION),
    ...takeMarginLines(lines.toReversed(), (y) => y > height * (1 - MARGIN_FRACTION)),
  ];
}

/** Takes page numbers, headers and footers out of `pages`; `runningTexts` keeps each text once. */
export function removeRunningText(pages) {
  const getLineKey = (line) => line.map(getRunningText).join('');
  const isPageFurniture = ({ text }) =>
    LABELLED_PAGE_NUMBER.test(text) || BROWSER_PRINT_STAMP.test(text);
  // With no other page to compare, a header shows by being smaller than the title below it.
  const isSmallPrint = ([box]) =>
    pages.length === 1 &&
    box.y < pages[0].height * HEADER_FRACTION &&
    pages[0].boxes.some((other) => other.size > box.size);
  const minRepeatCount = Math.max(2, pages.length * 0.6);
  const runningBoxes = [...groupBy(pages.flatMap(listMarginLines), getLineKey)]
    .filter(
      ([key, lines]) =>
        !key ||
        lines.length >= minRepeatCount ||
        lines[0].some(isPageFurniture) ||
        isSmallPrint(lines[0]),
    )
    .flatMap(([, lines]) => lines.flat());
  const removedBoxes = new Set(runningBoxes);
  return {
    pages: pages.map((page) => ({
      ...page,
      boxes: page.boxes.filter((box) => !removedBoxes.has(box)),
    })),
    runningTexts: listDistinct(runningBoxes.map(getRunningText)).filter(
      (text) => !BROWSER_PRINT_STAMP.test(text),
    ),
  };
}
