// Reduces a health store's samples to daily values in the device's time zone.
import { toDateString, MS_PER_HOUR } from '../dates.js';

/** Sleep that resumes within this time belongs to the same night. */
const MAX_WAKE_GAP_MS = 2 * MS_PER_HOUR;

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return getSum(values) / values.length;
}

export function getLast(values) {
  return values.at(-1);
}

/** `samples` are `{ time, value }`. `reduceValues` gets one date's values, oldest first. */
export function reduceByDate(samples, reduceValues) {
  const valuesByDate = {};
  for (const { time, value } of [...samples].sort((left, right) => left.time - right.time)) {
    const date = toDateString(new Date(time));
    valuesByDate[date] ??= [];
    valuesByDate[date].push(value);
  }
  return Object.fromEntries(
    Object.entries(valuesByDate).map(([date, values]) => [date, reduceValues(values)]),
  );
}

/** Returns the hours covered by `intervals`, each `{ startTime, endTime }`, by date of waking. */
export function getSleepHoursByDate(intervals) {
  const sortedIntervals = [...intervals].sort((left, right) => left.startTime - right.startTime);
  const nights = [];
  for (const { startTime, endTime } of sortedIntervals) {
    const night = nights.at(-1);
    if (!night || startTime - night.endTime > MAX_WAKE_GAP_MS) {
      nights.push({ endTime, durationMs: endTime - startTime });
    } else if (endTime > night.endTime) {
      night.durationMs += endTime - Math.max(startTime, night.endTime);
      night.endTime = endTime;
    }
  }
  const samples = nights.map(({ endTime, durationMs }) => ({
    time: endTime,
    value: durationMs / MS_PER_HOUR,
  }));
  return reduceByDate(samples, getSum);
}
