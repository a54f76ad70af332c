import { listLoggedSets } from '@chalkpost/domain/sessions';
import fc from 'fast-check';
import { createDevice, SESSION_PATH } from './createDevice';
import { createFakeDatabase, drainRequests, flushPromises } from './fakeDatabase';

jest.useFakeTimers();

const SETS_PER_DEVICE = 6;
/** Both devices edit this set, with correct clocks, so the last edit must win. */
const SHARED_SET_INDEX = 2 * SETS_PER_DEVICE;

async function saveSet({ device, expectedLoads }, set) {
  await device.logSet(set);
  if (set.isRemoved) expectedLoads.delete(set.setIndex);
  else expectedLoads.set(set.setIndex, set.loadKg);
}

const STEPS = {
  tick: (step) => saveSet(step, { setIndex: step.setIndex, loadKg: step.loadKg }),
  untick: (step) => saveSet(step, { setIndex: step.setIndex, isRemoved: true }),
  editSharedSet: (step) =>
    saveSet(step, { setIndex: SHARED_SET_INDEX, loadKg: step.loadKg, now: step.now }),
  setClockBack: ({ device }) => Object.assign(device, { now: device.now - 10 }),
  kill: ({ device }) => device.restart(),
  signOutAndIn({ device }) {
    device.outbox.stop();
    return device.signIn();
  },
  disconnect: ({ device }) => device.setOnline(false),
  reconnect: ({ device }) => device.setOnline(true),
  runRetryTimers: () => jest.runOnlyPendingTimers(),
  deliver: ({ takeRequest }) => takeRequest()?.succeed(),
  loseRequest: ({ takeRequest }) => takeRequest()?.fail(),
  loseReply({ takeRequest }) {
    const request = takeRequest();
    request?.commit();
    request?.fail();
  },
  // The request stays in flight, so it can still commit after newer ones.
  timeOut: ({ database }) => database.requests.at(-1)?.fail(),
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant('tick'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(STEPS)), weight: 3 },
  ),
  deviceIndex: fc.nat(1),
  index: fc.nat(SETS_PER_DEVICE - 1),
  loadKg: fc.nat(500),
});

async function runSchedule(steps) {
  const database = createFakeDatabase();
  const devices = [await createDevice(database), await createDevice(database)];
  const expectedLoads = new Map();

  for (const [stepIndex, { name, deviceIndex, index, loadKg }] of steps.entries()) {
    await STEPS[name]({
      database,
      expectedLoads,
      loadKg,
      device: devices[deviceIndex],
      setIndex: deviceIndex * SETS_PER_DEVICE + index,
      now: stepIndex + 1,
      takeRequest: () => database.requests.splice(index % database.requests.length, 1)[0],
    });
    await flushPromises();
  }
  devices.forEach((device) => device.setOnline(true));
  await drainRequests(database);

  const storedSets = listLoggedSets(database.documents.get(SESSION_PATH) ?? { sets: {} });
  expect(database.documents.size).toBeLessThanOrEqual(1);
  expect(storedSets.map(({ setIndex, loadKg }) => [setIndex, loadKg]).sort()).toEqual(
    [...expectedLoads].sort(),
  );
  expect(
    devices.flatMap((device) => device.listStates()).filter((state) => state !== 'synced'),
  ).toEqual([]);
}

test('1,000 random schedules on two devices lose and double nothing', () => {
  const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  return fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), { seed: 5, numRuns: 1000 });
});
