// The stand-in health store imports this file too, so it must not import firebase-admin.
import { countDaysBetween, listDates } from '@chalkpost/domain/dates';

const EPOCH_DATE = '2020-01-01';

/** Returns a repeatable value from -1 to 1 that varies irregularly with `dayIndex`. */
function getVariation(dayIndex) {
  return (Math.sin(dayIndex * 0.9) + Math.sin(dayIndex * 2.3) + Math.sin(dayIndex * 0.21)) / 3;
}

const GENERATORS = {
  steps: (dayIndex) => 9000 + 3800 * getVariation(dayIndex),
  weight: (dayIndex) => 74 + 3 * Math.sin(dayIndex / 90) + 0.4 * getVariation(dayIndex + 11),
  heartRate: (dayIndex) => 69 + 6 * getVariation(dayIndex + 23),
  sleep: (dayIndex) => 7.2 + 1.2 * getVariation(dayIndex + 37),
};

export function generateHealthValue(type, date) {
  return GENERATORS[type](countDaysBetween(EPOCH_DATE, date));
}

/** A date always has the same value, so seeded history and the stand-in store agree. */
export function generateDailyValues(type, fromDate, toDate) {
  const dates = listDates(fromDate, countDaysBetween(fromDate, toDate) + 1);
  return Object.fromEntries(dates.map((date) => [date, generateHealthValue(type, date)]));
}
