import { RefusalError } from '@chalkpost/domain/refusal';
import { getLast, getSleepHoursByDate, reduceByDate } from '@chalkpost/domain/tracking/dailyValues';
import { isMeasurement } from '@chalkpost/domain/tracking/health';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import { getIsoRange, parseTime } from './timestamps';

const RECORD_TYPES = {
  steps: 'Steps',
  weight: 'Weight',
  heartRate: 'HeartRate',
  sleep: 'SleepSession',
};
const { UNKNOWN, SLEEPING, LIGHT, DEEP, REM } = SleepStageType;
const ASLEEP_STAGES = [UNKNOWN, SLEEPING, LIGHT, DEEP, REM];

async function initializeIfAvailable() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function hasReadPermission(permissions, type) {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
  );
}

// Only aggregates deduplicate the sources; the raw records of a phone and a watch overlap.
async function readDailyAggregates(recordType, metric, timeRangeFilter) {
  const timeRangeSlicer = { period: 'DAYS', length: 1 };
  const groups = await aggregateGroupByPeriod({ recordType, timeRangeFilter, timeRangeSlicer });
  const samples = groups
    .map(({ startTime, result }) => ({ time: parseTime(startTime), value: result[metric] }))
    .filter(({ value }) => isMeasurement(value));
  return reduceByDate(samples, getLast);
}

async function readAllRecords(recordType, timeRangeFilter) {
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is null or ''.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function readWeight(timeRangeFilter) {
  const records = await readAllRecords(RECORD_TYPES.weight, timeRangeFilter);
  const samples = records.map(({ time, weight }) => ({
    time: parseTime(time),
    value: weight.inKilograms,
  }));
  return reduceByDate(samples, getLast);
}

function listAsleepIntervals(session) {
  const { stages } = session;
  const spans =
    stages.length > 0 ? stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)) : [session];
  return spans.map(({ startTime, endTime }) => ({
    startTime: parseTime(startTime),
    endTime: parseTime(endTime),
  }));
}

// A daily aggregate would split each night at midnight.
async function readSleep(timeRangeFilter) {
  const sessions = await readAllRecords(RECORD_TYPES.sleep, timeRangeFilter);
  return getSleepHoursByDate(sessions.flatMap(listAsleepIntervals));
}

const READERS = {
  steps: (filter) => readDailyAggregates(RECORD_TYPES.steps, 'COUNT_TOTAL', filter),
  weight: readWeight,
  heartRate: (filter) => readDailyAggregates(RECORD_TYPES.heartRate, 'BPM_AVG', filter),
  sleep: readSleep,
};

export function createHealthConnectReader() {
  return {
    source: 'healthConnect',
    name: 'Health Connect',

    async requestAccess(types) {
      if (!(await initializeIfAvailable())) {
        throw new RefusalError(
          'health-unavailable',
          "Health Connect isn't set up",
          'Install or update it from Google Play, then try again.',
        );
      }
      const permissions = await requestPermission(
        types.map((type) => ({ accessType: 'read', recordType: RECORD_TYPES[type] })),
      );
      return types.filter((type) => hasReadPermission(permissions, type));
    },

    async readDailyValues(type, fromDate, toDate) {
      if (!(await initializeIfAvailable())) return {};
      if (!hasReadPermission(await getGrantedPermissions(), type)) return {};
      const [startTime, endTime] = getIsoRange(fromDate, toDate);
      return READERS[type]({ operator: 'between', startTime, endTime });
    },

    openSettings: async () => openHealthConnectSettings(),
  };
}
