// "Daily values" map a date to a number in the type's unit. A day without data has no entry.
import { addDays } from '../dates.js';

const STORED_FORMATS = {
  steps: { unit: 'count', decimalCount: 0 },
  weight: { unit: 'kg', decimalCount: 2 },
  heartRate: { unit: 'bpm', decimalCount: 0 },
  sleep: { unit: 'h', decimalCount: 2 },
};

export const HEALTH_TYPES = Object.keys(STORED_FORMATS);
export const SYNC_DAY_COUNT = 28;
/** A watch can deliver its data late, so the last stored days are read again. */
const OVERLAP_DAY_COUNT = 3;

/** Health stores report a missing value as 0. */
export function isMeasurement(value) {
  return Number.isFinite(value) && value > 0;
}

export function joinDailyValues(healthMonths) {
  return Object.assign({}, ...healthMonths.map(({ values }) => values));
}

export function getSyncStartDate(storedValues, today) {
  const earliestDate = addDays(today, 1 - SYNC_DAY_COUNT);
  const pastDates = Object.keys(storedValues).filter((date) => date <= today);
  if (pastDates.length === 0) return earliestDate;
  const overlapDate = addDays(pastDates.sort().at(-1), -OVERLAP_DAY_COUNT);
  return overlapDate > earliestDate ? overlapDate : earliestDate;
}

/** Returns a document for each month, holding the `dailyValues` that differ from `storedValues`. */
export function buildHealthMonths({ linkId, type, source, dailyValues, storedValues = {} }) {
  const { unit, decimalCount } = STORED_FORMATS[type];
  const valuesByMonth = {};
  for (const [date, exactValue] of Object.entries(dailyValues)) {
    const value = Number(exactValue.toFixed(decimalCount));
    if (!isMeasurement(value) || value === storedValues[date]) continue;
    const month = date.slice(0, 'YYYY-MM'.length);
    valuesByMonth[month] = { ...valuesByMonth[month], [date]: value };
  }
  return Object.entries(valuesByMonth).map(([month, values]) => {
    const id = `${linkId}_${type}_${month}`;
    return { id, linkId, type, month, unit, source, values };
  });
}
