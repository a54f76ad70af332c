// A "date" is a `YYYY-MM-DD` string; a "time" is milliseconds since the epoch.
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** Indexed by `weekday - 1`. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** Returns the local date of a `Date` or a time. */
export function toDateString(time) {
  return formatISO(time, { representation: 'date' });
}

/** Returns a `Date` at local midnight. */
export function toDateObject(date) {
  return parseISO(date);
}

const formattersByZone = new Map();

// @date-fns/tz needs Intl polyfills on Hermes; a plain date format does not.
function getZoneFormatter(timeZone) {
  if (!formattersByZone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByZone.get(timeZone);
}

/** An older phone may not know another user's `timeZone`; the date is then the phone's own. */
export function getDateInZone(time, timeZone) {
  if (!isValidTimeZone(timeZone)) return toDateString(time);
  const [month, day, year] = getZoneFormatter(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date, dayCount) {
  return toDateString(addCalendarDays(parseISO(date), dayCount));
}

export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns 1 (Monday) to 7 (Sunday). */
export function getWeekday(date) {
  return getISODay(parseISO(date));
}

export function getWeekStart(date) {
  return addDays(date, 1 - getWeekday(date));
}

export function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, offset) => addDays(firstDate, offset));
}

/** `pattern` is a date-fns format string. */
export function formatDate(date, pattern = 'EEE d MMM') {
  return format(parseISO(date), pattern);
}

export function formatClockTime(time) {
  return format(time, 'HH:mm');
}

export function formatRelativeDate(date, today) {
  const offset = countDaysBetween(today, date);
  if (offset === 0) return 'Today';
  if (offset === 1) return 'Tomorrow';
  if (offset === -1) return 'Yesterday';
  return Math.abs(offset) > 180 ? formatDate(date, 'd MMM yyyy') : formatDate(date);
}

export function isValidTimeZone(timeZone) {
  try {
    getZoneFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
