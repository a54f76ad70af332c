import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectReader } from '../../../adapters/health/healthConnectReader';

jest.mock('react-native-health-connect');

const { SdkAvailabilityStatus, SleepStageType } = HealthConnect;
const reader = createHealthConnectReader();
const readDays = (type) => reader.readDailyValues(type, '2026-01-12', '2026-01-14');

// The shapes are those of the library's React…Record.kt. Times are local, in January 2026.
const toInstant = (time) => new Date(`2026-01-${time}`).toISOString();
const buildSpan = (start, end, fields) => ({
  startTime: toInstant(start),
  endTime: toInstant(end),
  ...fields,
});
const buildGroup = (day, result) => ({
  startTime: `2026-01-${day}T00:00`,
  endTime: `2026-01-${day + 1}T00:00`,
  result,
});
const buildWeight = (time, inKilograms) => ({
  time: toInstant(time),
  weight: { inKilograms, inPounds: inKilograms * 2.2046 },
});
const buildPermission = (recordType) => ({ accessType: 'read', recordType });

beforeEach(() => {
  jest.resetAllMocks();
  HealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getGrantedPermissions.mockResolvedValue(
    ['Steps', 'Weight', 'HeartRate', 'SleepSession'].map(buildPermission),
  );
});

test("a phone's and a watch's steps over the same hours are not added", async () => {
  const records = [6000, 6200].map((count) => buildSpan('12T09:00', '12T17:00', { count }));
  HealthConnect.readRecords.mockResolvedValue({ records });
  HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
    buildGroup(12, { COUNT_TOTAL: 6200, dataOrigins: ['phone', 'watch'] }),
  ]);
  expect(await readDays('steps')).toEqual({ '2026-01-12': 6200 });
});

test('a zero aggregate stays a gap', async () => {
  HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
    buildGroup(12, { BPM_AVG: 0, MEASUREMENTS_COUNT: 0 }),
    buildGroup(13, { BPM_AVG: 68, MEASUREMENTS_COUNT: 900 }),
  ]);
  expect(await readDays('heartRate')).toEqual({ '2026-01-13': 68 });
});

test.each([[null], ['']])(
  'weight is read in kilograms from every page, up to the token %p',
  async (lastToken) => {
    HealthConnect.readRecords.mockImplementation(async (recordType, { pageToken }) =>
      pageToken === 'second'
        ? { records: [buildWeight('14T07:00', 79.5)], pageToken: lastToken }
        : { records: [buildWeight('12T07:00', 80)], pageToken: 'second' },
    );
    expect(await readDays('weight')).toEqual({ '2026-01-12': 80, '2026-01-14': 79.5 });
  },
);

test('a night with overlapping stages and sources is 7.5 hours on the day of waking', async () => {
  const stages = [
    buildSpan('12T23:10', '12T23:30', { stage: SleepStageType.AWAKE }),
    buildSpan('12T23:30', '13T03:00', { stage: SleepStageType.LIGHT }),
    buildSpan('13T02:30', '13T06:00', { stage: SleepStageType.DEEP }),
  ];
  HealthConnect.readRecords.mockResolvedValue({
    records: [
      buildSpan('12T23:10', '13T06:00', { stages }),
      buildSpan('12T23:45', '13T07:00', { stages: [] }),
    ],
  });
  expect(await readDays('sleep')).toEqual({ '2026-01-13': 7.5 });
});

test('a revoked permission reads as no data, without a prompt', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);
  expect(await readDays('steps')).toEqual({});
  expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
});

test('a partial grant resolves to the granted types', async () => {
  HealthConnect.requestPermission.mockResolvedValue([buildPermission('SleepSession')]);
  expect(await reader.requestAccess(['steps', 'sleep'])).toEqual(['sleep']);
});

test('a phone without Health Connect gets a refusal', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);
  await expect(reader.requestAccess(['steps'])).rejects.toMatchObject({
    reason: 'health-unavailable',
  });
});
