import { addDays, toDateObject } from '@chalkpost/domain/dates';

/** Accepts offsets such as `+0100`, for which the result of Date.parse depends on the engine. */
export function parseTime(isoText) {
  return toDateObject(isoText).getTime();
}

/** Returns the ISO instants of the local midnights before `fromDate` and after `toDate`. */
export function getIsoRange(fromDate, toDate) {
  return [fromDate, addDays(toDate, 1)].map((date) => toDateObject(date).toISOString());
}
