import { isScheduleLabel } from '../../outline/labels.js';
import { convertTableToLines } from '../../table/index.js';
import { HARD_TO_READ, SCREEN_TEXT } from '../reasons.js';
import { getMedian } from '../statistics.js';
import { orderRows } from './columns.js';
import { addLineWarnings, findRowWarning, MAX_SURE_ROW_OFFSET } from './lineWarnings.js';
import { getRowOffset, getRowText } from './rows.js';
import { findScreenText } from './screenText.js';
import { createGrid } from './tableGrid.js';

const UNREADABLE_TEXT = '[unreadable]';
const BLANK_LINE = { text: '', warning: null, segments: [] };

// In line heights. A small, isolated mark in which nothing was read is a speck or a punched hole.
const MIN_WORD_LENGTH = 1.2;
const MAX_MARK_GAP = 2;

function isBeside(first, second) {
  const gap = Math.max(first.left - second.right, second.left - first.right);
  return gap < MAX_MARK_GAP * second.height && getRowOffset(first, second) < MAX_SURE_ROW_OFFSET;
}

function markUnreadable(segment, _, segments) {
  if (segment.text) return [segment];
  const { width, height } = segment.box;
  const lineHeight = getMedian(segments.map((other) => other.height));
  const isWriting =
    Math.max(width, height) >= MIN_WORD_LENGTH * lineHeight ||
    segments.some((other) => other.text && isBeside(segment, other));
  return isWriting ? [{ ...segment, text: UNREADABLE_TEXT, warning: HARD_TO_READ }] : [];
}

function composeProgramLines(segments) {
  const grid = createGrid(orderRows(segments));
  const rowWarnings = grid.map(
    ({ rows, warning }) => rows.map(findRowWarning).find(Boolean) ?? warning,
  );
  const lines = convertTableToLines(grid.map(({ cells }) => cells)).map(
    ({ text, rowIndexes, warning = null }) => ({
      text,
      warning: rowIndexes.map((index) => rowWarnings[index]).find(Boolean) ?? warning,
      segments: rowIndexes.flatMap((index) => grid[index].rows.flat()),
    }),
  );
  return addLineWarnings(lines);
}

/** Screen text is gathered on one flagged line, in case some of it belongs to the program. */
function composeScreenLines(segments) {
  if (segments.length === 0) return [];
  const text = `Note: also on screen: ${getRowText(segments)}`;
  const barSegments = segments.filter(({ box }) => box.y - segments[0].box.y < 4 * box.height);
  return [BLANK_LINE, { text, warning: SCREEN_TEXT, segments: barSegments }];
}

/** Arranges read segments into lines `{ text, warning, segments }` in reading order. */
export function composeLines(readSegments, imageSize) {
  const segments = readSegments.flatMap(markUnreadable);
  const screenSegments = findScreenText(segments, imageSize);
  const lines = composeProgramLines(segments.filter((item) => !screenSegments.includes(item)));
  const spacedLines = lines.flatMap((line, index) =>
    index > 0 && isScheduleLabel(line.text) ? [BLANK_LINE, line] : [line],
  );
  return [...spacedLines, ...composeScreenLines(screenSegments)];
}
