import { WEEKDAY_NAMES } from '../dates.js';
import { splitLines } from './sourceLines.js';

const HEADER_PATTERN =
  /^\W*(?:day\s*(\d{1,3})|(mon|tue|wed|thu|fri|sat|sun)(?:s|r|rs|nes|ur)?(?:day)?)\b/i;

function getNextDayHeader(text) {
  const lastHeader = splitLines(text).findLast((line) => HEADER_PATTERN.test(line));
  // Text without a header is the first day.
  if (!lastHeader) return 'Day 2';
  const [, dayNumber, weekdayPrefix] = lastHeader.match(HEADER_PATTERN);
  if (dayNumber) return `Day ${Number(dayNumber) + 1}`;
  const weekdayIndex = WEEKDAY_NAMES.findIndex((name) =>
    name.toLowerCase().startsWith(weekdayPrefix.toLowerCase()),
  );
  return WEEKDAY_NAMES[(weekdayIndex + 1) % WEEKDAY_NAMES.length];
}

/** Ends `text` with the header of the next day, in the style of its last header. */
export function appendDayHeader(text) {
  return text.trim() === '' ? 'Day 1\n' : `${text.trimEnd()}\n\n${getNextDayHeader(text)}\n`;
}
