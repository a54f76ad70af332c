// A client's entries are read by calendar month, so that a month's query and its cached result stay
// the same from day to day. A "month" is `{ fromDate, toDate }`.
import { addDays, toDateObject } from '../dates.js';

/** No earlier month is read once this many entries are known. A longer streak is a lower bound. */
export const STREAK_ENTRY_COUNT = 300;
/** On a Monday, Yesterday shows and edits the week before. */
const EDITABLE_DAY_COUNT = 7;
/** Allows for an edit that was made offline. */
const SYNC_DELAY_DAY_COUNT = 3;

function getMonthStart(date) {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

function getMonthOf(date) {
  const fromDate = getMonthStart(date);
  return { fromDate, toDate: addDays(getMonthStart(addDays(fromDate, 31)), -1) };
}

/** Lists the newest `monthCount` months, newest first, and at least those that are editable. */
export function listEntryMonths(today, monthCount) {
  const firstEditableDate = addDays(today, -EDITABLE_DAY_COUNT);
  const months = [getMonthOf(today)];
  while (months.length < monthCount || months.at(-1).fromDate > firstEditableDate) {
    months.push(getMonthOf(addDays(months.at(-1).fromDate, -1)));
  }
  return months;
}

/** Returns the time after which the entries of `month` are not expected to change. */
export function getMonthClosingTime({ toDate }) {
  return toDateObject(addDays(toDate, 1 + EDITABLE_DAY_COUNT + SYNC_DELAY_DAY_COUNT)).getTime();
}
