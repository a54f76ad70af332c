// A "point" is `{ date, value }`. Lists of points are ordered oldest first.
import { addDays, getDateInZone } from '../dates.js';
import { convertFromKg } from '../units.js';
import { getMean } from './dailyValues.js';
import { joinDailyValues } from './health.js';

function toPoints(dailyValues) {
  return Object.keys(dailyValues)
    .sort()
    .map((date) => ({ date, value: dailyValues[date] }));
}

export function listHealthPoints(healthMonths) {
  return toPoints(joinDailyValues(healthMonths));
}

/** On a date that has both, the weight typed in a check-in replaces the health store's. */
export function listBodyweightPoints(checkIns, healthMonths, timeZone) {
  const typedWeights = checkIns
    .filter(({ weightKg }) => weightKg !== null)
    .map(({ submittedAt, weightKg }) => [getDateInZone(submittedAt, timeZone), weightKg]);
  return toPoints({ ...joinDailyValues(healthMonths), ...Object.fromEntries(typedWeights) });
}

/** Returns the mean of the points in the seven days up to `lastDate`, or null if there are none. */
export function getWeekAverage(points, lastDate) {
  const firstDate = addDays(lastDate, -6);
  const weekPoints = points.filter(({ date }) => date >= firstDate && date <= lastDate);
  return weekPoints.length > 0 ? getMean(weekPoints.map(({ value }) => value)) : null;
}

export function formatBodyweight(kilograms, unit) {
  return `${Math.round(convertFromKg(kilograms, unit) * 10) / 10} ${unit}`;
}

function formatSleep(hours) {
  const minutes = Math.round(hours * 60);
  if (minutes < 60) return `${minutes} min`;
  const hoursText = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutes % 60} min`;
}

const FORMATTERS = {
  steps: (count) => Math.round(count).toLocaleString('en-US'),
  weight: formatBodyweight,
  heartRate: (rate) => `${Math.round(rate)} bpm`,
  sleep: formatSleep,
};

export function formatHealthValue(type, value, weightUnit) {
  return FORMATTERS[type](value, weightUnit);
}
