import { countDaysBetween, listDates } from '@chalkpost/domain/dates';
import { RefusalError } from '@chalkpost/domain/refusal';
import {
  getLast,
  getMean,
  getSleepHoursByDate,
  getSum,
  reduceByDate,
} from '@chalkpost/domain/tracking/dailyValues';
import { Linking, NativeModules } from 'react-native';
import { getIsoRange, parseTime } from './timestamps';

const PERMISSIONS = {
  steps: 'StepCount',
  weight: 'Weight',
  heartRate: 'HeartRate',
  sleep: 'SleepAnalysis',
};
const ASLEEP_STAGES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];

// react-native-health's wrapper copies the native module with Object.assign, which loses its
// methods under React Native's New Architecture.
function callHealthKit(methodName, ...parameters) {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[methodName](...parameters, (error, result) => {
      if (error) reject(new Error(`HealthKit ${methodName} failed`, { cause: error }));
      else resolve(result);
    });
  });
}

function readSamples(methodName, fromDate, toDate, options) {
  const [startDate, endDate] = getIsoRange(fromDate, toDate);
  return callHealthKit(methodName, { startDate, endDate, ...options });
}

function toTimedValue({ startDate, value }) {
  return { time: parseTime(startDate), value };
}

// Each result is an hourly total in which HealthKit has already deduplicated the sources.
async function readSteps(fromDate, toDate) {
  const totals = await readSamples('getDailyStepCountSamples', fromDate, toDate);
  return reduceByDate(totals.map(toTimedValue), getSum);
}

async function readWeight(fromDate, toDate) {
  const samples = await readSamples('getWeightSamples', fromDate, toDate, { unit: 'kg' });
  return reduceByDate(samples.map(toTimedValue), getLast);
}

// A watch records thousands of samples a day and the query has no paging, so each day is one call.
async function readHeartRate(fromDate, toDate) {
  const dailyValues = {};
  for (const date of listDates(fromDate, countDaysBetween(fromDate, toDate) + 1)) {
    const samples = await readSamples('getHeartRateSamples', date, date);
    if (samples.length > 0) dailyValues[date] = getMean(samples.map(({ value }) => value));
  }
  return dailyValues;
}

function getHoursInStages(samples, stages) {
  const intervals = samples
    .filter(({ value }) => stages.includes(value))
    .map(({ startDate, endDate }) => ({
      startTime: parseTime(startDate),
      endTime: parseTime(endDate),
    }));
  return getSleepHoursByDate(intervals);
}

// Without a watch, an iPhone records only the time in bed.
async function readSleep(fromDate, toDate) {
  const samples = await readSamples('getSleepSamples', fromDate, toDate);
  return { ...getHoursInStages(samples, ['INBED']), ...getHoursInStages(samples, ASLEEP_STAGES) };
}

const READERS = {
  steps: readSteps,
  weight: readWeight,
  heartRate: readHeartRate,
  sleep: readSleep,
};

export function createAppleHealthReader() {
  return {
    source: 'appleHealth',
    name: 'Apple Health',

    /** HealthKit does not reveal a denial: a denied type resolves here, and reads as no data. */
    async requestAccess(types) {
      if (!(await callHealthKit('isAvailable'))) {
        throw new RefusalError('health-unavailable', "This device doesn't have Apple Health");
      }
      const read = types.map((type) => PERMISSIONS[type]);
      await callHealthKit('initHealthKit', { permissions: { read, write: [] } });
      return types;
    },

    readDailyValues: (type, fromDate, toDate) => READERS[type](fromDate, toDate),
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
