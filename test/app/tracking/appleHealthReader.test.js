import { format } from 'date-fns';
import { NativeModules } from 'react-native';
import { createAppleHealthReader } from '../../../adapters/health/appleHealthReader';

const reader = createAppleHealthReader();
const readDays = (type) => reader.readDailyValues(type, '2026-01-12', '2026-01-14');

/** The shape of RCTAppleHealthKit+Queries.m. Times are local, in January 2026: `12T23:30`. */
function buildSample(value, start, end = start) {
  const formatTime = (time) => format(new Date(`2026-01-${time}`), "yyyy-MM-dd'T'HH:mm:ss.SSSxx");
  return { value, startDate: formatTime(start), endDate: formatTime(end) };
}

function mockMethod(methodName, getResult) {
  NativeModules.AppleHealthKit = {
    [methodName]: (options, callback) => callback(null, getResult(options)),
  };
}

test("a phone's and a watch's steps over the same hours are not added", async () => {
  const metadata = [
    { sourceName: 'iPhone', quantity: 3000 },
    { sourceName: 'Watch', quantity: 3100 },
  ];
  mockMethod('getDailyStepCountSamples', () => [
    { ...buildSample(3100, '12T10:00', '12T11:00'), metadata },
    { ...buildSample(3100, '12T09:00', '12T10:00'), metadata },
  ]);
  expect(await readDays('steps')).toEqual({ '2026-01-12': 6200 });
});

test('steps keep their local date, and a day without any stays a gap', async () => {
  mockMethod('getDailyStepCountSamples', () => [
    buildSample(40, '14T00:00', '14T01:00'),
    buildSample(500, '12T23:00', '13T00:00'),
  ]);
  expect(await readDays('steps')).toEqual({ '2026-01-12': 500, '2026-01-14': 40 });
});

test('the empty reply of a failed step query gives no values', async () => {
  mockMethod('getDailyStepCountSamples', () => []);
  expect(await readDays('steps')).toEqual({});
});

test('weight is read in kilograms, although the default is pounds', async () => {
  mockMethod('getWeightSamples', ({ unit }) => [
    buildSample(unit === 'kg' ? 80 : 176.37, '12T07:00'),
  ]);
  expect(await readDays('weight')).toEqual({ '2026-01-12': 80 });
});

test("weight is the day's last sample", async () => {
  mockMethod('getWeightSamples', () => [buildSample(81, '12T21:00'), buildSample(80, '12T07:00')]);
  expect(await readDays('weight')).toEqual({ '2026-01-12': 81 });
});

test("heart rate is each day's mean", async () => {
  const firstMidnight = new Date('2026-01-12T00:00').toISOString();
  mockMethod('getHeartRateSamples', ({ startDate }) =>
    startDate === firstMidnight ? [buildSample(80, '12T18:00'), buildSample(60, '12T07:00')] : [],
  );
  expect(await readDays('heartRate')).toEqual({ '2026-01-12': 70 });
});

test('a night with overlapping stages is 7.5 hours on the day of waking', async () => {
  mockMethod('getSleepSamples', () => [
    buildSample('INBED', '12T23:00', '13T07:20'),
    buildSample('AWAKE', '13T07:00', '13T07:20'),
    buildSample('ASLEEP', '12T23:30', '13T06:00'),
    buildSample('REM', '13T04:30', '13T07:00'),
    buildSample('DEEP', '13T02:00', '13T05:00'),
    buildSample('CORE', '12T23:30', '13T02:00'),
  ]);
  expect(await readDays('sleep')).toEqual({ '2026-01-13': 7.5 });
});

test('a night without stages counts its time in bed', async () => {
  mockMethod('getSleepSamples', () => [buildSample('INBED', '12T23:00', '13T07:00')]);
  expect(await readDays('sleep')).toEqual({ '2026-01-13': 8 });
});

test('an error reply rejects', async () => {
  NativeModules.AppleHealthKit = {
    getSleepSamples: (options, callback) =>
      callback({ message: 'Protected health data is inaccessible' }),
  };
  await expect(readDays('sleep')).rejects.toThrow('HealthKit getSleepSamples failed');
});

test('access is requested only for reading the given types', async () => {
  const initHealthKit = jest.fn((options, callback) => callback(null, true));
  NativeModules.AppleHealthKit = { initHealthKit, isAvailable: (callback) => callback(null, true) };
  await reader.requestAccess(['sleep']);
  expect(initHealthKit.mock.calls[0][0]).toEqual({
    permissions: { read: ['SleepAnalysis'], write: [] },
  });
});
